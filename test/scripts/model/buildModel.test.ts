import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fromBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema } from 'onnx-buf';
import { MODEL_PATH } from '../../../dev/node/NodeNoteDetector';
import { buildModel } from '../../../scripts/model/buildModel';

function computeHash(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

test('the committed model equals the output of the converter', () => {
  expect(computeHash(readFileSync(MODEL_PATH))).toBe(computeHash(buildModel()));
});

test('the committed model has no Conv node', () => {
  const { graph } = fromBinary(ModelProtoSchema, readFileSync(MODEL_PATH));

  const opTypes = graph.node.map(node => node.opType);

  expect(opTypes).toContain('MatMul');
  expect(opTypes.filter(opType => opType.includes('Conv'))).toEqual([]);
});
