import { evaluateNetwork, type NetworkWeights } from '../../analysis/network';
import { Random } from './Random';

export interface TrainingSample {
  /** One or more rows of features, end to end. The network is evaluated on each. */
  features: Float32Array;
}

export interface TrainingTask<Sample> {
  hiddenUnitCount: number;
  epochCount: number;
  batchSize: number;
  /** The bound of uniform noise added to each feature, in standard deviations. It keeps the network from learning recordings by rote. */
  featureNoise: number;
  getRowCount(sample: Sample): number;
  /** Returns the derivative of the sample's loss with respect to the output for each row. */
  getOutputGradients(sample: Sample, outputs: number[]): number[];
}

const INITIAL_LEARNING_RATE = 0.004;
const WEIGHT_DECAY = 0.04;
const ADAM_BETA_1 = 0.9;
const ADAM_BETA_2 = 0.995;
const SEED = 1;

/** Most rows are already right, and skipping their back-propagation halves the time. */
const MIN_OUTPUT_GRADIENT = 0.001;

interface RowBuffer {
  features: Float32Array;
  hiddenOutputs: number[];
}

function createWeights(
  unitCount: number,
  featureCount: number,
  getValue: () => number,
): NetworkWeights {
  const createVector = (length: number): number[] =>
    Array.from({ length }, getValue);
  return {
    hiddenWeights: Array.from({ length: unitCount }, () =>
      createVector(featureCount),
    ),
    hiddenBiases: createVector(unitCount),
    outputWeights: createVector(unitCount),
  };
}

function listVectors(weights: NetworkWeights): number[][] {
  return [
    ...weights.hiddenWeights,
    weights.hiddenBiases,
    weights.outputWeights,
  ];
}

function backPropagate(
  weights: NetworkWeights,
  gradient: NetworkWeights,
  { features, hiddenOutputs }: RowBuffer,
  outputGradient: number,
): void {
  for (let unitIndex = 0; unitIndex < hiddenOutputs.length; unitIndex++) {
    if (hiddenOutputs[unitIndex] > 0) {
      const unitSlope = outputGradient * weights.outputWeights[unitIndex];
      const unitGradient = gradient.hiddenWeights[unitIndex];
      gradient.outputWeights[unitIndex] +=
        outputGradient * hiddenOutputs[unitIndex];
      gradient.hiddenBiases[unitIndex] += unitSlope;
      for (let index = 0; index < features.length; index++) {
        unitGradient[index] += unitSlope * features[index];
      }
    }
  }
}

/** Returns a function that applies one AdamW step and clears the gradient. */
function createOptimizer(
  weights: NetworkWeights,
  gradient: NetworkWeights,
): (learningRate: number) => void {
  const gradients = listVectors(gradient);
  const means = gradients.map(vector => new Float64Array(vector.length));
  const variances = gradients.map(vector => new Float64Array(vector.length));
  let stepCount = 0;
  return learningRate => {
    stepCount++;
    const correction =
      Math.sqrt(1 - ADAM_BETA_2 ** stepCount) / (1 - ADAM_BETA_1 ** stepCount);
    listVectors(weights).forEach((vector, vectorIndex) => {
      const mean = means[vectorIndex];
      const variance = variances[vectorIndex];
      for (let index = 0; index < vector.length; index++) {
        const slope = gradients[vectorIndex][index];
        mean[index] += (1 - ADAM_BETA_1) * (slope - mean[index]);
        variance[index] +=
          (1 - ADAM_BETA_2) * (slope * slope - variance[index]);
        const step =
          (correction * mean[index]) / (Math.sqrt(variance[index]) + 1e-8);
        vector[index] -= learningRate * (step + WEIGHT_DECAY * vector[index]);
      }
      gradients[vectorIndex].fill(0);
    });
  };
}

/** Returns each feature's mean and standard deviation over all rows. */
function measureFeatures(
  samples: readonly TrainingSample[],
  featureCount: number,
): { means: Float64Array; deviations: Float64Array } {
  const sums = new Float64Array(featureCount);
  const squareSums = new Float64Array(featureCount);
  let rowCount = 0;
  for (const { features } of samples) {
    rowCount += features.length / featureCount;
    features.forEach((value, index) => {
      sums[index % featureCount] += value;
      squareSums[index % featureCount] += value * value;
    });
  }
  const means = sums.map(sum => sum / rowCount);
  const deviations = means.map(
    (mean, index) => Math.sqrt(squareSums[index] / rowCount - mean * mean) || 1,
  );
  return { means, deviations };
}

/** Fits a network by stochastic gradient descent. The same samples always give the same weights. */
export function trainNetwork<Sample extends TrainingSample>(
  samples: readonly Sample[],
  task: TrainingTask<Sample>,
): NetworkWeights {
  const random = new Random(SEED);
  const featureCount =
    samples[0].features.length / task.getRowCount(samples[0]);
  const { means, deviations } = measureFeatures(samples, featureCount);
  const weights = createWeights(task.hiddenUnitCount, featureCount, () =>
    random.drawUniform(-0.15, 0.15),
  );
  const gradient = createWeights(task.hiddenUnitCount, featureCount, () => 0);
  const applyGradient = createOptimizer(weights, gradient);
  const { featureNoise } = task;
  const rowBuffers: RowBuffer[] = [];

  const evaluateRow = (sample: Sample, rowIndex: number): number => {
    rowBuffers[rowIndex] ??= {
      features: new Float32Array(featureCount),
      hiddenOutputs: [],
    };
    const { features, hiddenOutputs } = rowBuffers[rowIndex];
    for (let index = 0; index < featureCount; index++) {
      features[index] =
        (sample.features[rowIndex * featureCount + index] - means[index]) /
        deviations[index];
      if (featureNoise > 0) {
        features[index] += random.drawUniform(-featureNoise, featureNoise);
      }
    }
    return evaluateNetwork(weights, features, hiddenOutputs);
  };

  let sampleCount = 0;
  for (let epochIndex = 0; epochIndex < task.epochCount; epochIndex++) {
    for (const sample of random.shuffleItems(samples)) {
      const outputs = Array.from(
        { length: task.getRowCount(sample) },
        (_, rowIndex) => evaluateRow(sample, rowIndex),
      );
      task
        .getOutputGradients(sample, outputs)
        .forEach((outputGradient, rowIndex) => {
          if (Math.abs(outputGradient) >= MIN_OUTPUT_GRADIENT) {
            backPropagate(
              weights,
              gradient,
              rowBuffers[rowIndex],
              outputGradient,
            );
          }
        });
      sampleCount++;
      if (sampleCount % task.batchSize === 0) {
        const progress = sampleCount / (task.epochCount * samples.length);
        applyGradient(INITIAL_LEARNING_RATE * (1 - progress));
      }
    }
  }

  // Folds the standardisation into the hidden layer, so that the app passes features as they are.
  const hiddenWeights = weights.hiddenWeights.map(row =>
    row.map((weight, index) => weight / deviations[index]),
  );
  const hiddenBiases = hiddenWeights.map((row, unitIndex) =>
    row.reduce(
      (bias, weight, index) => bias - weight * means[index],
      weights.hiddenBiases[unitIndex],
    ),
  );
  return { ...weights, hiddenWeights, hiddenBiases };
}
