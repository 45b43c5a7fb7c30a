import {
  CHORD_QUALITIES,
  type ChordQuality,
  type ChordReading,
} from '../domain/ChordReading';
import { getPitchClass } from './temperament';

/** What names and spells a chord. Readings and snapshots both have these fields. */
export type Chord = Pick<ChordReading, 'rootPitchClass' | 'chordQuality'>;

export const NO_CHORD: Chord = { rootPitchClass: null, chordQuality: null };

/** Semitones above the root of each chord tone. */
export const CHORD_TEMPLATES: Record<ChordQuality, readonly number[]> = {
  major: [0, 4, 7],
  minor: [0, 3, 7],
  diminished: [0, 3, 6],
  augmented: [0, 4, 8],
  sus2: [0, 2, 7],
  sus4: [0, 5, 7],
  dominant7: [0, 4, 7, 10],
  major7: [0, 4, 7, 11],
  minor7: [0, 3, 7, 10],
  halfDiminished7: [0, 3, 6, 10],
  diminished7: [0, 3, 6, 9],
  major6: [0, 4, 7, 9],
  minor6: [0, 3, 7, 9],
  unison: [0],
};

/** Returns the distinct pitch classes of midis, in order of first occurrence. */
export function listPitchClasses(midis: readonly number[]): number[] {
  return [...new Set(midis.map(getPitchClass))];
}

/**
 * Finds the template that contains every pitch class and has the fewest missing
 * tones, which is the smallest such template. Ties go to the lowest root, then
 * to the order of CHORD_QUALITIES. If none matches, the root is the lowest note.
 *
 * @param pitchClasses Distinct, lowest note first.
 * @param lockedRootPitchClass The only root to try, whether or not it is sounding.
 */
export function recognizeChord(
  pitchClasses: readonly number[],
  lockedRootPitchClass: number | null = null,
): Chord {
  if (pitchClasses.length === 0) {
    return NO_CHORD;
  }
  const roots =
    lockedRootPitchClass === null ? pitchClasses : [lockedRootPitchClass];
  let bestChord: Chord = { rootPitchClass: roots[0], chordQuality: null };
  let bestToneCount = Infinity;
  for (const rootPitchClass of roots) {
    const intervals = pitchClasses.map(pitchClass =>
      getPitchClass(pitchClass - rootPitchClass),
    );
    for (const chordQuality of CHORD_QUALITIES) {
      const template = CHORD_TEMPLATES[chordQuality];
      if (
        template.length < bestToneCount &&
        intervals.every(semitones => template.includes(semitones))
      ) {
        bestChord = { rootPitchClass, chordQuality };
        bestToneCount = template.length;
      }
    }
  }
  return bestChord;
}

/** Returns the chord tones, in semitones above the root, that are not in pitchClasses. The root counts as sounding. */
export function listMissingTones(
  { rootPitchClass, chordQuality }: Chord,
  pitchClasses: readonly number[],
): number[] {
  if (rootPitchClass === null || chordQuality === null) {
    return [];
  }
  return CHORD_TEMPLATES[chordQuality].filter(
    semitones =>
      semitones !== 0 &&
      !pitchClasses.includes(getPitchClass(rootPitchClass + semitones)),
  );
}
