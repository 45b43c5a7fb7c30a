import {
  averageHarmonics,
  compressCents,
  compressFluctuation,
  getIrregularityFeatures,
  getRelativeLevel,
} from './featureScales';
import type { HarmonicProfile, HarmonicStatistics } from './harmonicProfile';

/** The number of shared harmonics that are also described one by one. */
const DETAILED_HARMONIC_COUNT = 3;
/** 6 dB: limits the vote of one harmonic that a room resonance has raised. */
const MAX_EXCESS = 0.7;

const FEATURE_COUNT = 18 + 4 * DETAILED_HARMONIC_COUNT;

/** For a note that lies on no lower note's harmonic. */
export const NO_OVERTONE_FEATURES: readonly number[] =
  Array(FEATURE_COUNT).fill(0);

/**
 * Tells a second player from an overtone. A note on harmonic n of a lower note
 * shares its harmonics n, 2n, 3n and so on. If someone plays it, those are
 * stronger than the ones between them, slightly out of tune with them, and beat.
 *
 * @param harmonic n.
 * @param mistuningCents The note's pitch relative to harmonic n.
 */
export function getOvertoneFeatures(
  { harmonics }: HarmonicProfile,
  harmonic: number,
  mistuningCents: number,
  maxAmplitude: number,
): number[] {
  const shared = harmonics.filter(
    statistics => statistics.harmonic % harmonic === 0,
  );
  const unshared = harmonics.filter(
    statistics => statistics.harmonic % harmonic !== 0,
  );
  const levels = harmonics.map(({ amplitude }) =>
    getRelativeLevel(amplitude, maxAmplitude),
  );

  /** The level of a harmonic over that of its two neighbours. */
  const getExcess = (statistics: HarmonicStatistics): number => {
    const lowerIndex = statistics.harmonic - 2;
    const upperIndex =
      statistics.harmonic < harmonics.length ? statistics.harmonic : lowerIndex;
    const lowerWeight = harmonics[lowerIndex].isolation;
    const upperWeight = harmonics[upperIndex].isolation;
    const neighbourLevel =
      (lowerWeight * levels[lowerIndex] + upperWeight * levels[upperIndex]) /
      (lowerWeight + upperWeight);
    return levels[statistics.harmonic - 1] - neighbourLevel;
  };

  const upperShared = shared.slice(1);
  return [
    1,
    Math.log(harmonic),
    compressCents(mistuningCents),
    compressCents(averageHarmonics(shared, ({ offsetCents }) => offsetCents)),
    averageHarmonics(shared, getExcess),
    averageHarmonics(upperShared, getExcess),
    averageHarmonics(upperShared, statistics =>
      Math.max(-MAX_EXCESS, Math.min(MAX_EXCESS, getExcess(statistics))),
    ),
    averageHarmonics(unshared, ({ isolation }) => isolation),
    ...getIrregularityFeatures(shared),
    ...getIrregularityFeatures(unshared),
    ...shared
      .slice(0, DETAILED_HARMONIC_COUNT)
      .flatMap(statistics => [
        compressCents(statistics.offsetCents),
        compressFluctuation(statistics.fluctuation),
        getExcess(statistics),
        statistics.isolation,
      ]),
  ];
}
