import type { AnalysisFrame, AnalysisOptions } from '../analysis/AnalysisFrame';
import { AnalysisPipeline } from '../analysis/AnalysisPipeline';
import { DEFAULT_CALIBRATION, type Calibration } from '../analysis/Calibration';
import { FrameSplitter } from '../analysis/FrameSplitter';
import { DEFAULT_SETTINGS } from '../domain/Settings';
import type { DetectorStatus, NoteDetector } from './NoteDetector';

export interface TunerListener {
  /** Called once per 50 ms of audio, whatever the detector's status. */
  onFrame(frame: AnalysisFrame): void;
  /** @param cause The error that made the detector unavailable. */
  onDetectorStatusChange(status: DetectorStatus, cause?: unknown): void;
}

/** One failed call is a dropped window. This many in a row mean that the detector is broken. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 4;

/** Feeds audio to the analysis pipeline, and runs the detector on one window at a time. */
export class TunerController {
  private pipeline: AnalysisPipeline;
  private splitter = this.createSplitter();
  private detectorStatus: DetectorStatus = 'loading';
  private pendingDetection: Promise<void> | null = null;
  private consecutiveFailureCount = 0;

  constructor(
    private readonly detector: NoteDetector,
    private readonly listener: TunerListener,
    private readonly calibration: Calibration = DEFAULT_CALIBRATION,
  ) {
    this.pipeline = new AnalysisPipeline(DEFAULT_SETTINGS, calibration);
  }

  /** Never rejects: a failure is reported as the status `unavailable`. */
  async loadDetector(): Promise<void> {
    try {
      await this.detector.loadModel();
    } catch (error) {
      this.setDetectorStatus('unavailable', error);
      return;
    }
    this.setDetectorStatus('ready');
  }

  setOptions(options: AnalysisOptions): void {
    this.pipeline.options = options;
  }

  processSamples(samples: Float32Array, sampleRateHz: number): void {
    this.splitter.appendSamples(samples, sampleRateHz);
  }

  /** Discards all buffered audio, and the result of any detector call in flight. */
  reset(): void {
    this.pipeline = new AnalysisPipeline(
      this.pipeline.options,
      this.calibration,
    );
    this.splitter = this.createSplitter();
  }

  /** Resolves once no detector call is in flight. Awaiting it after each 50 ms of audio drops no window. */
  async waitForDetector(): Promise<void> {
    await this.pendingDetection;
  }

  private createSplitter(): FrameSplitter {
    return new FrameSplitter(samples => this.processFrame(samples));
  }

  private processFrame(samples: Float32Array): void {
    const frame = this.pipeline.analyzeFrame(samples);
    const isDetectorIdle =
      this.detectorStatus === 'ready' && this.pendingDetection === null;
    if (isDetectorIdle && this.pipeline.isDetectionDue()) {
      this.pendingDetection = this.detectNotes(this.pipeline).finally(() => {
        this.pendingDetection = null;
      });
    }
    this.listener.onFrame(frame);
  }

  /** @param pipeline Receives the result, even if `reset` has replaced it meanwhile. */
  private async detectNotes(pipeline: AnalysisPipeline): Promise<void> {
    try {
      const window = pipeline.copyDetectorWindow();
      pipeline.applyActivations(await this.detector.detectNotes(window));
      this.consecutiveFailureCount = 0;
    } catch (error) {
      this.consecutiveFailureCount++;
      if (this.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) {
        this.reset();
        this.setDetectorStatus('unavailable', error);
      }
    }
  }

  private setDetectorStatus(status: DetectorStatus, cause?: unknown): void {
    this.detectorStatus = status;
    this.listener.onDetectorStatusChange(status, cause);
  }
}
