import fc from 'fast-check';
import { BIN_WIDTH_HZ, FFT_SIZE } from '../../analysis/AnalysisFrame';
import {
  computeSpectrumRow,
  getSpectrumPosition,
  HEAT_LEVEL_COUNT,
  SPECTRUM_COLUMN_COUNT,
} from '../../analysis/spectrumRow';
import { createRandom } from '../../dev/signals/createRandom';

/** The power of Gaussian noise is exponentially distributed in each bin. */
function createNoiseSpectrum(meanPower: number, seed = 1) {
  const getRandom = createRandom(seed);
  return new Float32Array(FFT_SIZE / 2).map(
    () => -meanPower * Math.log(1 - getRandom()),
  );
}

function createPeakSpectrum(binIndex: number, seed = 1) {
  const powerSpectrum = createNoiseSpectrum(1e-9, seed);
  powerSpectrum[binIndex] = 1e-2;
  return powerSpectrum;
}

const binIndices = fc.integer({ min: 11, max: 740 });

test('the axis runs from 55 Hz to 4 kHz', () => {
  expect([55, 4000].map(getSpectrumPosition)).toEqual([0, 1]);
});

test('a peak is hottest at its position on the axis', () => {
  fc.assert(
    fc.property(binIndices, binIndex => {
      const row = computeSpectrumRow(createPeakSpectrum(binIndex));
      const runCenter =
        (row.indexOf(HEAT_LEVEL_COUNT) +
          row.lastIndexOf(HEAT_LEVEL_COUNT) +
          1) /
        2;
      const expectedColumn =
        getSpectrumPosition(binIndex * BIN_WIDTH_HZ) * SPECTRUM_COLUMN_COUNT;

      expect(Math.abs(runCenter - expectedColumn)).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});

test('heat levels do not depend on gain', () => {
  fc.assert(
    fc.property(
      binIndices,
      fc.integer({ min: -20, max: 6 }),
      (binIndex, exponent) => {
        const powerSpectrum = createPeakSpectrum(binIndex, binIndex);
        const scaledSpectrum = powerSpectrum.map(
          power => power * 2 ** exponent,
        );

        expect(computeSpectrumRow(scaledSpectrum)).toEqual(
          computeSpectrumRow(powerSpectrum),
        );
      },
    ),
    { seed: 1 },
  );
});

test('white noise reaches only the darkest colour', () => {
  const row = computeSpectrumRow(createNoiseSpectrum(1e-3));

  expect(Math.max(...row)).toBeLessThanOrEqual(1);
});

test('digital silence has no colour', () => {
  const row = computeSpectrumRow(new Float32Array(FFT_SIZE / 2));

  expect(Math.max(...row)).toBe(0);
});
