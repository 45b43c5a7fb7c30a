import type { Sensitivity } from '../domain/Settings';
import { SAMPLE_RATE_HZ } from './modelGeometry';

export const FRAME_INTERVAL_MS = 50;
export const DETECTOR_HOP_MS = 250;
export const FFT_SIZE = 4096;
export const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / FFT_SIZE;

export interface AnalysisOptions {
  referenceHz: number;
  sensitivity: Sensitivity;
}

export interface TrackedNote {
  midi: number;
  /** Smoothed frequency, or null if the note has no spectral peak of its own. */
  freqHz: number | null;
  confidence: number;
  /** Time for which the note has been active. */
  stableMs: number;
}

/** The result of one FRAME_INTERVAL_MS step of audio, before any music theory is applied. */
export interface AnalysisFrame {
  timestampMs: number;
  /** The reference pitch at which the MIDI numbers were assigned. */
  referenceHz: number;
  /** At most six, sorted low to high. */
  notes: TrackedNote[];
  /** Every active note, sorted low to high, including those beyond the six shown. */
  activeMidis: number[];
  isUnstable: boolean;
  isClipping: boolean;
  /** RMS level in dBFS, at least -100. */
  levelDb: number;
  /**
   * Power per FFT bin from 0 Hz to at least 4.2 kHz, scaled so that a
   * full-scale sine has a peak of 1. The next frame overwrites this buffer.
   */
  powerSpectrum: Float32Array;
}
