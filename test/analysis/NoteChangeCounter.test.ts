import { NoteChangeCounter } from '../../analysis/NoteChangeCounter';

test.each([
  ['three changes in a second', [250, 500, 750], 800, false],
  ['four changes in a second', [250, 500, 750, 1000], 1050, true],
  ['four changes in 1.5 s', [0, 500, 1000, 1500], 1550, false],
  ['a second without a change', [250, 500, 750, 1000], 2000, false],
])('isUnstable after %s', (_title, changeTimesMs, timeMs, isUnstable) => {
  const counter = new NoteChangeCounter();

  changeTimesMs.forEach(changeTimeMs => counter.addChange(changeTimeMs));

  expect(counter.isUnstable(timeMs)).toBe(isUnstable);
});
