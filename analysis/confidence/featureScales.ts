import type { HarmonicStatistics } from './harmonicProfile';

/** 50 dB below the strongest peak, a partial counts as absent. */
const MIN_RELATIVE_AMPLITUDE = 0.003;

/** A logarithmic level that does not depend on the input's gain. */
export function getRelativeLevel(
  amplitude: number,
  maxAmplitude: number,
): number {
  return Math.log(amplitude / maxAmplitude + MIN_RELATIVE_AMPLITUDE);
}

/** Logarithmic, because 0.3¢ against 2¢ tells as much as 3¢ against 20¢. */
export function compressCents(cents: number): number {
  return Math.log(0.2 + Math.abs(cents));
}

export function compressFluctuation(fluctuation: number): number {
  return Math.log(0.02 + fluctuation);
}

/** A mean that favours strong harmonics which no other note shares. */
export function averageHarmonics(
  harmonics: readonly HarmonicStatistics[],
  getValue: (statistics: HarmonicStatistics) => number,
): number {
  let sum = 0;
  let weightSum = 0;
  for (const statistics of harmonics) {
    const weight = Math.sqrt(statistics.amplitude) * statistics.isolation;
    sum += weight * getValue(statistics);
    weightSum += weight;
  }
  return sum / weightSum;
}

/** How far a set of harmonics is from the steady, exact series of a single player. */
export function getIrregularityFeatures(
  harmonics: readonly HarmonicStatistics[],
): number[] {
  return [
    compressCents(
      averageHarmonics(harmonics, ({ offsetCents }) => Math.abs(offsetCents)),
    ),
    compressCents(
      averageHarmonics(harmonics, ({ jitterCents }) => jitterCents),
    ),
    compressFluctuation(
      averageHarmonics(harmonics, ({ fluctuation }) => fluctuation),
    ),
    averageHarmonics(harmonics, ({ sharpness }) => sharpness),
    Math.sqrt(averageHarmonics(harmonics, ({ splitRatio }) => splitRatio)),
  ];
}
