import { addConvolution } from './addConvolution';
import type { GraphBuilder, GraphTensor } from './GraphBuilder';
import type { GetWeight } from './readWeights';

const OCTAVE_COUNT = 9;
const TOP_OCTAVE_HOP_SIZE = 256;
const CQT_PADDING = 128;
const LOW_PASS_PADDING = 127;
/** The fastest block size, by measurement. */
const LOW_PASS_BLOCK_SIZE = 32;
/** Keeps the divisor positive in digital silence, where every level is equal. */
const MIN_LEVEL_RANGE = 1e-20;

/**
 * Returns the power in one octave's 36 bins, in shape [1, frames, 36]. All
 * octaves share one pair of kernels, since each has half the last one's rate.
 */
function addOctavePower(
  graph: GraphBuilder,
  getWeight: GetWeight,
  signal: GraphTensor,
  hopSize: number,
): GraphTensor {
  const padded = graph.addPad(signal, 1, [CQT_PADDING, CQT_PADDING], 'reflect');
  const [realSquared, imaginarySquared] = ['conv1d', 'conv1d_1'].map(name => {
    const part = addConvolution(graph, padded, {
      kernel: getWeight(`cq_t2010v2_1/${name}/ExpandDims_1`),
      stride: hopSize,
      padding: 0,
      blockSize: 1,
    });
    return graph.addElementwise('Mul', part, part.name);
  });
  return graph.addElementwise('Add', realSquared, imaginarySquared.name);
}

/**
 * Adds the constant-Q transform, with three bins per semitone from A0 upwards.
 *
 * @param audio Shape [1, samples, 1].
 * @returns Power, in shape [172 frames, 309 bins].
 */
export function addConstantQPower(
  graph: GraphBuilder,
  getWeight: GetWeight,
  audio: GraphTensor,
): GraphTensor {
  let signal = audio;
  const octaves = [
    addOctavePower(graph, getWeight, signal, TOP_OCTAVE_HOP_SIZE),
  ];
  while (octaves.length < OCTAVE_COUNT) {
    signal = addConvolution(graph, signal, {
      kernel: getWeight('cq_t2010v2_1/conv1d_2/ExpandDims_1'),
      stride: 2,
      padding: LOW_PASS_PADDING,
      blockSize: LOW_PASS_BLOCK_SIZE,
    });
    const hopSize = TOP_OCTAVE_HOP_SIZE / 2 ** octaves.length;
    octaves.unshift(addOctavePower(graph, getWeight, signal, hopSize));
  }

  const binGains = getWeight('cq_t2010v2_1/Sqrt').values;
  const allBins = graph.addConcat(octaves, 2);
  const [, frameCount, allBinCount] = allBins.shape;
  const usedBins = graph.addSlice(
    graph.addReshape(allBins, [frameCount, allBinCount]),
    1,
    allBinCount - binGains.length,
    binGains.length,
  );
  const powerGains = graph.addConstant(binGains.map(gain => gain ** 2));
  return graph.addElementwise('Mul', usedBins, powerGains);
}

/**
 * Maps power to a logarithmic level from 0 (the window's minimum) to 1 (its
 * maximum), then applies batch normalisation. The extremes come from all
 * frames, but only frameCount frames from firstFrameIndex are converted.
 *
 * The level is log((power + ε) / (minimum + ε)). The difference of two
 * logarithms leaves rounding errors in digital silence, which the division by
 * the range would magnify into false onsets.
 */
export function addNormalizedLevels(
  graph: GraphBuilder,
  getWeight: GetWeight,
  power: GraphTensor,
  firstFrameIndex: number,
  frameCount: number,
): GraphTensor {
  const addWeight = (name: string): string =>
    graph.addScalar(getWeight(name).values[0]);
  const addExtreme = (opType: string): GraphTensor => ({
    name: graph.addNode(opType, [power.name]),
    shape: [1, 1],
  });
  const epsilon = addWeight('normalized_log_1/add/y');
  const floor = graph.addElementwise('Add', addExtreme('ReduceMin'), epsilon);
  const addLevel = (input: GraphTensor): GraphTensor => {
    const positive = graph.addElementwise('Add', input, epsilon);
    const ratio = graph.addElementwise('Div', positive, floor.name);
    return graph.addElementwise('Log', ratio);
  };

  const range = graph.addElementwise(
    'Max',
    addLevel(addExtreme('ReduceMax')),
    graph.addScalar(MIN_LEVEL_RANGE),
  );
  const levels = addLevel(
    graph.addSlice(power, 0, firstFrameIndex, frameCount),
  );
  const scaled = graph.addElementwise(
    'Mul',
    graph.addElementwise('Div', levels, range.name),
    addWeight('batch_normalization/FusedBatchNormV3/Scaled'),
  );
  return graph.addElementwise(
    'Add',
    scaled,
    addWeight('batch_normalization/FusedBatchNormV3/Offset'),
  );
}
