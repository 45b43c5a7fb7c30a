import fc from 'fast-check';
import {
  getEqualFrequencyHz,
  getIntervalCents,
  getNearestMidi,
  getPitchClass,
} from '../../music/temperament';

test.each([
  [69, 442, 442],
  [57, 430, 215],
  [60, 440, 261.626],
])('MIDI %i at reference %i is %f Hz', (midi, referenceHz, expectedHz) => {
  expect(getEqualFrequencyHz(midi, referenceHz)).toBeCloseTo(expectedHz, 3);
});

test('442 Hz is 7.85 cents above 440 Hz', () => {
  expect(getIntervalCents(442, 440)).toBeCloseTo(7.85, 2);
});

test('a negative semitone count wraps to a pitch class', () => {
  expect(getPitchClass(-2)).toBe(10);
});

test('a frequency within 49 cents of a note is nearest to that note', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 21, max: 108 }),
      fc.integer({ min: -49, max: 49 }),
      fc.integer({ min: 430, max: 450 }),
      (midi, cents, referenceHz) => {
        const frequencyHz =
          getEqualFrequencyHz(midi, referenceHz) * 2 ** (cents / 1200);
        expect(getNearestMidi(frequencyHz, referenceHz)).toBe(midi);
      },
    ),
    { seed: 1 },
  );
});
