import {
  FFT_SIZE,
  FRAME_INTERVAL_MS,
  type AnalysisFrame,
  type AnalysisOptions,
} from './AnalysisFrame';
import { measureInputLevel } from './inputLevel';
import {
  LOWEST_MIDI,
  OUTPUT_FRAME_COUNT,
  PITCH_COUNT,
  WINDOW_SAMPLE_COUNT,
  type NoteActivations,
} from './modelGeometry';
import { NoteTracker } from './NoteTracker';
import { PowerSpectrum } from './PowerSpectrum';
import { Resampler } from './Resampler';
import { SlidingWindow } from './SlidingWindow';
import { findSpectralPeaks, type SpectralPeak } from './spectralPeaks';

export class AnalysisPipeline {
  private readonly fftWindow = new SlidingWindow(FFT_SIZE);
  private readonly modelWindow = new SlidingWindow(WINDOW_SAMPLE_COUNT);
  private readonly spectrum = new PowerSpectrum();
  private readonly tracker = new NoteTracker();
  private resampler: Resampler;
  private frameCount = 0;
  private isTonal = false;

  constructor(private options: AnalysisOptions) {
    this.resampler = new Resampler(440 / options.referenceHz, 2);
  }

  setOptions(options: AnalysisOptions): void {
    this.options = options;
    this.resampler = new Resampler(440 / options.referenceHz, 2);
  }

  analyzeFrame(samples: Float32Array): AnalysisFrame {
    this.frameCount++;
    this.fftWindow.append(samples);
    this.modelWindow.append(this.resampler.resample(samples));
    const { levelDb, isClipped } = measureInputLevel(samples);
    const powerSpectrum = this.spectrum.computePowers(this.fftWindow.samples);
    const peaks: SpectralPeak[] =
      levelDb > -85 ? findSpectralPeaks(powerSpectrum) : [];
    this.isTonal = peaks.some(peak => peak.prominenceDb > 18);
    if (this.frameCount % 5 === 4 && !this.isTonal) {
      this.tracker.applyConfidences(new Map(), this.options);
    }
    const notes = this.tracker.measureNotes(peaks, this.options.referenceHz);
    return {
      timestampMs: this.frameCount * FRAME_INTERVAL_MS,
      referenceHz: this.options.referenceHz,
      notes: notes.slice(0, 6),
      activeMidis: notes.map(note => note.midi),
      isUnstable: this.tracker.isUnstable(),
      isClipping: isClipped,
      levelDb,
      powerSpectrum,
    };
  }

  isDetectionDue(): boolean {
    return this.frameCount % 5 === 4 && this.isTonal;
  }

  copyDetectorWindow(): Float32Array {
    return this.modelWindow.samples.slice();
  }

  applyActivations({ notes }: NoteActivations): void {
    const confidences = new Map<number, number>();
    for (let pitchIndex = 0; pitchIndex < PITCH_COUNT; pitchIndex++) {
      let sum = 0;
      for (let frameIndex = 0; frameIndex < OUTPUT_FRAME_COUNT; frameIndex++) {
        sum += notes[frameIndex * PITCH_COUNT + pitchIndex];
      }
      confidences.set(
        LOWEST_MIDI + pitchIndex,
        Math.min(1, (1.7 * sum) / OUTPUT_FRAME_COUNT),
      );
    }
    this.tracker.applyConfidences(confidences, this.options);
  }
}
