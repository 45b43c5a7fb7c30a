import fc from 'fast-check';
import { FFT_SIZE } from '../../analysis/AnalysisFrame';
import { PowerSpectrum } from '../../analysis/PowerSpectrum';
import {
  findSpectralPeaks,
  findStrongestPeak,
} from '../../analysis/spectralPeaks';

const spectrum = new PowerSpectrum();

function findSinePeaks(frequencyHz, amplitude = 1) {
  const samples = new Float32Array(FFT_SIZE).map(
    (_, index) =>
      amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / 22050),
  );
  return findSpectralPeaks(spectrum.computePowers(samples));
}

const frequencies = fc
  .integer({ min: 4000, max: 600000 })
  .map(value => value / 100);

test('a sine anywhere between two bins is located within 0.02 Hz', () => {
  fc.assert(
    fc.property(frequencies, frequencyHz => {
      const peak = findStrongestPeak(
        findSinePeaks(frequencyHz),
        frequencyHz,
        0.03,
      );

      expect(Math.abs(peak.frequencyHz - frequencyHz)).toBeLessThan(0.02);
    }),
    { seed: 1 },
  );
});

test('a peak has the amplitude of its sine within 5%', () => {
  fc.assert(
    fc.property(
      frequencies,
      fc.constantFrom(1, 0.01, 0.0001),
      (frequencyHz, amplitude) => {
        const peak = findStrongestPeak(
          findSinePeaks(frequencyHz, amplitude),
          frequencyHz,
          0.03,
        );

        expect(Math.abs(peak.amplitude / amplitude - 1)).toBeLessThan(0.05);
      },
    ),
    { seed: 1 },
  );
});

test('a sine has one peak', () => {
  expect(findSinePeaks(442)).toHaveLength(1);
});

test('digital silence has no peak', () => {
  expect(findSinePeaks(442, 0)).toEqual([]);
});
