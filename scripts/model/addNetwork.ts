import { PITCH_COUNT } from '../../analysis/modelGeometry';
import { addConvolution, addRowwiseConvolution } from './addConvolution';
import {
  addHarmonicConvolution,
  addHarmonics,
  BINS_PER_SEMITONE,
} from './addHarmonics';
import type { GraphBuilder, GraphTensor } from './GraphBuilder';
import type { AddWeight } from './readWeights';

/** Frames that the layers consume on each side of an output frame: 1 + 2 + 3 + 3 + 1. */
export const CONTEXT_FRAME_COUNT = 10;

interface Layer {
  kernelName: string;
  biasName: string;
  activation: 'Relu' | 'Sigmoid';
}

interface BandedLayer extends Layer {
  stride: number;
  /** The fastest block size, by measurement. */
  blockSize: number;
}

const CONTOUR_HIDDEN_LAYER: Layer = {
  kernelName: 'conv2d_1/Conv2D_weights',
  biasName: 'conv2d_1/Conv2D_bn_offset',
  activation: 'Relu',
};

const LAYERS = {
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
} satisfies Record<string, BandedLayer>;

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
  const addActivation = (sums: GraphTensor, layer: Layer): GraphTensor => {
    const biased = addBias(graph, sums, addWeight(layer.biasName));
    return graph.addElementwise(layer.activation, biased);
  };
  const addLayer = (input: GraphTensor, layer: BandedLayer): GraphTensor => {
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
    return addActivation(sums, layer);
  };
  const cropFrames = (input: GraphTensor, frameCount: number): GraphTensor =>
    graph.addSlice(input, 0, (input.shape[0] - frameCount) / 2, frameCount);

  const harmonics = addHarmonics(graph, levels);
  const contourFeatures = addActivation(
    addHarmonicConvolution(
      graph,
      harmonics,
      addWeight(CONTOUR_HIDDEN_LAYER.kernelName),
    ),
    CONTOUR_HIDDEN_LAYER,
  );
  const notes = [
    LAYERS.contourOutput,
    LAYERS.noteHidden,
    LAYERS.noteOutput,
  ].reduce(addLayer, contourFeatures);

  const [onsetKernelHeight] = addWeight(LAYERS.onsetHidden.kernelName).shape;
  const onsetFeatures = addLayer(
    cropFrames(harmonics.stack, notes.shape[0] + onsetKernelHeight - 1),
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
