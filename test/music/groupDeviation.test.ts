import fc from 'fast-check';
import {
  getDeviationFromGroupCents,
  getGroupDriftCents,
} from '../../music/groupDeviation';

/** The MIDI number of each note is its index. */
function buildNotes(offTargets: (number | null)[]) {
  return offTargets.map((offTarget, midi) => ({ midi, offTarget }));
}

describe('getGroupDriftCents', () => {
  test.each([
    [[11, 12, 16], 13],
    [[-11, -13], -12],
    [[11, null, 13], 12],
  ])('%j drifts by the mean, %i cents', (offTargets, expectedCents) => {
    expect(getGroupDriftCents(buildNotes(offTargets))).toBe(expectedCents);
  });

  test.each([
    ['a note is at the threshold', [10, 20, 20]],
    ['the signs differ', [-15, 15]],
    ['only one note is measured', [20, null]],
    ['there is no note', []],
  ])('is null if %s', (_condition, offTargets) => {
    expect(getGroupDriftCents(buildNotes(offTargets))).toBeNull();
  });
});

describe('getDeviationFromGroupCents', () => {
  test('is not moved by one outlier among the others', () => {
    expect(getDeviationFromGroupCents(buildNotes([20, 7, 6, 45]), 0)).toBe(13);
  });

  test('averages the middle pair of an even count', () => {
    expect(getDeviationFromGroupCents(buildNotes([0, 4, 8]), 0)).toBe(-6);
  });

  test.each([
    ['the note is unmeasured', [null, 5], 0],
    ['the note is absent', [1, 5], 9],
    ['no other note is measured', [5, null], 0],
  ])('is null if %s', (_condition, offTargets, midi) => {
    expect(getDeviationFromGroupCents(buildNotes(offTargets), midi)).toBeNull();
  });

  test('is unchanged when the whole group drifts', () => {
    const cents = fc.integer({ min: -50, max: 50 });
    fc.assert(
      fc.property(
        fc.array(cents, { minLength: 2, maxLength: 6 }),
        cents,
        (offTargets, driftCents) => {
          const drifted = offTargets.map(value => value + driftCents);
          expect(getDeviationFromGroupCents(buildNotes(drifted), 0)).toBe(
            getDeviationFromGroupCents(buildNotes(offTargets), 0),
          );
        },
      ),
      { seed: 6 },
    );
  });
});
