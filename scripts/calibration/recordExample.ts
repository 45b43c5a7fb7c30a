import { FRAME_INTERVAL_MS } from '../../analysis/AnalysisFrame';
import {
  findSpectralPeaks,
  type SpectralPeak,
} from '../../analysis/spectralPeaks';
import { throwIfUnavailable } from '../../dev/node/analyzeAudio';
import { getSampleCount } from '../../dev/signals/Signal';
import type { NoteDetector } from '../../services/NoteDetector';
import { TunerController } from '../../services/TunerController';
import {
  createConfidenceSamples,
  type ConfidenceSample,
} from './confidenceTask';
import type { Example } from './examples/Example';
import { createPitchSamples, type PitchSample } from './pitchTask';

const REJECTION_LOGIT = -100;

export interface RecordedExample {
  sourceFiles: string[];
  confidenceSamples: ConfidenceSample[];
  pitchSamples: PitchSample[];
}

/** Runs an example through the app's own controller, and records the features that it computes. */
export async function recordExample(
  example: Example,
  noteDetector: NoteDetector,
): Promise<RecordedExample> {
  const peakLists: SpectralPeak[][] = [];
  const confidenceSamples: ConfidenceSample[] = [];
  const controller = new TunerController(
    noteDetector,
    {
      onFrame: frame => peakLists.push(findSpectralPeaks(frame.powerSpectrum)),
      onDetectorStatusChange: throwIfUnavailable,
    },
    {
      // No feature depends on earlier scores, so rejecting every candidate only saves time.
      scoreCandidate: candidate => {
        const timeMs = peakLists.length * FRAME_INTERVAL_MS;
        confidenceSamples.push(
          ...createConfidenceSamples(candidate, example.notes, timeMs),
        );
        return REJECTION_LOGIT;
      },
      scorePartial: () => 0,
    },
  );
  controller.setOptions({
    referenceHz: example.referenceHz,
    sensitivity: 'medium',
  });
  await controller.loadDetector();

  const { samples, sampleRateHz } = example.signal;
  const chunkLength = getSampleCount(FRAME_INTERVAL_MS / 2, sampleRateHz);
  for (let offset = 0; offset < samples.length; offset += chunkLength) {
    controller.processSamples(
      samples.subarray(offset, offset + chunkLength),
      sampleRateHz,
    );
    await controller.waitForDetector();
  }
  return {
    sourceFiles: example.sourceFiles,
    confidenceSamples,
    pitchSamples: createPitchSamples(example, peakLists),
  };
}
