import {
  WINDOW_SAMPLE_COUNT,
  type NoteActivations,
} from '../../../analysis/modelGeometry';
import type { NoteDetector } from '../../../services/NoteDetector';
import type { DetectorResponse } from './detectorWorker';

/** Runs the bundled model on onnxruntime-web, in a worker. */
export class WebNoteDetector implements NoteDetector {
  private worker: Worker | null = null;

  async loadModel(): Promise<void> {
    // The worker answers its first window once the model has loaded.
    await this.detectNotes(new Float32Array(WINDOW_SAMPLE_COUNT));
  }

  detectNotes(samples: Float32Array): Promise<NoteActivations> {
    this.worker ??= new Worker(
      new URL('./detectorWorker.ts', import.meta.url),
      {
        type: 'module',
      },
    );
    const { worker } = this;
    return new Promise((resolve, reject) => {
      worker.onmessage = ({ data }: MessageEvent<DetectorResponse>) =>
        data instanceof Error ? reject(data) : resolve(data);
      worker.onerror = () =>
        reject(new Error('detectorWorker.ts failed to run.'));
      worker.postMessage(samples);
    });
  }
}
