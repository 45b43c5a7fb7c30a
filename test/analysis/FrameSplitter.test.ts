import fc from 'fast-check';
import { FrameSplitter } from '../../analysis/FrameSplitter';

test('frames hold every sample once, in order, whatever the chunk size', () => {
  const input = new Float32Array(22050).map((_, index) => index);
  fc.assert(
    fc.property(fc.integer({ min: 50, max: 30000 }), chunkLength => {
      const output = [];
      const splitter = new FrameSplitter(frame => output.push(...frame));

      for (let offset = 0; offset < input.length; offset += chunkLength) {
        splitter.appendSamples(
          input.subarray(offset, offset + chunkLength),
          22050,
        );
      }

      expect(Float32Array.from(output)).toEqual(input);
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('each second gives 20 frames when the sample rate changes between chunks', () => {
  const onFrame = jest.fn();
  const splitter = new FrameSplitter(onFrame);

  for (const sampleRateHz of [48000, 16000, 22050]) {
    splitter.appendSamples(new Float32Array(sampleRateHz), sampleRateHz);
  }

  expect(onFrame).toHaveBeenCalledTimes(60);
});
