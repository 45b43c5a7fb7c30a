import type { GraphBuilder, GraphTensor } from './GraphBuilder';
import type { WeightTensor } from './readWeights';

export interface Convolution {
  /** Shape [height, width, input channels, output channels]. */
  kernel: WeightTensor;
  bias?: WeightTensor;
  /** Step along the columns. The step along the rows is 1. */
  stride: number;
  /** Zero columns added on each side. Rows are not padded. */
  padding: number;
  /**
   * Adjacent output columns that one patch yields. A larger block copies the
   * input fewer times, but multiplies by more zeros.
   */
  blockSize: number;
}

/**
 * Places blockSize copies of the kernel, each `stride` columns after the last,
 * in a matrix of shape
 * [height × patchWidth × input channels, blockSize × output channels].
 */
function createBandedMatrix(
  { kernel, stride, blockSize }: Convolution,
  patchWidth: number,
): WeightTensor {
  const [height, width, inputChannelCount, outputChannelCount] = kernel.shape;
  const rowCount = height * patchWidth * inputChannelCount;
  const columnCount = blockSize * outputChannelCount;
  const values = new Float32Array(rowCount * columnCount);
  const tapsPerKernelRow = width * inputChannelCount;

  for (let copyIndex = 0; copyIndex < blockSize; copyIndex++) {
    for (let tapIndex = 0; tapIndex < height * tapsPerKernelRow; tapIndex++) {
      const kernelRow = Math.floor(tapIndex / tapsPerKernelRow);
      const matrixRow =
        (kernelRow * patchWidth + copyIndex * stride) * inputChannelCount +
        (tapIndex % tapsPerKernelRow);
      values.set(
        kernel.values.subarray(
          tapIndex * outputChannelCount,
          (tapIndex + 1) * outputChannelCount,
        ),
        matrixRow * columnCount + copyIndex * outputChannelCount,
      );
    }
  }
  return { values, shape: [rowCount, columnCount] };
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

/**
 * Adds a convolution as Pad, Gather and MatMul. ONNX Runtime's own Conv is slow
 * with as few channels as these layers have, and in version 1.24.2 its 2-D form
 * leaks memory on ARM processors with SME.
 *
 * Each input row is cut into chunks of blockSize × stride columns. Gather copies
 * the chunks under each block of outputs into one patch, and MatMul multiplies
 * all patches by the banded matrix.
 *
 * @param input Shape [rows, columns, channels], as is the result.
 */
export function addConvolution(
  graph: GraphBuilder,
  input: GraphTensor,
  convolution: Convolution,
): GraphTensor {
  const { kernel, bias, stride, padding, blockSize } = convolution;
  const [height, width, inputChannelCount, outputChannelCount] = kernel.shape;
  const [inputRowCount, inputColumnCount] = input.shape;
  const outputRowCount = inputRowCount - height + 1;
  const outputColumnCount =
    Math.floor((inputColumnCount + 2 * padding - width) / stride) + 1;

  const blockCount = Math.ceil(outputColumnCount / blockSize);
  const chunkWidth = blockSize * stride;
  const chunksPerPatch = Math.ceil((chunkWidth - stride + width) / chunkWidth);
  const chunksPerRow = Math.max(
    blockCount - 1 + chunksPerPatch,
    Math.ceil((padding + inputColumnCount) / chunkWidth),
  );
  const padded = graph.addPad(input, 1, [
    padding,
    chunksPerRow * chunkWidth - padding - inputColumnCount,
  ]);
  const chunks = graph.addReshape(padded, [
    inputRowCount * chunksPerRow,
    chunkWidth * inputChannelCount,
  ]);

  // The runtime computes this sum once, at load. Storing it would add megabytes.
  const patchCount = outputRowCount * blockCount;
  const chunkIndices = graph.addNode('Add', [
    graph.addConstant(
      createGridIndices(outputRowCount, blockCount, chunksPerRow),
      [patchCount, 1],
    ),
    graph.addConstant(createGridIndices(height, chunksPerPatch, chunksPerRow)),
  ]);
  const matrix = createBandedMatrix(convolution, chunksPerPatch * chunkWidth);
  const patches = graph.addReshape(
    {
      name: graph.addNode('Gather', [chunks.name, chunkIndices]),
      shape: [patchCount, height * chunksPerPatch, chunks.shape[1]],
    },
    [patchCount, matrix.shape[0]],
  );

  let blocks: GraphTensor = {
    name: graph.addNode('MatMul', [
      patches.name,
      graph.addConstant(matrix.values, matrix.shape),
    ]),
    shape: [patchCount, matrix.shape[1]],
  };
  if (bias !== undefined) {
    const blockBias = Float32Array.from(
      { length: matrix.shape[1] },
      (_, index) => bias.values[index % outputChannelCount],
    );
    blocks = graph.addElementwise('Add', blocks, graph.addConstant(blockBias));
  }
  const output = graph.addReshape(blocks, [
    outputRowCount,
    blockCount * blockSize,
    outputChannelCount,
  ]);
  return graph.addSlice(output, 1, 0, outputColumnCount);
}
