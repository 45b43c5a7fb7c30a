import type { GraphBuilder, GraphTensor } from './GraphBuilder';

/**
 * Convolutions as Pad, Gather and MatMul. ONNX Runtime's own Conv is slow with
 * as few channels as these layers have, and in version 1.24.2 its 2-D form
 * leaks memory on ARM processors with SME.
 *
 * Gather copies the input under each block of adjacent outputs into one patch,
 * and MatMul multiplies all patches by a banded matrix of the kernel. The matrix
 * and the indices are nodes too: the runtime evaluates them once, at load, and
 * storing them would add megabytes to the file.
 *
 * Inputs and outputs have the shape [rows, columns, channels].
 */
export interface Convolution {
  /** Shape [height, width, input channels, output channels]. */
  kernel: GraphTensor;
  /** Step along the columns. The step along the rows is 1. */
  stride: number;
  /** Zero columns added on each side. Rows are not padded. */
  padding: number;
  /**
   * Output columns per patch. A larger block copies the input fewer times, but
   * multiplies by more zeros.
   */
  blockSize: number;
}

function countOutputColumns(
  input: GraphTensor,
  { kernel, stride, padding }: Convolution,
): number {
  const paddedColumnCount = input.shape[1] + 2 * padding;
  return Math.floor((paddedColumnCount - kernel.shape[1]) / stride) + 1;
}

/** Gather copies whole chunks of blockSize × stride columns, so a patch is rounded up to those. */
function getPatchWidth({ kernel, stride, blockSize }: Convolution): number {
  const chunkWidth = blockSize * stride;
  const usedWidth = (blockSize - 1) * stride + kernel.shape[1];
  return Math.ceil(usedWidth / chunkWidth) * chunkWidth;
}

/** Returns `row * rowStride + column` for each cell of a grid, in row-major order. */
function createGridIndices(
  rowCount: number,
  columnCount: number,
  rowStride: number,
): Int32Array {
  return Int32Array.from(
    { length: rowCount * columnCount },
    (_, index) =>
      Math.floor(index / columnCount) * rowStride + (index % columnCount),
  );
}

/** Returns shape [rows - patchHeight + 1, blocks, patchHeight × patch width × channels]. */
function addPatches(
  graph: GraphBuilder,
  input: GraphTensor,
  convolution: Convolution,
  patchHeight: number,
): GraphTensor {
  const { stride, padding, blockSize } = convolution;
  const [inputRowCount, inputColumnCount, channelCount] = input.shape;
  const rowCount = inputRowCount - patchHeight + 1;
  const blockCount = Math.ceil(
    countOutputColumns(input, convolution) / blockSize,
  );
  const chunkWidth = blockSize * stride;
  const chunksPerPatch = getPatchWidth(convolution) / chunkWidth;
  const chunksPerRow = Math.max(
    blockCount - 1 + chunksPerPatch,
    Math.ceil((padding + inputColumnCount) / chunkWidth),
  );

  const padded = graph.addPad(input, 1, [
    padding,
    chunksPerRow * chunkWidth - padding - inputColumnCount,
  ]);
  const chunks = graph.addReshape(padded, [-1, chunkWidth * channelCount]);
  const firstChunkIndices = graph.addConstant(
    createGridIndices(rowCount, blockCount, chunksPerRow),
    [rowCount, blockCount, 1],
  );
  const chunkOffsets = graph.addConstant(
    createGridIndices(patchHeight, chunksPerPatch, chunksPerRow),
  );
  const chunkIndices = graph.addElementwise(
    'Add',
    firstChunkIndices,
    chunkOffsets,
  );
  const patches = graph.addGather(chunks, chunkIndices);
  return graph.addReshape(patches, [rowCount, blockCount, -1]);
}

/**
 * Joins blockSize copies of the kernel, each `stride` columns after the last.
 * Returns shape [height, patch width, input channels, blockSize × output channels].
 */
function addBandedKernel(
  graph: GraphBuilder,
  convolution: Convolution,
): GraphTensor {
  const { kernel, stride, blockSize } = convolution;
  const zeroCount = getPatchWidth(convolution) - kernel.shape[1];
  const copies = Array.from({ length: blockSize }, (_, index) =>
    graph.addPad(kernel, 1, [index * stride, zeroCount - index * stride]),
  );
  return graph.addConcat(copies, 3);
}

/** Converts shape [rows, blocks, blockSize × channels] to [rows, columns, channels]. */
function addColumns(
  graph: GraphBuilder,
  blocks: GraphTensor,
  input: GraphTensor,
  convolution: Convolution,
): GraphTensor {
  const channelCount = convolution.kernel.shape[3];
  const columns = graph.addReshape(blocks, [blocks.shape[0], -1, channelCount]);
  return graph.addSlice(columns, 1, 0, countOutputColumns(input, convolution));
}

/** Convolves with patches that are as high as the kernel. */
export function addConvolution(
  graph: GraphBuilder,
  input: GraphTensor,
  convolution: Convolution,
): GraphTensor {
  const [height] = convolution.kernel.shape;
  const patches = addPatches(graph, input, convolution, height);
  const matrix = graph.addReshape(addBandedKernel(graph, convolution), [
    patches.shape[2],
    -1,
  ]);
  const blocks = graph.addMatMul(patches, matrix);
  return addColumns(graph, blocks, input, convolution);
}

/**
 * Multiplies patches of one row by all kernel rows at once, then sums the
 * products of adjacent rows. This copies less than addConvolution does if the
 * output has no more channels than the input.
 */
export function addRowwiseConvolution(
  graph: GraphBuilder,
  input: GraphTensor,
  convolution: Convolution,
): GraphTensor {
  const bandedKernel = addBandedKernel(graph, convolution);
  const [height, , , valuesPerBlock] = bandedKernel.shape;
  const patches = addPatches(graph, input, convolution, 1);
  const matrix = graph.addReshape(
    graph.addTranspose(bandedKernel, [1, 2, 0, 3]),
    [-1, height * valuesPerBlock],
  );
  const products = graph.addMatMul(patches, matrix);

  const [rowCount, blockCount] = products.shape;
  const terms = Array.from({ length: height }, (_, kernelRow) =>
    graph.addCrop(
      products,
      [kernelRow, 0, kernelRow * valuesPerBlock],
      [rowCount - height + 1, blockCount, valuesPerBlock],
    ),
  );
  const blocks = graph.addElementwise('Sum', ...terms);
  return addColumns(graph, blocks, input, convolution);
}
