import { toByteArray } from 'base64-js';
import type { NoteActivations } from '../../analysis/modelGeometry';
import type { Spec } from '../../native/spec/NativeNoteDetector';
import type { NoteDetector } from '../NoteDetector';

type ModelOutputs = Record<keyof NoteActivations, ArrayBuffer>;

/** Runs the model on the app's C++ Turbo Module. */
export class DeviceNoteDetector implements NoteDetector {
  private loadResult: Promise<void> | null = null;

  /** @param nativeModule Null if the app was built without the module. */
  constructor(
    private readonly nativeModule: Spec | null,
    private readonly modelBase64: string,
  ) {}

  /** Loads once: the module would reject a second load while a call is in flight. */
  async loadModel(): Promise<void> {
    this.loadResult ??= this.getNativeModule().loadModel(
      toByteArray(this.modelBase64).buffer,
    );
    try {
      await this.loadResult;
    } catch (error) {
      this.loadResult = null;
      throw error;
    }
  }

  async detectNotes(samples: Float32Array): Promise<NoteActivations> {
    // samples may be a view on a larger buffer, and the module reads a whole one.
    const { buffer } = samples.slice();
    const outputs = await this.getNativeModule().runModel(buffer);
    const { notes, onsets } = outputs as ModelOutputs;
    return { notes: new Float32Array(notes), onsets: new Float32Array(onsets) };
  }

  private getNativeModule(): Spec {
    if (this.nativeModule === null) {
      throw new Error('The NativeNoteDetector Turbo Module is not registered.');
    }
    return this.nativeModule;
  }
}
