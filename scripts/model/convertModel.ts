import { copyFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { MODEL_PATH } from '../../dev/node/NodeNoteDetector';
import { buildModel } from './buildModel';
import { BASIC_PITCH_DIRECTORY } from './readWeights';

const modelBytes = buildModel();
writeFileSync(MODEL_PATH, modelBytes);
copyFileSync(
  path.join(BASIC_PITCH_DIRECTORY, 'LICENSE'),
  path.join(path.dirname(MODEL_PATH), 'LICENSE'),
);
console.log(
  `Wrote ${path.relative('.', MODEL_PATH)} (${modelBytes.length} bytes).`,
);
