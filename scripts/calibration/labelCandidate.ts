import type { NoteSpan } from './examples/Example';

/** The model's output frames, as times before the end of the window. */
const OUTPUT_START_MS = 440;
const OUTPUT_END_MS = 185;
/** Less of a note than this is too little to judge by. */
const MIN_OVERLAP_MS = 80;
const MIN_SOUNDING_MS = 150;
/** By now the FFT window holds none of a note that has ended. */
const RELEASE_MS = 220;

/** A short note has ended by the time that the model reports it, and still counts as a change. */
function labelShortNote(
  { startMs, endMs }: NoteSpan,
  timeMs: number,
): boolean | null {
  const overlapMs =
    Math.min(endMs, timeMs - OUTPUT_END_MS) -
    Math.max(startMs, timeMs - OUTPUT_START_MS);
  if (overlapMs >= MIN_OVERLAP_MS) {
    return true;
  }
  return startMs < timeMs && endMs > timeMs - OUTPUT_START_MS ? null : false;
}

function labelHeldNote(
  { startMs, endMs }: NoteSpan,
  timeMs: number,
): boolean | null {
  if (startMs <= timeMs - MIN_SOUNDING_MS && endMs >= timeMs) {
    return true;
  }
  return startMs < timeMs + MIN_OVERLAP_MS && endMs > timeMs - RELEASE_MS
    ? null
    : false;
}

/**
 * Returns whether `midi` should be active in the window that ends at timeMs,
 * or null if the note has only just started or ended and either is right.
 */
export function labelCandidate(
  midi: number,
  notes: readonly NoteSpan[],
  timeMs: number,
): boolean | null {
  const labels = notes
    .filter(note => note.midi === midi)
    .map(note =>
      note.endMs - note.startMs < OUTPUT_START_MS
        ? labelShortNote(note, timeMs)
        : labelHeldNote(note, timeMs),
    );
  if (labels.includes(true)) {
    return true;
  }
  return labels.includes(null) ? null : false;
}
