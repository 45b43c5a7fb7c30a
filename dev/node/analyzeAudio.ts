import {
  FRAME_INTERVAL_MS,
  type AnalysisFrame,
  type AnalysisOptions,
} from '../../analysis/AnalysisFrame';
import type { Calibration } from '../../analysis/Calibration';
import type { ChordReading } from '../../domain/ChordReading';
import { DEFAULT_SETTINGS } from '../../domain/Settings';
import { createChordReading } from '../../services/createChordReading';
import type { DetectorStatus, NoteDetector } from '../../services/NoteDetector';
import { TunerController } from '../../services/TunerController';
import type { Signal } from '../signals/Signal';

/** A status listener that makes `loadDetector` or `waitForDetector` reject, since a command cannot go on without the model. */
export function throwIfUnavailable(
  status: DetectorStatus,
  cause?: unknown,
): void {
  if (status === 'unavailable') {
    throw new Error(`The note detector is unavailable: ${String(cause)}`);
  }
}

/**
 * Feeds consecutive pieces of one recording through a new TunerController, and
 * yields a reading for each 50 ms. It waits for every detector call, so no
 * window is dropped and the result does not depend on the machine's speed.
 */
export async function* analyzeAudio(
  signals: Iterable<Signal>,
  noteDetector: NoteDetector,
  options: AnalysisOptions,
  calibration?: Calibration,
): AsyncGenerator<ChordReading> {
  const frames: AnalysisFrame[] = [];
  const controller = new TunerController(
    noteDetector,
    {
      onFrame: frame => frames.push(frame),
      onDetectorStatusChange: throwIfUnavailable,
    },
    calibration,
  );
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
      for (const frame of frames.splice(0)) {
        yield createChordReading(frame, readingOptions);
      }
    }
  }
}
