import { WINDOW_SAMPLE_COUNT } from './modelGeometry';
import { Resampler } from './Resampler';
import { SlidingWindow } from './SlidingWindow';

/** The pitch of A4 in Basic Pitch's training data. */
const MODEL_REFERENCE_HZ = 440;

/** The ratio is within 2.3% of 1, and the model only has to tell semitones apart, so four taps are enough. */
const ZERO_CROSSING_COUNT = 2;

/**
 * The model's input, resampled so that the reference pitch sounds at 440 Hz.
 * Otherwise a just third at A4 = 430 would activate the semitone below.
 */
export class DetectorWindow {
  private readonly window = new SlidingWindow(WINDOW_SAMPLE_COUNT);
  private referenceHz = MODEL_REFERENCE_HZ;
  private resampler = new Resampler(1, ZERO_CROSSING_COUNT);

  append(samples: Float32Array, referenceHz: number): void {
    if (referenceHz !== this.referenceHz) {
      this.referenceHz = referenceHz;
      this.resampler = new Resampler(
        MODEL_REFERENCE_HZ / referenceHz,
        ZERO_CROSSING_COUNT,
      );
    }
    this.window.append(this.resampler.resample(samples));
  }

  copySamples(): Float32Array {
    return this.window.samples.slice();
  }
}
