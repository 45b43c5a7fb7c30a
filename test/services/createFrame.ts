import { FFT_SIZE } from '../../analysis/AnalysisFrame';
import type { AnalysisFrame } from '../../analysis/AnalysisFrame';
import { parseTones } from '../../dev/signals/parseTones';
import { getEqualFrequencyHz } from '../../music/temperament';

const REFERENCE_HZ = 442;

/** @param notation Tones such as "Bb3 D4-14 F4", or "" for no note. */
export function createFrame(
  notation: string,
  overrides: Partial<AnalysisFrame> = {},
): AnalysisFrame {
  const tones = notation === '' ? [] : parseTones(notation);
  return {
    timestampMs: 0,
    referenceHz: REFERENCE_HZ,
    notes: tones.map(({ midi, cents }) => ({
      midi,
      freqHz: getEqualFrequencyHz(midi + cents / 100, REFERENCE_HZ),
      confidence: 1,
      stableMs: 1000,
    })),
    activeMidis: tones.map(tone => tone.midi),
    isUnstable: false,
    isClipping: false,
    levelDb: -30,
    powerSpectrum: new Float32Array(FFT_SIZE / 2),
    ...overrides,
  };
}
