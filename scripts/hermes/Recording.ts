import { toByteArray } from 'base64-js';
import type { NoteActivations } from '../../analysis/modelGeometry';
import type { ChordReading } from '../../domain/ChordReading';
import type { NoteDetector } from '../../services/NoteDetector';
import { Pipeline } from './Pipeline';

/** Audio and the model's answers to it, as JSON. Hermes cannot run the model itself. */
export interface Recording {
  sampleRateHz: number;
  /** Base64 16-bit PCM, 50 ms each, as the recorder delivers it. */
  pcmChunks: string[];
  /** Base64 float32 arrays, one entry per detector call. */
  activations: Record<keyof NoteActivations, string>[];
}

/** Returns the recorded activations in order, whatever the samples. */
export function createReplayDetector(recording: Recording): NoteDetector {
  const pendingActivations = recording.activations.map(({ notes, onsets }) => ({
    notes: new Float32Array(toByteArray(notes).buffer),
    onsets: new Float32Array(toByteArray(onsets).buffer),
  }));
  return {
    loadModel: async () => {},
    detectNotes: async () => {
      const activations = pendingActivations.shift();
      if (activations === undefined) {
        throw new Error('The recording has no more activations.');
      }
      return activations;
    },
  };
}

export interface Replay {
  /** The reading after each chunk. */
  readings: ChordReading[];
  lastStableReading: ChordReading | null;
  spectrumPaths: string[];
}

export async function replayRecording(recording: Recording): Promise<Replay> {
  const pipeline = new Pipeline(createReplayDetector(recording), true);
  await pipeline.loadDetector();
  const readings: ChordReading[] = [];
  for (const pcmBase64 of recording.pcmChunks) {
    await pipeline.processChunks([pcmBase64], recording.sampleRateHz);
    readings.push(pipeline.store.getState().reading);
  }
  const { lastStableReading, spectrogram } = pipeline.store.getState();
  const spectrumPaths = spectrogram.strips.flatMap(strip => strip.paths);
  return { readings, lastStableReading, spectrumPaths };
}
