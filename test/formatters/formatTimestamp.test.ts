import { formatDay, formatTimestamp } from '../../formatters/formatTimestamp';

const NOW = new Date(2027, 0, 10, 0, 5);

test.each([
  [new Date(2027, 0, 10, 0, 1), 'Today'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 7, 12), 'Thursday 7 January'],
  [new Date(2026, 11, 31, 12), 'Thursday 31 December 2026'],
])('the local day of %s is "%s"', (date, expectedText) => {
  expect(formatDay(date.toISOString(), NOW)).toBe(expectedText);
});

test('a timestamp has the short date and the local time', () => {
  expect(formatTimestamp(new Date(2027, 0, 7, 20, 12).toISOString(), NOW)).toBe(
    '7 Jan 20:12',
  );
});
