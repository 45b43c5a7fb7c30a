export const SEMITONES_PER_OCTAVE = 12;

const CENTS_PER_SEMITONE = 100;
const CENTS_PER_OCTAVE = 1200;
const A4_MIDI = 69;

/** Returns the equal-tempered frequency of midi when A4 is referenceHz. */
export function getEqualFrequencyHz(midi: number, referenceHz: number): number {
  return referenceHz * 2 ** ((midi - A4_MIDI) / SEMITONES_PER_OCTAVE);
}

/** Positive if frequencyHz is above baseFrequencyHz. */
export function getIntervalCents(
  frequencyHz: number,
  baseFrequencyHz: number,
): number {
  return CENTS_PER_OCTAVE * Math.log2(frequencyHz / baseFrequencyHz);
}

export function getNearestMidi(
  frequencyHz: number,
  referenceHz: number,
): number {
  const centsFromA4 = getIntervalCents(frequencyHz, referenceHz);
  return A4_MIDI + Math.round(centsFromA4 / CENTS_PER_SEMITONE);
}

/** Reduces a MIDI number or a signed semitone count to the range 0 (C) to 11 (B). */
export function getPitchClass(semitones: number): number {
  return (
    ((semitones % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) %
    SEMITONES_PER_OCTAVE
  );
}
