import { parseArguments } from '../../../dev/analyze/parseArguments';

test("uses the app's default settings", () => {
  expect(parseArguments(['a.wav']).options).toEqual({
    referenceHz: 442,
    sensitivity: 'medium',
  });
});

test('clamps the reference pitch as the app does', () => {
  const { options } = parseArguments(['--reference', '466', 'a.wav']);

  expect(options.referenceHz).toBe(450);
});

test.each([
  [['--reference', 'A', 'a.wav'], '--reference must be a frequency in Hz'],
  [['--sensitivity', 'max', 'a.wav'], 'one of low, medium, high, got "max"'],
  [['--json'], 'Expected at least one file'],
])('rejects %j', (args, expectedMessage) => {
  expect(() => parseArguments(args)).toThrow(expectedMessage);
});
