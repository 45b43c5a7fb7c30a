import type { Tone } from './synthesizeChord';

const TONE_PATTERN = /^([A-G])([b♭#♯]?)(\d)([+-]\d+(?:\.\d+)?)?$/;
/** The index of each letter is its pitch class. */
const NATURAL_NOTE_LETTERS = 'C D EF G A B';
const ACCIDENTAL_SEMITONES: Record<string, number> = {
  '': 0,
  b: -1,
  '♭': -1,
  '#': 1,
  '♯': 1,
};

export type ParsedTone = Tone & { cents: number };

/**
 * Parses note names, each with optional cents from equal temperament:
 * "Bb3 D4-13.7 F4+2" is a just B♭ major triad.
 *
 * @param sharedProperties Applied to every tone.
 */
export function parseTones(
  notation: string,
  sharedProperties: Pick<Tone, 'levelDb' | 'partialAmplitudes'> = {},
): ParsedTone[] {
  return notation.split(' ').map(token => {
    const match = TONE_PATTERN.exec(token);
    if (match === null) {
      throw new Error(`Expected a tone such as "Bb3-14", got "${token}".`);
    }
    const [, letter, accidental, octave, cents = '0'] = match;
    const midi =
      12 * (Number(octave) + 1) +
      NATURAL_NOTE_LETTERS.indexOf(letter) +
      ACCIDENTAL_SEMITONES[accidental];
    return { ...sharedProperties, midi, cents: Number(cents) };
  });
}
