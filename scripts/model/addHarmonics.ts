import { PITCH_COUNT } from '../../analysis/modelGeometry';
import { addRowwiseConvolution } from './addConvolution';
import type { GraphBuilder, GraphTensor } from './GraphBuilder';

export const BINS_PER_SEMITONE = 3;
const STACK_BIN_COUNT = PITCH_COUNT * BINS_PER_SEMITONE;

/** Distance in bins from a fundamental to its harmonics 1/2 and 1 to 7. */
const HARMONIC_SHIFTS = [-36, 0, 36, 57, 72, 84, 93, 101];
const MIN_SHIFT = Math.min(...HARMONIC_SHIFTS);
const MAX_SHIFT = Math.max(...HARMONIC_SHIFTS);

/** The fastest block sizes, by measurement. */
const EDGE_BLOCK_SIZE = 10;
const INNER_BLOCK_SIZE = 16;

export interface Harmonics {
  /** The levels, with zeros where a harmonic is outside the spectrum. Shape [frames, bins, 1]. */
  paddedLevels: GraphTensor;
  /** One shifted copy of the levels per channel. Shape [frames, STACK_BIN_COUNT, harmonics]. */
  stack: GraphTensor;
}

/** @param levels Shape [frames, bins]. */
export function addHarmonics(
  graph: GraphBuilder,
  levels: GraphTensor,
): Harmonics {
  const [frameCount, binCount] = levels.shape;
  const padded = graph.addPad(levels, 1, [
    -MIN_SHIFT,
    STACK_BIN_COUNT + MAX_SHIFT - binCount,
  ]);
  const copies = HARMONIC_SHIFTS.map(shift =>
    graph.addSlice(padded, 1, shift - MIN_SHIFT, STACK_BIN_COUNT),
  );
  const planes = graph.addReshape(graph.addConcat(copies, 0), [
    HARMONIC_SHIFTS.length,
    frameCount,
    STACK_BIN_COUNT,
  ]);
  return {
    paddedLevels: graph.addReshape(padded, [...padded.shape, 1]),
    stack: graph.addTranspose(planes, [1, 2, 0]),
  };
}

/** Sums the kernel's channels, each at its harmonic's shift, into a wider kernel of one channel. */
function addMergedKernel(
  graph: GraphBuilder,
  kernel: GraphTensor,
): GraphTensor {
  const shiftedChannels = HARMONIC_SHIFTS.map((shift, channelIndex) =>
    graph.addPad(graph.addSlice(kernel, 2, channelIndex, 1), 1, [
      shift - MIN_SHIFT,
      MAX_SHIFT - shift,
    ]),
  );
  return graph.addElementwise('Sum', ...shiftedChannels);
}

/**
 * Convolves the stack with stride 1 and SAME padding along the bins. The
 * channels are shifted copies of one spectrum, so 8 channels of 39 taps equal
 * one channel of 176 taps, at about half the cost. Only the outputs whose taps
 * reach into the padding need the stack itself.
 */
export function addHarmonicConvolution(
  graph: GraphBuilder,
  { paddedLevels, stack }: Harmonics,
  kernel: GraphTensor,
): GraphTensor {
  const padding = (kernel.shape[1] - 1) / 2;
  const edgeBinCount = 2 * padding;
  const addEdge = (
    firstBinIndex: number,
    padCounts: [number, number],
  ): GraphTensor => {
    const bins = graph.addSlice(stack, 1, firstBinIndex, edgeBinCount);
    return addRowwiseConvolution(graph, graph.addPad(bins, 1, padCounts), {
      kernel,
      stride: 1,
      padding: 0,
      blockSize: EDGE_BLOCK_SIZE,
    });
  };

  const lowEdge = addEdge(0, [padding, 0]);
  const inner = addRowwiseConvolution(graph, paddedLevels, {
    kernel: addMergedKernel(graph, kernel),
    stride: 1,
    padding: 0,
    blockSize: INNER_BLOCK_SIZE,
  });
  const highEdge = addEdge(STACK_BIN_COUNT - edgeBinCount, [0, padding]);
  return graph.addConcat([lowEdge, inner, highEdge], 1);
}
