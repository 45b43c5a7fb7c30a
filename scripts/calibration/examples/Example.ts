import type { Signal } from '../../../dev/signals/Signal';

export interface NoteSpan {
  midi: number;
  startMs: number;
  /** Infinity if the note is held to the end. */
  endMs: number;
  /** The mean deviation over the 400 ms before timeMs, if the note's pitch is known. */
  getMeanCents?: (timeMs: number) => number | null;
}

/** Audio at the model's sample rate, and the notes that it holds. */
export interface Example {
  signal: Signal;
  referenceHz: number;
  notes: NoteSpan[];
  /** The corpus clips that it was made from. Cross-validation leaves it out with any of them. */
  sourceFiles: string[];
}
