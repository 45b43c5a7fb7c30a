import type { NoteActivations } from '../../analysis/modelGeometry';
import type { NoteDetector } from '../../services/NoteDetector';

/** A detector whose model fails to load. */
export class UnavailableNoteDetector implements NoteDetector {
  async loadModel(): Promise<void> {
    throw new Error('UnavailableNoteDetector has no model to load.');
  }

  async detectNotes(): Promise<NoteActivations> {
    throw new Error('detectNotes was called although loadModel rejected.');
  }
}
