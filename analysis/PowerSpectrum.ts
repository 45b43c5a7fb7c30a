import FFT from 'fft.js';
import { BIN_WIDTH_HZ, FFT_SIZE } from './AnalysisFrame';

/** Covers the third harmonic of C7. Above this, partials are too weak to repay their cost. */
const MAX_FREQUENCY_HZ = 6500;
const BIN_COUNT = Math.ceil(MAX_FREQUENCY_HZ / BIN_WIDTH_HZ);

/** Keeps logarithms finite in digital silence, far below the noise of 24-bit audio. */
const MIN_POWER = 1e-20;

/** A Hann window, scaled so that a full-scale sine has a peak power of 1. */
const HANN_WINDOW = Float64Array.from(
  { length: FFT_SIZE },
  (_, index) => (2 - 2 * Math.cos((2 * Math.PI * index) / FFT_SIZE)) / FFT_SIZE,
);

export class PowerSpectrum {
  private readonly fft = new FFT(FFT_SIZE);
  private readonly windowedSamples = new Float64Array(FFT_SIZE);
  private readonly complexBins = new Float64Array(2 * FFT_SIZE);
  private readonly powers = new Float32Array(BIN_COUNT);

  /** Returns the power per bin of FFT_SIZE samples. The next call overwrites the result. */
  computePowers(samples: Float32Array): Float32Array {
    // Hermes reads locals faster than fields or module constants.
    const { windowedSamples, complexBins, powers } = this;
    const hannWindow = HANN_WINDOW;
    const sampleCount = FFT_SIZE;
    const binCount = BIN_COUNT;
    for (let index = 0; index < sampleCount; index++) {
      windowedSamples[index] = samples[index] * hannWindow[index];
    }
    this.fft.realTransform(complexBins, windowedSamples);
    for (let binIndex = 0; binIndex < binCount; binIndex++) {
      const real = complexBins[2 * binIndex];
      const imaginary = complexBins[2 * binIndex + 1];
      powers[binIndex] = real * real + imaginary * imaginary + MIN_POWER;
    }
    return powers;
  }
}
