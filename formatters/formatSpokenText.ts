/** Texts for screen readers, which skip or misread ♭, ♯, ¢ and chord symbols. */
import type { ChordQuality, DetectedNote } from '../domain/ChordReading';
import type { Settings } from '../domain/Settings';
import type { Chord } from '../music/chords';
import type { Role } from '../music/roles';
import { roundCents } from '../music/tolerance';
import { formatChordName } from './formatChordName';
import {
  formatNoteName,
  formatPitchClassName,
  formatWrittenName,
  type Notation,
  type TransposingNotation,
} from './formatNoteName';

const SPOKEN_ROLES: Record<string, string | undefined> = {
  R: 'root',
  '♭2': 'minor second',
  '2': 'second',
  '♭3': 'minor third',
  '3': 'third',
  '4': 'fourth',
  '♭5': 'diminished fifth',
  '5': 'fifth',
  '♯5': 'augmented fifth',
  '♭6': 'minor sixth',
  '6': 'sixth',
  '°7': 'diminished seventh',
  '♭7': 'minor seventh',
  '7': 'major seventh',
} satisfies Record<Role, string>;

const SPOKEN_QUALITIES: Record<ChordQuality, string> = {
  major: 'major',
  minor: 'minor',
  diminished: 'diminished',
  augmented: 'augmented',
  sus2: 'suspended second',
  sus4: 'suspended fourth',
  dominant7: 'seventh',
  major7: 'major seventh',
  minor7: 'minor seventh',
  halfDiminished7: 'half-diminished seventh',
  diminished7: 'diminished seventh',
  major6: 'sixth',
  minor6: 'minor sixth',
  unison: '',
};

/** Replaces symbols with words: "E♭4" becomes "E flat 4", and "−4¢" becomes "minus 4 cents". */
export function formatSpokenText(text: string): string {
  return text
    .replace(/♭/g, ' flat ')
    .replace(/♯/g, ' sharp ')
    .replace(/−/g, 'minus ')
    .replace(/\b1¢/g, '1 cent')
    .replace(/¢/g, ' cents')
    .replace(/≈/g, 'about')
    .replace(/ · /g, ', ')
    .replace(/ +(?=[ ,]|$)/g, '');
}

/** Returns "14 cents sharp", "1 cent flat", "on target" or "not measured". */
export function formatSpokenCents(offTargetCents: number | null): string {
  if (offTargetCents === null) {
    return 'not measured';
  }
  const cents = roundCents(offTargetCents);
  if (cents === 0) {
    return 'on target';
  }
  return formatSpokenText(
    `${Math.abs(cents)}¢ ${cents > 0 ? 'sharp' : 'flat'}`,
  );
}

/** Returns "B flat major", "C minor seventh" or "No chord". */
export function formatSpokenChordName(
  chord: Chord,
  notation: Notation,
): string {
  const { rootPitchClass, chordQuality } = chord;
  if (rootPitchClass === null || chordQuality === null) {
    return 'No chord';
  }
  const isTriad = chordQuality === 'major' || chordQuality === 'minor';
  if (notation.noteNaming === 'german' && isTriad) {
    return formatChordName(chord, notation);
  }
  const rootName = formatPitchClassName(rootPitchClass, notation, chord);
  return formatSpokenText(`${rootName} ${SPOKEN_QUALITIES[chordQuality]}`);
}

/** Returns "E flat 4", or "Written F, concert E flat 4" for a transposing instrument. */
export function formatSpokenNoteName(
  midi: number,
  notation: TransposingNotation,
  chord: Chord,
): string {
  const concertName = formatNoteName(midi, notation, chord);
  const writtenName = formatWrittenName(midi, notation, chord);
  return formatSpokenText(
    writtenName === null
      ? concertName
      : `Written ${writtenName}, concert ${concertName}`,
  );
}

/** Returns a bar's label, such as "D4, third, 14 cents sharp". */
export function formatSpokenBar(
  note: Pick<DetectedNote, 'midi' | 'role' | 'centsFromEqual' | 'offTarget'>,
  settings: TransposingNotation & Pick<Settings, 'displayMode'>,
  chord: Chord,
): string {
  const parts = [
    formatSpokenNoteName(note.midi, settings, chord),
    SPOKEN_ROLES[note.role] ?? note.role,
    formatSpokenCents(note.offTarget),
  ];
  if (settings.displayMode === 'fromEqual' && note.centsFromEqual !== null) {
    parts.push(
      roundCents(note.centsFromEqual) === 0
        ? 'at equal temperament'
        : `${formatSpokenCents(note.centsFromEqual)} of equal temperament`,
    );
  }
  return parts.join(', ');
}
