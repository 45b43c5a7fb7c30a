import { measureInputLevel } from '../../analysis/inputLevel';

function createSine(amplitude) {
  return new Float32Array(1100).map((_, index) =>
    Math.max(-1, Math.min(1, amplitude * Math.sin((2 * Math.PI * index) / 50))),
  );
}

test('a sine at half of full scale is at -9 dBFS', () => {
  expect(measureInputLevel(createSine(0.5)).levelDb).toBeCloseTo(-9, 1);
});

test('a DC offset has no level', () => {
  expect(measureInputLevel(new Float32Array(1100).fill(0.25)).levelDb).toBe(
    -100,
  );
});

test.each([
  [0.95, false],
  [1.2, true],
])('a sine of amplitude %d has isClipped %s', (amplitude, isClipped) => {
  expect(measureInputLevel(createSine(amplitude)).isClipped).toBe(isClipped);
});
