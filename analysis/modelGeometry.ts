/** Input and output dimensions of assets/models/basic-pitch.onnx. */

export const SAMPLE_RATE_HZ = 22050;

/** Two seconds less one 256-sample frame: Basic Pitch's fixed input length. */
export const WINDOW_SAMPLE_COUNT = 43844;

/**
 * The model outputs frames 135 to 156 of Basic Pitch's 172. They span one
 * 0.25 s hop, and end before activations fall off towards the window's edge.
 */
export const FIRST_OUTPUT_FRAME_INDEX = 135;
export const OUTPUT_FRAME_COUNT = 22;

export const LOWEST_MIDI = 21;
export const PITCH_COUNT = 88;

/** Values from 0 to 1, indexed by `frameIndex * PITCH_COUNT + (midi - LOWEST_MIDI)`. */
export interface NoteActivations {
  notes: Float32Array;
  onsets: Float32Array;
}
