import path from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import {
  WINDOW_SAMPLE_COUNT,
  type NoteActivations,
} from '../../analysis/modelGeometry';
import type { NoteDetector } from '../../services/NoteDetector';
import { PROJECT_DIRECTORY } from './projectDirectory';

export const MODEL_PATH = path.join(
  PROJECT_DIRECTORY,
  'assets/models/basic-pitch.onnx',
);

/** The same options as the native module's. docs/model.md gives the reasons. */
export const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 1,
  interOpNumThreads: 1,
  graphOptimizationLevel: 'extended',
};

/** Runs the model on onnxruntime-node, for the command line and the tests. */
export class NodeNoteDetector implements NoteDetector {
  private session: InferenceSession | null = null;

  constructor(private readonly modelPath: string = MODEL_PATH) {}

  async loadModel(): Promise<void> {
    this.session ??= await InferenceSession.create(
      this.modelPath,
      SESSION_OPTIONS,
    );
  }

  async detectNotes(samples: Float32Array): Promise<NoteActivations> {
    if (this.session === null) {
      throw new Error('detectNotes was called before loadModel resolved.');
    }
    const { notes, onsets } = await this.session.run({
      audio: new Tensor('float32', samples, [1, WINDOW_SAMPLE_COUNT, 1]),
    });
    return {
      notes: notes.data as Float32Array,
      onsets: onsets.data as Float32Array,
    };
  }
}
