import fc from 'fast-check';
import {
  createPitchHistoryPath,
  getPlotY,
} from '../../../screens/tuner/pitchHistoryPath';

const SIZE = { width: 204, height: 60 };

test('ends at the right, with a gap for each null', () => {
  expect(createPitchHistoryPath([0, 0, null, 0, 0], SIZE)).toBe(
    'M195.0 30.0L196.0 30.0M198.0 30.0L199.0 30.0',
  );
});

test('draws a sharper value higher', () => {
  expect(getPlotY(20, SIZE.height)).toBeLessThan(getPlotY(3, SIZE.height));
});

test('draws every value inside the plot', () => {
  fc.assert(
    fc.property(fc.double({ min: -200, max: 200, noNaN: true }), cents => {
      expect(getPlotY(cents, SIZE.height)).toBeGreaterThan(0);
      expect(getPlotY(cents, SIZE.height)).toBeLessThan(SIZE.height);
    }),
    { seed: 1 },
  );
});
