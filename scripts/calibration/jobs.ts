/** The work of `npm run calibrate`. Each function runs in a worker process. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import {
  createCalibration,
  type CalibrationWeights,
} from '../../analysis/Calibration';
import { NodeNoteDetector } from '../../dev/node/NodeNoteDetector';
import { PROJECT_DIRECTORY } from '../../dev/node/projectDirectory';
import type { Clip } from '../evaluation/readManifest';
import type { ClipScore } from '../evaluation/scoreClip';
import { scoreClipFile } from '../evaluation/scoreClipFile';
import { CONFIDENCE_TASK } from './confidenceTask';
import type { Corpus } from './examples/corpusExamples';
import { createExample } from './examples/createExample';
import { PITCH_TASK } from './pitchTask';
import { recordExample, type RecordedExample } from './recordExample';
import { trainNetwork } from './trainNetwork';

const BATCH_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/calibration');

const noteDetector = new NodeNoteDetector();

/** Returns the path of a file that holds the batch's RecordedExample list. */
export async function recordBatch(
  corpus: Corpus,
  firstExampleIndex: number,
  exampleCount: number,
): Promise<string> {
  const recordings: RecordedExample[] = [];
  for (let index = 0; index < exampleCount; index++) {
    const example = createExample(firstExampleIndex + index, corpus);
    recordings.push(await recordExample(example, noteDetector));
  }
  const batchPath = path.join(BATCH_DIRECTORY, `${firstExampleIndex}.bin`);
  mkdirSync(BATCH_DIRECTORY, { recursive: true });
  writeFileSync(batchPath, serialize(recordings));
  return batchPath;
}

/** Trains on every example that was made from none of heldOutClips. */
export function fitWeights(
  batchPaths: string[],
  heldOutClips: Clip[],
): CalibrationWeights {
  const heldOutFiles = new Set(heldOutClips.map(clip => clip.file));
  const recordings = batchPaths
    .flatMap((batchPath): RecordedExample[] =>
      deserialize(readFileSync(batchPath)),
    )
    .filter(
      ({ sourceFiles }) => !sourceFiles.some(file => heldOutFiles.has(file)),
    );
  return {
    confidence: trainNetwork(
      recordings.flatMap(recording => recording.confidenceSamples),
      CONFIDENCE_TASK,
    ),
    pitch: trainNetwork(
      recordings.flatMap(recording => recording.pitchSamples),
      PITCH_TASK,
    ),
  };
}

/** Trains without the given clips, and then scores them. */
export async function validateFold(
  batchPaths: string[],
  { directory, clips }: Corpus,
): Promise<ClipScore[]> {
  const calibration = createCalibration(fitWeights(batchPaths, clips));
  const scores: ClipScore[] = [];
  for (const clip of clips) {
    scores.push(
      await scoreClipFile(directory, clip, noteDetector, calibration),
    );
  }
  return scores;
}
