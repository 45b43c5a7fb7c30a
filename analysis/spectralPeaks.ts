import { BIN_WIDTH_HZ } from './AnalysisFrame';

export interface SpectralPeak {
  frequencyHz: number;
  /** 1 for a full-scale sine. */
  amplitude: number;
  /** Height over the local noise floor. */
  prominenceDb: number;
  /** About 1 for a steady sine, and less if vibrato or a second partial widens the peak. */
  sharpness: number;
}

const DB_PER_NEPER = 10 / Math.LN10;

/** 258 Hz: wide enough to hold more gaps than partials, narrow enough to follow coloured noise. */
const BAND_BIN_COUNT = 48;
/** The Hann window correlates adjacent bins, so every fourth bin is enough for the noise floor. */
const FLOOR_STRIDE = 4;

/** 7 dB. It rejects most maxima of noise, and keeps weak partials between strong ones. */
const MIN_POWER_OVER_FLOOR = 5;
/** 60 dB below the strongest peak, a peak is rounding noise or masked by reverberation. */
const MIN_RELATIVE_AMPLITUDE = 0.001;

/** Bins below this hold DC offset and handling noise. A0 is at bin 5. */
const FIRST_BIN_INDEX = 4;

/** The value of 2b - a - c, in nepers, for a steady sine under a Hann window. */
const SINE_CURVATURE = 3;

/**
 * The Hann main lobe is not quite a parabola in dB, which biases the offset by
 * up to 0.016 bins (3¢ at 50 Hz). A cubic with this coefficient removes 90% of that.
 */
const OFFSET_BIAS_COEFFICIENT = 0.32;

/**
 * Locates a peak by parabolic interpolation. With a, b, c the log powers at
 * binIndex - 1, binIndex and binIndex + 1:
 *   offsetBins = (c - a) / (2 * (2b - a - c))
 */
function interpolatePeak(
  powers: Float32Array,
  binIndex: number,
  logFloor: number,
): SpectralPeak {
  const a = Math.log(powers[binIndex - 1]);
  const b = Math.log(powers[binIndex]);
  const c = Math.log(powers[binIndex + 1]);
  const curvature = 2 * b - a - c;
  const offsetBins = (c - a) / (2 * curvature);
  const biasBins =
    OFFSET_BIAS_COEFFICIENT * offsetBins * (0.25 - offsetBins * offsetBins);
  const logPower = b + ((c - a) * offsetBins) / 4;
  return {
    frequencyHz: (binIndex + offsetBins - biasBins) * BIN_WIDTH_HZ,
    amplitude: Math.exp(logPower / 2),
    prominenceDb: (logPower - logFloor) * DB_PER_NEPER,
    sharpness: curvature / SINE_CURVATURE,
  };
}

/** Returns the mean log power of a band, which is close to its median and needs no sort. */
function estimateLogFloor(powers: Float32Array, startIndex: number): number {
  const endIndex = startIndex + BAND_BIN_COUNT;
  let product = 1;
  for (let index = startIndex; index < endIndex; index += FLOOR_STRIDE) {
    product *= powers[index];
  }
  return Math.log(product) / (BAND_BIN_COUNT / FLOOR_STRIDE);
}

export function getMaxAmplitude(peaks: readonly SpectralPeak[]): number {
  let maxAmplitude = 0;
  for (const peak of peaks) {
    if (peak.amplitude > maxAmplitude) {
      maxAmplitude = peak.amplitude;
    }
  }
  return maxAmplitude;
}

/** Lists the local maxima that stand out from the noise floor, by ascending frequency. */
export function findSpectralPeaks(powers: Float32Array): SpectralPeak[] {
  const peaks: SpectralPeak[] = [];
  for (
    let startIndex = FIRST_BIN_INDEX;
    startIndex + BAND_BIN_COUNT < powers.length;
    startIndex += BAND_BIN_COUNT
  ) {
    const logFloor = estimateLogFloor(powers, startIndex);
    const minPower = MIN_POWER_OVER_FLOOR * Math.exp(logFloor);
    const endIndex = startIndex + BAND_BIN_COUNT;
    for (let index = startIndex; index < endIndex; index++) {
      const power = powers[index];
      if (
        power > minPower &&
        power > powers[index - 1] &&
        power >= powers[index + 1]
      ) {
        peaks.push(interpolatePeak(powers, index, logFloor));
      }
    }
  }
  const minAmplitude = MIN_RELATIVE_AMPLITUDE * getMaxAmplitude(peaks);
  return peaks.filter(peak => peak.amplitude >= minAmplitude);
}

/** Returns the index of the first peak at or above frequencyHz, by binary search. */
export function findFirstPeakIndex(
  peaks: readonly SpectralPeak[],
  frequencyHz: number,
): number {
  let lowIndex = 0;
  let highIndex = peaks.length;
  while (lowIndex < highIndex) {
    // eslint-disable-next-line no-bitwise
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (peaks[middleIndex].frequencyHz < frequencyHz) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** @param toleranceRatio Half the search range, as a fraction of frequencyHz. */
export function findStrongestPeak(
  peaks: readonly SpectralPeak[],
  frequencyHz: number,
  toleranceRatio: number,
): SpectralPeak | null {
  const maxFrequencyHz = frequencyHz * (1 + toleranceRatio);
  let strongestPeak: SpectralPeak | null = null;
  let index = findFirstPeakIndex(peaks, frequencyHz / (1 + toleranceRatio));
  for (; index < peaks.length; index++) {
    const peak = peaks[index];
    if (peak.frequencyHz > maxFrequencyHz) {
      break;
    }
    if (strongestPeak === null || peak.amplitude > strongestPeak.amplitude) {
      strongestPeak = peak;
    }
  }
  return strongestPeak;
}
