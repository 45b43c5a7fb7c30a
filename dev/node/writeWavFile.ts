import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import type { Signal } from '../signals/Signal';
import { convertToInt16 } from './convertToInt16';

/** Writes a mono 16-bit file. */
export function writeWavFile(filePath: string, signal: Signal): void {
  const wav = new WaveFile();
  wav.fromScratch(1, signal.sampleRateHz, '16', convertToInt16(signal.samples));
  writeFileSync(filePath, wav.toBuffer());
}
