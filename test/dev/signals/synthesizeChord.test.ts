import { parseTones } from '../../../dev/signals/parseTones';
import { synthesizeChord } from '../../../dev/signals/synthesizeChord';

function countCycles(samples: Float32Array) {
  return samples.filter(
    (sample, sampleIndex) => samples[sampleIndex - 1] < 0 && sample >= 0,
  ).length;
}

test('parses note names with accidentals and cents', () => {
  expect(parseTones('B♭3 D4-13.7 F#4+2')).toEqual([
    { midi: 58, cents: 0 },
    { midi: 62, cents: -13.7 },
    { midi: 66, cents: 2 },
  ]);
});

test('names the token that is not a tone', () => {
  expect(() => parseTones('C4 H4')).toThrow('"H4"');
});

test.each([
  { notation: 'A4', referenceHz: 442, sampleRateHz: 22050, expectedHz: 442 },
  { notation: 'A3', referenceHz: 430, sampleRateHz: 48000, expectedHz: 215 },
  {
    notation: 'G#4+100',
    referenceHz: 450,
    sampleRateHz: 16000,
    expectedHz: 450,
  },
])(
  'synthesises $notation at reference $referenceHz as $expectedHz Hz',
  ({ notation, expectedHz, ...options }) => {
    const { samples } = synthesizeChord(parseTones(notation), {
      durationMs: 1000,
      ...options,
    });

    expect(countCycles(samples)).toBe(expectedHz);
  },
);
