import {
  OUTPUT_FRAME_COUNT,
  PITCH_COUNT,
  type NoteActivations,
} from '../modelGeometry';

/** The last 70 ms of the model's output, where a note that has just entered shows first. */
const LATE_FRAME_COUNT = 6;

/** One detector window, reduced over time. Each array is indexed by `midi - LOWEST_MIDI`. */
export interface ActivationSummary {
  mean: Float32Array;
  lateMean: Float32Array;
  max: Float32Array;
  onsetMax: Float32Array;
}

export function summarizeActivations({
  notes,
  onsets,
}: NoteActivations): ActivationSummary {
  const summary: ActivationSummary = {
    mean: new Float32Array(PITCH_COUNT),
    lateMean: new Float32Array(PITCH_COUNT),
    max: new Float32Array(PITCH_COUNT),
    onsetMax: new Float32Array(PITCH_COUNT),
  };
  const lateStartIndex = (OUTPUT_FRAME_COUNT - LATE_FRAME_COUNT) * PITCH_COUNT;
  for (let pitchIndex = 0; pitchIndex < PITCH_COUNT; pitchIndex++) {
    let sum = 0;
    let lateSum = 0;
    let max = 0;
    let onsetMax = 0;
    for (let index = pitchIndex; index < notes.length; index += PITCH_COUNT) {
      const activation = notes[index];
      sum += activation;
      lateSum += index >= lateStartIndex ? activation : 0;
      max = activation > max ? activation : max;
      onsetMax = onsets[index] > onsetMax ? onsets[index] : onsetMax;
    }
    summary.mean[pitchIndex] = sum / OUTPUT_FRAME_COUNT;
    summary.lateMean[pitchIndex] = lateSum / LATE_FRAME_COUNT;
    summary.max[pitchIndex] = max;
    summary.onsetMax[pitchIndex] = onsetMax;
  }
  return summary;
}
