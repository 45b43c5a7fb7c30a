import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

export interface MonoAudio {
  samples: Float32Array;
  sampleRateHz: number;
}

export function readWavFile(filePath: string): MonoAudio {
  const wav = new WaveFile(readFileSync(filePath));
  wav.toBitDepth('32f');
  const format = wav.fmt as { numChannels: number; sampleRate: number };
  const interleaved = wav.getSamples(true);
  const samples = new Float32Array(interleaved.length / format.numChannels);
  interleaved.forEach((sample, index) => {
    samples[Math.floor(index / format.numChannels)] +=
      sample / format.numChannels;
  });
  return { samples, sampleRateHz: format.sampleRate };
}
