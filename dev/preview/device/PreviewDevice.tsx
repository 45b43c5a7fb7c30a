import type { ReactElement } from 'react';
import { FRAME_INTERVAL_MS } from '../../../analysis/AnalysisFrame';
import type { AppServices, GradientProps } from '../../../contexts/AppServices';
import type { NoteDetector } from '../../../services/NoteDetector';
import type {
  DeviceEvent,
  Fault,
  PreviewControls,
} from '../../browser/PreviewControls';
import { FakeLinearGradient } from '../../fakes/FakeLinearGradient';
import { TrackedNoteDetector } from '../../fakes/TrackedNoteDetector';
import { UnavailableNoteDetector } from '../../fakes/UnavailableNoteDetector';
import {
  SNAPSHOT_DATA_FACTORIES,
  type SnapshotDataName,
} from '../../samples/sampleSnapshots';
import { getSampleCount, loopSignal } from '../../signals/Signal';
import { createStreamInput } from '../audio/AudioInput';
import { decodeAudio } from '../audio/decodeAudio';
import { createInput, createStream, DEFAULT_INPUT_ID } from '../audio/inputs';
import { PreviewAudioSource } from '../audio/PreviewAudioSource';
import { readParameters, writeParameter } from '../urlParameters';
import { BrowserMicrophonePermission } from './BrowserMicrophonePermission';
import { BrowserStorage } from './BrowserStorage';
import { isFaultActive, LAUNCH_FAULTS, setFaultActive } from './faults';
import { runInBackground } from './runInBackground';
import { WebNoteDetector } from './WebNoteDetector';

/** The phone that the preview's app runs on: its services, and the controls that act on them. */
export class PreviewDevice implements PreviewControls {
  readonly initialInputId = readParameters().get('input') ?? DEFAULT_INPUT_ID;

  readonly services = {
    audioSource: new PreviewAudioSource(createInput(this.initialInputId)),
    noteDetector: new TrackedNoteDetector(createNoteDetector()),
    storage: new BrowserStorage(),
    microphonePermission: new BrowserMicrophonePermission(),
    setScreenAwake: () => {},
    hideSplashScreen: () => {},
    LinearGradient: FaultableGradient,
  } satisfies AppServices;

  async selectInput(inputId: string): Promise<void> {
    await this.services.audioSource.setInput(createInput(inputId));
    writeParameter('input', [inputId]);
  }

  async selectFile(file: File): Promise<void> {
    const signal = await decodeAudio(await file.arrayBuffer());
    await this.services.audioSource.setInput(
      createStreamInput(async () => loopSignal(signal)),
    );
  }

  async playInput(inputId: string, durationMs: number): Promise<void> {
    const { audioSource, noteDetector } = this.services;
    const { sampleRateHz, readSamples } = await createStream(inputId);
    const chunkLength = getSampleCount(FRAME_INTERVAL_MS, sampleRateHz);
    while (!audioSource.isCapturing) {
      await waitForNextTask();
    }
    for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_INTERVAL_MS) {
      await noteDetector.waitUntilIdle();
      await waitForNextTask();
      const samples = readSamples(chunkLength);
      audioSource.emitEvent({ type: 'pcm', samples, sampleRateHz });
    }
  }

  setFault(fault: Fault, isActive: boolean): void {
    setFaultActive(fault, isActive);
    if (LAUNCH_FAULTS.includes(fault)) {
      this.restartApp();
    }
  }

  triggerEvent(event: DeviceEvent): void {
    const { audioSource, microphonePermission } = this.services;
    switch (event) {
      case 'interruption':
        return audioSource.emitEvent({ type: 'interrupted' });
      case 'recorderFailure':
        return audioSource.emitEvent({
          type: 'failed',
          error: new Error('The recorderFailure event was triggered.'),
        });
      case 'background':
        return runInBackground();
      case 'revocation':
        microphonePermission.setStatus('blocked');
        return audioSource.isCapturing
          ? audioSource.emitEvent({ type: 'permissionRevoked' })
          : runInBackground();
      case 'grant':
        return runInBackground(() => microphonePermission.setStatus('granted'));
    }
  }

  restartApp(): void {
    window.parent.location.reload();
  }

  replaceSnapshots(dataName: SnapshotDataName): void {
    localStorage.setItem('snapshots', SNAPSHOT_DATA_FACTORIES[dataName]());
    this.restartApp();
  }

  reinstallApp(): void {
    localStorage.clear();
    this.restartApp();
  }
}

function createNoteDetector(): NoteDetector {
  if (isFaultActive('detectorLoad')) {
    return new UnavailableNoteDetector();
  }
  if (isFaultActive('detectorStall')) {
    const waitForever = (): Promise<never> => new Promise(() => {});
    return { loadModel: waitForever, detectNotes: waitForever };
  }
  return new WebNoteDetector();
}

function FaultableGradient(props: GradientProps): ReactElement {
  if (isFaultActive('render')) {
    throw new Error('Cannot draw the gradient: the render fault is active.');
  }
  return <FakeLinearGradient {...props} />;
}

function waitForNextTask(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve));
}
