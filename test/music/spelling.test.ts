import fc from 'fast-check';
import { CHORD_QUALITIES } from '../../domain/ChordReading';
import { formatNoteName } from '../../formatters/formatNoteName';
import { getOctave, spellPitchClass } from '../../music/spelling';
import { buildReading } from '../fixtures/snapshots';

const LETTER_SEMITONES = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };

test.each([
  ['D4 Gb4 A4', 'D4 F♯4 A4'],
  ['Db4 F4 Ab4', 'D♭4 F4 A♭4'],
  ['Db4 E4 Ab4', 'C♯4 E4 G♯4'],
  ['Eb4 Gb4 Bb4', 'E♭4 G♭4 B♭4'],
  ['C4 E4 Ab4', 'C4 E4 G♯4'],
  ['E3 Ab3 C4', 'E3 G♯3 B♯3'],
  ['F3 Ab3 B3', 'F3 A♭3 C♭4'],
  ['C4 Eb4 Gb4 A4', 'C4 E♭4 G♭4 A4'],
  ['D4 E4 Gb4 A4', 'D4 E4 F♯4 A4'],
])('spells %s by chord as %s', (notation, expectedNames) => {
  const reading = buildReading(notation);
  const names = reading.notes.map(({ midi }) =>
    formatNoteName(
      midi,
      { accidentals: 'byChord', noteNaming: 'english' },
      reading,
    ),
  );

  expect(names.join(' ')).toBe(expectedNames);
});

test('every spelling names its own pitch with at most one accidental', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 21, max: 108 }),
      fc.constantFrom('flat', 'sharp', 'byChord'),
      fc.record({
        rootPitchClass: fc.option(fc.integer({ min: 0, max: 11 })),
        chordQuality: fc.option(fc.constantFrom(...CHORD_QUALITIES)),
      }),
      (midi, accidentals, chord) => {
        const spelling = spellPitchClass(midi % 12, accidentals, chord);
        const octaveMidi = 12 * (getOctave(midi, spelling) + 1);
        expect(Math.abs(spelling.alteration)).toBeLessThanOrEqual(1);
        expect(
          octaveMidi + LETTER_SEMITONES[spelling.letter] + spelling.alteration,
        ).toBe(midi);
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});
