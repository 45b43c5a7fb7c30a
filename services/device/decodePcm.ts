import { toByteArray } from 'base64-js';

const BYTES_PER_SAMPLE = Int16Array.BYTES_PER_ELEMENT;
const INT16_FULL_SCALE = 32768;

/**
 * Decodes base64 signed 16-bit PCM to samples from -1 to 1. The recorder writes
 * native byte order, which is also the order that Int16Array reads.
 */
export function decodePcm(pcmBase64: string): Float32Array {
  const bytes = toByteArray(pcmBase64);
  if (bytes.length % BYTES_PER_SAMPLE !== 0) {
    throw new RangeError(
      `pcmBase64 must hold whole 16-bit samples, got ${bytes.length} bytes`,
    );
  }
  const integerSamples = new Int16Array(bytes.buffer);
  const sampleCount = integerSamples.length;
  const samples = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    samples[index] = integerSamples[index] / INT16_FULL_SCALE;
  }
  return samples;
}
