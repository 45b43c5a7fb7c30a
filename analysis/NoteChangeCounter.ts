import { appendBounded } from './appendBounded';

const MAX_CHANGES_PER_SECOND = 3;
/** The hint stays until the notes have not changed for this long: one window of a fast passage can repeat the last. */
const HOLD_MS = 800;

/** Tells when the notes change too often to be tuned. */
export class NoteChangeCounter {
  private readonly changeTimesMs: number[] = [];
  private unstableUntilMs = 0;

  addChange(timeMs: number): void {
    appendBounded(this.changeTimesMs, timeMs, MAX_CHANGES_PER_SECOND + 1);
    const isTooFrequent =
      this.changeTimesMs.length > MAX_CHANGES_PER_SECOND &&
      timeMs - this.changeTimesMs[0] < 1000;
    if (isTooFrequent || this.isUnstable(timeMs)) {
      this.unstableUntilMs = timeMs + HOLD_MS;
    }
  }

  isUnstable(timeMs: number): boolean {
    return timeMs < this.unstableUntilMs;
  }
}
