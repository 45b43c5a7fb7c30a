import type { TrackedNote } from './AnalysisFrame';

const MAX_SHOWN_NOTE_COUNT = 6;
/** A hidden note replaces a shown one only if it is this much more confident, so that rows do not keep changing. */
const SHOWN_NOTE_ADVANTAGE = 0.15;

/** Returns the most confident notes, from low to high. */
export function selectShownNotes(
  notes: TrackedNote[],
  previouslyShownNotes: readonly TrackedNote[],
): TrackedNote[] {
  if (notes.length <= MAX_SHOWN_NOTE_COUNT) {
    return notes;
  }
  const getPriority = (note: TrackedNote): number =>
    note.confidence +
    (previouslyShownNotes.some(shown => shown.midi === note.midi)
      ? SHOWN_NOTE_ADVANTAGE
      : 0);
  return [...notes]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, MAX_SHOWN_NOTE_COUNT)
    .sort((first, second) => first.midi - second.midi);
}
