import fc from 'fast-check';
import { countCodePoints, limitText } from '../../domain/textLimits';

test.each(['Takt 32 – schön', '第三音が高い', 'جوقة', '👩‍🎤 <b>"\\\n'])(
  'keeps %j unchanged',
  text => {
    expect(limitText(text, 60)).toBe(text);
  },
);

test('strips control characters other than newline', () => {
  expect(limitText('a\u0000\t\r\nb\u007f\u0085', 60)).toBe('a\nb');
});

test('strips an unpaired surrogate', () => {
  expect(limitText('a\ud83c🎺\udfba', 60)).toBe('a🎺');
});

test('counts an emoji as one character', () => {
  expect(limitText('🎺🎺🎺🎺', 3)).toBe('🎺🎺🎺');
});

test.each([
  ['the middle', 'abXYZcd', 'abXcd'],
  ['the start', 'XYZabcd', 'Xabcd'],
  ['the end', 'abcdXYZ', 'abcdX'],
])(
  'cuts an overlong insertion at %s, not the old text',
  (_, text, expected) => {
    expect(limitText(text, 5, 'abcd')).toBe(expected);
  },
);

test('cuts an overlong appended text that ends as the old text does', () => {
  expect(limitText('Bar 32. Too sharp.', 8, 'Bar 32.')).toBe('Bar 32. ');
});

test('any text fits the limit, at no more than four JSON bytes a character', () => {
  const codeUnit = fc.integer({ min: 0, max: 0xffff }).map(String.fromCharCode);
  const text = fc.oneof(
    fc.string({ unit: codeUnit }),
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'binary-ascii' }),
  );
  fc.assert(
    fc.property(text, text, (nextText, previousText) => {
      const result = limitText(nextText, 4, previousText);
      const byteCount = Buffer.byteLength(JSON.stringify(result).slice(1, -1));
      expect(countCodePoints(result)).toBeLessThanOrEqual(4);
      expect(byteCount).toBeLessThanOrEqual(4 * countCodePoints(result));
    }),
    { seed: 9, numRuns: 1000 },
  );
});
