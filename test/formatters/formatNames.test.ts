import { formatChordName } from '../../formatters/formatChordName';
import {
  formatNoteName,
  formatPitchClassName,
  formatWrittenName,
  getNoteNameParts,
} from '../../formatters/formatNoteName';
import { DEFAULT_SETTINGS } from '../../domain/Settings';
import { buildReading } from '../fixtures/snapshots';

test.each([
  ['english', 'flat', 'C D♭ D E♭ E F G♭ G A♭ A B♭ B'],
  ['english', 'sharp', 'C C♯ D D♯ E F F♯ G G♯ A A♯ B'],
  ['german', 'flat', 'C Des D Es E F Ges G As A B H'],
  ['german', 'sharp', 'C Cis D Dis E F Fis G Gis A Ais H'],
  ['solfege', 'flat', 'Do Re♭ Re Mi♭ Mi Fa Sol♭ Sol La♭ La Si♭ Si'],
])('%s names with %s accidentals', (noteNaming, accidentals, expectedNames) => {
  const names = Array.from({ length: 12 }, (_, pitchClass) =>
    formatPitchClassName(pitchClass, { noteNaming, accidentals }),
  );

  expect(names.join(' ')).toBe(expectedNames);
});

test.each([
  [21, 'A0'],
  [59, 'B3'],
  [63, 'E♭4'],
  [108, 'C8'],
])('MIDI %i is %s', (midi, expectedName) => {
  expect(formatNoteName(midi, DEFAULT_SETTINGS)).toBe(expectedName);
});

test.each([
  ['Bb', 'C'],
  ['A', 'D♭'],
  ['Eb', 'G'],
  ['F', 'F'],
  ['C', null],
])('concert B♭ in %s is written %s', (transposition, expectedName) => {
  expect(formatWrittenName(58, { ...DEFAULT_SETTINGS, transposition })).toBe(
    expectedName,
  );
});

test('a written name is spelled from the transposed chord', () => {
  const notation = {
    ...DEFAULT_SETTINGS,
    transposition: 'Bb',
    accidentals: 'byChord',
  };

  expect(getNoteNameParts(64, notation, buildReading('C4 E4 G4'))).toEqual({
    concertName: 'E',
    octave: 4,
    writtenName: 'F♯',
  });
});

test.each([
  ['Bb3 D4 F4', 'german', 'flat', 'B-Dur'],
  ['B3 Eb4 Gb4', 'german', 'flat', 'H-Dur'],
  ['B3 D4 Gb4', 'german', 'flat', 'h-Moll'],
  ['Gb3 A3 Db4', 'german', 'byChord', 'fis-Moll'],
  ['Eb3 G3 Bb3 Db4', 'german', 'flat', 'Es7'],
  ['Eb3 Ab3 Bb3', 'german', 'flat', 'Es sus4'],
  ['Bb3 D4 F4', 'solfege', 'flat', 'Si♭ Major'],
  ['D4 F4 A4', 'solfege', 'flat', 'Re Minor'],
  ['C4 Eb4 G4 Bb4', 'solfege', 'flat', 'Do m7'],
  ['A4', 'solfege', 'flat', 'La'],
  ['Bb3 D4 F4', 'english', 'sharp', 'A♯ Major'],
  ['C4 D4 E4 G4', 'english', 'flat', '—'],
])('%s in %s with %s is %s', (notation, noteNaming, accidentals, expected) => {
  expect(
    formatChordName(buildReading(notation), { noteNaming, accidentals }),
  ).toBe(expected);
});
