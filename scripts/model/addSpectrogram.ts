import { addConvolution } from './addConvolution';
import type { GraphBuilder, GraphTensor } from './GraphBuilder';
import type { AddWeight } from './readWeights';

const OCTAVE_COUNT = 9;
const BINS_PER_OCTAVE = 36;
const TOP_OCTAVE_HOP_SIZE = 256;
const CQT_PADDING = 128;
const LOW_PASS_PADDING = 127;
/** The fastest block size, by measurement. */
const LOW_PASS_BLOCK_SIZE = 32;
/** Gather is slow on shorter chunks, so octaves with a shorter hop use blocks. */
const MIN_CHUNK_WIDTH = 8;
/** Keeps the divisor positive in digital silence, where every level is equal. */
const MIN_LEVEL_RANGE = 1e-20;

/**
 * Returns the power in one octave's bins, in shape [1, frames, BINS_PER_OCTAVE].
 *
 * @param kernel The real parts of the bins' kernels, then the imaginary parts.
 */
function addOctavePower(
  graph: GraphBuilder,
  signal: GraphTensor,
  kernel: GraphTensor,
  hopSize: number,
): GraphTensor {
  const padded = graph.addPad(signal, 1, [CQT_PADDING, CQT_PADDING], 'reflect');
  const parts = addConvolution(graph, padded, {
    kernel,
    stride: hopSize,
    padding: 0,
    blockSize: Math.ceil(MIN_CHUNK_WIDTH / hopSize),
  });
  const squares = graph.addElementwise('Mul', parts, parts);
  return graph.addElementwise(
    'Add',
    graph.addSlice(squares, 2, 0, BINS_PER_OCTAVE),
    graph.addSlice(squares, 2, BINS_PER_OCTAVE, BINS_PER_OCTAVE),
  );
}

/**
 * Adds the constant-Q transform, with three bins per semitone from A0 upwards.
 * Each octave has half the sample rate of the one above, so all share one kernel.
 *
 * @param audio Shape [1, samples, 1].
 * @returns Power, in shape [172 frames, 309 bins].
 */
export function addConstantQPower(
  graph: GraphBuilder,
  addWeight: AddWeight,
  audio: GraphTensor,
): GraphTensor {
  const realKernel = addWeight('cq_t2010v2_1/conv1d/ExpandDims_1');
  const imaginaryKernel = addWeight('cq_t2010v2_1/conv1d_1/ExpandDims_1');
  const lowPassKernel = addWeight('cq_t2010v2_1/conv1d_2/ExpandDims_1');
  const binGains = graph.addReshape(addWeight('cq_t2010v2_1/Sqrt'), [-1]);
  const kernel = graph.addConcat([realKernel, imaginaryKernel], 3);

  let signal = audio;
  const octaves = [addOctavePower(graph, signal, kernel, TOP_OCTAVE_HOP_SIZE)];
  while (octaves.length < OCTAVE_COUNT) {
    signal = addConvolution(graph, signal, {
      kernel: lowPassKernel,
      stride: 2,
      padding: LOW_PASS_PADDING,
      blockSize: LOW_PASS_BLOCK_SIZE,
    });
    const hopSize = TOP_OCTAVE_HOP_SIZE / 2 ** octaves.length;
    octaves.unshift(addOctavePower(graph, signal, kernel, hopSize));
  }

  const allBinCount = OCTAVE_COUNT * BINS_PER_OCTAVE;
  const [usedBinCount] = binGains.shape;
  const allBins = graph.addReshape(graph.addConcat(octaves, 2), [
    -1,
    allBinCount,
  ]);
  return graph.addElementwise(
    'Mul',
    graph.addSlice(allBins, 1, allBinCount - usedBinCount, usedBinCount),
    graph.addElementwise('Mul', binGains, binGains),
  );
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
  addWeight: AddWeight,
  power: GraphTensor,
  firstFrameIndex: number,
  frameCount: number,
): GraphTensor {
  const epsilon = addWeight('normalized_log_1/add/y');
  const scale = addWeight('batch_normalization/FusedBatchNormV3/Scaled');
  const offset = addWeight('batch_normalization/FusedBatchNormV3/Offset');

  const minimum = graph.addReduction('ReduceMin', power);
  const maximum = graph.addReduction('ReduceMax', power);
  const divisor = graph.addElementwise('Add', minimum, epsilon);
  const addLevel = (input: GraphTensor): GraphTensor => {
    const dividend = graph.addElementwise('Add', input, epsilon);
    const ratio = graph.addElementwise('Div', dividend, divisor);
    return graph.addElementwise('Log', ratio);
  };

  const minRange = graph.addConstant(Float32Array.of(MIN_LEVEL_RANGE));
  const range = graph.addElementwise('Max', addLevel(maximum), minRange);
  const usedPower = graph.addSlice(power, 0, firstFrameIndex, frameCount);
  const normalized = graph.addElementwise('Div', addLevel(usedPower), range);
  const scaled = graph.addElementwise('Mul', normalized, scale);
  return graph.addElementwise('Add', scaled, offset);
}
