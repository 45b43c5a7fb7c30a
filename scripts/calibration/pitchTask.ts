import { FRAME_INTERVAL_MS } from '../../analysis/AnalysisFrame';
import { getMeanCents } from '../../analysis/pitch/estimatePitch';
import {
  findPartialPeaks,
  type PartialPeak,
} from '../../analysis/pitch/partialPeaks';
import {
  PartialPool,
  POOLED_FRAME_COUNT,
} from '../../analysis/pitch/PartialPool';
import type { SpectralPeak } from '../../analysis/spectralPeaks';
import { getEqualFrequencyHz } from '../../music/temperament';
import type { Example, NoteSpan } from './examples/Example';
import type { TrainingSample, TrainingTask } from './trainNetwork';

/** The frames whose centres fall in the 400 ms of a label. */
const SAMPLE_FRAME_COUNT = 6;
const SAMPLE_INTERVAL_FRAME_COUNT = 16;
/** The attack and the pool's filling are over by then. */
const MIN_NOTE_AGE_MS = 800;

/** The loss is steepest near this error, and flattens beyond it, like a count of readings within 3¢. */
const LOSS_SCALE_CENTS = 4;
/** A small linear term, so that gross errors still count. */
const LINEAR_LOSS_WEIGHT = 0.01;

/** One note's partials over a few frames, a row each. */
export interface PitchSample extends TrainingSample {
  errorsCents: Float32Array;
  priorWeights: Float32Array;
}

/** Minimises the error of the weighted mean, in which row i has the weight priorWeights[i] * exp(outputs[i]). */
export const PITCH_TASK: TrainingTask<PitchSample> = {
  hiddenUnitCount: 10,
  epochCount: 8,
  batchSize: 32,
  featureNoise: 0,
  getRowCount: sample => sample.errorsCents.length,
  getOutputGradients: ({ errorsCents, priorWeights }, outputs) => {
    const partials = outputs.map((output, index) => ({
      cents: errorsCents[index],
      weight: priorWeights[index] * Math.exp(output),
    }));
    const weightSum = partials.reduce((sum, { weight }) => sum + weight, 0);
    const errorCents = getMeanCents(partials);
    const squareScale = LOSS_SCALE_CENTS ** 2;
    const lossSlope =
      (2 * errorCents * squareScale) / (squareScale + errorCents ** 2) ** 2 +
      LINEAR_LOSS_WEIGHT * Math.sign(errorCents);
    return partials.map(
      ({ cents, weight }) =>
        (lossSlope * (cents - errorCents) * weight) / weightSum,
    );
  },
};

function createPitchSample(
  peakLists: readonly SpectralPeak[][],
  nominalHz: number,
  expectedCents: number,
  otherFrequenciesHz: readonly number[],
): PitchSample {
  let rows: { features: number[]; partial: PartialPeak }[] = [];
  const pool = new PartialPool((features, partial) => {
    rows.push({ features, partial });
    return 0;
  });
  peakLists.forEach((peaks, frameIndex) => {
    if (frameIndex === peakLists.length - SAMPLE_FRAME_COUNT) {
      // The earlier frames only filled the pool.
      rows = [];
    }
    const partials = findPartialPeaks(peaks, nominalHz, otherFrequenciesHz);
    if (partials.length > 0) {
      pool.addFrame(partials);
    }
  });
  return {
    features: Float32Array.from(rows.flatMap(row => row.features)),
    errorsCents: Float32Array.from(
      rows,
      row => row.partial.cents - expectedCents,
    ),
    priorWeights: Float32Array.from(rows, row => row.partial.weight),
  };
}

/** Samples each held note of known pitch, with the labelled notes standing for the detected ones. */
export function createPitchSamples(
  { notes, referenceHz }: Example,
  peakLists: readonly SpectralPeak[][],
): PitchSample[] {
  const samples: PitchSample[] = [];
  for (
    let frameCount = peakLists.length;
    frameCount > 0;
    frameCount -= SAMPLE_INTERVAL_FRAME_COUNT
  ) {
    const timeMs = frameCount * FRAME_INTERVAL_MS;
    const isHeld = (note: NoteSpan): boolean =>
      note.startMs <= timeMs - MIN_NOTE_AGE_MS && note.endMs >= timeMs;
    const pitches = notes
      .filter(isHeld)
      .flatMap(({ midi, getMeanCents: getLabel }) => {
        const cents = getLabel?.(timeMs) ?? null;
        return cents === null ? [] : [{ midi, cents }];
      });
    const recentPeakLists = peakLists
      .slice(0, frameCount)
      .slice(-(SAMPLE_FRAME_COUNT + POOLED_FRAME_COUNT - 1));
    for (const { midi, cents } of pitches) {
      const otherFrequenciesHz = pitches
        .filter(other => other.midi !== midi)
        .map(other =>
          getEqualFrequencyHz(other.midi + other.cents / 100, referenceHz),
        );
      samples.push(
        createPitchSample(
          recentPeakLists,
          getEqualFrequencyHz(midi, referenceHz),
          cents,
          otherFrequenciesHz,
        ),
      );
    }
  }
  return samples.filter(sample => sample.errorsCents.length > 0);
}
