import fc from 'fast-check';
import { Resampler } from '../../analysis/Resampler';

function createSine(frequencyHz, sampleRateHz, sampleCount) {
  return new Float32Array(sampleCount).map((_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz),
  );
}

function getLevelDb(samples) {
  const settled = samples.subarray(100);
  return (
    10 *
    Math.log10(
      (2 * settled.reduce((sum, sample) => sum + sample * sample, 0)) /
        settled.length,
    )
  );
}

test('the output does not depend on how the input is split', () => {
  const input = createSine(1000, 48000, 3000);
  fc.assert(
    fc.property(
      fc.constantFrom(8000, 16000, 21560, 44100, 48000, 96000),
      fc.array(fc.integer({ min: 0, max: input.length }), { maxLength: 12 }),
      (sampleRateHz, splitIndices) => {
        const step = sampleRateHz / 22050;
        const resampler = new Resampler(step, 5);
        const bounds = [0, ...splitIndices.sort((a, b) => a - b), input.length];

        const output = bounds
          .slice(1)
          .flatMap((endIndex, index) => [
            ...resampler.resample(input.subarray(bounds[index], endIndex)),
          ]);

        const expected = new Resampler(step, 5).resample(input);
        expect(output).toHaveLength(expected.length);
        expect(
          Math.max(
            ...output.map((sample, index) =>
              Math.abs(sample - expected[index]),
            ),
          ),
        ).toBeLessThan(0.001);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

test.each([16000, 44100, 48000, 96000])(
  'a 4 kHz tone at %d Hz keeps its level',
  sampleRateHz => {
    const output = new Resampler(sampleRateHz / 22050, 5).resample(
      createSine(4000, sampleRateHz, 20000),
    );

    expect(getLevelDb(output)).toBeCloseTo(0, 0);
  },
);

test.each([15600, 18000, 21000])(
  'a %d Hz tone, which would alias into the analysed band, is 50 dB down',
  frequencyHz => {
    const output = new Resampler(48000 / 22050, 5).resample(
      createSine(frequencyHz, 48000, 20000),
    );

    expect(getLevelDb(output)).toBeLessThan(-50);
  },
);
