import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as tf from '@tensorflow/tfjs';
import {
  FIRST_OUTPUT_FRAME_INDEX,
  OUTPUT_FRAME_COUNT,
  PITCH_COUNT,
  WINDOW_SAMPLE_COUNT,
} from '../../../analysis/modelGeometry';
import { NodeNoteDetector } from '../../../dev/node/NodeNoteDetector';
import { parseTones } from '../../../dev/signals/parseTones';
import {
  concatenateSignals,
  createSilence,
  createWhiteNoise,
  mixSignals,
} from '../../../dev/signals/Signal';
import {
  HARMONIC_PARTIAL_AMPLITUDES,
  synthesizeChord,
} from '../../../dev/signals/synthesizeChord';
import { BASIC_PITCH_DIRECTORY } from '../../../scripts/model/readWeights';

const detector = new NodeNoteDetector();
let originalModel: tf.GraphModel;

beforeAll(async () => {
  const readModelFile = (name: string) =>
    readFileSync(path.join(BASIC_PITCH_DIRECTORY, 'model', name));
  const { modelTopology, weightsManifest } = JSON.parse(
    readModelFile('model.json').toString(),
  );
  tf.enableProdMode();
  await tf.setBackend('cpu');
  originalModel = await tf.loadGraphModel(
    tf.io.fromMemory({
      modelTopology,
      weightSpecs: weightsManifest[0].weights,
      weightData: Uint8Array.from(readModelFile(weightsManifest[0].paths[0]))
        .buffer,
    }),
  );
  await detector.loadModel();
});

function runOriginalModel(samples: Float32Array) {
  const input = tf.tensor(samples, [1, WINDOW_SAMPLE_COUNT, 1]);
  const outputs = originalModel.execute(input, ['Identity_1', 'Identity_2']);
  const [notes, onsets] = outputs.map(output =>
    output
      .dataSync()
      .slice(FIRST_OUTPUT_FRAME_INDEX * PITCH_COUNT)
      .slice(0, OUTPUT_FRAME_COUNT * PITCH_COUNT),
  );
  return { notes, onsets };
}

function getMaxDifference(actual: Float32Array, expected: Float32Array) {
  return Math.max(
    ...expected.map((value, index) => Math.abs(value - actual[index])),
  );
}

// The extreme notes reach the padding at both ends of the frequency axis.
const wideChord = synthesizeChord(
  parseTones('A0 Bb2 F3 D4 C8', {
    partialAmplitudes: HARMONIC_PARTIAL_AMPLITUDES,
  }),
  { durationMs: 400 },
);

// Without noise, the window's minimum level is set by rounding errors.
test.each([
  {
    name: 'a chord that starts in the output frames, over noise',
    signal: mixSignals(
      concatenateSignals(createSilence(1650), wideChord),
      createWhiteNoise(2000, -55),
    ),
    tolerance: 1e-4,
  },
  {
    name: 'noiseless sines',
    signal: synthesizeChord(parseTones('Bb3 D4 F4'), { durationMs: 2000 }),
    tolerance: 5e-3,
  },
  { name: 'digital silence', signal: createSilence(2000), tolerance: 1e-4 },
])(
  'agrees with the TensorFlow.js model on $name',
  async ({ signal, tolerance }) => {
    const samples = signal.samples.slice(0, WINDOW_SAMPLE_COUNT);
    const expected = runOriginalModel(samples);

    const { notes, onsets } = await detector.detectNotes(samples);

    expect(getMaxDifference(notes, expected.notes)).toBeLessThan(tolerance);
    expect(getMaxDifference(onsets, expected.onsets)).toBeLessThan(tolerance);
  },
);
