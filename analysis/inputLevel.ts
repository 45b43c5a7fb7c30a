export interface InputLevel {
  /** RMS level in dBFS without the DC offset, at least MIN_LEVEL_DB. */
  levelDb: number;
  isClipped: boolean;
}

const MIN_LEVEL_DB = -100;

/** Resampling rounds off a clipped waveform, so its plateaus are not exactly at 1. */
const CLIPPED_POWER = 0.98 * 0.98;
/** More than a single click. */
const MIN_CLIPPED_SAMPLE_COUNT = 4;

export function measureInputLevel(samples: Float32Array): InputLevel {
  const sampleCount = samples.length;
  const clippedPower = CLIPPED_POWER;
  let sum = 0;
  let powerSum = 0;
  let clippedCount = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    const power = sample * sample;
    sum += sample;
    powerSum += power;
    if (power >= clippedPower) {
      clippedCount++;
    }
  }
  const mean = sum / sampleCount;
  const variance = Math.max(0, powerSum / sampleCount - mean * mean);
  return {
    levelDb: Math.max(MIN_LEVEL_DB, 10 * Math.log10(variance)),
    isClipped: clippedCount >= MIN_CLIPPED_SAMPLE_COUNT,
  };
}
