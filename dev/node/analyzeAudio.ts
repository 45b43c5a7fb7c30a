import {
  FRAME_INTERVAL_MS,
  type AnalysisFrame,
  type AnalysisOptions,
} from '../../analysis/AnalysisFrame';
import type { ChordReading } from '../../domain/ChordReading';
import { DEFAULT_SETTINGS } from '../../domain/Settings';
import { createChordReading } from '../../services/createChordReading';
import type { NoteDetector } from '../../services/NoteDetector';
import { TunerController } from '../../services/TunerController';
import type { Signal } from '../signals/Signal';

/**
 * Feeds consecutive pieces of one recording through a new TunerController, and
 * yields a reading for each 50 ms. It waits for every detector call, so no
 * window is dropped and the result does not depend on the machine's speed.
 */
export async function* analyzeAudio(
  signals: Iterable<Signal>,
  noteDetector: NoteDetector,
  options: AnalysisOptions,
): AsyncGenerator<ChordReading> {
  const frames: AnalysisFrame[] = [];
  let isDetectorUnavailable = false;
  const controller = new TunerController(noteDetector, {
    onFrame: frame => frames.push(frame),
    onDetectorStatusChange: status => {
      isDetectorUnavailable = status === 'unavailable';
    },
  });
  const readingOptions = {
    referenceHz: options.referenceHz,
    seventhTarget: DEFAULT_SETTINGS.seventhTarget,
    lockedRootPitchClass: null,
  };
  controller.setOptions(options);
  await controller.loadDetector();

  for (const { samples, sampleRateHz } of signals) {
    const stepLength = Math.floor((sampleRateHz * FRAME_INTERVAL_MS) / 1000);
    for (let offset = 0; offset < samples.length; offset += stepLength) {
      const stepSamples = samples.subarray(offset, offset + stepLength);
      controller.processSamples(stepSamples, sampleRateHz);
      await controller.waitForDetector();
      if (isDetectorUnavailable) {
        throw new Error('The note detector is unavailable');
      }
      for (const frame of frames.splice(0)) {
        yield createChordReading(frame, readingOptions);
      }
    }
  }
}
