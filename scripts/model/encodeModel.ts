import { create, toBinary, type MessageInitShape } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType,
  ModelProtoSchema,
  TensorProto_DataType,
  type AttributeProtoSchema,
  type TensorProtoSchema,
  type ValueInfoProtoSchema,
} from 'onnx-buf';
import type {
  AttributeValue,
  GraphBuilder,
  GraphConstant,
  GraphTensor,
} from './GraphBuilder';

const OPSET_VERSION = 17n;
/** The file format version that was released with opset 17. */
const IR_VERSION = 8n;

const DATA_TYPES = {
  Float32Array: TensorProto_DataType.FLOAT,
  Int32Array: TensorProto_DataType.INT32,
  BigInt64Array: TensorProto_DataType.INT64,
};

interface ModelDescription {
  name: string;
  docString: string;
  inputs: GraphTensor[];
  outputs: GraphTensor[];
}

function createAttribute([name, value]: [
  string,
  AttributeValue,
]): MessageInitShape<typeof AttributeProtoSchema> {
  const { INT, INTS, STRING } = AttributeProto_AttributeType;
  if (typeof value === 'string') {
    return { name, type: STRING, s: Uint8Array.from(Buffer.from(value)) };
  }
  return Array.isArray(value)
    ? { name, type: INTS, ints: value.map(BigInt) }
    : { name, type: INT, i: BigInt(value) };
}

function createInitializer({
  name,
  shape,
  data,
}: GraphConstant): MessageInitShape<typeof TensorProtoSchema> {
  return {
    name,
    dims: shape.map(BigInt),
    dataType: DATA_TYPES[data[Symbol.toStringTag]],
    rawData: new Uint8Array(data.slice().buffer),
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

/** Encodes a graph as an ONNX file. The same graph always gives the same bytes. */
export function encodeModel(
  graph: GraphBuilder,
  { name, docString, inputs, outputs }: ModelDescription,
): Uint8Array {
  const model = create(ModelProtoSchema, {
    irVersion: IR_VERSION,
    opsetImport: [{ version: OPSET_VERSION }],
    docString,
    graph: {
      name,
      node: graph.nodes.map(node => ({
        opType: node.opType,
        input: node.inputs.map(input => input.name),
        output: [node.outputName],
        attribute: Object.entries(node.attributes).map(createAttribute),
      })),
      initializer: [...graph.constants].map(createInitializer),
      input: inputs.map(createValueInfo),
      output: outputs.map(createValueInfo),
    },
  });
  return toBinary(ModelProtoSchema, model);
}
