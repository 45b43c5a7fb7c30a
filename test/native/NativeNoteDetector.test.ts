import { readFileSync } from 'node:fs';
import {
  OUTPUT_FRAME_COUNT,
  PITCH_COUNT,
  WINDOW_SAMPLE_COUNT,
} from '../../analysis/modelGeometry';
import { MODEL_PATH, NodeNoteDetector } from '../../dev/node/NodeNoteDetector';
import { parseTones } from '../../dev/signals/parseTones';
import {
  createSilence,
  createWhiteNoise,
  mixSignals,
} from '../../dev/signals/Signal';
import {
  HARMONIC_PARTIAL_AMPLITUDES,
  synthesizeChord,
} from '../../dev/signals/synthesizeChord';
import { runOnScriptHost } from './runOnScriptHost';

/** The two builds of ONNX Runtime may round differently. */
const ACTIVATION_TOLERANCE = 1e-5;
const ACTIVATION_COUNT = OUTPUT_FRAME_COUNT * PITCH_COUNT;

const modelFile = readFileSync(MODEL_PATH);
const chord = synthesizeChord(
  parseTones('Bb3 D4-13.7 F4+2', {
    partialAmplitudes: HARMONIC_PARTIAL_AMPLITUDES,
  }),
  { durationMs: 2000 },
);

/** Runs body with an unloaded `detector` and one window of `samples` in scope. */
function runWithDetector(body, { model = modelFile, signal = chord } = {}) {
  return runOnScriptHost(
    `const detector = new DeviceNoteDetector(nativeModule, modelBase64);
     const samples = Float32Array.from(sampleValues);
     ${body}`,
    {
      modelBase64: model.toString('base64'),
      sampleValues: [...signal.samples.subarray(0, WINDOW_SAMPLE_COUNT)],
    },
  );
}

function getMaxDifference(actual, expected) {
  return Math.max(
    ...expected.map((value, index) => Math.abs(value - actual[index])),
  );
}

describe('activations', () => {
  test.each([
    ['a chord', chord],
    ['a chord in noise', mixSignals(chord, createWhiteNoise(2000, -40))],
    ['digital silence', createSilence(2000)],
  ])("match NodeNoteDetector's on %s", async (_name, signal) => {
    const nodeDetector = new NodeNoteDetector();
    await nodeDetector.loadModel();
    const expected = await nodeDetector.detectNotes(
      signal.samples.slice(0, WINDOW_SAMPLE_COUNT),
    );

    const actual = runWithDetector(
      `await detector.loadModel();
       const { notes, onsets } = await detector.detectNotes(samples);
       return { notes: [...notes], onsets: [...onsets] };`,
      { signal },
    );

    for (const output of ['notes', 'onsets']) {
      expect(actual[output]).toHaveLength(ACTIVATION_COUNT);
      expect(getMaxDifference(actual[output], expected[output])).toBeLessThan(
        ACTIVATION_TOLERANCE,
      );
    }
  });

  test('are the same for a view on a larger buffer', () => {
    const [fromView, fromArray] = runWithDetector(`
      await detector.loadModel();
      const view = Float32Array.of(1, ...samples, 1).subarray(1, -1);
      return [
        [...(await detector.detectNotes(view)).notes],
        [...(await detector.detectNotes(samples)).notes],
      ];`);

    expect(fromView).toEqual(fromArray);
  });
});

test('accepts a repeated loadModel while a call is in flight', () => {
  expect(() =>
    runWithDetector(`
      await detector.loadModel();
      await Promise.all([detector.detectNotes(samples), detector.loadModel()]);`),
  ).not.toThrow();
});

describe('errors', () => {
  test.each([
    ['not ONNX', Buffer.from('This is not a model.')],
    ['truncated', modelFile.subarray(0, modelFile.length / 2)],
    ['empty', Buffer.alloc(0)],
  ])('rejects a model that is %s', (_name, model) => {
    expect(() =>
      runWithDetector('await detector.loadModel();', { model }),
    ).toThrow(/^NativeNoteDetector.loadModel failed: .+/);
  });

  test('rejects a call before loading', () => {
    expect(() =>
      runWithDetector('await detector.detectNotes(samples);'),
    ).toThrow('runModel failed: no model is loaded');
  });

  test.each([0, WINDOW_SAMPLE_COUNT - 1, WINDOW_SAMPLE_COUNT + 1])(
    'rejects a buffer of %i samples',
    sampleCount => {
      expect(() =>
        runWithDetector(`
          await detector.loadModel();
          await detector.detectNotes(new Float32Array(${sampleCount}));`),
      ).toThrow(
        `input must have ${WINDOW_SAMPLE_COUNT * 4} bytes, got ${
          sampleCount * 4
        }`,
      );
    },
  );

  test('rejects an argument that is not an ArrayBuffer', () => {
    expect(() => runOnScriptHost('await nativeModule.runModel({});')).toThrow(
      'must be an ArrayBuffer',
    );
  });

  test('rejects a call while busy, and completes the first call', () => {
    const outcomes = runWithDetector(`
      await detector.loadModel();
      const outcomes = await Promise.allSettled([
        detector.detectNotes(samples),
        detector.detectNotes(samples),
      ]);
      return outcomes.map(outcome => outcome.reason?.message ?? outcome.status);`);

    expect(outcomes).toEqual([
      'fulfilled',
      'NativeNoteDetector.runModel failed: another call is in flight',
    ]);
  });

  test('runs again after a rejected call', () => {
    const activationCount = runWithDetector(`
      await detector.loadModel();
      await Promise.allSettled([detector.detectNotes(new Float32Array(1))]);
      return (await detector.detectNotes(samples)).notes.length;`);

    expect(activationCount).toBe(ACTIVATION_COUNT);
  });
});

describe.each([
  ['loadModel', 'const call = detector.loadModel();'],
  [
    'runModel',
    'await detector.loadModel(); const call = detector.detectNotes(samples);',
  ],
])('teardown during %s', (methodName, startCall) => {
  test('rejects the call when the module is destroyed', () => {
    expect(() =>
      runWithDetector(`${startCall} destroyModule(); await call;`),
    ).toThrow(`${methodName} failed: the module was destroyed`);
  });

  test('exits without a crash when the runtime is destroyed', () => {
    expect(() => runWithDetector(startCall)).not.toThrow();
  });
});
