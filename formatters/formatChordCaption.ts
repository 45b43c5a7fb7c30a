import type { ChordReading } from '../domain/ChordReading';
import type { Settings } from '../domain/Settings';
import { listMissingTones, type Chord } from '../music/chords';
import { getRole, type Role } from '../music/roles';
import { getPitchClass } from '../music/temperament';

export type CaptionedChord = Chord & Pick<ChordReading, 'pitchClasses'>;

/** Indexed by semitones. */
export const INTERVAL_NAMES = [
  'Unison, octave',
  'Minor 2nd',
  'Major 2nd',
  'Minor 3rd',
  'Major 3rd',
  'Perfect 4th',
  'Tritone',
  'Perfect 5th',
  'Minor 6th',
  'Major 6th',
  'Minor 7th',
  'Major 7th',
];

/** Returns the caption part that marks a concert name, or null if written and concert pitch are equal. */
export function formatConcertPitchLabel(
  transposition: Settings['transposition'],
): string | null {
  return transposition === 'C' ? null : 'Concert pitch';
}

/** Joins the parts of a caption with middle dots, skipping nulls. */
export function joinCaptionParts(parts: readonly (string | null)[]): string {
  return parts.filter(part => part !== null).join(' · ');
}

/** Returns the ordinal of the role's scale degree: "3rd" for both 3 and ♭3. */
function formatDegree(role: Role): string {
  const degree = role.slice(-1);
  const suffixes: Record<string, string> = { '2': 'nd', '3': 'rd' };
  return degree + (suffixes[degree] ?? 'th');
}

/** A locked root that is not sounding counts as the lowest note. */
function formatInterval({
  rootPitchClass,
  pitchClasses,
}: CaptionedChord): string | null {
  const tones =
    rootPitchClass === null || pitchClasses.includes(rootPitchClass)
      ? pitchClasses
      : [rootPitchClass, ...pitchClasses];
  return tones.length === 2
    ? INTERVAL_NAMES[getPitchClass(tones[1] - tones[0])]
    : null;
}

function formatMissingTones(chord: CaptionedChord): string | null {
  const degrees = listMissingTones(chord, chord.pitchClasses).map(semitones =>
    formatDegree(getRole(semitones, chord.chordQuality)),
  );
  return degrees.length === 0 ? null : `no ${degrees.join(' or ')}`;
}

/**
 * Returns the line under a chord's name, such as "no 5th", "Perfect 5th · no
 * 3rd" or "Concert pitch", or null if there is nothing to add to the name.
 */
export function formatChordCaption(
  chord: CaptionedChord,
  transposition: Settings['transposition'],
): string | null {
  if (chord.chordQuality === null) {
    return null;
  }
  const caption = joinCaptionParts([
    formatConcertPitchLabel(transposition),
    formatInterval(chord),
    formatMissingTones(chord),
  ]);
  return caption === '' ? null : caption;
}
