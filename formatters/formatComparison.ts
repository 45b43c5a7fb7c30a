import type {
  DeviationChange,
  NoteComparison,
} from '../music/compareSnapshots';
import { formatCentsMagnitude } from './formatCents';
import { formatCount } from './formatSnapshot';
import { formatSpokenCents, formatSpokenText } from './formatSpokenText';

/** Returns "12¢ closer", "3¢ further off", "No change", or "No closer" for the same distance on the other side. */
export function formatImprovement({
  changeCents,
  improvementCents,
}: DeviationChange): string {
  if (improvementCents === 0) {
    return changeCents === 0 ? 'No change' : 'No closer';
  }
  const direction = improvementCents > 0 ? 'closer' : 'further off';
  return `${formatCentsMagnitude(improvementCents)} ${direction}`;
}

export function formatNoteOutcome({ before, change }: NoteComparison): string {
  if (change !== null) {
    return formatImprovement(change);
  }
  return before === null ? 'Only after' : 'Only before';
}

/** Returns "3 of 4 notes improved", counting the notes that are in both snapshots. */
export function formatImprovedNoteCount(notes: NoteComparison[]): string {
  const changes = notes.map(note => note.change).filter(change => !!change);
  if (changes.length === 0) {
    return 'No notes in common';
  }
  const improvedCount = changes.filter(
    change => change.improvementCents > 0,
  ).length;
  return `${improvedCount} of ${formatCount(changes.length, 'note')} improved`;
}

/** Returns "before 14 cents sharp, after 2 cents sharp, 12 cents closer". An absent side is left out. */
export function formatSpokenChange(
  beforeCents: number | null,
  afterCents: number | null,
  outcome: string,
): string {
  return [
    beforeCents !== null && `before ${formatSpokenCents(beforeCents)}`,
    afterCents !== null && `after ${formatSpokenCents(afterCents)}`,
    formatSpokenText(outcome.toLowerCase()),
  ]
    .filter(Boolean)
    .join(', ');
}
