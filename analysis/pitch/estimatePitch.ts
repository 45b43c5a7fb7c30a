/** Narrow enough to ignore a stray peak beside a steady note. */
const MIN_KERNEL_WIDTH_CENTS = 20;
/** Widens the kernel to 110¢ at a spread of 30¢, so that both extremes of a wide vibrato count. */
const KERNEL_GROWTH_PER_SQUARE_CENT = 0.1;
const MEAN_SHIFT_ITERATION_COUNT = 2;

export interface WeightedCents {
  cents: number;
  weight: number;
}

export interface PitchEstimate {
  cents: number;
  /** The partials' mean absolute deviation. Vibrato and sections raise it. */
  spreadCents: number;
}

/** @param partials At least one, with a positive weight. */
export function getMeanCents(partials: readonly WeightedCents[]): number {
  let centsSum = 0;
  let weightSum = 0;
  for (const { cents, weight } of partials) {
    centsSum += weight * cents;
    weightSum += weight;
  }
  return centsSum / weightSum;
}

function getSpreadCents(
  partials: readonly WeightedCents[],
  meanCents: number,
): number {
  let distanceSum = 0;
  let weightSum = 0;
  for (const { cents, weight } of partials) {
    distanceSum += weight * Math.abs(cents - meanCents);
    weightSum += weight;
  }
  return distanceSum / weightSum;
}

/**
 * Returns a weighted mean that discounts outliers, by mean shift.
 *
 * @param partials At least one, with a positive weight.
 */
export function estimatePitch(
  partials: readonly WeightedCents[],
): PitchEstimate {
  let centerCents = getMeanCents(partials);
  const spreadCents = getSpreadCents(partials, centerCents);
  const widthCents =
    MIN_KERNEL_WIDTH_CENTS + KERNEL_GROWTH_PER_SQUARE_CENT * spreadCents ** 2;
  for (let iteration = 0; iteration < MEAN_SHIFT_ITERATION_COUNT; iteration++) {
    let centsSum = 0;
    let weightSum = 0;
    for (const { cents, weight } of partials) {
      const distance = (cents - centerCents) / widthCents;
      const attenuation = 1 + distance * distance;
      const kernelWeight = weight / (attenuation * attenuation);
      centsSum += kernelWeight * cents;
      weightSum += kernelWeight;
    }
    centerCents = centsSum / weightSum;
  }
  return { cents: centerCents, spreadCents };
}
