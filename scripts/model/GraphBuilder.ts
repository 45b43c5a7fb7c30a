import { create, toBinary, type MessageInitShape } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType,
  ModelProtoSchema,
  TensorProto_DataType,
  type AttributeProtoSchema,
  type NodeProtoSchema,
  type TensorProtoSchema,
  type ValueInfoProtoSchema,
} from 'onnx-buf';

const OPSET_VERSION = 17n;
/** The file format version that was released with opset 17. */
const IR_VERSION = 8n;

const DATA_TYPES = {
  Float32Array: TensorProto_DataType.FLOAT,
  Int32Array: TensorProto_DataType.INT32,
  BigInt64Array: TensorProto_DataType.INT64,
};

type ConstantData = Float32Array | Int32Array | BigInt64Array;
type Attributes = Record<string, number | string>;

/** A named float tensor of the graph. Every shape is static. */
export interface GraphTensor {
  name: string;
  shape: number[];
}

function createAttribute(
  name: string,
  value: number | string,
): MessageInitShape<typeof AttributeProtoSchema> {
  return typeof value === 'number'
    ? { name, type: AttributeProto_AttributeType.INT, i: BigInt(value) }
    : {
        name,
        type: AttributeProto_AttributeType.STRING,
        s: Uint8Array.from(Buffer.from(value)),
      };
}

function createValueInfo({
  name,
  shape,
}: GraphTensor): MessageInitShape<typeof ValueInfoProtoSchema> {
  const dim = shape.map(size => ({
    value: { case: 'dimValue' as const, value: BigInt(size) },
  }));
  const value = { elemType: TensorProto_DataType.FLOAT, shape: { dim } };
  return { name, type: { value: { case: 'tensorType', value } } };
}

/** Collects ONNX nodes and constants. The same calls always give the same bytes. */
export class GraphBuilder {
  private readonly nodes: MessageInitShape<typeof NodeProtoSchema>[] = [];
  private readonly constantsByContent = new Map<
    string,
    MessageInitShape<typeof TensorProtoSchema> & { name: string }
  >();

  /** Returns the constant's name. Equal constants are stored once. */
  addConstant(data: ConstantData, shape = [data.length]): string {
    const dataType = DATA_TYPES[data[Symbol.toStringTag]];
    const bytes = Buffer.from(data.buffer, data.byteOffset, data.byteLength);
    const content = `${dataType} ${shape} ${bytes.toString('base64')}`;
    const constant = this.constantsByContent.get(content) ?? {
      name: `constant_${this.constantsByContent.size}`,
      dataType,
      dims: shape.map(BigInt),
      rawData: Uint8Array.from(bytes),
    };
    this.constantsByContent.set(content, constant);
    return constant.name;
  }

  addScalar(value: number): string {
    return this.addConstant(Float32Array.of(value), []);
  }

  /** Returns the name of the node's output. */
  addNode(
    opType: string,
    inputNames: string[],
    attributes: Attributes = {},
    outputName = `${opType}_${this.nodes.length}`,
  ): string {
    this.nodes.push({
      name: outputName,
      opType,
      input: inputNames,
      output: [outputName],
      attribute: Object.entries(attributes).map(([name, value]) =>
        createAttribute(name, value),
      ),
    });
    return outputName;
  }

  /** Adds an operator whose output has the shape of its first input. */
  addElementwise(
    opType: string,
    input: GraphTensor,
    ...operandNames: string[]
  ): GraphTensor {
    const name = this.addNode(opType, [input.name, ...operandNames]);
    return { name, shape: input.shape };
  }

  addReshape(input: GraphTensor, shape: number[]): GraphTensor {
    const name = this.addNode('Reshape', [input.name, this.addInt64s(shape)]);
    return { name, shape };
  }

  addSlice(
    input: GraphTensor,
    axis: number,
    startIndex: number,
    length: number,
  ): GraphTensor {
    if (length === input.shape[axis]) {
      return input;
    }
    const name = this.addNode('Slice', [
      input.name,
      this.addInt64s([startIndex]),
      this.addInt64s([startIndex + length]),
      this.addInt64s([axis]),
    ]);
    return { name, shape: replaceSize(input.shape, axis, length) };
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
      ...replaceSize(zeros, axis, leadingCount),
      ...replaceSize(zeros, axis, trailingCount),
    ]);
    const size = leadingCount + input.shape[axis] + trailingCount;
    return {
      name: this.addNode('Pad', [input.name, pads], { mode }),
      shape: replaceSize(input.shape, axis, size),
    };
  }

  addConcat(inputs: GraphTensor[], axis: number): GraphTensor {
    const inputNames = inputs.map(input => input.name);
    const size = inputs.reduce((sum, input) => sum + input.shape[axis], 0);
    return {
      name: this.addNode('Concat', inputNames, { axis }),
      shape: replaceSize(inputs[0].shape, axis, size),
    };
  }

  /** Encodes the graph as an ONNX file. The keys of `outputs` become the output names. */
  serializeModel(model: {
    name: string;
    description: string;
    input: GraphTensor;
    outputs: Record<string, GraphTensor>;
  }): Uint8Array {
    const outputs = Object.entries(model.outputs).map(([name, tensor]) => ({
      name: this.addNode('Identity', [tensor.name], {}, name),
      shape: tensor.shape,
    }));
    const message = create(ModelProtoSchema, {
      irVersion: IR_VERSION,
      opsetImport: [{ version: OPSET_VERSION }],
      docString: model.description,
      graph: {
        name: model.name,
        node: this.nodes,
        initializer: [...this.constantsByContent.values()],
        input: [createValueInfo(model.input)],
        output: outputs.map(createValueInfo),
      },
    });
    return toBinary(ModelProtoSchema, message);
  }

  private addInt64s(values: number[]): string {
    return this.addConstant(BigInt64Array.from(values, BigInt));
  }
}

function replaceSize(shape: number[], axis: number, size: number): number[] {
  return shape.map((oldSize, index) => (index === axis ? size : oldSize));
}
