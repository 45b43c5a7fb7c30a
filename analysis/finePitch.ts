import { getIntervalCents } from '../music/temperament';
import { findFirstPeakIndex, type SpectralPeak } from './spectralPeaks';

export const SEARCH_RANGE_CENTS = 60;
const SEARCH_RATIO = 2 ** (SEARCH_RANGE_CENTS / 1200);
const HARMONIC_COUNT = 10;

/** Two partials closer than half the Hann main lobe merge into one peak. */
const MERGE_DISTANCE_HZ = 11;
/** Another note's upper partials are located less surely: 2.6¢, as a fraction of the frequency. */
const MERGE_DISTANCE_RATIO = 0.0015;
/** Caps the interference of an exact coincidence, so that a note with no partial of its own still has a reading. */
const MIN_SEPARATION = 0.008;

/** Below 1, because a room's resonances make the strongest partial less reliable than its level suggests. */
const AMPLITUDE_EXPONENT = 0.8;
const HARMONIC_EXPONENT = -0.25;

/** Wide enough for the players of one section, and narrow enough to ignore a stray peak. */
const KERNEL_WIDTH_CENTS = 30;
const MODE_BIN_WIDTH_CENTS = 10;
const MEAN_SHIFT_ITERATION_COUNT = 2;

/** A peak within SEARCH_RANGE_CENTS of one of a note's harmonics. */
export interface PartialPeak {
  peak: SpectralPeak;
  harmonic: number;
  /** The note's deviation from its nominal frequency, according to this peak. */
  cents: number;
  /** From 0 to 1: near 0 if the peak may belong to another note. */
  ownership: number;
  weight: number;
}

/**
 * Sums, over the other notes, how strongly their nearest harmonic disturbs a
 * peak. It falls steeply with distance, and with the harmonic's number, because
 * a note's partials weaken upwards.
 */
function getInterference(
  frequencyHz: number,
  otherFrequenciesHz: readonly number[],
): number {
  const mergeDistanceHz =
    MERGE_DISTANCE_HZ + MERGE_DISTANCE_RATIO * frequencyHz;
  let interference = 0;
  for (const otherHz of otherFrequenciesHz) {
    const harmonic = Math.round(frequencyHz / otherHz);
    if (harmonic > 0) {
      const distance = (frequencyHz - harmonic * otherHz) / mergeDistanceHz;
      const separation =
        MIN_SEPARATION + distance * distance * distance * distance;
      interference += 1 / (harmonic * Math.sqrt(harmonic) * separation);
    }
  }
  return interference;
}

/** @param otherFrequenciesHz Fundamentals of the other sounding notes. */
export function findPartialPeaks(
  peaks: readonly SpectralPeak[],
  nominalHz: number,
  otherFrequenciesHz: readonly number[],
): PartialPeak[] {
  const partials: PartialPeak[] = [];
  for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) {
    const centerHz = harmonic * nominalHz;
    const maxHz = centerHz * SEARCH_RATIO;
    let index = findFirstPeakIndex(peaks, centerHz / SEARCH_RATIO);
    for (; index < peaks.length && peaks[index].frequencyHz <= maxHz; index++) {
      const peak = peaks[index];
      const ownership =
        1 / (1 + getInterference(peak.frequencyHz, otherFrequenciesHz));
      partials.push({
        peak,
        harmonic,
        cents: getIntervalCents(peak.frequencyHz, centerHz),
        ownership,
        weight:
          ownership *
          peak.amplitude ** AMPLITUDE_EXPONENT *
          harmonic ** HARMONIC_EXPONENT,
      });
    }
  }
  return partials;
}

/** Returns the centre of the heaviest 30¢ of a weighted histogram. */
function findModeCents(partials: readonly PartialPeak[]): number {
  const centerIndex = SEARCH_RANGE_CENTS / MODE_BIN_WIDTH_CENTS + 1;
  const weights = new Float64Array(2 * centerIndex + 1);
  for (const { cents, weight } of partials) {
    weights[centerIndex + Math.round(cents / MODE_BIN_WIDTH_CENTS)] += weight;
  }
  let modeIndex = centerIndex;
  let maxWeight = 0;
  for (let index = 1; index < weights.length - 1; index++) {
    const weight =
      weights[index] + 0.7 * (weights[index - 1] + weights[index + 1]);
    if (weight > maxWeight) {
      modeIndex = index;
      maxWeight = weight;
    }
  }
  return (modeIndex - centerIndex) * MODE_BIN_WIDTH_CENTS;
}

/**
 * Combines the partials into one deviation: the weighted mean around their mode.
 *
 * @param partials At least one.
 */
export function estimateCents(partials: readonly PartialPeak[]): number {
  let centerCents = findModeCents(partials);
  for (let iteration = 0; iteration < MEAN_SHIFT_ITERATION_COUNT; iteration++) {
    let centsSum = 0;
    let weightSum = 0;
    for (const { cents, weight } of partials) {
      const distance = (cents - centerCents) / KERNEL_WIDTH_CENTS;
      const attenuation = 1 + distance * distance;
      const kernelWeight = weight / (attenuation * attenuation);
      centsSum += kernelWeight * cents;
      weightSum += kernelWeight;
    }
    centerCents = centsSum / weightSum;
  }
  return centerCents;
}
