import { concatenateSignals, type Signal } from '../signals/Signal';
import { readWavChunks } from './readWavChunks';

/** Reads a whole WAV file as mono. */
export function readWavFile(filePath: string): Signal {
  return concatenateSignals(...readWavChunks(filePath));
}
