/** One hidden layer of rectified linear units, and a linear output without bias. */
export interface NetworkWeights {
  /** One row per hidden unit, with one weight per feature. */
  hiddenWeights: number[][];
  hiddenBiases: number[];
  outputWeights: number[];
}

/**
 * Returns the log-odds that a candidate with these features is a played note.
 *
 * @param hiddenOutputs Receives each hidden unit's output, which training needs.
 */
export function computeLogit(
  { hiddenWeights, hiddenBiases, outputWeights }: NetworkWeights,
  features: ArrayLike<number>,
  hiddenOutputs: number[] = [],
): number {
  const featureCount = features.length;
  let logit = 0;
  for (let unitIndex = 0; unitIndex < hiddenWeights.length; unitIndex++) {
    const unitWeights = hiddenWeights[unitIndex];
    let sum = hiddenBiases[unitIndex];
    for (let index = 0; index < featureCount; index++) {
      sum += unitWeights[index] * features[index];
    }
    hiddenOutputs[unitIndex] = sum > 0 ? sum : 0;
    logit += outputWeights[unitIndex] * hiddenOutputs[unitIndex];
  }
  return logit;
}

export function convertLogitToProbability(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
