import { compareSnapshots } from '../../music/compareSnapshots';
import { buildSnapshot } from '../fixtures/snapshots';

function compareChords(beforeNotation: string, afterNotation: string) {
  return compareSnapshots(
    buildSnapshot('before', beforeNotation),
    buildSnapshot('after', afterNotation, { createdAt: '2026-02-01T10:00Z' }),
  );
}

test('the earlier snapshot is before, although it is passed second', () => {
  const later = buildSnapshot('later', 'A4', {
    createdAt: '2026-02-01T10:00Z',
  });

  expect(compareSnapshots(later, buildSnapshot('earlier')).before.id).toBe(
    'earlier',
  );
});

test.each([
  ['towards the target', 'A4+14', 'A4+2', -12, 12],
  ['away from the target', 'A4-2', 'A4-9', -7, -7],
  ['across the target', 'A4-5', 'A4+5', 10, 0],
  ['between rounded values', 'A4+1.4', 'A4+1.6', 1, -1],
])(
  'measures a move %s',
  (_move, before, after, changeCents, improvementCents) => {
    expect(compareChords(before, after).notes[0].change).toEqual({
      changeCents,
      improvementCents,
    });
  },
);

test('lists unmatched notes in pitch order, without a change', () => {
  const { notes } = compareChords('Bb3 D4', 'Bb2 Bb3');

  expect(notes).toMatchObject([
    { midi: 46, before: null, change: null },
    { midi: 58, change: { changeCents: 0 } },
    { midi: 62, after: null, change: null },
  ]);
});

test('compares the worst deviations, although they are on different notes', () => {
  const { worstChange } = compareChords('Bb3 D4 F4+2', 'Bb3 D4-14 F4-3');

  expect(worstChange.improvementCents).toBe(9);
});
