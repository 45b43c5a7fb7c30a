import type { ChordQuality } from '../domain/ChordReading';

const ROLES_BY_SEMITONES = [
  'R',
  '♭2',
  '2',
  '♭3',
  '3',
  '4',
  '♭5',
  '5',
  '♭6',
  '6',
  '♭7',
  '7',
] as const;

export type Role = (typeof ROLES_BY_SEMITONES)[number] | '♯5' | '°7';

/** @param semitones Interval above the root, from 0 to 11. */
export function getRole(
  semitones: number,
  chordQuality: ChordQuality | null,
): Role {
  const role = ROLES_BY_SEMITONES[semitones];
  if (chordQuality === 'augmented' && role === '♭6') {
    return '♯5';
  }
  if (chordQuality === 'diminished7' && role === '6') {
    return '°7';
  }
  return role;
}
