import { selectShownNotes } from '../../analysis/selectShownNotes';

function createNotes(confidences) {
  return confidences.map((confidence, index) => ({
    midi: 60 + index,
    freqHz: 440,
    confidence,
    stableMs: 500,
  }));
}

test('keeps the six most confident notes, from low to high', () => {
  const notes = selectShownNotes(
    createNotes([0.9, 0.5, 0.7, 0.99, 0.6, 0.8, 0.95, 0.75]),
    [],
  );

  expect(notes.map(note => note.midi)).toEqual([60, 62, 63, 65, 66, 67]);
});

test('does not replace a shown note with a slightly more confident one', () => {
  const notes = createNotes([0.9, 0.9, 0.9, 0.9, 0.9, 0.9, 0.95]);

  expect(selectShownNotes(notes, notes.slice(0, 6))).toEqual(notes.slice(0, 6));
});
