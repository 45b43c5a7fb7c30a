import fc from 'fast-check';
import {
  appendSpectrogramRow,
  EMPTY_SPECTROGRAM,
  STRIP_ROW_COUNT,
  VISIBLE_ROW_COUNT,
} from '../../services/spectrogram';

function createSpectrogram(rowCount: number, heatLevels = [1]) {
  return Array.from({ length: rowCount }, () =>
    Uint8Array.from(heatLevels),
  ).reduce(appendSpectrogramRow, EMPTY_SPECTROGRAM);
}

test('draws one rectangle per run, in the path of its heat level', () => {
  const { strips } = createSpectrogram(1, [0, 2, 2, 0, 1]);

  expect(strips[0].paths.slice(0, 3)).toEqual([
    'M4 7H5v1H4z',
    'M1 7H3v1H1z',
    '',
  ]);
});

test('draws a newer row above an older one', () => {
  expect(createSpectrogram(2).strips[0].paths[0]).toBe(
    'M0 7H1v1H0zM0 6H1v1H0z',
  );
});

test('keeps the identity of a full strip', () => {
  const spectrogram = createSpectrogram(STRIP_ROW_COUNT);

  const { strips } = appendSpectrogramRow(spectrogram, Uint8Array.of(1));

  expect(strips[1]).toBe(spectrogram.strips[0]);
});

test('keeps the visible rows and at most one strip more', () => {
  fc.assert(
    fc.property(fc.integer({ min: VISIBLE_ROW_COUNT, max: 300 }), rowCount => {
      const paths = createSpectrogram(rowCount).strips.map(
        strip => strip.paths[0],
      );
      const keptRowCount = paths.join('').match(/M/g)?.length;

      expect(keptRowCount).toBeGreaterThanOrEqual(VISIBLE_ROW_COUNT);
      expect(keptRowCount).toBeLessThanOrEqual(
        VISIBLE_ROW_COUNT + STRIP_ROW_COUNT,
      );
    }),
    { seed: 1 },
  );
});
