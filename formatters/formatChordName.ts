import type { ChordQuality } from '../domain/ChordReading';
import type { Chord } from '../music/chords';
import { NO_VALUE_TEXT } from './formatCents';
import { formatPitchClassName, type Notation } from './formatNoteName';

const QUALITY_SUFFIXES: Record<ChordQuality, string> = {
  major: ' Major',
  minor: 'm',
  diminished: 'dim',
  augmented: 'aug',
  sus2: 'sus2',
  sus4: 'sus4',
  dominant7: '7',
  major7: 'maj7',
  minor7: 'm7',
  halfDiminished7: 'm7♭5',
  diminished7: 'dim7',
  major6: '6',
  minor6: 'm6',
  unison: '',
};

function formatGermanName(rootName: string, quality: ChordQuality): string {
  switch (quality) {
    case 'major':
      return `${rootName}-Dur`;
    case 'minor':
      return `${rootName.toLowerCase()}-Moll`;
    default: {
      // A space keeps the root legible before a suffix of letters: "Es sus4", but "Es7" and "Hm7".
      const suffix = QUALITY_SUFFIXES[quality];
      const needsSpace = rootName.length > 1 && /^[a-z]/.test(suffix);
      return needsSpace ? `${rootName} ${suffix}` : rootName + suffix;
    }
  }
}

/** A space follows the syllable, or "Do m7" would read as "Dom7", a dominant seventh. */
function formatSolfegeName(rootName: string, quality: ChordQuality): string {
  const suffix = quality === 'minor' ? 'Minor' : QUALITY_SUFFIXES[quality];
  return `${rootName} ${suffix.trim()}`.trim();
}

/** Returns the concert name, such as "B♭ Major", "Cm7" or "h-Moll", or "—" if no template matches. */
export function formatChordName(chord: Chord, notation: Notation): string {
  const { rootPitchClass, chordQuality } = chord;
  if (rootPitchClass === null || chordQuality === null) {
    return NO_VALUE_TEXT;
  }
  const rootName = formatPitchClassName(rootPitchClass, notation, chord);
  switch (notation.noteNaming) {
    case 'english':
      return rootName + QUALITY_SUFFIXES[chordQuality];
    case 'german':
      return formatGermanName(rootName, chordQuality);
    case 'solfege':
      return formatSolfegeName(rootName, chordQuality);
  }
}
