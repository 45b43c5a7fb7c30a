import { FRAME_INTERVAL_MS } from '../../analysis/AnalysisFrame';
import { convertToInt16 } from '../../dev/node/convertToInt16';
import { NodeNoteDetector } from '../../dev/node/NodeNoteDetector';
import { getSampleCount, type Signal } from '../../dev/signals/Signal';
import { Pipeline } from './Pipeline';
import type { Recording } from './Recording';

function encodeBase64(values: Int16Array | Float32Array): string {
  return Buffer.from(values.slice().buffer).toString('base64');
}

/** Cuts a signal into the recorder's format: 50 ms chunks of base64 16-bit PCM. */
export function encodePcmChunks({ samples, sampleRateHz }: Signal): string[] {
  const pcm = convertToInt16(samples);
  const getOffset = (chunkIndex: number): number =>
    getSampleCount(chunkIndex * FRAME_INTERVAL_MS, sampleRateHz);
  const chunks: string[] = [];
  for (let index = 0; getOffset(index) < pcm.length; index++) {
    chunks.push(
      encodeBase64(pcm.subarray(getOffset(index), getOffset(index + 1))),
    );
  }
  return chunks;
}

/** Runs the pipeline on Node with the real model, and keeps each of the model's answers. */
export async function createRecording(signal: Signal): Promise<Recording> {
  const recording: Recording = {
    sampleRateHz: signal.sampleRateHz,
    pcmChunks: encodePcmChunks(signal),
    activations: [],
  };
  const detector = new NodeNoteDetector();
  const pipeline = new Pipeline(
    {
      loadModel: () => detector.loadModel(),
      detectNotes: async samples => {
        const activations = await detector.detectNotes(samples);
        recording.activations.push({
          notes: encodeBase64(activations.notes),
          onsets: encodeBase64(activations.onsets),
        });
        return activations;
      },
    },
    false,
  );
  await pipeline.loadDetector();
  await pipeline.processChunks(recording.pcmChunks, recording.sampleRateHz);
  return recording;
}
