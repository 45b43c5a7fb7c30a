import { PITCH_COUNT } from '../../analysis/modelGeometry';
import { addConvolution, addRowwiseConvolution } from './addConvolution';
import type { GraphBuilder, GraphTensor } from './GraphBuilder';
import type { AddWeight } from './readWeights';

/** Frames that the layers consume on each side of an output frame: 1 + 2 + 3 + 3 + 1. */
export const CONTEXT_FRAME_COUNT = 10;

const BINS_PER_SEMITONE = 3;
const CONTOUR_BIN_COUNT = PITCH_COUNT * BINS_PER_SEMITONE;
/** Distance in bins from a fundamental to its harmonics 1/2 and 1 to 7. */
const HARMONIC_SHIFTS = [-36, 0, 36, 57, 72, 84, 93, 101];

interface Layer {
  kernelName: string;
  biasName: string;
  stride: number;
  /** The fastest block size, by measurement. */
  blockSize: number;
  activation: 'Relu' | 'Sigmoid';
}

const LAYERS = {
  contourHidden: {
    kernelName: 'conv2d_1/Conv2D_weights',
    biasName: 'conv2d_1/Conv2D_bn_offset',
    stride: 1,
    blockSize: 8,
    activation: 'Relu',
  },
  contourOutput: {
    kernelName: 'contours-reduced/Conv2D/ReadVariableOp',
    biasName: 'contours-reduced/BiasAdd/ReadVariableOp',
    stride: 1,
    blockSize: 8,
    activation: 'Sigmoid',
  },
  noteHidden: {
    kernelName: 'conv2d_2/Conv2D/ReadVariableOp',
    biasName: 'conv2d_2/BiasAdd/ReadVariableOp',
    stride: BINS_PER_SEMITONE,
    blockSize: 4,
    activation: 'Relu',
  },
  noteOutput: {
    kernelName: 'conv2d_3/Conv2D/ReadVariableOp',
    biasName: 'conv2d_3/BiasAdd/ReadVariableOp',
    stride: 1,
    blockSize: 2,
    activation: 'Sigmoid',
  },
  onsetHidden: {
    kernelName: 'conv2d_4/Conv2D_weights',
    biasName: 'conv2d_4/Conv2D_bn_offset',
    stride: BINS_PER_SEMITONE,
    blockSize: 1,
    activation: 'Relu',
  },
  onsetOutput: {
    kernelName: 'conv2d_5/Conv2D/ReadVariableOp',
    biasName: 'conv2d_5/BiasAdd/ReadVariableOp',
    stride: 1,
    blockSize: 2,
    activation: 'Sigmoid',
  },
} satisfies Record<string, Layer>;

/** Returns shape [frames, bins, harmonics], with zeros where a harmonic is outside the spectrum. */
function addHarmonicStack(
  graph: GraphBuilder,
  levels: GraphTensor,
): GraphTensor {
  const [frameCount, binCount] = levels.shape;
  const leadingCount = -Math.min(...HARMONIC_SHIFTS);
  const trailingCount =
    CONTOUR_BIN_COUNT + Math.max(...HARMONIC_SHIFTS) - binCount;
  const padded = graph.addPad(levels, 1, [leadingCount, trailingCount]);
  const copies = HARMONIC_SHIFTS.map(shift =>
    graph.addSlice(padded, 1, leadingCount + shift, CONTOUR_BIN_COUNT),
  );
  const planes = graph.addReshape(graph.addConcat(copies, 0), [
    HARMONIC_SHIFTS.length,
    frameCount,
    CONTOUR_BIN_COUNT,
  ]);
  return graph.addTranspose(planes, [1, 2, 0]);
}

/** Repeats the bias for each column, because broadcasting is slow over so few channels. */
function addBias(
  graph: GraphBuilder,
  input: GraphTensor,
  bias: GraphTensor,
): GraphTensor {
  const [rowCount, columnCount] = input.shape;
  const rows = graph.addReshape(input, [rowCount, -1]);
  const rowBias = graph.addConcat(Array(columnCount).fill(bias), 0);
  const sum = graph.addElementwise('Add', rows, rowBias);
  return graph.addReshape(sum, input.shape);
}

/**
 * Adds Basic Pitch's six convolutions.
 *
 * @param levels Shape [frames, 309 bins].
 * @returns Activations in shape [1, frames - 2 × CONTEXT_FRAME_COUNT, PITCH_COUNT].
 */
export function addNetwork(
  graph: GraphBuilder,
  addWeight: AddWeight,
  levels: GraphTensor,
): Record<'notes' | 'onsets', GraphTensor> {
  const addLayer = (input: GraphTensor, layer: Layer): GraphTensor => {
    const kernel = addWeight(layer.kernelName);
    const [, width, inputChannelCount, outputChannelCount] = kernel.shape;
    const convolve =
      outputChannelCount > inputChannelCount
        ? addConvolution
        : addRowwiseConvolution;
    const sums = convolve(graph, input, {
      kernel,
      stride: layer.stride,
      // TensorFlow's SAME padding.
      padding: (width - layer.stride) / 2,
      blockSize: layer.blockSize,
    });
    const biased = addBias(graph, sums, addWeight(layer.biasName));
    return graph.addElementwise(layer.activation, biased);
  };
  const cropFrames = (input: GraphTensor, frameCount: number): GraphTensor =>
    graph.addSlice(input, 0, (input.shape[0] - frameCount) / 2, frameCount);

  const harmonics = addHarmonicStack(graph, levels);
  const notes = [
    LAYERS.contourHidden,
    LAYERS.contourOutput,
    LAYERS.noteHidden,
    LAYERS.noteOutput,
  ].reduce(addLayer, harmonics);

  const [onsetKernelHeight] = addWeight(LAYERS.onsetHidden.kernelName).shape;
  const onsetFeatures = addLayer(
    cropFrames(harmonics, notes.shape[0] + onsetKernelHeight - 1),
    LAYERS.onsetHidden,
  );
  const onsets = addLayer(
    graph.addConcat([notes, onsetFeatures], 2),
    LAYERS.onsetOutput,
  );

  const [outputFrameCount] = onsets.shape;
  const outputShape = [1, outputFrameCount, PITCH_COUNT];
  return {
    notes: graph.addReshape(cropFrames(notes, outputFrameCount), outputShape),
    onsets: graph.addReshape(onsets, outputShape),
  };
}
