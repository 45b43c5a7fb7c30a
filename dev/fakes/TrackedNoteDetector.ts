import type { NoteActivations } from '../../analysis/modelGeometry';
import type { NoteDetector } from '../../services/NoteDetector';

/** Wraps a detector, so that a test can count its calls and wait for them. */
export class TrackedNoteDetector implements NoteDetector {
  detectionCount = 0;

  private latestCall: Promise<unknown> = Promise.resolve();

  constructor(private readonly detector: NoteDetector) {}

  loadModel(): Promise<void> {
    return this.trackCall(this.detector.loadModel());
  }

  detectNotes(samples: Float32Array): Promise<NoteActivations> {
    this.detectionCount += 1;
    return this.trackCall(this.detector.detectNotes(samples));
  }

  async waitUntilIdle(): Promise<void> {
    await this.latestCall;
  }

  private trackCall<Result>(call: Promise<Result>): Promise<Result> {
    this.latestCall = Promise.allSettled([call]);
    return call;
  }
}
