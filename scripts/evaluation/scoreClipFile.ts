import path from 'node:path';
import type { Calibration } from '../../analysis/Calibration';
import { analyzeAudio } from '../../dev/node/analyzeAudio';
import { withFileContext } from '../../dev/node/commandLine';
import { readWavChunks } from '../../dev/node/readWavChunks';
import type { ChordReading } from '../../domain/ChordReading';
import { DEFAULT_SETTINGS } from '../../domain/Settings';
import type { NoteDetector } from '../../services/NoteDetector';
import type { Clip } from './readManifest';
import { scoreClip, type ClipScore } from './scoreClip';

/** Analyses a clip at the default sensitivity, and scores the readings. */
export function scoreClipFile(
  corpusDirectory: string,
  clip: Clip,
  noteDetector: NoteDetector,
  calibration?: Calibration,
): Promise<ClipScore> {
  return withFileContext(clip.file, async () => {
    const chunks = readWavChunks(path.resolve(corpusDirectory, clip.file));
    const options = {
      referenceHz: clip.referenceHz,
      sensitivity: DEFAULT_SETTINGS.sensitivity,
    };
    const readings: ChordReading[] = [];
    for await (const reading of analyzeAudio(
      chunks,
      noteDetector,
      options,
      calibration,
    )) {
      readings.push(reading);
    }
    return scoreClip(clip, readings);
  });
}
