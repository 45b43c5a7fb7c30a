/** One hidden layer of rectified linear units, and a linear output without bias. */
export interface NetworkWeights {
  /** One row per hidden unit, with one weight per feature. */
  hiddenWeights: number[][];
  hiddenBiases: number[];
  outputWeights: number[];
}

/**
 * Evaluates the network. The result is a logarithm: of odds, or of a weight.
 *
 * @param hiddenOutputs Receives each hidden unit's output, which training needs.
 */
export function evaluateNetwork(
  { hiddenWeights, hiddenBiases, outputWeights }: NetworkWeights,
  features: ArrayLike<number>,
  hiddenOutputs?: number[],
): number {
  const unitCount = hiddenWeights.length;
  const featureCount = features.length;
  let output = 0;
  for (let unitIndex = 0; unitIndex < unitCount; unitIndex++) {
    const unitWeights = hiddenWeights[unitIndex];
    let sum = hiddenBiases[unitIndex];
    for (let index = 0; index < featureCount; index++) {
      sum += unitWeights[index] * features[index];
    }
    const unitOutput = sum > 0 ? sum : 0;
    output += outputWeights[unitIndex] * unitOutput;
    if (hiddenOutputs !== undefined) {
      hiddenOutputs[unitIndex] = unitOutput;
    }
  }
  return output;
}

export function convertLogitToProbability(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
