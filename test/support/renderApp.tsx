import { act, render } from '@testing-library/react-native';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';
import { FRAME_INTERVAL_MS } from '../../analysis/AnalysisFrame';
import { App } from '../../App';
import { FakeAudioSource } from '../../dev/fakes/FakeAudioSource';
import { FakeKeyValueStorage } from '../../dev/fakes/FakeKeyValueStorage';
import { FakeLinearGradient } from '../../dev/fakes/FakeLinearGradient';
import { FakeMicrophonePermission } from '../../dev/fakes/FakeMicrophonePermission';
import { NodeNoteDetector } from '../../dev/node/NodeNoteDetector';
import { parseTones } from '../../dev/signals/parseTones';
import { createSilence, type Signal } from '../../dev/signals/Signal';
import {
  synthesizeChord,
  type SynthesisOptions,
} from '../../dev/signals/synthesizeChord';
import type { Settings } from '../../domain/Settings';
import type { AudioSourceEvent } from '../../services/AudioSource';
import type { NoteDetector } from '../../services/NoteDetector';
import { TrackedNoteDetector } from '../../dev/fakes/TrackedNoteDetector';

export interface RenderAppOptions {
  /** Starts with no stored settings and no microphone access. Default: the Tuner opens. */
  isFirstLaunch?: boolean;
  /** Stored before launch, unless `storage` already holds settings. */
  settings?: Partial<Settings>;
  storage?: FakeKeyValueStorage;
  audioSource?: FakeAudioSource;
  microphonePermission?: FakeMicrophonePermission;
  /** Default: the real model. */
  noteDetector?: NoteDetector;
  /** Default: a 390 × 844 phone with a font scale of 1. */
  window?: { width?: number; height?: number; fontScale?: number };
}

/** Long enough to fill the model's 2 s window and for the reading to settle. */
const DEFAULT_CHORD_DURATION_MS = 2500;

/**
 * Launches the real App on fakes and waits until its model has loaded. Query it
 * with Testing Library's `screen`. Jest's fake timers are on, and advance with
 * the audio that is played.
 */
export async function renderApp({
  isFirstLaunch = false,
  settings = {},
  storage = new FakeKeyValueStorage(),
  audioSource = new FakeAudioSource(),
  microphonePermission = new FakeMicrophonePermission(
    isFirstLaunch ? 'denied' : 'granted',
  ),
  noteDetector = new NodeNoteDetector(),
  window = {},
}: RenderAppOptions = {}) {
  // onnxruntime-node schedules each call with setImmediate.
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
    now: Date.now(),
  });
  const metrics = {
    width: 390,
    height: 844,
    scale: 2,
    fontScale: 1,
    ...window,
  };
  Dimensions.set({ window: metrics, screen: metrics });
  const emitAppState = mockAppState();
  if (!isFirstLaunch && !storage.items.has('settings')) {
    storage.items.set(
      'settings',
      JSON.stringify({ micPermission: 'granted', ...settings }),
    );
  }

  const services = {
    audioSource,
    storage,
    microphonePermission,
    noteDetector: new TrackedNoteDetector(noteDetector),
    setScreenAwake: jest.fn(),
    hideSplashScreen: jest.fn(),
    LinearGradient: FakeLinearGradient,
  };

  /** Runs an action, then waits for the promises, renders and detector call that it causes. */
  async function runAction(action: () => unknown = () => {}) {
    await act(async () => {
      await action();
      await flushPromises();
      await services.noteDetector.waitUntilIdle();
      await flushPromises();
    });
  }

  /** Delivers the signal one frame at a time, so that no detector window is dropped. */
  async function playSignal({ samples, sampleRateHz }: Signal) {
    const chunkLength = Math.floor((sampleRateHz * FRAME_INTERVAL_MS) / 1000);
    for (let offset = 0; offset < samples.length; offset += chunkLength) {
      const chunk = samples.subarray(offset, offset + chunkLength);
      await runAction(() => {
        audioSource.emitEvent({ type: 'pcm', samples: chunk, sampleRateHz });
        jest.advanceTimersByTime(FRAME_INTERVAL_MS);
      });
    }
  }

  const { unmount } = render(<App services={services} />);
  // The first pass reads storage. The second loads the model and starts capture.
  await runAction();
  await runAction();

  return {
    ...services,
    playSignal,

    /** Plays sines in the notation of `parseTones`, such as "Bb3 D4-14 F4". */
    playChord: (notation: string, options: Partial<SynthesisOptions> = {}) =>
      playSignal(
        synthesizeChord(parseTones(notation), {
          durationMs: DEFAULT_CHORD_DURATION_MS,
          ...options,
        }),
      ),

    playSilence: (durationMs: number) => playSignal(createSilence(durationMs)),

    emitAudioEvent: (event: AudioSourceEvent) =>
      runAction(() => audioSource.emitEvent(event)),

    /** Advances the timers without delivering audio. */
    advanceTime: (durationMs: number) =>
      runAction(() => jest.advanceTimersByTime(durationMs)),

    setAppState: (status: AppStateStatus) =>
      runAction(() => emitAppState(status)),

    /** Waits for pending promises, such as storage writes and permission checks. */
    waitUntilIdle: () => runAction(),

    /**
     * Ends the app as process termination does, so that no timer or unmount
     * effect reaches storage, and returns a new launch on the stored data.
     */
    async restartApp() {
      await runAction();
      const storedItems = Object.fromEntries(storage.items);
      unmount();
      jest.clearAllTimers();
      return renderApp({
        isFirstLaunch,
        storage: new FakeKeyValueStorage(storedItems),
        microphonePermission,
        window,
      });
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Gives the preset's inert AppState mock an implementation, and returns its emitter. */
function mockAppState() {
  const listeners = new Set<(status: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) => {
      if (type === 'change') {
        listeners.add(listener);
      }
      return { remove: () => listeners.delete(listener) };
    });
  return (status: AppStateStatus) => {
    AppState.currentState = status;
    listeners.forEach(listener => listener(status));
  };
}
