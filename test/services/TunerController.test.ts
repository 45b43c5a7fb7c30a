import { NodeNoteDetector } from '../../dev/node/NodeNoteDetector';
import { parseTones } from '../../dev/signals/parseTones';
import { createSilence, createWhiteNoise } from '../../dev/signals/Signal';
import { synthesizeChord } from '../../dev/signals/synthesizeChord';
import { TunerController } from '../../services/TunerController';

const realDetector = new NodeNoteDetector();

function createTriad(durationMs) {
  return synthesizeChord(parseTones('Bb3 D4 F4'), { durationMs });
}

async function createController(overrides = {}) {
  const detector = {
    loadModel: () => realDetector.loadModel(),
    detectNotes: jest.fn(samples => realDetector.detectNotes(samples)),
    ...overrides,
  };
  const frames = [];
  const onDetectorStatusChange = jest.fn();
  const controller = new TunerController(detector, {
    onFrame: frame => frames.push(frame),
    onDetectorStatusChange,
  });
  await controller.loadDetector();

  async function playSignal({ samples, sampleRateHz }) {
    for (let offset = 0; offset < samples.length; offset += 1000) {
      controller.processSamples(
        samples.subarray(offset, offset + 1000),
        sampleRateHz,
      );
      await controller.waitForDetector();
    }
  }
  return { controller, detector, frames, onDetectorStatusChange, playSignal };
}

test('runs the detector four times a second', async () => {
  const { detector, playSignal } = await createController();

  await playSignal(createTriad(2000));

  expect(detector.detectNotes).toHaveBeenCalledTimes(8);
});

test.each([
  ['digital silence', createSilence(3000)],
  ['faint noise', createWhiteNoise(3000, -70)],
])('does not run the detector on %s', async (_title, signal) => {
  const { detector, playSignal } = await createController();

  await playSignal(signal);

  expect(detector.detectNotes).not.toHaveBeenCalled();
});

describe('while a detector call is in flight', () => {
  async function playIntoStalledDetector() {
    const harness = await createController({
      detectNotes: jest.fn(() => new Promise(() => {})),
    });
    harness.controller.processSamples(createTriad(3000).samples, 22050);
    return harness;
  }

  test('drops windows', async () => {
    expect(
      (await playIntoStalledDetector()).detector.detectNotes,
    ).toHaveBeenCalledTimes(1);
  });

  test('still reports 20 frames a second', async () => {
    expect((await playIntoStalledDetector()).frames).toHaveLength(60);
  });
});

describe('if the model fails to load', () => {
  const error = new Error('Corrupt model');
  const loadModel = () => Promise.reject(error);

  test('reports unavailable, with the cause', async () => {
    const { onDetectorStatusChange } = await createController({ loadModel });

    expect(onDetectorStatusChange.mock.calls).toEqual([['unavailable', error]]);
  });

  test('still reports the spectrum', async () => {
    const { frames, playSignal } = await createController({ loadModel });

    await playSignal(createTriad(500));

    expect(Math.max(...frames.at(-1).powerSpectrum)).toBeGreaterThan(0.001);
  });
});

test('treats one failed call as a dropped window', async () => {
  const { detector, frames, playSignal } = await createController();
  detector.detectNotes.mockRejectedValueOnce(new Error('Busy'));

  await playSignal(createTriad(1500));

  expect(frames.at(-1).activeMidis).toEqual([58, 62, 65]);
});

test('reports unavailable if every call fails', async () => {
  const error = new Error('Out of memory');
  const { onDetectorStatusChange, playSignal } = await createController({
    detectNotes: () => Promise.reject(error),
  });

  await playSignal(createTriad(1500));

  expect(onDetectorStatusChange).toHaveBeenLastCalledWith('unavailable', error);
});

test('starts from empty buffers after a reset', async () => {
  const { controller, frames, playSignal } = await createController();
  await playSignal(createTriad(1500));

  controller.reset();
  await playSignal(createTriad(100));

  expect(frames.at(-1)).toMatchObject({ timestampMs: 100, notes: [] });
});

test('keeps its options after a reset', async () => {
  const { controller, frames, playSignal } = await createController();
  controller.setOptions({ referenceHz: 435, sensitivity: 'low' });

  controller.reset();
  await playSignal(createSilence(100));

  expect(frames.at(-1).referenceHz).toBe(435);
});
