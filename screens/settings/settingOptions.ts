import type { Settings } from '../../domain/Settings';
import { formatCents } from '../../formatters/formatCents';
import {
  formatPitchClassName,
  type Notation,
} from '../../formatters/formatNoteName';
import {
  getJustTargetCents,
  MINOR_SEVENTH_SEMITONES,
} from '../../music/justIntonation';
import { getInstrumentPitchClass } from '../../music/transposition';
import type { Option } from './OptionGroup';

type Options<Key extends keyof Settings> = Option<Settings[Key]>[];

function formatSeventh(seventhTarget: Settings['seventhTarget']): string {
  return formatCents(
    getJustTargetCents(MINOR_SEVENTH_SEMITONES, seventhTarget),
  );
}

export const SENSITIVITY_OPTIONS: Options<'sensitivity'> = [
  { value: 'low', label: 'Low' },
  { value: 'medium', label: 'Medium' },
  { value: 'high', label: 'High' },
];

export const SEVENTH_TARGET_OPTIONS: Options<'seventhTarget'> = [
  {
    value: 'pythagorean',
    label: `Pythagorean ${formatSeventh('pythagorean')}`,
  },
  { value: 'harmonic', label: `Harmonic ${formatSeventh('harmonic')}` },
];

export const ACCIDENTAL_OPTIONS: Options<'accidentals'> = [
  { value: 'flat', label: 'Flats ♭', spokenLabel: 'Flats' },
  { value: 'sharp', label: 'Sharps ♯', spokenLabel: 'Sharps' },
  { value: 'byChord', label: 'By chord' },
];

export const NOTE_NAMING_OPTIONS: Options<'noteNaming'> = [
  { value: 'english', label: 'English' },
  { value: 'german', label: 'German' },
  { value: 'solfege', label: 'Solfège' },
];

export const APPEARANCE_OPTIONS: Options<'appearance'> = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
];

export const TRANSPOSITION_FOOTNOTES: Record<
  Settings['transposition'],
  string
> = {
  C: 'Concert pitch. Choose your instrument’s key to see the notes as written in your part.',
  Bb: 'Written notes for clarinet, trumpet, and soprano and tenor saxophone. Chord names stay at concert pitch.',
  A: 'Written notes for A clarinet and oboe d’amore. Chord names stay at concert pitch.',
  Eb: 'Written notes for alto and baritone saxophone, and tenor horn. Chord names stay at concert pitch.',
  F: 'Written notes for horn and cor anglais. Chord names stay at concert pitch.',
};

/** Instrument keys are named with flats, whatever the accidentals setting. */
export function listTranspositionOptions(
  noteNaming: Settings['noteNaming'],
): Options<'transposition'> {
  const notation: Notation = { noteNaming, accidentals: 'flat' };
  return (['C', 'Bb', 'A', 'Eb', 'F'] as const).map(value => ({
    value,
    label: formatPitchClassName(getInstrumentPitchClass(value), notation),
  }));
}

/** Returns the C major scale in the chosen names, as an example of them. */
export function formatExampleScale(notation: Notation): string {
  return [0, 2, 4, 5, 7, 9, 11]
    .map(pitchClass => formatPitchClassName(pitchClass, notation))
    .join(', ');
}
