import { existsSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { Worker, type JestWorkerFarm } from 'jest-worker';
import type { CalibrationWeights } from '../../analysis/Calibration';
import {
  resolveUserPath,
  runCommand,
  startProgressBar,
  withFileContext,
} from '../../dev/node/commandLine';
import { createReport } from '../evaluation/createReport';
import { printReport } from '../evaluation/printReport';
import { MANIFEST_FILE_NAME, readManifest } from '../evaluation/readManifest';
import { EXAMPLE_COUNT } from './examples/createExample';
import { SOUND_FONT_PATHS } from './examples/soundFontNotes';
import type * as jobs from './jobs';
import { splitByClip, splitByEnsemble } from './splitFolds';

const USAGE =
  'Usage: npm run calibrate -- CORPUS_DIRECTORY [--skip-validation]';
const WEIGHTS_PATH = path.resolve(
  __dirname,
  '../../analysis/calibratedWeights.json',
);

const BATCH_EXAMPLE_COUNT = 100;
/** Each worker holds about 2.5 GB while it trains. */
const MAX_WORKER_COUNT = 4;
const WEIGHT_DIGIT_COUNT = 6;

async function awaitWithProgress<Result>(
  label: string,
  promises: Promise<Result>[],
): Promise<Result[]> {
  const progressBar = startProgressBar(label, promises.length);
  try {
    return await Promise.all(
      promises.map(promise => promise.finally(() => progressBar.increment())),
    );
  } finally {
    progressBar.stop();
  }
}

function writeWeights(weights: CalibrationWeights): void {
  const text = JSON.stringify(weights, (_key, value: unknown) =>
    typeof value === 'number'
      ? Number(value.toPrecision(WEIGHT_DIGIT_COUNT))
      : value,
  );
  writeFileSync(WEIGHTS_PATH, `${text}\n`);
  console.log(`Wrote ${path.relative('.', WEIGHTS_PATH)}`);
}

runCommand('calibrate', async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'skip-validation': { type: 'boolean', default: false } },
  });
  if (positionals.length !== 1) {
    throw new Error(`Expected one directory. ${USAGE}`);
  }
  const directory = resolveUserPath(positionals[0]);
  const clips = await withFileContext(
    path.join(positionals[0], MANIFEST_FILE_NAME),
    () => readManifest(directory),
  );
  const missingPath = SOUND_FONT_PATHS.find(filePath => !existsSync(filePath));
  if (missingPath !== undefined) {
    throw new Error(
      `${missingPath} is missing. docs/analysis.md lists the packages that calibration needs.`,
    );
  }

  const workers = new Worker(require.resolve('./jobs'), {
    numWorkers: Math.min(MAX_WORKER_COUNT, availableParallelism()),
  }) as JestWorkerFarm<typeof jobs>;
  try {
    const batchPaths = await awaitWithProgress(
      'recording examples',
      Array.from(
        { length: EXAMPLE_COUNT / BATCH_EXAMPLE_COUNT },
        (_, batchIndex) =>
          workers.recordBatch(
            { directory, clips },
            batchIndex * BATCH_EXAMPLE_COUNT,
            BATCH_EXAMPLE_COUNT,
          ),
      ),
    );
    const [weights] = await awaitWithProgress('training', [
      workers.fitWeights(batchPaths, []),
    ]);
    writeWeights(weights);

    const validations = values['skip-validation']
      ? []
      : Object.entries({
          '5-fold by clip': splitByClip(clips),
          'Leave one ensemble out': splitByEnsemble(clips),
        });
    for (const [title, folds] of validations) {
      const foldScores = await awaitWithProgress(
        title,
        folds.map(foldClips =>
          workers.validateFold(batchPaths, { directory, clips: foldClips }),
        ),
      );
      console.log(`\n${title}`);
      printReport(createReport(foldScores.flat()));
    }
  } finally {
    await workers.end();
  }
});
