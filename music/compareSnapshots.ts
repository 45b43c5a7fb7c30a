import type { Snapshot, SnapshotNote } from '../domain/Snapshot';
import { roundCents } from './tolerance';

/** Computed from the rounded values, so that it agrees with the two numbers shown. */
export interface DeviationChange {
  /** After minus before. */
  changeCents: number;
  /** Positive if the deviation's magnitude became smaller. */
  improvementCents: number;
}

/** `before` or `after` is null, and so is `change`, if the note is in only one snapshot. */
export interface NoteComparison {
  midi: number;
  before: SnapshotNote | null;
  after: SnapshotNote | null;
  change: DeviationChange | null;
}

export interface SnapshotComparison {
  before: Snapshot;
  after: Snapshot;
  /** Sorted low to high. */
  notes: NoteComparison[];
  worstChange: DeviationChange;
}

function getDeviationChange(
  beforeCents: number,
  afterCents: number,
): DeviationChange {
  const roundedBefore = roundCents(beforeCents);
  const roundedAfter = roundCents(afterCents);
  return {
    changeCents: roundedAfter - roundedBefore,
    improvementCents: Math.abs(roundedBefore) - Math.abs(roundedAfter),
  };
}

function compareNote(
  midi: number,
  beforeNotes: SnapshotNote[],
  afterNotes: SnapshotNote[],
): NoteComparison {
  const before = beforeNotes.find(note => note.midi === midi) ?? null;
  const after = afterNotes.find(note => note.midi === midi) ?? null;
  const change =
    before && after && getDeviationChange(before.offTarget, after.offTarget);
  return { midi, before, after, change };
}

/** Pairs notes by MIDI number and compares their offTarget. The earlier snapshot is `before`, in either argument order. */
export function compareSnapshots(
  first: Snapshot,
  second: Snapshot,
): SnapshotComparison {
  const [before, after] =
    Date.parse(first.createdAt) <= Date.parse(second.createdAt)
      ? [first, second]
      : [second, first];
  const midis = new Set(
    [...before.notes, ...after.notes].map(note => note.midi),
  );
  return {
    before,
    after,
    notes: [...midis]
      .sort((left, right) => left - right)
      .map(midi => compareNote(midi, before.notes, after.notes)),
    worstChange: getDeviationChange(
      before.worstOffTarget,
      after.worstOffTarget,
    ),
  };
}
