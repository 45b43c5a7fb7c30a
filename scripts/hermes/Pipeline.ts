import { DEFAULT_SETTINGS } from '../../domain/Settings';
import { decodePcm } from '../../services/device/decodePcm';
import type { NoteDetector } from '../../services/NoteDetector';
import { ReadingStore } from '../../services/ReadingStore';
import { TunerController } from '../../services/TunerController';

/** The phone's path from base64 PCM to the ReadingStore, without React, so that it runs on a bare VM. */
export class Pipeline {
  readonly store = new ReadingStore();

  private readonly controller: TunerController;

  constructor(noteDetector: NoteDetector, showSpectrum: boolean) {
    this.controller = new TunerController(noteDetector, {
      onFrame: frame => this.store.addFrame(frame),
      onDetectorStatusChange: status => this.store.setDetectorStatus(status),
    });
    this.controller.setOptions(DEFAULT_SETTINGS);
    this.store.setSettings({ ...DEFAULT_SETTINGS, showSpectrum });
  }

  loadDetector(): Promise<void> {
    return this.controller.loadDetector();
  }

  processChunk(pcmBase64: string, sampleRateHz: number): void {
    this.controller.processSamples(decodePcm(pcmBase64), sampleRateHz);
  }

  /** Waits for the detector after each chunk, so that no window is dropped. */
  async processChunks(
    pcmChunks: string[],
    sampleRateHz: number,
  ): Promise<void> {
    for (const pcmBase64 of pcmChunks) {
      this.processChunk(pcmBase64, sampleRateHz);
      await this.controller.waitForDetector();
    }
    if (this.store.getState().detectorStatus !== 'ready') {
      throw new Error('Expected detectorStatus to be "ready".');
    }
  }
}
