import type { DetectedNote } from '../../domain/ChordReading';
import type { Settings } from '../../domain/Settings';
import { getNoteNameParts } from '../../formatters/formatNoteName';
import type { NoteNameParts } from '../../formatters/formatNoteName';
import { formatSpokenBar } from '../../formatters/formatSpokenText';
import type { Chord } from '../../music/chords';
import { roundCents } from '../../music/tolerance';

/** What a bar shows. All are primitives at display precision, so equal values mean an equal picture. */
export interface TunerBarValues extends NoteNameParts {
  /** True if names can be three letters long, as "Cis" and "Sol" are. */
  hasLongNames: boolean;
  roleName: string;
  targetCents: number;
  /** This and offTargetCents are null if the note is not measured. */
  centsFromEqual: number | null;
  offTargetCents: number | null;
  displayMode: Settings['displayMode'];
  spokenText: string;
}

type BarNote = Pick<
  DetectedNote,
  'midi' | 'role' | 'targetCents' | 'centsFromEqual' | 'offTarget'
>;

function roundMeasuredCents(cents: number | null): number | null {
  return cents === null ? null : roundCents(cents);
}

export function getTunerBarValues(
  note: BarNote,
  chord: Chord,
  settings: Settings,
): TunerBarValues {
  return {
    ...getNoteNameParts(note.midi, settings, chord),
    hasLongNames: settings.noteNaming !== 'english',
    roleName: note.role,
    targetCents: note.targetCents,
    centsFromEqual: roundMeasuredCents(note.centsFromEqual),
    offTargetCents: roundMeasuredCents(note.offTarget),
    displayMode: settings.displayMode,
    spokenText: formatSpokenBar(note, settings, chord),
  };
}
