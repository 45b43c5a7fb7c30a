import FFT from 'fft.js';
import { SAMPLE_RATE_HZ } from '../../../analysis/modelGeometry';
import { Resampler } from '../../../analysis/Resampler';
import {
  amplifySignal,
  createWhiteNoise,
  getSampleCount,
  mixSignals,
  type Signal,
} from '../../../dev/signals/Signal';
import type { Random } from '../Random';

/** Holds a 4 s example and its reverberation without wrapping round. */
const CONVOLUTION_SIZE = 2 ** 17;
const convolutionFft = new FFT(CONVOLUTION_SIZE);

const REFLECTION_COUNT = 6;

export function createSignal(samples: Float32Array): Signal {
  return { samples, sampleRateHz: SAMPLE_RATE_HZ };
}

function getDurationMs(signal: Signal): number {
  return (1000 * signal.samples.length) / signal.sampleRateHz;
}

/** Scales a signal to an RMS level in dBFS. Samples beyond full scale are clipped. */
export function setLevel(signal: Signal, levelDb: number): Signal {
  const energy = signal.samples.reduce((sum, value) => sum + value * value, 0);
  const power = Math.max(energy / signal.samples.length, 1e-20);
  return amplifySignal(signal, levelDb - 10 * Math.log10(power));
}

/** Changes pitch and speed together, and converts to the model's sample rate. */
export function transposeSignal(signal: Signal, semitones: number): Signal {
  const step = (2 ** (semitones / 12) * signal.sampleRateHz) / SAMPLE_RATE_HZ;
  return createSignal(new Resampler(step, 5).resample(signal.samples));
}

function filterLowPass({ samples }: Signal, cutoffHz: number): Signal {
  const factor = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
  let state = 0;
  return createSignal(
    samples.map(value => (state += factor * (value - state))),
  );
}

/** First order: 6 dB an octave. */
export function filterHighPass(signal: Signal, cutoffHz: number): Signal {
  const lowSamples = filterLowPass(signal, cutoffHz).samples;
  return createSignal(
    signal.samples.map((value, index) => value - lowSamples[index]),
  );
}

function transformSamples(samples: Float32Array): Float64Array {
  const padded = new Float64Array(CONVOLUTION_SIZE);
  padded.set(samples.subarray(0, CONVOLUTION_SIZE));
  const bins = new Float64Array(2 * CONVOLUTION_SIZE);
  convolutionFft.realTransform(bins, padded);
  convolutionFft.completeSpectrum(bins);
  return bins;
}

/** Convolves with a direct sound and a tail of decaying noise. */
export function addReverberation(signal: Signal, random: Random): Signal {
  const rt60Ms = random.drawUniform(250, 1400);
  const tailLength = getSampleCount(rt60Ms, SAMPLE_RATE_HZ);
  const tail = new Float32Array(tailLength).map(
    (_, index) => random.drawUniform(-1, 1) * 0.001 ** (index / tailLength),
  );
  const tailEnergy = tail.reduce((sum, value) => sum + value * value, 0);
  const directToReverberantDb = random.drawUniform(-4, 12);
  tail[0] = Math.sqrt(tailEnergy * 10 ** (directToReverberantDb / 10));

  const bins = transformSamples(signal.samples);
  const responseBins = transformSamples(tail.map(value => value / tail[0]));
  for (let index = 0; index < bins.length; index += 2) {
    const real = bins[index];
    const imaginary = bins[index + 1];
    bins[index] =
      real * responseBins[index] - imaginary * responseBins[index + 1];
    bins[index + 1] =
      real * responseBins[index + 1] + imaginary * responseBins[index];
  }
  const output = new Float64Array(bins.length);
  convolutionFft.inverseTransform(output, bins);
  return createSignal(signal.samples.map((_, index) => output[2 * index]));
}

/**
 * Adds early reflections, which raise or lower each partial by several dB. The
 * network then cannot learn a recording's balance of partials by rote.
 */
export function addRoomModes({ samples }: Signal, random: Random): Signal {
  const output = samples.slice();
  const maxGain = random.drawUniform(0.1, 0.6);
  for (
    let reflectionIndex = 0;
    reflectionIndex < REFLECTION_COUNT;
    reflectionIndex++
  ) {
    const delay = getSampleCount(random.drawUniform(1, 25), SAMPLE_RATE_HZ);
    const gain = random.drawUniform(-maxGain, maxGain);
    for (let index = delay; index < samples.length; index++) {
      output[index] += gain * samples[index - delay];
    }
  }
  return createSignal(output);
}

/** Noise whose spectrum falls above a random corner, as a room's does. */
export function createRoomNoise(durationMs: number, random: Random): Signal {
  const white = createWhiteNoise(durationMs, -20, {
    seed: random.drawInteger(1, 1e9),
  });
  return mixSignals(
    setLevel(filterLowPass(white, random.drawUniform(40, 600)), -20),
    setLevel(white, random.drawUniform(-45, -22)),
  );
}

export function addRoomNoise(signal: Signal, random: Random): Signal {
  const noise = createRoomNoise(getDurationMs(signal), random);
  const snrDb = random.drawUniform(15, 50);
  return mixSignals(setLevel(signal, -24), setLevel(noise, -24 - snrDb));
}

/** Clips from a few peaks to about 40% of the samples. */
export function clipSignal(signal: Signal, random: Random): Signal {
  return setLevel(signal, random.drawUniform(-8, 2));
}

/** Varies the frequency response and the level, as phones differ. Some examples are so soft that 16-bit rounding shows. */
export function simulateMicrophone(signal: Signal, random: Random): Signal {
  let result = signal;
  if (random.drawBoolean(0.4)) {
    const cutoffHz = random.drawUniform(50, 220);
    result = filterHighPass(filterHighPass(result, cutoffHz), cutoffHz);
  }
  if (random.drawBoolean(0.2)) {
    result = filterLowPass(result, random.drawUniform(1200, 6000));
  }
  const { samples } = random.drawBoolean(0.08)
    ? clipSignal(result, random)
    : setLevel(result, random.drawUniform(-68, -18));
  return createSignal(samples.map(value => Math.round(value * 32768) / 32768));
}
