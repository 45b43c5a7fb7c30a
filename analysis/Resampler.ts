/* eslint-disable no-bitwise -- `| 0` truncates without the native call that Math.trunc costs on Hermes. */

/** Fractional positions between two input samples. 512 keeps the rounding noise below -60 dB up to 5 kHz. */
const PHASE_COUNT = 512;

function computeSinc(x: number): number {
  return x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x);
}

/** Returns PHASE_COUNT rows of tapCount Lanczos coefficients, each row with a sum of 1. */
function createKernels(tapCount: number, cutoffRatio: number): Float32Array {
  const radius = tapCount / 2;
  const kernels = new Float32Array(PHASE_COUNT * tapCount);
  for (let phaseIndex = 0; phaseIndex < PHASE_COUNT; phaseIndex++) {
    const row = Array.from({ length: tapCount }, (_, tapIndex) => {
      const distance = tapIndex - (radius - 1) - phaseIndex / PHASE_COUNT;
      return (
        computeSinc(distance * cutoffRatio) * computeSinc(distance / radius)
      );
    });
    const sum = row.reduce((total, value) => total + value);
    kernels.set(
      row.map(value => value / sum),
      phaseIndex * tapCount,
    );
  }
  return kernels;
}

/** A streaming windowed-sinc resampler. Its output does not depend on how the input is split into chunks. */
export class Resampler {
  private readonly tapCount: number;
  private readonly kernels: Float32Array;
  /** The last tapCount - 1 input samples, which the next chunk's first outputs need. */
  private tail: Float32Array;
  private inputCount = 0;
  private outputCount = 0;

  /**
   * @param step Input samples per output sample.
   * @param zeroCrossingCount Kernel radius. Cost and stop-band attenuation grow with it.
   */
  constructor(
    private readonly step: number,
    zeroCrossingCount: number,
  ) {
    const decimationFactor = Math.max(1, step);
    this.tapCount = 2 * Math.round(zeroCrossingCount * decimationFactor);
    this.kernels = createKernels(this.tapCount, 1 / decimationFactor);
    this.tail = new Float32Array(this.tapCount - 1);
  }

  resample(samples: Float32Array): Float32Array {
    const { step, tapCount, kernels, inputCount, outputCount } = this;
    if (step === 1) {
      return samples;
    }
    const input = new Float32Array(this.tail.length + samples.length);
    input.set(this.tail);
    input.set(samples, this.tail.length);
    const output = new Float32Array(
      Math.ceil((inputCount + samples.length) / step) - outputCount,
    );
    const outputLength = output.length;
    const phaseCount = PHASE_COUNT;
    const maxPosition = samples.length - 1 / phaseCount;
    for (let index = 0; index < outputLength; index++) {
      const exactPosition = (outputCount + index) * step - inputCount;
      // Rounding can put the last position at the very end of the chunk.
      const position =
        exactPosition < maxPosition ? exactPosition : maxPosition;
      const startIndex = position | 0;
      const kernelOffset =
        (((position - startIndex) * phaseCount) | 0) * tapCount;
      let sum = 0;
      for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
        sum += input[startIndex + tapIndex] * kernels[kernelOffset + tapIndex];
      }
      output[index] = sum;
    }
    this.tail = input.slice(samples.length);
    this.inputCount += samples.length;
    this.outputCount += outputLength;
    return output;
  }
}
