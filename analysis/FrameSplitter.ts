import { FRAME_INTERVAL_MS } from './AnalysisFrame';
import { SAMPLE_RATE_HZ } from './modelGeometry';
import { Resampler } from './Resampler';

/** 1102.5, so frames alternate between 1102 and 1103 samples. */
const SAMPLES_PER_FRAME = (SAMPLE_RATE_HZ * FRAME_INTERVAL_MS) / 1000;

/** Keeps whatever aliases into the analysed band, below 6.5 kHz, at least 50 dB down. */
const ZERO_CROSSING_COUNT = 5;

/** Converts chunks of any size and sample rate to FRAME_INTERVAL_MS frames at SAMPLE_RATE_HZ. */
export class FrameSplitter {
  private readonly frame = new Float32Array(Math.ceil(SAMPLES_PER_FRAME));
  private filledCount = 0;
  private frameCount = 0;
  private inputRateHz = SAMPLE_RATE_HZ;
  private resampler = new Resampler(1, ZERO_CROSSING_COUNT);

  /** @param onFrame Receives a view that the next frame overwrites. */
  constructor(private readonly onFrame: (samples: Float32Array) => void) {}

  appendSamples(samples: Float32Array, sampleRateHz: number): void {
    if (sampleRateHz !== this.inputRateHz) {
      this.inputRateHz = sampleRateHz;
      this.resampler = new Resampler(
        sampleRateHz / SAMPLE_RATE_HZ,
        ZERO_CROSSING_COUNT,
      );
    }
    let remainingSamples = this.resampler.resample(samples);
    while (remainingSamples.length > 0) {
      const frameLength =
        Math.floor((this.frameCount + 1) * SAMPLES_PER_FRAME) -
        Math.floor(this.frameCount * SAMPLES_PER_FRAME);
      const part = remainingSamples.subarray(0, frameLength - this.filledCount);
      remainingSamples = remainingSamples.subarray(part.length);
      this.frame.set(part, this.filledCount);
      this.filledCount += part.length;
      if (this.filledCount === frameLength) {
        this.filledCount = 0;
        this.frameCount++;
        this.onFrame(this.frame.subarray(0, frameLength));
      }
    }
  }
}
