import type { AppStateStatic } from 'react-native';
import type { IAudioRecord, Options } from 'react-native-audio-record';
import { SAMPLE_RATE_HZ } from '../../analysis/modelGeometry';
import type { AudioSource, AudioSourceEvent } from '../AudioSource';
import type { MicrophonePermission } from '../MicrophonePermission';
import { decodePcm } from './decodePcm';

const RECORDER_OPTIONS: Options = {
  // The system resamples to the model's rate faster than JavaScript can.
  sampleRateHz: SAMPLE_RATE_HZ,
  // One chunk for each analysis frame, so the needles update 20 times a second.
  chunkDurationMs: 50,
};

/** The span from a call to start until the next stop. */
interface Capture {
  /** Recorder events before this is set belong to an earlier capture. */
  hasStartedRecorder: boolean;
}

/** Captures the microphone with the patched react-native-audio-record. */
export class DeviceAudioSource implements AudioSource {
  private readonly listeners = new Set<(event: AudioSourceEvent) => void>();
  private capture: Capture | null = null;
  private lastOperation: Promise<void> = Promise.resolve();
  private wasPermissionGranted = false;

  constructor(
    private readonly recorder: IAudioRecord,
    private readonly permission: MicrophonePermission,
    appState: Pick<AppStateStatic, 'addEventListener'>,
  ) {
    recorder.on('data', ({ pcmBase64, sampleRateHz }) => {
      if (this.isRecording()) {
        this.emit({ type: 'pcm', samples: decodePcm(pcmBase64), sampleRateHz });
      }
    });
    recorder.on('interruption', () => {
      if (this.isRecording()) {
        this.endCapture({ type: 'interrupted' });
      }
    });
    recorder.on('error', message => {
      if (this.isRecording()) {
        this.endCapture({ type: 'failed', error: new Error(message) });
      }
    });
    recorder.on('routeChange', () => {
      if (this.isRecording()) {
        // A new recorder converts from the new device's sample rate.
        this.start().catch(error => this.emit({ type: 'failed', error }));
      }
    });
    appState.addEventListener('change', async status => {
      if (status === 'active' && this.wasPermissionGranted) {
        await this.verifyPermission();
      }
    });
  }

  /** Without permission, emits `permissionRevoked` and then rejects. */
  start(): Promise<void> {
    const capture: Capture = { hasStartedRecorder: false };
    this.capture = capture;
    return this.enqueueOperation(() => this.startRecorder(capture));
  }

  stop(): Promise<void> {
    this.capture = null;
    return this.enqueueOperation(() => this.recorder.stop());
  }

  subscribe(listener: (event: AudioSourceEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async startRecorder(capture: Capture): Promise<void> {
    if (!(await this.verifyPermission())) {
      throw new Error('The microphone permission is not granted.');
    }
    if (this.capture !== capture) {
      return;
    }
    capture.hasStartedRecorder = true;
    try {
      await this.recorder.start(RECORDER_OPTIONS);
    } catch (error) {
      capture.hasStartedRecorder = false;
      await this.verifyPermission();
      throw error;
    }
  }

  /** Returns whether the permission is granted, and ends the capture if not. */
  private async verifyPermission(): Promise<boolean> {
    const status = await this.permission.checkStatus();
    this.wasPermissionGranted = status === 'granted';
    if (status !== 'granted') {
      this.endCapture({ type: 'permissionRevoked' });
    }
    return status === 'granted';
  }

  private isRecording(): boolean {
    return this.capture?.hasStartedRecorder ?? false;
  }

  private endCapture(event: AudioSourceEvent): void {
    this.stop();
    this.emit(event);
  }

  /** Runs the operation once every earlier one has settled. */
  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation.then(operation, operation);
    return this.lastOperation;
  }

  private emit(event: AudioSourceEvent): void {
    this.listeners.forEach(listener => listener(event));
  }
}
