import type { Settings } from '../domain/Settings';
import { getPitchClass } from './temperament';

/** Semitones from concert to written pitch. The octave is ignored, since it differs between instruments in one key. */
const WRITTEN_OFFSET_SEMITONES: Record<Settings['transposition'], number> = {
  C: 0,
  Bb: 2,
  A: 3,
  Eb: 9,
  F: 7,
};

/** @param concertPitch A MIDI number or a pitch class. */
export function getWrittenPitchClass(
  concertPitch: number,
  transposition: Settings['transposition'],
): number {
  return getPitchClass(concertPitch + WRITTEN_OFFSET_SEMITONES[transposition]);
}

/** Returns the pitch class that sounds when the instrument plays a written C. */
export function getInstrumentPitchClass(
  transposition: Settings['transposition'],
): number {
  return getPitchClass(-WRITTEN_OFFSET_SEMITONES[transposition]);
}
