import { getIntervalCents } from '../../music/temperament';
import { findFirstPeakIndex, type SpectralPeak } from '../spectralPeaks';

const SEARCH_RATIO = 2 ** (60 / 1200);
const HARMONIC_COUNT = 10;

/** Two partials closer than half the Hann main lobe merge into one peak. */
const MERGE_DISTANCE_HZ = 11;
/** Another note's upper partials are located less surely: 2.6¢, as a fraction of the frequency. */
const MERGE_DISTANCE_RATIO = 0.0015;
/** Beyond three merge distances, the interference is below 1.3%. */
const MAX_SQUARE_DISTANCE = 9;
/** Caps the interference of an exact coincidence, so that a note with no partial of its own still has a reading. */
const MIN_SEPARATION = 0.008;

/** A peak 30 dB below the note's strongest so far would have no weight, and is skipped to save time. */
const MIN_RELATIVE_AMPLITUDE = 0.03;

/** A peak within ±60¢ of one of a note's harmonics. */
export interface PartialPeak {
  peak: SpectralPeak;
  harmonic: number;
  /** The note's deviation from its nominal frequency, according to this peak. */
  cents: number;
  /** From 0 to 1: near 0 if the peak may belong to another note. */
  ownership: number;
  /** The other notes' harmonic that disturbs the peak most. Infinity if there is none. */
  rivalHarmonic: number;
  rivalDistanceHz: number;
  weight: number;
}

/**
 * Each other note interferes through its nearest harmonic. The interference
 * falls steeply with distance, and with that harmonic's number, because a
 * note's partials weaken upwards.
 */
function createPartialPeak(
  peak: SpectralPeak,
  harmonic: number,
  cents: number,
  otherFrequenciesHz: readonly number[],
): PartialPeak {
  const { frequencyHz } = peak;
  const mergeDistanceHz =
    MERGE_DISTANCE_HZ + MERGE_DISTANCE_RATIO * frequencyHz;
  let totalInterference = 0;
  let maxInterference = 0;
  let rivalHarmonic = Infinity;
  let rivalDistanceHz = Infinity;
  for (const otherHz of otherFrequenciesHz) {
    const otherHarmonic = Math.round(frequencyHz / otherHz);
    const distanceHz = frequencyHz - otherHarmonic * otherHz;
    const distance = distanceHz / mergeDistanceHz;
    const squareDistance = distance * distance;
    if (squareDistance < MAX_SQUARE_DISTANCE && otherHarmonic > 0) {
      const interference =
        1 /
        (otherHarmonic *
          Math.sqrt(otherHarmonic) *
          (MIN_SEPARATION + squareDistance * squareDistance));
      totalInterference += interference;
      if (interference > maxInterference) {
        maxInterference = interference;
        rivalHarmonic = otherHarmonic;
        rivalDistanceHz = Math.abs(distanceHz);
      }
    }
  }
  const ownership = 1 / (1 + totalInterference);
  return {
    peak,
    harmonic,
    cents,
    ownership,
    rivalHarmonic,
    rivalDistanceHz,
    weight: ownership * peak.amplitude,
  };
}

/** @param otherFrequenciesHz Fundamentals of the other sounding notes. */
export function findPartialPeaks(
  peaks: readonly SpectralPeak[],
  nominalHz: number,
  otherFrequenciesHz: readonly number[],
): PartialPeak[] {
  const partials: PartialPeak[] = [];
  let maxAmplitude = 0;
  for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) {
    const centerHz = harmonic * nominalHz;
    const maxHz = centerHz * SEARCH_RATIO;
    let index = findFirstPeakIndex(peaks, centerHz / SEARCH_RATIO);
    for (; index < peaks.length && peaks[index].frequencyHz <= maxHz; index++) {
      const peak = peaks[index];
      if (peak.amplitude >= MIN_RELATIVE_AMPLITUDE * maxAmplitude) {
        maxAmplitude = Math.max(maxAmplitude, peak.amplitude);
        const cents = getIntervalCents(peak.frequencyHz, centerHz);
        partials.push(
          createPartialPeak(peak, harmonic, cents, otherFrequenciesHz),
        );
      }
    }
  }
  return partials;
}
