import { discountLoneOvertones } from '../../analysis/confidence/discountLoneOvertones';

test('a doubtful note above a lone clear note becomes unlikely', () => {
  const [, overtone] = discountLoneOvertones([
    { midi: 46, logit: 6 },
    { midi: 65, logit: 1 },
  ]);

  expect(overtone.logit).toBeLessThan(0);
});

test.each([
  [
    'a clear octave',
    [
      { midi: 46, logit: 6 },
      { midi: 58, logit: 3 },
    ],
  ],
  [
    'a doubtful fifth',
    [
      { midi: 46, logit: 6 },
      { midi: 53, logit: 1 },
    ],
  ],
  [
    'a doubtful octave in a chord',
    [
      { midi: 46, logit: 6 },
      { midi: 50, logit: 6 },
      { midi: 58, logit: 1 },
    ],
  ],
])('%s is unchanged', (_title, notes) => {
  expect(discountLoneOvertones(notes)).toEqual(notes);
});
