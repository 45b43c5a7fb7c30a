import fc from 'fast-check';
import { getTuningGrade, roundCents } from '../../music/tolerance';

test.each([
  [0, 'inTune'],
  [3.49, 'inTune'],
  [3.5, 'close'],
  [-3.5, 'close'],
  [10.49, 'close'],
  [10.5, 'off'],
  [-80, 'off'],
])('%f cents is graded %s', (cents, expectedGrade) => {
  expect(getTuningGrade(cents)).toBe(expectedGrade);
});

test('a small negative value rounds to positive zero', () => {
  expect(roundCents(-0.4)).toBe(0);
});

test('flat and sharp by the same amount get the same grade', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 150 }), tenths => {
      expect(getTuningGrade(-tenths / 10)).toBe(getTuningGrade(tenths / 10));
    }),
    { seed: 5 },
  );
});
