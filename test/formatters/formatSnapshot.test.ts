import { formatSnapshotName } from '../../formatters/formatSnapshot';
import { buildSnapshot } from '../fixtures/snapshots';

test.each([
  ['B♭ Major', 'B-Dur'],
  ['F♯m', 'ges-Moll'],
  ['Cadd9', 'Cadd9'],
  [null, '—'],
])(
  'a snapshot with only the chordName %p is named %s in German',
  (chordName, expectedName) => {
    const snapshot = buildSnapshot('id', 'A4', {
      chordName,
      rootPitchClass: undefined,
      chordQuality: undefined,
    });

    expect(
      formatSnapshotName(snapshot, {
        noteNaming: 'german',
        accidentals: 'flat',
      }),
    ).toBe(expectedName);
  },
);
