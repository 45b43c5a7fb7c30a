import { getEqualFrequencyHz } from '../music/temperament';
import {
  DETECTOR_HOP_MS,
  FFT_SIZE,
  FRAME_INTERVAL_MS,
  type AnalysisFrame,
  type AnalysisOptions,
  type TrackedNote,
} from './AnalysisFrame';
import type { Calibration } from './Calibration';
import {
  ConfidenceEstimator,
  type Detection,
} from './confidence/ConfidenceEstimator';
import { summarizeActivations } from './confidence/summarizeActivations';
import { DetectorWindow } from './DetectorWindow';
import { HumFilter } from './HumFilter';
import { measureInputLevel } from './inputLevel';
import type { NoteActivations } from './modelGeometry';
import { NoteChangeCounter } from './NoteChangeCounter';
import { NoteTracker } from './NoteTracker';
import { PowerSpectrum } from './PowerSpectrum';
import { selectShownNotes } from './selectShownNotes';
import { SlidingWindow } from './SlidingWindow';
import { findSpectralPeaks, type SpectralPeak } from './spectralPeaks';

/** Unprocessed input puts a soft singer near -70 dBFS. This is the only absolute level in the analysis. */
const GATE_LEVEL_DB = -85;

/** Noise almost never has a peak this far over its floor, so the detector is not run on it. */
const MIN_TONAL_PROMINENCE_DB = 16;

/** Keeps the clipping hint on screen long enough to read. */
const CLIPPING_HOLD_MS = 500;

/** A window starts one frame before each hop, so that its result is in the hop's own frame. */
const DETECTION_PHASE_MS = DETECTOR_HOP_MS - FRAME_INTERVAL_MS;

/** A slow detector's earlier results are out of date after this long. */
const MAX_RESULT_INTERVAL_MS = 1000;

/** Turns frames of audio and the detector's results into notes. It counts time in frames and has no timers. */
export class AnalysisPipeline {
  private readonly fftWindow = new SlidingWindow(FFT_SIZE);
  private readonly detectorWindow = new DetectorWindow();
  private readonly spectrum = new PowerSpectrum();
  private readonly humFilter = new HumFilter();
  private readonly estimator: ConfidenceEstimator;
  private readonly tracker: NoteTracker;
  private readonly changeCounter = new NoteChangeCounter();
  private timeMs = 0;
  private lastResultTimeMs = 0;
  private clippingUntilMs = 0;
  private hasTone = false;
  private shownNotes: TrackedNote[] = [];

  constructor(
    public options: AnalysisOptions,
    calibration: Calibration,
  ) {
    this.estimator = new ConfidenceEstimator(calibration.scoreCandidate);
    this.tracker = new NoteTracker(calibration.scorePartial);
  }

  /** @param samples FRAME_INTERVAL_MS of audio at SAMPLE_RATE_HZ. */
  analyzeFrame(samples: Float32Array): AnalysisFrame {
    const { referenceHz } = this.options;
    this.timeMs += FRAME_INTERVAL_MS;
    this.fftWindow.append(samples);
    this.detectorWindow.append(samples, referenceHz);

    const { levelDb, isClipped } = measureInputLevel(samples);
    if (isClipped) {
      this.clippingUntilMs = this.timeMs + CLIPPING_HOLD_MS;
    }
    const powerSpectrum = this.spectrum.computePowers(this.fftWindow.samples);
    const peaks = this.humFilter.filterPeaks(
      levelDb > GATE_LEVEL_DB ? findSpectralPeaks(powerSpectrum) : [],
    );
    const notes = this.trackNotes(peaks);
    this.shownNotes = selectShownNotes(notes, this.shownNotes);

    return {
      timestampMs: this.timeMs,
      referenceHz,
      notes: this.shownNotes,
      activeMidis: notes.map(note => note.midi),
      isUnstable:
        this.tracker.hasUnstableNote() ||
        this.changeCounter.isUnstable(this.timeMs),
      isClipping: this.isClipping(),
      levelDb,
      powerSpectrum,
    };
  }

  /** Whether the detector should run after the latest frame. */
  isDetectionDue(): boolean {
    return this.isWindowComplete() && this.hasTone;
  }

  copyDetectorWindow(): Float32Array {
    return this.detectorWindow.copySamples();
  }

  applyActivations(activations: NoteActivations): void {
    if (this.timeMs - this.lastResultTimeMs > MAX_RESULT_INTERVAL_MS) {
      this.estimator.clearWindows();
    }
    this.lastResultTimeMs = this.timeMs;
    const { referenceHz } = this.options;
    const detections = this.estimator.addWindow(
      summarizeActivations(activations),
      referenceHz,
      this.isClipping(),
    );
    this.applyDetections(
      detections.filter(
        ({ midi, cents }) =>
          !this.humFilter.isHumPitch(
            getEqualFrequencyHz(midi + cents / 100, referenceHz),
          ),
      ),
    );
  }

  private isClipping(): boolean {
    return this.timeMs < this.clippingUntilMs;
  }

  private isWindowComplete(): boolean {
    return this.timeMs % DETECTOR_HOP_MS === DETECTION_PHASE_MS;
  }

  private trackNotes(peaks: readonly SpectralPeak[]): TrackedNote[] {
    this.estimator.addFrame(peaks);
    this.hasTone = peaks.some(
      peak => peak.prominenceDb >= MIN_TONAL_PROMINENCE_DB,
    );
    if (this.isWindowComplete() && !this.hasTone) {
      this.estimator.clearWindows();
      this.applyDetections([]);
    }
    return this.tracker.measureNotes(peaks, this.options.referenceHz);
  }

  private applyDetections(detections: readonly Detection[]): void {
    const hasChanged = this.tracker.applyDetections(
      detections,
      this.options.sensitivity,
    );
    if (hasChanged) {
      this.changeCounter.addChange(this.timeMs);
    }
  }
}
