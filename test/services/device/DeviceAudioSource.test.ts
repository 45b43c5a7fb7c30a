import { setImmediate as flushPromises } from 'node:timers/promises';
import fc from 'fast-check';
import { FakeMicrophonePermission } from '../../../dev/fakes/FakeMicrophonePermission';
import { DeviceAudioSource } from '../../../services/device/DeviceAudioSource';
import { FakeAudioRecord } from './FakeAudioRecord';

function createSource(permissionStatus = 'granted') {
  const recorder = new FakeAudioRecord();
  const permission = new FakeMicrophonePermission(permissionStatus);
  const appState = { addEventListener: jest.fn() };
  const source = new DeviceAudioSource(recorder, permission, appState);
  const events = [];
  const unsubscribe = source.subscribe(event => events.push(event));
  const [[, changeAppState]] = appState.addEventListener.mock.calls;
  return { source, recorder, permission, events, unsubscribe, changeAppState };
}

async function createStartedSource() {
  const fixture = createSource();
  await fixture.source.start();
  return fixture;
}

describe('capture', () => {
  test('requests 50 ms chunks at 22,050 Hz', async () => {
    const { recorder } = await createStartedSource();

    expect(recorder.startCalls).toEqual([
      { sampleRateHz: 22050, chunkDurationMs: 50 },
    ]);
  });

  test('emits decoded samples', async () => {
    const { recorder, events } = await createStartedSource();

    recorder.emitChunk([16384, -32768]);

    expect(events).toEqual([
      { type: 'pcm', samples: Float32Array.of(0.5, -1), sampleRateHz: 22050 },
    ]);
  });

  test('emits nothing to a removed listener', async () => {
    const { recorder, events, unsubscribe } = await createStartedSource();

    unsubscribe();
    recorder.emitChunk();

    expect(events).toEqual([]);
  });

  test("rejects start with the recorder's error", async () => {
    const { source, recorder } = createSource();
    recorder.onStart = () => Promise.reject(new Error('Device busy'));

    await expect(source.start()).rejects.toThrow('Device busy');
  });

  test('starts after a failed start', async () => {
    const { source, recorder } = createSource();
    recorder.onStart = jest.fn().mockRejectedValueOnce(new Error('Busy'));

    await Promise.allSettled([source.start()]);
    await source.start();

    expect(recorder.isRecording).toBe(true);
  });
});

describe('start and stop races', () => {
  test('emits no chunk after the call to stop', async () => {
    const { source, recorder, events } = await createStartedSource();

    source.stop();
    recorder.emitChunk();

    expect(events).toEqual([]);
  });

  test('drops a late chunk of the previous capture', async () => {
    const { source, recorder, events } = await createStartedSource();

    source.stop();
    source.start();
    recorder.emitChunk();

    expect(events).toEqual([]);
  });

  test('never opens the microphone if stop follows start at once', async () => {
    const { source, recorder } = createSource();

    await Promise.all([source.start(), source.stop()]);

    expect(recorder.startCalls).toEqual([]);
  });

  test('follows the last call, however calls and slow starts interleave', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.constantFrom('start', 'stop'), { minLength: 1 }),
        fc.scheduler(),
        async (methodNames, scheduler) => {
          const { source, recorder } = createSource();
          recorder.onStart = scheduler.scheduleFunction(async () => {});
          const calls = [];

          const { task } = scheduler.scheduleSequence(
            methodNames.map(name => async () => {
              calls.push(source[name]());
              await flushPromises();
            }),
          );
          await scheduler.waitFor(task.then(() => Promise.all(calls)));

          expect(recorder.isRecording).toBe(methodNames.at(-1) === 'start');
        },
      ),
      { seed: 1 },
    ));
});

describe.each([
  ['interruption', undefined, { type: 'interrupted' }],
  ['error', 'Read failed', { type: 'failed', error: new Error('Read failed') }],
])('on %s', (eventName, payload, expectedEvent) => {
  test(`emits ${expectedEvent.type} once, and no chunk after it`, async () => {
    const { recorder, events } = await createStartedSource();

    recorder.emit(eventName, payload);
    recorder.emit(eventName, payload);
    recorder.emitChunk();

    expect(events).toEqual([expectedEvent]);
  });

  test('releases the microphone', async () => {
    const { recorder } = await createStartedSource();

    recorder.emit(eventName, payload);
    await flushPromises();

    expect(recorder.isRecording).toBe(false);
  });

  test('reports the event if it precedes the end of start', async () => {
    const { source, recorder, events } = createSource();
    recorder.onStart = async () => recorder.emit(eventName, payload);

    await source.start();

    expect(events).toEqual([expectedEvent]);
  });

  test('can start again', async () => {
    const { source, recorder, events } = await createStartedSource();
    recorder.emit(eventName, payload);

    await source.start();
    recorder.emitChunk();

    expect(events.at(-1).type).toBe('pcm');
  });
});

describe('route and rate changes', () => {
  test('labels each chunk with the rate at which it was recorded', async () => {
    const { recorder, events } = await createStartedSource();

    recorder.emitChunk([0], 22050);
    recorder.emitChunk([0], 16000);

    expect(events.map(event => event.sampleRateHz)).toEqual([22050, 16000]);
  });

  test('restarts the recorder on a route change', async () => {
    const { recorder } = await createStartedSource();

    recorder.emit('routeChange');
    await flushPromises();

    expect(recorder.startCalls).toHaveLength(2);
  });

  test('drops chunks from a route change until the restart', async () => {
    const { recorder, events } = await createStartedSource();

    recorder.emit('routeChange');
    recorder.emitChunk([8192]);
    await flushPromises();
    recorder.emitChunk([16384]);

    expect(events.map(event => event.samples[0])).toEqual([0.5]);
  });

  test('emits failed if the restart fails', async () => {
    const { recorder, events } = await createStartedSource();
    const error = new Error('No input device');
    recorder.onStart = () => Promise.reject(error);

    recorder.emit('routeChange');
    await flushPromises();

    expect(events).toEqual([{ type: 'failed', error }]);
  });

  test('stays stopped on a route change after stop', async () => {
    const { source, recorder } = await createStartedSource();

    source.stop();
    recorder.emit('routeChange');
    await flushPromises();

    expect(recorder.isRecording).toBe(false);
  });
});

describe('permission', () => {
  test('rejects start without touching the recorder when denied', async () => {
    const { source, recorder } = createSource('denied');

    await expect(source.start()).rejects.toThrow('not granted');

    expect(recorder.startCalls).toEqual([]);
  });

  test('emits permissionRevoked when revocation fails a start', async () => {
    const { source, recorder, permission, events } = createSource();
    recorder.onStart = async () => {
      permission.status = 'denied';
      throw new Error('Not permitted');
    };

    await Promise.allSettled([source.start()]);

    expect(events).toEqual([{ type: 'permissionRevoked' }]);
  });

  test('ends the capture on foreground after revocation', async () => {
    const { recorder, permission, events, changeAppState } =
      await createStartedSource();
    permission.status = 'blocked';

    changeAppState('active');
    await flushPromises();

    expect(events).toEqual([{ type: 'permissionRevoked' }]);
    expect(recorder.isRecording).toBe(false);
  });

  test.each(['granted', 'denied'])(
    'emits nothing on foreground if access is still %s',
    async permissionStatus => {
      const { source, events, changeAppState } = createSource(permissionStatus);
      await Promise.allSettled([source.start()]);
      events.length = 0;

      await changeAppState('active');

      expect(events).toEqual([]);
    },
  );
});
