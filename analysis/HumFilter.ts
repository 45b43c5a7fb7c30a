import { findStrongestPeak, type SpectralPeak } from './spectralPeaks';

const MAINS_FREQUENCIES_HZ = [50, 60];
/** Grids hold their frequency to about 0.1%, or 1.7¢. No player holds a note that still. */
const MAINS_TOLERANCE_RATIO = 0.001;
/** Noise displaces a peak by up to about this much, divided by its amplitude over the floor. */
const NOISE_DISPLACEMENT_HZ = 5;

const TESTED_HARMONIC_COUNT = 8;
const MIN_EXACT_HARMONIC_COUNT = 3;
const MIN_PROMINENCE_DB = 9;
/** ±25¢: a peak in this range that is not exact belongs to a player. */
const SEARCH_RATIO = 0.015;

/** Hum is judged over about half a second, so a player who passes through its pitch is not removed. */
const EVIDENCE_SMOOTHING_FACTOR = 0.1;
/** The FFT window is partly empty in the first frames, which blurs its peaks. */
const FILLING_FRAME_COUNT = 3;
/** The share of recent frames with hum at which filtering starts, and stops. */
const START_EVIDENCE = 0.65;
const STOP_EVIDENCE = 0.25;
/** A peak this much stronger than the hum's lowest harmonics is a player's, even on an exact multiple. */
const MAX_RELATIVE_AMPLITUDE = 3;

/** Once hum is established, the tolerance doubles, so that noise lets none of its peaks through. */
const MAX_REMOVED_DEVIATION = 2;

/** The model may give the hum either neighbouring note's name. */
const SEMITONE_RATIO = 0.06;
/** Higher than any maximum of noise. */
const MIN_PLAYER_PROMINENCE_DB = 16;

/** Returns a peak's distance from the nearest multiple of mainsHz, in units of the distance that hum stays within. */
function getDeviation(peak: SpectralPeak, mainsHz: number): number {
  const multipleHz = mainsHz * Math.round(peak.frequencyHz / mainsHz);
  const toleranceHz =
    MAINS_TOLERANCE_RATIO * multipleHz +
    NOISE_DISPLACEMENT_HZ * 10 ** (-peak.prominenceDb / 20);
  return Math.abs(peak.frequencyHz - multipleHz) / toleranceHz;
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
      getDeviation(peak, mainsHz) <= 1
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
    isPresent: false,
    amplitude: 0,
  }));
  private frameCount = 0;
  private remainingPeaks: readonly SpectralPeak[] = [];

  filterPeaks(peaks: SpectralPeak[]): SpectralPeak[] {
    this.frameCount++;
    // A plain mean at first, so that hum which was there from the start never shows.
    const factor = Math.max(
      EVIDENCE_SMOOTHING_FACTOR,
      1 / Math.max(1, this.frameCount - FILLING_FRAME_COUNT),
    );
    let filteredPeaks = peaks;
    for (const series of this.series) {
      const amplitude = measureHumAmplitude(peaks, series.mainsHz);
      series.evidence += factor * (Number(amplitude > 0) - series.evidence);
      series.amplitude = amplitude || series.amplitude;
      series.isPresent =
        series.evidence >= (series.isPresent ? STOP_EVIDENCE : START_EVIDENCE);
      if (series.isPresent) {
        filteredPeaks = filteredPeaks.filter(
          peak =>
            peak.amplitude > MAX_RELATIVE_AMPLITUDE * series.amplitude ||
            getDeviation(peak, series.mainsHz) > MAX_REMOVED_DEVIATION,
        );
      }
    }
    this.remainingPeaks = filteredPeaks;
    return filteredPeaks;
  }

  /**
   * The model hears the unfiltered audio, so it still reports the hum's pitch.
   * A player near that pitch would have left peaks on its lowest harmonics.
   */
  isHumPitch(frequencyHz: number): boolean {
    const isNearHum = this.series.some(
      ({ mainsHz, isPresent }) =>
        isPresent &&
        [mainsHz, 2 * mainsHz].some(
          humHz => Math.abs(frequencyHz / humHz - 1) < SEMITONE_RATIO,
        ),
    );
    const hasPeak = (harmonic: number): boolean =>
      (findStrongestPeak(
        this.remainingPeaks,
        harmonic * frequencyHz,
        SEARCH_RATIO,
      )?.prominenceDb ?? 0) >= MIN_PLAYER_PROMINENCE_DB;
    return isNearHum && ![1, 2, 3].some(hasPeak);
  }
}
