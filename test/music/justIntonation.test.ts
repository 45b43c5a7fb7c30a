import { getJustTargetCents } from '../../music/justIntonation';
import { getIntervalCents } from '../../music/temperament';

test.each([
  [0, 1, 1],
  [1, 16, 15],
  [2, 9, 8],
  [3, 6, 5],
  [4, 5, 4],
  [5, 4, 3],
  [6, 45, 32],
  [7, 3, 2],
  [8, 8, 5],
  [9, 5, 3],
  [10, 16, 9],
  [11, 15, 8],
])(
  'the target for %i semitones is the ratio %i:%i',
  (semitones, upper, lower) => {
    expect(getJustTargetCents(semitones, 'pythagorean')).toBeCloseTo(
      getIntervalCents(upper, lower) - 100 * semitones,
      1,
    );
  },
);

test('the harmonic seventh is the ratio 7:4', () => {
  expect(getJustTargetCents(10, 'harmonic')).toBeCloseTo(
    getIntervalCents(7, 4) - 1000,
    1,
  );
});

test('the harmonic setting leaves the major seventh unchanged', () => {
  expect(getJustTargetCents(11, 'harmonic')).toBe(-11.7);
});
