/**
 * Spelling works on the line of fifths, where C is 0, G is 1 and F is -1:
 *
 *   F♭ … B♭  F  C  G  D  A  E  B  F♯ … B♯
 *   -8   -2 -1  0  1  2  3  4  5   6   12
 *
 * An interval is a fixed offset along it, and enharmonic names are 12 apart.
 */
import type { ChordQuality } from '../domain/ChordReading';
import type { Settings } from '../domain/Settings';
import { CHORD_TEMPLATES, type Chord } from './chords';
import { getRole, type Role } from './roles';
import { getPitchClass, SEMITONES_PER_OCTAVE } from './temperament';

const LETTERS = ['F', 'C', 'G', 'D', 'A', 'E', 'B'] as const;

export type Letter = (typeof LETTERS)[number];

export interface Spelling {
  letter: Letter;
  /** -1 for a flat, 0 for a natural and 1 for a sharp. */
  alteration: number;
}

const F_FLAT_INDEX = -8;
const G_FLAT_INDEX = -6;
const F_INDEX = -1;
const B_SHARP_INDEX = 12;
const ENHARMONIC_OFFSET = 12;
const SEMITONES_PER_FIFTH = 7;

const ROLE_OFFSETS: Record<Role, number> = {
  R: 0,
  '♭2': -5,
  '2': 2,
  '♭3': -3,
  '3': 4,
  '4': -1,
  '♭5': -6,
  '5': 1,
  '♯5': 8,
  '♭6': -4,
  '6': 3,
  '°7': -9,
  '♭7': -2,
  '7': 5,
};

/** Returns the index of pitchClass among the 12 names that start at firstIndex. */
function getFifthsIndex(pitchClass: number, firstIndex: number): number {
  // 7 is its own inverse modulo 12, so it also converts semitones to fifths.
  return (
    firstIndex + getPitchClass(pitchClass * SEMITONES_PER_FIFTH - firstIndex)
  );
}

function getAlteration(fifthsIndex: number): number {
  return Math.floor((fifthsIndex - F_INDEX) / LETTERS.length);
}

function createSpelling(fifthsIndex: number): Spelling {
  const alteration = getAlteration(fifthsIndex);
  const letterIndex = fifthsIndex - F_INDEX - alteration * LETTERS.length;
  return { letter: LETTERS[letterIndex], alteration };
}

function countAccidentals(
  rootIndex: number,
  chordQuality: ChordQuality,
): number {
  return CHORD_TEMPLATES[chordQuality]
    .map(semitones => ROLE_OFFSETS[getRole(semitones, chordQuality)])
    .reduce(
      (count, offset) => count + Math.abs(getAlteration(rootIndex + offset)),
      0,
    );
}

/** Spells the root so that the chord has the fewest accidentals: D♭ major, but C♯ minor. Ties go to the flat. */
function getRootIndex(
  rootPitchClass: number,
  chordQuality: ChordQuality,
): number {
  const flatIndex = getFifthsIndex(rootPitchClass, G_FLAT_INDEX);
  const sharpIndex = getFifthsIndex(rootPitchClass, F_INDEX);
  return countAccidentals(sharpIndex, chordQuality) <
    countAccidentals(flatIndex, chordQuality)
    ? sharpIndex
    : flatIndex;
}

function avoidDoubleAccidental(fifthsIndex: number): number {
  if (fifthsIndex < F_FLAT_INDEX) {
    return fifthsIndex + ENHARMONIC_OFFSET;
  }
  return fifthsIndex > B_SHARP_INDEX
    ? fifthsIndex - ENHARMONIC_OFFSET
    : fifthsIndex;
}

/** @param chord Used only if accidentals is `byChord`, which falls back to flats without a root. */
export function spellPitchClass(
  pitchClass: number,
  accidentals: Settings['accidentals'],
  { rootPitchClass, chordQuality }: Chord,
): Spelling {
  if (accidentals !== 'byChord' || rootPitchClass === null) {
    const firstIndex = accidentals === 'sharp' ? F_INDEX : G_FLAT_INDEX;
    return createSpelling(getFifthsIndex(pitchClass, firstIndex));
  }
  const rootIndex = getRootIndex(rootPitchClass, chordQuality ?? 'unison');
  const role = getRole(
    getPitchClass(pitchClass - rootPitchClass),
    chordQuality,
  );
  return createSpelling(avoidDoubleAccidental(rootIndex + ROLE_OFFSETS[role]));
}

/** Returns the scientific octave number, which follows the letter: MIDI 59 is B3 or C♭4. */
export function getOctave(midi: number, { alteration }: Spelling): number {
  return Math.floor((midi - alteration) / SEMITONES_PER_OCTAVE) - 1;
}
