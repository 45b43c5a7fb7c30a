import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { WaveFile } from 'wavefile';
import { readWavFile } from '../../../dev/node/readWavFile';

const directory = mkdtempSync(path.join(tmpdir(), 'purethird-wav-'));
afterAll(() => rmSync(directory, { recursive: true }));

const FMT_CHUNK_OFFSET = 12;
const SUBFORMAT_OFFSET = 44;
const FLOAT_FORMAT_TAG = 3;

/** Long enough to span several reads. */
const SAMPLES = Array.from(
  { length: 40000 },
  (_, index) => 0.5 * Math.sin(index / 10),
);

function encodeWav({
  channels = [SAMPLES],
  sampleRateHz = 44100,
  bitDepth = '16',
} = {}) {
  const wav = new WaveFile();
  wav.fromScratch(channels.length, sampleRateHz, '32f', channels);
  if (bitDepth !== '32f') {
    wav.toBitDepth(bitDepth);
  }
  return Buffer.from(wav.toBuffer());
}

function writeTemporaryFile(bytes: Uint8Array | string) {
  const filePath = path.join(directory, 'input.wav');
  writeFileSync(filePath, bytes);
  return filePath;
}

function readBytes(bytes: Uint8Array | string) {
  return readWavFile(writeTemporaryFile(bytes));
}

function getMaxError(samples: Float32Array, expected = SAMPLES) {
  expect(samples).toHaveLength(expected.length);
  return expected.reduce(
    (maxError, value, index) =>
      Math.max(maxError, Math.abs(value - samples[index])),
    0,
  );
}

test.each([
  ['8', 2e-2],
  ['16', 1e-4],
  ['24', 1e-6],
  ['32', 1e-6],
  ['32f', 1e-6],
  ['64', 1e-6],
])('reads samples of bit depth %s', (bitDepth, tolerance) => {
  const { samples } = readBytes(encodeWav({ bitDepth }));

  expect(getMaxError(samples)).toBeLessThan(tolerance);
});

test.each([8000, 96000])('reports a sample rate of %i Hz', sampleRateHz => {
  expect(readBytes(encodeWav({ sampleRateHz })).sampleRateHz).toBe(
    sampleRateHz,
  );
});

test('averages the channels of a stereo file', () => {
  const channels = [SAMPLES.map(value => 2 * value), SAMPLES.map(() => 0)];

  const { samples } = readBytes(encodeWav({ channels, bitDepth: '24' }));

  expect(getMaxError(samples)).toBeLessThan(1e-6);
});

test('reads float samples under a WAVE_FORMAT_EXTENSIBLE header', () => {
  // wavefile writes that header for more than two channels, but always labels it integer.
  const channels = [SAMPLES, SAMPLES, SAMPLES];
  const bytes = encodeWav({ channels, bitDepth: '32f' });
  bytes.writeUInt16LE(FLOAT_FORMAT_TAG, SUBFORMAT_OFFSET);

  expect(getMaxError(readBytes(bytes).samples)).toBeLessThan(1e-6);
});

test('skips extra chunks of any size before and after the samples', () => {
  const expected = SAMPLES.slice(0, 100);
  const bytes = encodeWav({ channels: [expected] });
  const chunkArbitrary = fc.integer({ min: 0, max: 70000 }).map(size => {
    const chunk = Buffer.alloc(8 + size + (size % 2), 'iXML');
    chunk.writeUInt32LE(size, 4);
    return chunk;
  });

  fc.assert(
    fc.property(chunkArbitrary, chunkArbitrary, (leading, trailing) => {
      const { samples } = readBytes(
        Buffer.concat([
          bytes.subarray(0, FMT_CHUNK_OFFSET),
          leading,
          bytes.subarray(FMT_CHUNK_OFFSET),
          trailing,
        ]),
      );

      expect(getMaxError(samples, expected)).toBeLessThan(1e-4);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('reads the complete samples of a truncated file', () => {
  const { samples } = readBytes(encodeWav().subarray(0, -3));

  expect(getMaxError(samples, SAMPLES.slice(0, -2))).toBeLessThan(1e-4);
});

test.each([
  ['an empty file', '', 'File is empty'],
  ['a text file', 'These are not samples.', 'Not a WAV file'],
  ['a header alone', encodeWav().subarray(0, 44), 'File contains no samples'],
  ['a rate below 8 kHz', encodeWav({ sampleRateHz: 4000 }), 'got 4000 Hz'],
  [
    'a NaN sample',
    encodeWav({ channels: [[0, 0]], bitDepth: '32f' }).fill(0xff, 44),
    'NaN',
  ],
])('rejects %s', (_name, bytes, expectedMessage) => {
  expect(() => readBytes(bytes)).toThrow(expectedMessage);
});

test('rejects a file larger than 4 GiB', () => {
  const filePath = writeTemporaryFile(encodeWav());
  truncateSync(filePath, 2 ** 32 + 1);

  expect(() => readWavFile(filePath)).toThrow('larger than 4 GiB');
});
