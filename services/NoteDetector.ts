import type { NoteActivations } from '../analysis/modelGeometry';

export type DetectorStatus = 'loading' | 'ready' | 'unavailable';

export interface NoteDetector {
  /** Loads the model, and rejects if it cannot be loaded. */
  loadModel(): Promise<void>;
  /**
   * Runs the model. Only one call may be in flight.
   *
   * @param samples WINDOW_SAMPLE_COUNT samples. The caller leaves them unchanged until the promise settles.
   */
  detectNotes(samples: Float32Array): Promise<NoteActivations>;
}
