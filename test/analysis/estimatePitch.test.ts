import fc from 'fast-check';
import { estimatePitch } from '../../analysis/pitch/estimatePitch';

const partialLists = fc.array(
  fc.record({
    cents: fc.integer({ min: -60, max: 60 }),
    weight: fc.integer({ min: 1, max: 1000 }),
  }),
  { minLength: 1 },
);

test('the estimate does not depend on the gain', () => {
  fc.assert(
    fc.property(partialLists, partials => {
      const softPartials = partials.map(partial => ({
        ...partial,
        weight: partial.weight * 1e-7,
      }));

      expect(estimatePitch(softPartials).cents).toBeCloseTo(
        estimatePitch(partials).cents,
        6,
      );
    }),
    { seed: 1 },
  );
});

test('a stray peak has almost no effect', () => {
  const partials = [
    { cents: 5, weight: 10 },
    { cents: -50, weight: 1 },
  ];

  expect(estimatePitch(partials).cents).toBeCloseTo(5, 0);
});

test('the two extremes of a wide vibrato give its centre', () => {
  const partials = [
    { cents: 45, weight: 10 },
    { cents: -45, weight: 9.5 },
  ];

  expect(Math.abs(estimatePitch(partials).cents)).toBeLessThan(2);
});
