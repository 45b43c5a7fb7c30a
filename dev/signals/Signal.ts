import { SAMPLE_RATE_HZ } from '../../analysis/modelGeometry';
import { createRandom } from './createRandom';

/** Mono audio with samples from -1 to 1. */
export interface Signal {
  samples: Float32Array;
  sampleRateHz: number;
}

/** Endless mono audio. Each call to `readSamples` continues from the previous one. */
export interface SignalStream {
  sampleRateHz: number;
  readSamples(sampleCount: number): Float32Array;
}

export function getSampleCount(
  durationMs: number,
  sampleRateHz: number,
): number {
  return Math.round((durationMs * sampleRateHz) / 1000);
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function createSilence(
  durationMs: number,
  sampleRateHz: number = SAMPLE_RATE_HZ,
): Signal {
  const sampleCount = getSampleCount(durationMs, sampleRateHz);
  return { samples: new Float32Array(sampleCount), sampleRateHz };
}

/** @param levelDb RMS level in dBFS. */
export function createWhiteNoise(
  durationMs: number,
  levelDb: number,
  { sampleRateHz = SAMPLE_RATE_HZ, seed = 1 } = {},
): Signal {
  const getRandom = createRandom(seed);
  // A uniform distribution from -a to a has an RMS of a / sqrt(3).
  const amplitude = convertDbToGain(levelDb) * Math.sqrt(3);
  const samples = createSilence(durationMs, sampleRateHz).samples.map(
    () => amplitude * (2 * getRandom() - 1),
  );
  return { samples, sampleRateHz };
}

/** Samples that exceed full scale are clipped, as a recorder clips them. */
export function amplifySignal(signal: Signal, gainDb: number): Signal {
  const gain = convertDbToGain(gainDb);
  const samples = signal.samples.map(sample =>
    Math.max(-1, Math.min(1, sample * gain)),
  );
  return { ...signal, samples };
}

/** Sums signals that start together. The result is as long as the longest. */
export function mixSignals(...signals: Signal[]): Signal {
  const samples = new Float32Array(
    Math.max(...signals.map(signal => signal.samples.length)),
  );
  for (const signal of signals) {
    signal.samples.forEach((sample, sampleIndex) => {
      samples[sampleIndex] += sample;
    });
  }
  return { samples, sampleRateHz: getCommonSampleRateHz(signals) };
}

export function concatenateSignals(...signals: Signal[]): Signal {
  const samples = new Float32Array(
    signals.reduce((sum, signal) => sum + signal.samples.length, 0),
  );
  let offset = 0;
  for (const signal of signals) {
    samples.set(signal.samples, offset);
    offset += signal.samples.length;
  }
  return { samples, sampleRateHz: getCommonSampleRateHz(signals) };
}

export function loopSignal({ samples, sampleRateHz }: Signal): SignalStream {
  let sampleIndex = 0;
  return {
    sampleRateHz,
    readSamples: sampleCount =>
      new Float32Array(sampleCount).map(
        () => samples[sampleIndex++ % samples.length],
      ),
  };
}

function getCommonSampleRateHz(signals: Signal[]): number {
  const sampleRatesHz = new Set(signals.map(signal => signal.sampleRateHz));
  if (sampleRatesHz.size !== 1) {
    throw new Error(
      `Expected one sampleRateHz, got [${[...sampleRatesHz].join(', ')}].`,
    );
  }
  return signals[0].sampleRateHz;
}
