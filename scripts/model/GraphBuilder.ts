export type AttributeValue = number | number[] | string;

/** A named tensor of the graph. Every shape is static. */
export interface GraphTensor {
  name: string;
  shape: number[];
}

export interface GraphConstant extends GraphTensor {
  data: Float32Array | Int32Array | BigInt64Array;
}

interface GraphNode {
  opType: string;
  inputs: GraphTensor[];
  attributes: Record<string, AttributeValue>;
  outputName: string;
}

export function countValues(shape: number[]): number {
  return shape.reduce((product, size) => product * size, 1);
}

function replaceAt(values: number[], index: number, value: number): number[] {
  return [...values.slice(0, index), value, ...values.slice(index + 1)];
}

/** Collects ONNX nodes and constants, and tracks the shape of each result. */
export class GraphBuilder {
  readonly nodes: GraphNode[] = [];

  private readonly constantsByContent = new Map<string, GraphConstant>();

  get constants(): Iterable<GraphConstant> {
    return this.constantsByContent.values();
  }

  /** Equal constants are stored once. */
  addConstant(data: GraphConstant['data'], shape = [data.length]): GraphTensor {
    const content = `${data[Symbol.toStringTag]} ${shape} ${data}`;
    const name = `c${this.constantsByContent.size}`;
    const constant = this.constantsByContent.get(content) ?? {
      name,
      shape,
      data,
    };
    this.constantsByContent.set(content, constant);
    return constant;
  }

  /** Gives `input` a name of the caller's choice. */
  addOutput(outputName: string, input: GraphTensor): GraphTensor {
    return this.addNode('Identity', [input], input.shape, {}, outputName);
  }

  /** The inputs' shapes are broadcast, aligned at their last axes. */
  addElementwise(opType: string, ...inputs: GraphTensor[]): GraphTensor {
    const rank = Math.max(...inputs.map(input => input.shape.length));
    const shape = Array.from({ length: rank }, (_, axis) =>
      Math.max(...inputs.map(input => input.shape.at(axis - rank) ?? 1)),
    );
    return this.addNode(opType, inputs, shape);
  }

  /** Reduces all axes to one value. */
  addReduction(opType: string, input: GraphTensor): GraphTensor {
    return this.addNode(opType, [input], [], { keepdims: 0 });
  }

  addMatMul(input: GraphTensor, matrix: GraphTensor): GraphTensor {
    const shape = [...input.shape.slice(0, -1), matrix.shape[1]];
    return this.addNode('MatMul', [input, matrix], shape);
  }

  /** Selects entries along the first axis. */
  addGather(input: GraphTensor, indices: GraphTensor): GraphTensor {
    const shape = [...indices.shape, ...input.shape.slice(1)];
    return this.addNode('Gather', [input, indices], shape);
  }

  /** One size may be -1, and is then inferred. */
  addReshape(input: GraphTensor, sizes: number[]): GraphTensor {
    const inferredSize = countValues(input.shape) / -countValues(sizes);
    const shape = sizes.map(size => (size === -1 ? inferredSize : size));
    return this.addNode('Reshape', [input, this.addInt64s(shape)], shape);
  }

  addTranspose(input: GraphTensor, axes: number[]): GraphTensor {
    const shape = axes.map(axis => input.shape[axis]);
    return this.addNode('Transpose', [input], shape, { perm: axes });
  }

  addConcat(inputs: GraphTensor[], axis: number): GraphTensor {
    const size = inputs.reduce((sum, input) => sum + input.shape[axis], 0);
    const shape = replaceAt(inputs[0].shape, axis, size);
    return this.addNode('Concat', inputs, shape, { axis });
  }

  /** Slices every axis. */
  addCrop(
    input: GraphTensor,
    startIndices: number[],
    shape: number[],
  ): GraphTensor {
    if (countValues(shape) === countValues(input.shape)) {
      return input;
    }
    const endIndices = startIndices.map((index, axis) => index + shape[axis]);
    const bounds = [this.addInt64s(startIndices), this.addInt64s(endIndices)];
    return this.addNode('Slice', [input, ...bounds], shape);
  }

  addSlice(
    input: GraphTensor,
    axis: number,
    startIndex: number,
    length: number,
  ): GraphTensor {
    const zeros = input.shape.map(() => 0);
    return this.addCrop(
      input,
      replaceAt(zeros, axis, startIndex),
      replaceAt(input.shape, axis, length),
    );
  }

  addPad(
    input: GraphTensor,
    axis: number,
    [leadingCount, trailingCount]: [number, number],
    mode: 'constant' | 'reflect' = 'constant',
  ): GraphTensor {
    if (leadingCount === 0 && trailingCount === 0) {
      return input;
    }
    const zeros = input.shape.map(() => 0);
    const pads = this.addInt64s([
      ...replaceAt(zeros, axis, leadingCount),
      ...replaceAt(zeros, axis, trailingCount),
    ]);
    const size = leadingCount + input.shape[axis] + trailingCount;
    const shape = replaceAt(input.shape, axis, size);
    return this.addNode('Pad', [input, pads], shape, { mode });
  }

  private addNode(
    opType: string,
    inputs: GraphTensor[],
    shape: number[],
    attributes: GraphNode['attributes'] = {},
    outputName = `${opType}${this.nodes.length}`,
  ): GraphTensor {
    this.nodes.push({ opType, inputs, attributes, outputName });
    return { name: outputName, shape };
  }

  private addInt64s(values: number[]): GraphTensor {
    return this.addConstant(BigInt64Array.from(values, BigInt));
  }
}
