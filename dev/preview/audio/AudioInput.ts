import { FRAME_INTERVAL_MS } from '../../../analysis/AnalysisFrame';
import {
  getSampleCount,
  type Signal,
  type SignalStream,
} from '../../signals/Signal';

export type CloseInput = () => void;

/** Opens an input, which passes its audio to onChunk in real time until it is closed. */
export type AudioInput = (
  onChunk: (chunk: Signal) => void,
) => Promise<CloseInput>;

/** After a longer stall the stream slows down, so that a slow machine builds no backlog. */
const MAX_CHUNK_DURATION_MS = 250;

export function createStreamInput(
  createStream: () => Promise<SignalStream>,
): AudioInput {
  return async onChunk => {
    const { sampleRateHz, readSamples } = await createStream();
    let previousTimeMs = performance.now();
    const timer = setInterval(() => {
      const timeMs = performance.now();
      const durationMs = Math.min(
        timeMs - previousTimeMs,
        MAX_CHUNK_DURATION_MS,
      );
      previousTimeMs = timeMs;
      const samples = readSamples(getSampleCount(durationMs, sampleRateHz));
      onChunk({ samples, sampleRateHz });
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  };
}
