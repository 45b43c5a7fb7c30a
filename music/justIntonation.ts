import type { Settings } from '../domain/Settings';

export const MINOR_SEVENTH_SEMITONES = 10;

/** Cents from equal temperament, indexed by semitones above the root. */
const JUST_TARGETS_CENTS = [
  0, // 1:1
  11.7, // 16:15
  3.9, // 9:8
  15.6, // 6:5
  -13.7, // 5:4
  -2, // 4:3
  -9.8, // 45:32
  2, // 3:2
  13.7, // 8:5
  -15.6, // 5:3
  -3.9, // 16:9, the Pythagorean seventh
  -11.7, // 15:8
];

/** The 7:4 ratio. */
const HARMONIC_SEVENTH_CENTS = -31.2;

/** @param semitones Interval above the root, from 0 to 11. */
export function getJustTargetCents(
  semitones: number,
  seventhTarget: Settings['seventhTarget'],
): number {
  return semitones === MINOR_SEVENTH_SEMITONES && seventhTarget === 'harmonic'
    ? HARMONIC_SEVENTH_CENTS
    : JUST_TARGETS_CENTS[semitones];
}
