import fc from 'fast-check';
import { FakeAudioSource } from '../../dev/fakes/FakeAudioSource';
import { FakeMicrophonePermission } from '../../dev/fakes/FakeMicrophonePermission';
import { UnavailableNoteDetector } from '../../dev/fakes/UnavailableNoteDetector';
import { ListeningController } from '../../services/ListeningController';
import type { PermissionStatus } from '../../services/MicrophonePermission';
import { PermissionController } from '../../services/PermissionController';
import { ReadingStore } from '../../services/ReadingStore';
import { buildFrame } from '../fixtures/snapshots';

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

async function launchController(status: PermissionStatus = 'granted') {
  const permission = new FakeMicrophonePermission(status);
  const dependencies = {
    audioSource: new FakeAudioSource(),
    noteDetector: new UnavailableNoteDetector(),
    permissionController: new PermissionController(permission, false),
    readingStore: new ReadingStore(),
    setScreenAwake: jest.fn(),
  };
  const controller = new ListeningController(dependencies);
  const disconnect = controller.connect();
  controller.setForeground(true);
  await flushPromises();
  return { ...dependencies, permission, controller, disconnect };
}

type Fixture = Awaited<ReturnType<typeof launchController>>;

test('captures at launch if access is granted', async () => {
  const { audioSource } = await launchController();

  expect(audioSource.isCapturing).toBe(true);
});

test('does not start capture before access is granted', async () => {
  const { audioSource, controller } = await launchController('denied');

  expect(controller.getState()).toEqual({ status: 'idle' });
  expect(audioSource.isCapturing).toBe(false);
});

test('listens after a prompt that Android reports as background', async () => {
  const { controller, permissionController } = await launchController('denied');

  const request = permissionController.requestAccess();
  controller.setForeground(false);
  await request;
  controller.setForeground(true);
  await flushPromises();

  expect(controller.getState()).toEqual({ status: 'listening' });
});

test('stays paused on return from the background', async () => {
  const { controller } = await launchController();

  controller.setForeground(false);
  controller.setForeground(true);
  await flushPromises();

  expect(controller.getState()).toEqual({
    status: 'paused',
    reason: 'background',
  });
});

test('a pause keeps the reading', async () => {
  const { controller, readingStore } = await launchController();
  readingStore.addFrame(buildFrame('A4'));

  controller.pauseListening('user');

  expect(readingStore.getState().reading.notes).toHaveLength(1);
});

test('a revocation clears the reading', async () => {
  const { audioSource, readingStore } = await launchController();
  readingStore.addFrame(buildFrame('A4'));

  audioSource.emitEvent({ type: 'permissionRevoked' });

  expect(readingStore.getState().reading.notes).toEqual([]);
});

test('stays blocked if start reports a revocation and then rejects', async () => {
  const { audioSource, controller } = await launchController();
  controller.pauseListening('user');
  audioSource.start = async () => {
    audioSource.isCapturing = true;
    audioSource.emitEvent({ type: 'permissionRevoked' });
    throw new Error('Permission is denied.');
  };

  controller.resumeListening();
  await flushPromises();

  expect(controller.getState()).toEqual({ status: 'blocked' });
});

test('ignores the failure of a start that a later one has replaced', async () => {
  const { audioSource, controller } = await launchController();
  controller.pauseListening('user');
  audioSource.isStartFailing = true;
  controller.resumeListening();
  controller.pauseListening('user');

  audioSource.isStartFailing = false;
  controller.resumeListening();
  await flushPromises();

  expect(controller.getState()).toEqual({ status: 'listening' });
});

test('disconnecting stops capture', async () => {
  const { audioSource, disconnect } = await launchController();

  disconnect();

  expect(audioSource.isCapturing).toBe(false);
});

describe('after any sequence of events', () => {
  const EVENTS: Record<string, (fixture: Fixture) => unknown> = {
    pause: ({ controller }) => controller.pauseListening('user'),
    resume: ({ controller }) => controller.resumeListening(),
    background: ({ controller }) => controller.setForeground(false),
    foreground: ({ controller }) => controller.setForeground(true),
    prompt: ({ permissionController }) => permissionController.requestAccess(),
    interruption: ({ audioSource }) =>
      audioSource.emitEvent({ type: 'interrupted' }),
    startFailureToggle: ({ audioSource }) => {
      audioSource.isStartFailing = !audioSource.isStartFailing;
    },
    revocation: ({ permission, controller }) => {
      controller.setForeground(false);
      permission.status = 'denied';
      controller.setForeground(true);
    },
  };

  /** Calls verifyInvariant after each event of random sequences. */
  function checkInvariant(
    verifyInvariant: (fixture: Fixture, pastEvents: string[]) => void,
  ) {
    const eventNames = fc.array(fc.constantFrom(...Object.keys(EVENTS)), {
      maxLength: 30,
      size: 'max',
    });
    return fc.assert(
      fc.asyncProperty(eventNames, async names => {
        const fixture = await launchController('denied');
        for (const [index, name] of names.entries()) {
          EVENTS[name](fixture);
          await flushPromises();
          verifyInvariant(fixture, names.slice(0, index + 1));
        }
      }),
      { seed: 1 },
    );
  }

  test('capture runs and the screen is awake exactly while listening', () =>
    checkInvariant(({ controller, audioSource, setScreenAwake }) => {
      const isListening = controller.getState().status === 'listening';
      expect(audioSource.isCapturing).toBe(isListening);
      expect(setScreenAwake.mock.lastCall?.[0] ?? false).toBe(isListening);
    }));

  test('capture never runs without access', () =>
    checkInvariant(({ audioSource, permission }) => {
      expect(audioSource.isCapturing && permission.status !== 'granted').toBe(
        false,
      );
    }));

  test('capture never runs in the background', () =>
    checkInvariant(({ audioSource }, pastEvents) => {
      const isInBackground =
        pastEvents.lastIndexOf('background') >
        Math.max(
          pastEvents.lastIndexOf('foreground'),
          pastEvents.lastIndexOf('revocation'),
        );
      expect(audioSource.isCapturing && isInBackground).toBe(false);
    }));
});
