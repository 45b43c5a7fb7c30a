import { FRAME_INTERVAL_MS } from './AnalysisFrame';

/** 200 ms, about one vibrato cycle. */
const AVERAGED_FRAME_COUNT = 4;
const SMOOTHING_FACTOR = 0.3;

const STABILITY_FRAME_COUNT = 500 / FRAME_INTERVAL_MS + 1;
const MAX_STABLE_RANGE_CENTS = 15;

function appendBounded(
  values: number[],
  value: number,
  maxCount: number,
): void {
  values.push(value);
  if (values.length > maxCount) {
    values.shift();
  }
}

/** Smooths one note's pitch estimates, and judges whether the result is steady. */
export class PitchSmoother {
  /** Null until the first estimate. */
  cents: number | null = null;
  private readonly estimates: number[] = [];
  private readonly smoothedHistory: number[] = [];

  addEstimate(estimateCents: number): void {
    appendBounded(this.estimates, estimateCents, AVERAGED_FRAME_COUNT);
    const meanCents =
      this.estimates.reduce((sum, cents) => sum + cents) /
      this.estimates.length;
    // Until a whole vibrato cycle has been seen, the plain mean is the better estimate.
    const isSeeded = this.smoothedHistory.length > 0 && this.cents !== null;
    this.cents =
      isSeeded && this.cents !== null
        ? this.cents + SMOOTHING_FACTOR * (meanCents - this.cents)
        : meanCents;
    if (this.estimates.length === AVERAGED_FRAME_COUNT) {
      appendBounded(this.smoothedHistory, this.cents, STABILITY_FRAME_COUNT);
    }
  }

  isUnstable(): boolean {
    const rangeCents =
      Math.max(...this.smoothedHistory) - Math.min(...this.smoothedHistory);
    return rangeCents > MAX_STABLE_RANGE_CENTS;
  }
}
