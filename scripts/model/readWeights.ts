import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  countValues,
  type GraphBuilder,
  type GraphTensor,
} from './GraphBuilder';

export const BASIC_PITCH_DIRECTORY = path.dirname(
  require.resolve('@spotify/basic-pitch/package.json'),
);

const NAME_PREFIX = 'StatefulPartitionedCall/model_1/';
/** The file holds only float32 and int32 tensors. */
const BYTES_PER_VALUE = 4;

/** Adds a float32 weight to the graph, by its TensorFlow name without NAME_PREFIX. */
export type AddWeight = (name: string) => GraphTensor;

interface TfjsModelFile {
  weightsManifest: [
    { paths: [string]; weights: { name: string; shape: number[] }[] },
  ];
}

/** Reads the weights of the TensorFlow.js model in @spotify/basic-pitch. */
export function readWeights(graph: GraphBuilder): AddWeight {
  const modelDirectory = path.join(BASIC_PITCH_DIRECTORY, 'model');
  const modelFile: TfjsModelFile = JSON.parse(
    readFileSync(path.join(modelDirectory, 'model.json'), 'utf8'),
  );
  const [{ paths, weights }] = modelFile.weightsManifest;
  const { buffer } = Uint8Array.from(
    readFileSync(path.join(modelDirectory, paths[0])),
  );

  const tensorsByName = new Map<
    string,
    { values: Float32Array; shape: number[] }
  >();
  let byteOffset = 0;
  for (const { name, shape } of weights) {
    const valueCount = countValues(shape);
    const values = new Float32Array(buffer, byteOffset, valueCount);
    tensorsByName.set(name, { values, shape });
    byteOffset += valueCount * BYTES_PER_VALUE;
  }

  return name => {
    const tensor = tensorsByName.get(NAME_PREFIX + name);
    if (tensor === undefined) {
      throw new Error(`@spotify/basic-pitch has no weight named "${name}".`);
    }
    return graph.addConstant(tensor.values, tensor.shape);
  };
}
