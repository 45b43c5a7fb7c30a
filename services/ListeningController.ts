import type { AnalysisOptions } from '../analysis/AnalysisFrame';
import { reduceListeningState } from '../reducers/reduceListeningState';
import type {
  ListeningAction,
  ListeningState,
  PauseReason,
} from '../reducers/reduceListeningState';
import type { AudioSource, AudioSourceEvent } from './AudioSource';
import type { NoteDetector } from './NoteDetector';
import { ObservableState } from './ObservableState';
import type { PermissionController } from './PermissionController';
import type { ReadingSettings, ReadingStore } from './ReadingStore';
import { TunerController } from './TunerController';

interface ListeningDependencies {
  audioSource: AudioSource;
  noteDetector: NoteDetector;
  permissionController: PermissionController;
  readingStore: ReadingStore;
  setScreenAwake(isAwake: boolean): void;
}

/** Owns the listening state. Capture runs, and the screen stays awake, exactly while it is `listening`. */
export class ListeningController extends ObservableState<ListeningState> {
  private readonly tunerController: TunerController;
  private isInForeground = false;
  /** Identifies the latest start, so that an earlier one's failure is ignored. */
  private startCount = 0;

  constructor(private readonly dependencies: ListeningDependencies) {
    super({ status: 'idle' });
    const { noteDetector, readingStore } = dependencies;
    this.tunerController = new TunerController(noteDetector, {
      onFrame: frame => readingStore.addFrame(frame),
      onDetectorStatusChange: status => readingStore.setDetectorStatus(status),
    });
  }

  /**
   * Loads the detector and subscribes to the services. Nothing is captured until
   * setForeground(true). Returns a function that stops capture and unsubscribes.
   */
  connect(): () => void {
    const { audioSource, permissionController } = this.dependencies;
    const unsubscribeFunctions = [
      audioSource.subscribe(event => this.handleAudioEvent(event)),
      permissionController.subscribe(() => this.handlePermissionResult()),
    ];
    this.tunerController.loadDetector();
    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      this.setForeground(false);
    };
  }

  /** Leaving pauses. Returning checks the permission again, and does not resume. */
  setForeground(isInForeground: boolean): void {
    this.isInForeground = isInForeground;
    if (isInForeground) {
      this.dependencies.permissionController.checkAccess();
    } else {
      this.pauseListening('background');
    }
  }

  setSettings(settings: AnalysisOptions & ReadingSettings): void {
    const { referenceHz, sensitivity } = settings;
    this.tunerController.setOptions({ referenceHz, sensitivity });
    this.dependencies.readingStore.setSettings(settings);
  }

  pauseListening(reason: PauseReason): void {
    this.dispatch({ type: 'pauseRequested', reason });
  }

  resumeListening(): void {
    if (this.isInForeground) {
      this.dispatch({ type: 'resumeRequested' });
    }
  }

  /** A grant in the background takes effect through the check on return. */
  private handlePermissionResult(): void {
    const { access } = this.dependencies.permissionController.getState();
    if (access === 'denied') {
      this.dispatch({ type: 'permissionDenied' });
    } else if (this.isInForeground) {
      this.dispatch({ type: 'permissionGranted' });
    }
  }

  private handleAudioEvent(event: AudioSourceEvent): void {
    switch (event.type) {
      case 'pcm':
        this.tunerController.processSamples(event.samples, event.sampleRateHz);
        break;
      case 'interrupted':
        this.pauseListening('interruption');
        break;
      case 'failed':
        this.pauseListening('failure');
        break;
      case 'permissionRevoked':
        this.dependencies.permissionController.handleRevocation();
        break;
    }
  }

  private dispatch(action: ListeningAction): void {
    const previousState = this.getState();
    const state = reduceListeningState(previousState, action);
    if (state === previousState) {
      return;
    }
    if (previousState.status === 'listening') {
      this.stopCapture();
    }
    // Only a pause keeps the reading, except that a failure's message replaces it.
    if (state.status !== 'paused' || state.reason === 'failure') {
      this.dependencies.readingStore.clearFrames();
    }
    this.setState(state);
    if (state.status === 'listening') {
      this.startCapture();
    }
  }

  private startCapture(): void {
    const { audioSource, setScreenAwake } = this.dependencies;
    const startIndex = ++this.startCount;
    this.tunerController.reset();
    setScreenAwake(true);
    audioSource.start().catch(() => {
      if (startIndex === this.startCount) {
        this.pauseListening('failure');
      }
    });
  }

  private stopCapture(): void {
    this.dependencies.audioSource.stop();
    this.dependencies.setScreenAwake(false);
  }
}
