import { appendBounded } from '../appendBounded';
import type { SpectralPeak } from '../spectralPeaks';
import { findCandidates, type Candidate } from './findCandidates';
import { computeLogit, convertLogitToProbability } from './network';
import type { ActivationSummary } from './summarizeActivations';
import calibratedWeights from './weights.json';

/** One second of detector windows. */
const SUMMARY_COUNT = 4;

/** Nine frames, 150 ms apart. They hardly overlap, and do not fall in step with a vibrato near 5 Hz. */
const PROFILED_FRAME_COUNT = 9;
const FRAME_STRIDE = 3;
const HISTORY_FRAME_COUNT = (PROFILED_FRAME_COUNT - 1) * FRAME_STRIDE + 1;

/** Averages a held note's evidence over about three windows. */
const LOGIT_SMOOTHING_FACTOR = 0.4;
/** Limits what is remembered, so that clear new evidence overturns it within one window. */
const MAX_REMEMBERED_LOGIT = 3;

export interface Detection {
  midi: number;
  /** A first estimate of the deviation from equal temperament. */
  cents: number;
  /** The calibrated activation: the probability that the note is played. */
  confidence: number;
}

/** Returns the log-odds that a candidate is a played note. Calibration supplies its own. */
export type CandidateScorer = (candidate: Candidate) => number;

export function scoreCandidate({ features }: Candidate): number {
  return computeLogit(calibratedWeights, features);
}

/** Turns Basic Pitch's activations into probabilities, by checking each against the spectrum. */
export class ConfidenceEstimator {
  private readonly summaries: ActivationSummary[] = [];
  private readonly peakHistory: (readonly SpectralPeak[])[] = Array(
    HISTORY_FRAME_COUNT,
  ).fill([]);
  private logitsByMidi = new Map<number, number>();

  constructor(private readonly scorer: CandidateScorer) {}

  addFrame(peaks: readonly SpectralPeak[]): void {
    appendBounded(this.peakHistory, peaks, HISTORY_FRAME_COUNT);
  }

  /** Forgets the earlier windows, after one that held no tone. */
  clearWindows(): void {
    this.summaries.length = 0;
    this.logitsByMidi.clear();
  }

  addWindow(summary: ActivationSummary, referenceHz: number): Detection[] {
    appendBounded(this.summaries, summary, SUMMARY_COUNT);
    const peakLists = this.peakHistory
      .filter((_, index) => index % FRAME_STRIDE === 0)
      .reverse();
    const previousLogits = this.logitsByMidi;
    this.logitsByMidi = new Map();
    return findCandidates(this.summaries, peakLists, referenceHz).map(
      candidate => {
        const { midi, cents } = candidate;
        const windowLogit = this.scorer(candidate);
        const previousLogit = previousLogits.get(midi) ?? windowLogit;
        const logit =
          previousLogit +
          LOGIT_SMOOTHING_FACTOR * (windowLogit - previousLogit);
        this.logitsByMidi.set(
          midi,
          Math.max(
            -MAX_REMEMBERED_LOGIT,
            Math.min(MAX_REMEMBERED_LOGIT, logit),
          ),
        );
        return { midi, cents, confidence: convertLogitToProbability(logit) };
      },
    );
  }
}
