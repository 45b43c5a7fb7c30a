import type { DetectedNote } from '../domain/ChordReading';

/** Every note must be further than this from its target for the group to have drifted. */
const DRIFT_THRESHOLD_CENTS = 10;

/** One note is not a group. */
const MIN_DRIFT_NOTE_COUNT = 2;

type NoteDeviation = Pick<DetectedNote, 'midi' | 'offTarget'>;

function listOffTargets(notes: readonly NoteDeviation[]): number[] {
  return notes.map(note => note.offTarget).filter(cents => cents !== null);
}

function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (
    (sortedValues[Math.floor(middleIndex)] +
      sortedValues[Math.ceil(middleIndex)]) /
    2
  );
}

/** Returns the mean offTarget if every measured note is beyond the threshold on the same side, and otherwise null. */
export function getGroupDriftCents(
  notes: readonly NoteDeviation[],
): number | null {
  const offTargets = listOffTargets(notes);
  const hasDrifted =
    offTargets.length >= MIN_DRIFT_NOTE_COUNT &&
    (offTargets.every(cents => cents > DRIFT_THRESHOLD_CENTS) ||
      offTargets.every(cents => cents < -DRIFT_THRESHOLD_CENTS));
  return hasDrifted
    ? offTargets.reduce((sum, cents) => sum + cents) / offTargets.length
    : null;
}

/**
 * Returns the selected note's offTarget minus the median of the other notes'.
 * Null if the selected note is absent or unmeasured, or no other note is measured.
 */
export function getDeviationFromGroupCents(
  notes: readonly NoteDeviation[],
  selectedMidi: number,
): number | null {
  const selectedOffTarget =
    notes.find(note => note.midi === selectedMidi)?.offTarget ?? null;
  const otherOffTargets = listOffTargets(
    notes.filter(note => note.midi !== selectedMidi),
  );
  return selectedOffTarget === null || otherOffTargets.length === 0
    ? null
    : selectedOffTarget - getMedian(otherOffTargets);
}
