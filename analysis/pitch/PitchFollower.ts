import { FRAME_INTERVAL_MS } from '../AnalysisFrame';
import { appendBounded } from '../appendBounded';
import type { PartialPeak } from './partialPeaks';
import {
  PartialPool,
  POOLED_FRAME_COUNT,
  type PartialScorer,
} from './PartialPool';

const SMOOTHING_FACTOR = 0.3;

const STABILITY_FRAME_COUNT = 500 / FRAME_INTERVAL_MS + 1;
const MAX_STABLE_RANGE_CENTS = 15;

/** Noise rarely has a maximum this high over its floor. */
const MIN_PROMINENCE_DB = 11;
/** A note that is 24 dB below its recent level has stopped: the peaks near it are noise or another note's. */
const MIN_RELATIVE_AMPLITUDE = 0.063;
/** The recent level falls by 20 dB a second, faster than any decrescendo. */
const LEVEL_DECAY_PER_FRAME = 0.89;

/** Follows one note's pitch from frame to frame. */
export class PitchFollower {
  /** The smoothed deviation from the nominal frequency, or null before the first peak. */
  cents: number | null = null;
  /** Time since the last frame in which the note had a peak. */
  silenceMs = 0;
  private recentAmplitude = 0;
  private measuredFrameCount = 0;
  private readonly pool: PartialPool;
  private readonly centsHistory: number[] = [];

  constructor(scorePartial: PartialScorer) {
    this.pool = new PartialPool(scorePartial);
  }

  addFrame(partials: PartialPeak[]): void {
    let amplitude = 0;
    for (const { peak } of partials) {
      if (
        peak.prominenceDb >= MIN_PROMINENCE_DB &&
        peak.amplitude > amplitude
      ) {
        amplitude = peak.amplitude;
      }
    }
    this.recentAmplitude = Math.max(
      amplitude,
      this.recentAmplitude * LEVEL_DECAY_PER_FRAME,
    );
    if (amplitude <= MIN_RELATIVE_AMPLITUDE * this.recentAmplitude) {
      this.silenceMs += FRAME_INTERVAL_MS;
      return;
    }
    this.silenceMs = 0;

    this.measuredFrameCount++;
    const cents = this.pool.addFrame(partials);
    // The moving average is seeded with the first estimate that spans a vibrato cycle.
    if (this.cents === null || this.measuredFrameCount <= POOLED_FRAME_COUNT) {
      this.cents = cents;
      return;
    }
    this.cents += SMOOTHING_FACTOR * (cents - this.cents);
    appendBounded(this.centsHistory, this.cents, STABILITY_FRAME_COUNT);
  }

  isUnstable(): boolean {
    const rangeCents =
      Math.max(...this.centsHistory) - Math.min(...this.centsHistory);
    return rangeCents > MAX_STABLE_RANGE_CENTS;
  }
}
