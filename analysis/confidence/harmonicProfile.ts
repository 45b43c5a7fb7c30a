import { findFirstPeakIndex, type SpectralPeak } from '../spectralPeaks';

const HARMONIC_COUNT = 16;
const HARMONICS = Array.from(
  { length: HARMONIC_COUNT },
  (_, index) => index + 1,
);
const CENTS_PER_RATIO = 1200 / Math.LN2;

/** ±45¢ around each harmonic, which holds the extremes of most vibrato. */
const SEARCH_RATIO = 0.026;
/** Limits the effect of a peak that belongs to another note. */
const MAX_OFFSET_CENTS = 25;

/** A frame in which the note is 16 dB weaker than of late precedes its onset. */
const ONSET_AMPLITUDE_RATIO = 0.15;
/** The window fades its ends, so a note that has just begun shows at about -20 dB. */
const SUSTAINED_AMPLITUDE_RATIO = 0.1;
/** Frames that are always included: they span the model's output. */
export const RECENT_FRAME_COUNT = 3;

/** How one harmonic of a note behaved since the onset, or for about the last second. */
export interface HarmonicStatistics {
  harmonic: number;
  /** The mean frequency of its peaks. */
  frequencyHz: number;
  amplitude: number;
  prominenceDb: number;
  sharpness: number;
  /** Mean deviation from the pitch that the note's other harmonics give. Near 0 unless a second player adds to it. */
  offsetCents: number;
  /** Standard deviation of that deviation. */
  jitterCents: number;
  /** Standard deviation of its log share of the note's amplitude. Two players on one harmonic beat. */
  fluctuation: number;
  /** The share of amplitude in peaks beside the strongest. */
  splitRatio: number;
  /** From 0 to 1: near 0 if a strong harmonic of an unrelated note coincides with it. */
  isolation: number;
}

/** One frame's strongest peak at each harmonic. */
export interface HarmonicFrame {
  peaks: (SpectralPeak | null)[];
  /** The sum of all peaks at each harmonic. */
  totalAmplitudes: number[];
  /** The sum of the strongest peaks. */
  amplitude: number;
  /** The note's pitch in this frame, relative to frequencyHz. */
  cents: number;
}

export interface HarmonicProfile {
  /** Newest first. */
  frames: HarmonicFrame[];
  /** Index 0 is the fundamental. */
  harmonics: HarmonicStatistics[];
}

/** Returns from 0 to 1: near 0 if a strong harmonic of another note coincides with frequencyHz. */
export function getIsolation(
  frequencyHz: number,
  otherFrequenciesHz: readonly number[],
): number {
  let isolation = 1;
  for (const otherHz of otherFrequenciesHz) {
    const harmonic = Math.round(frequencyHz / otherHz);
    const distanceHz = Math.abs(frequencyHz - harmonic * otherHz);
    if (harmonic > 0 && distanceHz < 6 + 0.005 * frequencyHz) {
      isolation = Math.min(isolation, 0.05 * harmonic);
    }
  }
  return isolation;
}

function measureFrame(
  peaks: readonly SpectralPeak[],
  frequencyHz: number,
  pitchWeights: readonly number[],
): HarmonicFrame {
  const peakCount = peaks.length;
  const strongestPeaks = new Array<SpectralPeak | null>(HARMONIC_COUNT);
  const totalAmplitudes = new Array<number>(HARMONIC_COUNT);
  let amplitude = 0;
  let deviationSum = 0;
  let weightSum = 0;
  let peakIndex = findFirstPeakIndex(peaks, frequencyHz * (1 - SEARCH_RATIO));
  for (let index = 0; index < HARMONIC_COUNT; index++) {
    const centerHz = (index + 1) * frequencyHz;
    const maxHz = centerHz * (1 + SEARCH_RATIO);
    const minHz = centerHz * (1 - SEARCH_RATIO);
    let strongestPeak: SpectralPeak | null = null;
    let totalAmplitude = 0;
    for (; peakIndex < peakCount; peakIndex++) {
      const peak = peaks[peakIndex];
      if (peak.frequencyHz >= maxHz) {
        break;
      }
      if (peak.frequencyHz > minHz) {
        totalAmplitude += peak.amplitude;
        if (
          strongestPeak === null ||
          peak.amplitude > strongestPeak.amplitude
        ) {
          strongestPeak = peak;
        }
      }
    }
    strongestPeaks[index] = strongestPeak;
    totalAmplitudes[index] = totalAmplitude;
    if (strongestPeak !== null) {
      const weight = strongestPeak.amplitude * pitchWeights[index];
      amplitude += strongestPeak.amplitude;
      deviationSum += weight * (strongestPeak.frequencyHz / centerHz - 1);
      weightSum += weight;
    }
  }
  const cents = (CENTS_PER_RATIO * deviationSum) / (weightSum || 1);
  return { peaks: strongestPeaks, totalAmplitudes, amplitude, cents };
}

function getDeviation(
  sum: number,
  squareSum: number,
  weightSum: number,
): number {
  const mean = sum / weightSum;
  return Math.sqrt(Math.max(0, squareSum / weightSum - mean * mean));
}

function summarizeHarmonic(
  frames: readonly HarmonicFrame[],
  harmonic: number,
  frequencyHz: number,
  otherFrequenciesHz: readonly number[],
): HarmonicStatistics {
  const centerHz = harmonic * frequencyHz;
  let amplitudeSum = 1e-12;
  let totalAmplitudeSum = 1e-12;
  let deviationSumHz = 0;
  let prominenceSum = 0;
  let sharpnessSum = 0;
  let offsetSum = 0;
  let offsetSquareSum = 0;
  let shareSum = 0;
  let shareSquareSum = 0;
  for (const frame of frames) {
    const peak = frame.peaks[harmonic - 1];
    const logShare = Math.log(
      (peak === null ? 0 : peak.amplitude / frame.amplitude) + 0.005,
    );
    shareSum += logShare;
    shareSquareSum += logShare * logShare;
    if (peak !== null) {
      const { amplitude } = peak;
      const cents =
        CENTS_PER_RATIO * (peak.frequencyHz / centerHz - 1) - frame.cents;
      const offsetCents = Math.max(
        -MAX_OFFSET_CENTS,
        Math.min(MAX_OFFSET_CENTS, cents),
      );
      amplitudeSum += amplitude;
      totalAmplitudeSum += frame.totalAmplitudes[harmonic - 1];
      deviationSumHz += amplitude * (peak.frequencyHz - centerHz);
      prominenceSum += peak.prominenceDb;
      sharpnessSum += amplitude * Math.min(1.3, peak.sharpness);
      offsetSum += amplitude * offsetCents;
      offsetSquareSum += amplitude * offsetCents * offsetCents;
    }
  }
  const meanFrequencyHz = centerHz + deviationSumHz / amplitudeSum;
  return {
    harmonic,
    frequencyHz: meanFrequencyHz,
    amplitude: amplitudeSum / frames.length,
    prominenceDb: prominenceSum / frames.length,
    sharpness: sharpnessSum / amplitudeSum,
    offsetCents: offsetSum / amplitudeSum,
    jitterCents: getDeviation(offsetSum, offsetSquareSum, amplitudeSum),
    fluctuation: getDeviation(shareSum, shareSquareSum, frames.length),
    splitRatio: Math.max(0, 1 - amplitudeSum / totalAmplitudeSum),
    isolation: getIsolation(meanFrequencyHz, otherFrequenciesHz),
  };
}

/**
 * @param peakLists At least RECENT_FRAME_COUNT, newest first.
 * @param otherFrequenciesHz Fundamentals of the likely notes that are not overtones of this one.
 */
export function measureHarmonicProfile(
  peakLists: readonly (readonly SpectralPeak[])[],
  frequencyHz: number,
  otherFrequenciesHz: readonly number[],
): HarmonicProfile {
  // A player an octave or a twelfth higher shares the multiples of 2 or 3, so they say little about this note's pitch.
  const pitchWeights = HARMONICS.map(harmonic => {
    const isolation = getIsolation(harmonic * frequencyHz, otherFrequenciesHz);
    const share = harmonic % 2 === 0 ? 0.02 : harmonic % 3 === 0 ? 0.3 : 1;
    return isolation * share * Math.sqrt(harmonic);
  });

  const frames: HarmonicFrame[] = [];
  for (const peaks of peakLists) {
    const frame = measureFrame(peaks, frequencyHz, pitchWeights);
    const isBeforeOnset =
      frames.length > 0 &&
      frame.amplitude <= ONSET_AMPLITUDE_RATIO * frames[0].amplitude;
    if (frames.length >= RECENT_FRAME_COUNT && isBeforeOnset) {
      break;
    }
    frames.push(frame);
  }
  return {
    frames,
    harmonics: HARMONICS.map(harmonic =>
      summarizeHarmonic(frames, harmonic, frequencyHz, otherFrequenciesHz),
    ),
  };
}

/** Whether the note is in each of the recent frames, the oldest of which ends 300 ms ago. */
export function isSustained({ frames }: HarmonicProfile): boolean {
  const amplitudes = frames
    .slice(0, RECENT_FRAME_COUNT)
    .map(frame => frame.amplitude);
  return (
    Math.min(...amplitudes) >
    SUSTAINED_AMPLITUDE_RATIO * Math.max(...amplitudes)
  );
}
