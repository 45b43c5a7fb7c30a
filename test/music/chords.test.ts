import fc from 'fast-check';
import { CHORD_TEMPLATES, NO_CHORD, recognizeChord } from '../../music/chords';
import { getPitchClass } from '../../music/temperament';
import { buildReading } from '../fixtures/snapshots';

const pitchClassArbitrary = fc.integer({ min: 0, max: 11 });
const pitchClassesArbitrary = fc.uniqueArray(pitchClassArbitrary, {
  minLength: 1,
  maxLength: 5,
});

test.each([
  ['Bb3 D4 F4', 'B♭ Major'],
  ['D4 F4 A4', 'Dm'],
  ['C4 Eb4 Gb4', 'Cdim'],
  ['C4 E4 Ab4', 'Caug'],
  ['C4 D4 G4', 'Csus2'],
  ['C4 F4 G4', 'Csus4'],
  ['C4 E4 G4 Bb4', 'C7'],
  ['C4 E4 G4 B4', 'Cmaj7'],
  ['C4 Eb4 G4 Bb4', 'Cm7'],
  ['C4 Eb4 Gb4 Bb4', 'Cm7♭5'],
  ['C4 Eb4 Gb4 A4', 'Cdim7'],
  ['C4 E4 G4 A4', 'C6'],
  ['C4 Eb4 G4 A4', 'Cm6'],
  ['A3 A4', 'A'],
])('names %s as %s', (notation, expectedName) => {
  expect(buildReading(notation).chordName).toBe(expectedName);
});

test('names an inversion by its root', () => {
  expect(buildReading('D3 F3 Bb3').chordName).toBe('B♭ Major');
});

test('accepts a template with a missing tone', () => {
  expect(buildReading('C4 E4 Bb4').chordName).toBe('C7');
});

test.each([
  ['A3 C4 E4 G4', 'Am7'],
  ['G3 C4 D4', 'Gsus4'],
  ['E3 Ab3 C4', 'Eaug'],
  ['G3 A3 C4 E4', 'Am7'],
])('a tie in %s goes to the lowest root: %s', (notation, expectedName) => {
  expect(buildReading(notation).chordName).toBe(expectedName);
});

test('a tie on one root goes to the earlier template', () => {
  expect(buildReading('C4 G4').chordName).toBe('C Major');
});

test('the root of an unmatched set is its lowest note', () => {
  expect(recognizeChord([2, 4, 7, 0])).toEqual({
    rootPitchClass: 2,
    chordQuality: null,
  });
});

test('no notes give no root, even if one is locked', () => {
  expect(recognizeChord([], 5)).toEqual(NO_CHORD);
});

test('a locked root counts as sounding', () => {
  expect(recognizeChord([9], 5)).toEqual({
    rootPitchClass: 5,
    chordQuality: 'major',
  });
});

test('a locked root is the root of every set', () => {
  fc.assert(
    fc.property(pitchClassesArbitrary, pitchClassArbitrary, (classes, root) => {
      expect(recognizeChord(classes, root).rootPitchClass).toBe(root);
    }),
    { seed: 2 },
  );
});

test('a matched template has a sounding root and contains every pitch class', () => {
  fc.assert(
    fc.property(pitchClassesArbitrary, pitchClasses => {
      const { rootPitchClass, chordQuality } = recognizeChord(pitchClasses);
      fc.pre(chordQuality !== null);
      const chordTones = CHORD_TEMPLATES[chordQuality].map(semitones =>
        getPitchClass(rootPitchClass + semitones),
      );
      expect(pitchClasses).toContain(rootPitchClass);
      expect(chordTones).toEqual(expect.arrayContaining(pitchClasses));
    }),
    { seed: 3 },
  );
});

test('transposing the notes transposes the root and keeps the quality', () => {
  fc.assert(
    fc.property(pitchClassesArbitrary, pitchClassArbitrary, (classes, step) => {
      const chord = recognizeChord(classes);
      expect(
        recognizeChord(classes.map(value => getPitchClass(value + step))),
      ).toEqual({
        rootPitchClass: getPitchClass(chord.rootPitchClass + step),
        chordQuality: chord.chordQuality,
      });
    }),
    { seed: 4 },
  );
});
