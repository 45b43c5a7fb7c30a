import type { Settings } from '../domain/Settings';
import { NO_CHORD, type Chord } from '../music/chords';
import {
  getOctave,
  spellPitchClass,
  type Letter,
  type Spelling,
} from '../music/spelling';
import { getPitchClass } from '../music/temperament';
import { getWrittenPitchClass } from '../music/transposition';

export type Notation = Pick<Settings, 'accidentals' | 'noteNaming'>;
export type TransposingNotation = Notation & Pick<Settings, 'transposition'>;

/** The notation of `DetectedNote.name` and of stored chord names. */
export const CANONICAL_NOTATION: Notation = {
  accidentals: 'flat',
  noteNaming: 'english',
};

export interface NoteNameParts {
  /** Without the octave, such as "E♭". */
  concertName: string;
  octave: number;
  /** Null if the transposition is C. */
  writtenName: string | null;
}

/** The next two tables are indexed by alteration + 1. */
const ACCIDENTAL_SYMBOLS = ['♭', '', '♯'];

const GERMAN_NAMES: Record<Letter, string[]> = {
  C: ['Ces', 'C', 'Cis'],
  D: ['Des', 'D', 'Dis'],
  E: ['Es', 'E', 'Eis'],
  F: ['Fes', 'F', 'Fis'],
  G: ['Ges', 'G', 'Gis'],
  A: ['As', 'A', 'Ais'],
  B: ['B', 'H', 'His'],
};

const SOLFEGE_SYLLABLES: Record<Letter, string> = {
  C: 'Do',
  D: 'Re',
  E: 'Mi',
  F: 'Fa',
  G: 'Sol',
  A: 'La',
  B: 'Si',
};

function formatSpelling(
  { letter, alteration }: Spelling,
  noteNaming: Settings['noteNaming'],
): string {
  if (noteNaming === 'german') {
    return GERMAN_NAMES[letter][alteration + 1];
  }
  const naturalName =
    noteNaming === 'solfege' ? SOLFEGE_SYLLABLES[letter] : letter;
  return naturalName + ACCIDENTAL_SYMBOLS[alteration + 1];
}

/** Returns a concert name without an octave, such as "E♭", "Es" or "Mi♭". */
export function formatPitchClassName(
  pitchClass: number,
  notation: Notation,
  chord: Chord = NO_CHORD,
): string {
  const spelling = spellPitchClass(pitchClass, notation.accidentals, chord);
  return formatSpelling(spelling, notation.noteNaming);
}

function getConcertNameParts(
  midi: number,
  notation: Notation,
  chord: Chord,
): Omit<NoteNameParts, 'writtenName'> {
  const spelling = spellPitchClass(
    getPitchClass(midi),
    notation.accidentals,
    chord,
  );
  return {
    concertName: formatSpelling(spelling, notation.noteNaming),
    octave: getOctave(midi, spelling),
  };
}

/** Returns a concert name with its octave, such as "E♭4". */
export function formatNoteName(
  midi: number,
  notation: Notation,
  chord: Chord = NO_CHORD,
): string {
  const { concertName, octave } = getConcertNameParts(midi, notation, chord);
  return `${concertName}${octave}`;
}

/** Returns the name in the player's part, spelled from the transposed chord, or null if the transposition is C. */
export function formatWrittenName(
  midi: number,
  notation: TransposingNotation,
  { rootPitchClass, chordQuality }: Chord = NO_CHORD,
): string | null {
  const { transposition } = notation;
  if (transposition === 'C') {
    return null;
  }
  const writtenChord: Chord = {
    chordQuality,
    rootPitchClass:
      rootPitchClass === null
        ? null
        : getWrittenPitchClass(rootPitchClass, transposition),
  };
  return formatPitchClassName(
    getWrittenPitchClass(midi, transposition),
    notation,
    writtenChord,
  );
}

/** Returns the parts of a bar's name, which are drawn at different sizes. */
export function getNoteNameParts(
  midi: number,
  notation: TransposingNotation,
  chord: Chord = NO_CHORD,
): NoteNameParts {
  return {
    ...getConcertNameParts(midi, notation, chord),
    writtenName: formatWrittenName(midi, notation, chord),
  };
}
