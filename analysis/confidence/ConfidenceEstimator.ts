import { appendBounded } from '../appendBounded';
import { convertLogitToProbability } from '../network';
import type { SpectralPeak } from '../spectralPeaks';
import { discountLoneOvertones } from './discountLoneOvertones';
import { findCandidates, type Candidate } from './findCandidates';
import type { ActivationSummary } from './summarizeActivations';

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
  isSustained: boolean;
}

/** Returns the log-odds that a candidate is a played note. */
export type CandidateScorer = (candidate: Candidate) => number;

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

  /** Forgets the earlier windows, after silence or a long run of dropped ones. */
  clearWindows(): void {
    this.summaries.length = 0;
    this.logitsByMidi.clear();
  }

  addWindow(
    summary: ActivationSummary,
    referenceHz: number,
    isClipping: boolean,
  ): Detection[] {
    appendBounded(this.summaries, summary, SUMMARY_COUNT);
    const peakLists = this.peakHistory
      .filter((_, index) => index % FRAME_STRIDE === 0)
      .reverse();
    const candidates = findCandidates(
      this.summaries,
      peakLists,
      referenceHz,
      isClipping,
    );
    const scoredCandidates = candidates.map(candidate => {
      const windowLogit = this.scorer(candidate);
      const previousLogit =
        this.logitsByMidi.get(candidate.midi) ?? windowLogit;
      return {
        ...candidate,
        logit:
          previousLogit +
          LOGIT_SMOOTHING_FACTOR * (windowLogit - previousLogit),
      };
    });
    // The evidence on a note's attack says little about the held note, so it is not remembered.
    this.logitsByMidi = new Map(
      scoredCandidates
        .filter(({ isSustained }) => isSustained)
        .map(({ midi, logit }) => [
          midi,
          Math.max(
            -MAX_REMEMBERED_LOGIT,
            Math.min(MAX_REMEMBERED_LOGIT, logit),
          ),
        ]),
    );
    return discountLoneOvertones(scoredCandidates).map(
      ({ midi, cents, isSustained, logit }) => ({
        midi,
        cents,
        isSustained,
        confidence: convertLogitToProbability(logit),
      }),
    );
  }
}
