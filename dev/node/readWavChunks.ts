import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { decoder as createDecoder } from '@audio/decode-wav';
import type { Signal } from '../signals/Signal';

const MIN_SAMPLE_RATE_HZ = 8000;
const MAX_SAMPLE_RATE_HZ = 192000;
/** RIFF's 32-bit size fields cannot describe a larger file. */
const MAX_FILE_SIZE_GIB = 4;
const READ_BYTE_COUNT = 64 * 1024;

export interface WavChunk extends Signal {
  /** The fraction of the file read so far, or null for a pipe, whose size is unknown. */
  progress: number | null;
}

function mixToMono(channels: Float32Array[]): Float32Array {
  const samples = new Float32Array(channels[0].length);
  for (const channel of channels) {
    for (let index = 0; index < samples.length; index++) {
      samples[index] += channel[index] / channels.length;
    }
  }
  return samples;
}

function validateSignal({ samples, sampleRateHz }: Signal): void {
  if (sampleRateHz < MIN_SAMPLE_RATE_HZ || sampleRateHz > MAX_SAMPLE_RATE_HZ) {
    throw new RangeError(
      `Sample rate must be ${MIN_SAMPLE_RATE_HZ} to ${MAX_SAMPLE_RATE_HZ} Hz, got ${sampleRateHz} Hz`,
    );
  }
  if (!samples.every(Number.isFinite)) {
    throw new RangeError('File contains a NaN or infinite sample');
  }
}

/** Decodes a WAV file piece by piece, in constant memory, and averages its channels. */
export function* readWavChunks(filePath: string): Generator<WavChunk> {
  const fileDescriptor = openSync(filePath, 'r');
  try {
    const { size } = fstatSync(fileDescriptor);
    if (size > MAX_FILE_SIZE_GIB * 2 ** 30) {
      throw new RangeError(`File is larger than ${MAX_FILE_SIZE_GIB} GiB`);
    }
    const decoder = createDecoder();
    const buffer = new Uint8Array(READ_BYTE_COUNT);
    let totalByteCount = 0;
    let hasSamples = false;
    let byteCount: number;
    while ((byteCount = readSync(fileDescriptor, buffer)) > 0) {
      totalByteCount += byteCount;
      const decoded = decoder.decode(buffer.subarray(0, byteCount));
      if (decoded.channelData.length > 0) {
        const chunk = {
          samples: mixToMono(decoded.channelData),
          sampleRateHz: decoded.sampleRate,
          progress: size > 0 ? totalByteCount / size : null,
        };
        validateSignal(chunk);
        hasSamples = true;
        yield chunk;
      }
    }
    if (!hasSamples) {
      throw new Error(
        totalByteCount === 0 ? 'File is empty' : 'File contains no samples',
      );
    }
  } finally {
    closeSync(fileDescriptor);
  }
}
