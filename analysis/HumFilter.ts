import { findStrongestPeak, type SpectralPeak } from './spectralPeaks';

const MAINS_FREQUENCIES_HZ = [50, 60];
/** Grids hold their frequency to about 0.1%, or 1.7¢. No player holds a note that still. */
const MAINS_TOLERANCE_RATIO = 0.001;
/** Noise displaces a peak by up to about this much, divided by its amplitude over the floor. */
const NOISE_DISPLACEMENT_HZ = 5;

const TESTED_HARMONIC_COUNT = 8;
const MIN_EXACT_HARMONIC_COUNT = 3;
const MIN_PROMINENCE_DB = 12;
/** ±25¢: a peak in this range that is not exact belongs to a player. */
const SEARCH_RATIO = 0.015;

/** Hum is judged over about half a second, so a player who passes through its pitch is not removed. */
const EVIDENCE_SMOOTHING_FACTOR = 0.1;
const MIN_EVIDENCE = 0.8;
/** A peak this much stronger than the hum's lowest harmonics is a player's, even on an exact multiple. */
const MAX_RELATIVE_AMPLITUDE = 3;

function isExactMultiple(peak: SpectralPeak, mainsHz: number): boolean {
  const multipleHz = mainsHz * Math.round(peak.frequencyHz / mainsHz);
  const toleranceHz =
    MAINS_TOLERANCE_RATIO * multipleHz +
    NOISE_DISPLACEMENT_HZ * 10 ** (-peak.prominenceDb / 20);
  return Math.abs(peak.frequencyHz - multipleHz) <= toleranceHz;
}

/** Returns the amplitude of the strongest hum harmonic, or 0 if the peaks hold no series on mainsHz. */
function measureHumAmplitude(
  peaks: readonly SpectralPeak[],
  mainsHz: number,
): number {
  const amplitudes: number[] = [];
  for (let harmonic = 1; harmonic <= TESTED_HARMONIC_COUNT; harmonic++) {
    const peak = findStrongestPeak(peaks, harmonic * mainsHz, SEARCH_RATIO);
    if (
      peak !== null &&
      peak.prominenceDb >= MIN_PROMINENCE_DB &&
      isExactMultiple(peak, mainsHz)
    ) {
      amplitudes.push(peak.amplitude);
    } else if (harmonic === 2 && amplitudes.length === 0) {
      // Hum includes the mains frequency or its double; a chord on higher multiples does not.
      return 0;
    }
  }
  return amplitudes.length >= MIN_EXACT_HARMONIC_COUNT
    ? Math.max(...amplitudes)
    : 0;
}

/** Removes the peaks of mains hum, which the model takes for low notes. */
export class HumFilter {
  private readonly series = MAINS_FREQUENCIES_HZ.map(mainsHz => ({
    mainsHz,
    evidence: 0,
    amplitude: 0,
  }));
  private frameCount = 0;

  filterPeaks(peaks: SpectralPeak[]): SpectralPeak[] {
    this.frameCount++;
    // A plain mean at first, so that hum which was there from the start never shows.
    const factor = Math.max(EVIDENCE_SMOOTHING_FACTOR, 1 / this.frameCount);
    let filteredPeaks = peaks;
    for (const series of this.series) {
      const amplitude = measureHumAmplitude(peaks, series.mainsHz);
      series.evidence += factor * (Number(amplitude > 0) - series.evidence);
      series.amplitude = amplitude || series.amplitude;
      if (series.evidence >= MIN_EVIDENCE) {
        filteredPeaks = filteredPeaks.filter(
          peak =>
            peak.amplitude > MAX_RELATIVE_AMPLITUDE * series.amplitude ||
            !isExactMultiple(peak, series.mainsHz),
        );
      }
    }
    return filteredPeaks;
  }
}
