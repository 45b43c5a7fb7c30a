import FFT from 'fft.js';
import { FFT_SIZE, FRAME_INTERVAL_MS } from '../../analysis/AnalysisFrame';
import { Pipeline } from './Pipeline';
import { createReplayDetector, type Recording } from './Recording';

const FRAMES_PER_SECOND = 1000 / FRAME_INTERVAL_MS;

/** Milliseconds spent on one second of audio. */
export interface SecondTiming {
  bareFftMs: number;
  analysisMs: number;
  analysisWithSpectrumMs: number;
  /** The notes on display after this second. */
  noteCount: number;
}

/** This VM has no `performance`. */
async function measureMs(action: () => unknown): Promise<number> {
  const startMs = Date.now();
  await action();
  return Date.now() - startMs;
}

/** Times the three workloads in turn for each second, so that a change in system load affects them alike. */
export async function timePipeline(
  recording: Recording,
): Promise<SecondTiming[]> {
  const fft = new FFT(FFT_SIZE);
  const fftInput = Array.from({ length: FFT_SIZE }, (_, index) =>
    Math.sin(index),
  );
  const fftOutput = fft.createComplexArray();
  const runBareFfts = (): void => {
    for (let index = 0; index < FRAMES_PER_SECOND; index++) {
      fft.realTransform(fftOutput, fftInput);
    }
  };

  const pipeline = new Pipeline(createReplayDetector(recording), false);
  const spectrumPipeline = new Pipeline(createReplayDetector(recording), true);
  await pipeline.loadDetector();
  await spectrumPipeline.loadDetector();

  const { sampleRateHz } = recording;
  const pendingChunks = [...recording.pcmChunks];
  const timings: SecondTiming[] = [];
  while (pendingChunks.length >= FRAMES_PER_SECOND) {
    const chunks = pendingChunks.splice(0, FRAMES_PER_SECOND);
    timings.push({
      bareFftMs: await measureMs(runBareFfts),
      analysisMs: await measureMs(() =>
        pipeline.processChunks(chunks, sampleRateHz),
      ),
      analysisWithSpectrumMs: await measureMs(() =>
        spectrumPipeline.processChunks(chunks, sampleRateHz),
      ),
      noteCount: pipeline.store.getState().reading.notes.length,
    });
  }
  return timings;
}
