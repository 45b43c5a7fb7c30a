import { getIntervalCents } from '../music/temperament';
import { findFirstPeakIndex, type SpectralPeak } from './spectralPeaks';

/** ±60¢, as a fraction of the frequency. */
export const SEARCH_RATIO = 2 ** (60 / 1200) - 1;
const HARMONIC_COUNT = 10;

export interface PitchObservation {
  cents: number;
  weight: number;
}

export function observePartials(
  peaks: readonly SpectralPeak[],
  nominalHz: number,
  otherFrequenciesHz: readonly number[],
): PitchObservation[] {
  const observations: PitchObservation[] = [];
  for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) {
    const centerHz = harmonic * nominalHz;
    let index = findFirstPeakIndex(peaks, centerHz / (1 + SEARCH_RATIO));
    for (; index < peaks.length; index++) {
      const { frequencyHz, amplitude } = peaks[index];
      if (frequencyHz > centerHz * (1 + SEARCH_RATIO)) {
        break;
      }
      let share = 1;
      for (const otherHz of otherFrequenciesHz) {
        const otherHarmonic = Math.round(frequencyHz / otherHz);
        const distance = Math.abs(frequencyHz - otherHarmonic * otherHz) / 11;
        share = Math.min(share, 0.02 * otherHarmonic ** 1.5 + distance ** 3);
      }
      observations.push({
        cents: getIntervalCents(frequencyHz, centerHz),
        weight: amplitude * share,
      });
    }
  }
  return observations;
}

export function estimateCents(
  observations: readonly PitchObservation[],
): number | null {
  if (observations.length === 0) {
    return null;
  }
  let cents = observations.reduce((a, b) =>
    b.weight > a.weight ? b : a,
  ).cents;
  for (let iteration = 0; iteration < 2; iteration++) {
    let sum = 0;
    let weightSum = 0;
    for (const observation of observations) {
      const distance = (observation.cents - cents) / 22;
      const weight = observation.weight * Math.exp(-0.5 * distance * distance);
      sum += weight * observation.cents;
      weightSum += weight;
    }
    cents = sum / weightSum;
  }
  return cents;
}
