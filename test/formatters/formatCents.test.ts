import { formatCents } from '../../formatters/formatCents';

test.each([
  [13.7, '+14¢'],
  [-13.7, '−14¢'],
  [0, '0¢'],
  [-0.4, '0¢'],
  [-2.5, '−3¢'],
  [73.2, '+73¢'],
  [null, '—'],
])('formats %p as %s', (cents, expectedText) => {
  expect(formatCents(cents)).toBe(expectedText);
});
