import { SAMPLE_RATE_HZ } from '../../../analysis/modelGeometry';
import { Resampler } from '../../../analysis/Resampler';
import type { Signal } from '../../../dev/signals/Signal';

/** A loop holds whole periods, so its frequency is a multiple of 1 / LOOP_SECONDS. */
const LOOP_SECONDS = 4;
const ATTACK_SECONDS = 1;
const CROSSFADE_SECONDS = 0.5;
const RESAMPLER_ZERO_CROSSING_COUNT = 16;
/** The sound font's notes are within half a semitone, 3%, of their nominal pitch. */
const MAX_TUNING_ERROR_RATIO = 0.03;

/** Cuts a seamless loop from a held note, resampled so that it sounds at frequencyHz. */
export function createTunedLoop(note: Signal, frequencyHz: number): Signal {
  const samples = note.samples.subarray(ATTACK_SECONDS * note.sampleRateHz);
  const periodCount = Math.round(frequencyHz * LOOP_SECONDS);
  const sourceLength = measurePeriodsLength(
    samples,
    note.sampleRateHz / frequencyHz,
    periodCount,
  );
  const loopLength = LOOP_SECONDS * SAMPLE_RATE_HZ;
  const resampled = new Resampler(
    sourceLength / loopLength,
    RESAMPLER_ZERO_CROSSING_COUNT,
  ).resample(samples);

  const crossfadeLength = CROSSFADE_SECONDS * SAMPLE_RATE_HZ;
  const loop = resampled.slice(0, loopLength).map((sample, sampleIndex) => {
    const gain = Math.min(1, sampleIndex / crossfadeLength);
    return gain < 1
      ? gain * sample + (1 - gain) * resampled[loopLength + sampleIndex]
      : sample;
  });
  return { samples: loop, sampleRateHz: SAMPLE_RATE_HZ };
}

/**
 * Returns the length in samples of the first periodCount periods. It follows
 * the waveform a few periods at a time, so that vibrato cannot make it miscount.
 */
function measurePeriodsLength(
  samples: Float32Array,
  nominalPeriodLength: number,
  periodCount: number,
): number {
  const maxStepPeriodCount = Math.floor(0.25 / MAX_TUNING_ERROR_RATIO);
  let length = 0;
  for (let periodIndex = 0; periodIndex < periodCount; periodIndex += maxStepPeriodCount) {
    const stepPeriodCount = Math.min(maxStepPeriodCount, periodCount - periodIndex);
    length = findBestLag(
      samples,
      length + stepPeriodCount * nominalPeriodLength,
      nominalPeriodLength,
    );
  }
  return length;
}

/** Returns the lag, within a quarter period of expectedLag, at which the samples best match their start. */
function findBestLag(
  samples: Float32Array,
  expectedLag: number,
  periodLength: number,
): number {
  const template = samples.subarray(0, Math.round(4 * periodLength));
  let bestLag = 0;
  let bestCorrelation = -Infinity;
  const firstLag = Math.round(expectedLag - periodLength / 4);
  for (let lag = firstLag; lag <= expectedLag + periodLength / 4; lag++) {
    const correlation = template.reduce(
      (sum, sample, sampleIndex) => sum + sample * samples[lag + sampleIndex],
      0,
    );
    if (correlation > bestCorrelation) {
      bestLag = lag;
      bestCorrelation = correlation;
    }
  }
  return bestLag;
}
