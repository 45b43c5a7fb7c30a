import fc from 'fast-check';
import { createChordReading } from '../../services/createChordReading';
import {
  buildFrame,
  buildReading,
  DEFAULT_READING_OPTIONS,
} from '../fixtures/snapshots';

function readAtReference(frame, referenceHz: number) {
  return createChordReading(frame, { ...DEFAULT_READING_OPTIONS, referenceHz });
}

test('an equal-tempered major third is 13.7 cents above its target', () => {
  expect(buildReading('Bb3 D4 F4').notes[1]).toMatchObject({
    name: 'D4',
    role: '3',
    targetCents: -13.7,
    centsFromEqual: expect.closeTo(0),
    offTarget: expect.closeTo(13.7),
  });
});

test.each([
  ['C4 Eb4 G4 Bb4', 'R ♭3 5 ♭7'],
  ['C4 E4 Ab4', 'R 3 ♯5'],
  ['C4 Eb4 Gb4 A4', 'R ♭3 ♭5 °7'],
  ['C4 Db4 D4 F4 Ab4 B4', 'R ♭2 2 4 ♭6 7'],
  ['E3 C4 G4 C5', '3 R 5 R'],
])('the roles of %s are %s', (notation, expectedRoles) => {
  const roles = buildReading(notation).notes.map(note => note.role);

  expect(roles.join(' ')).toBe(expectedRoles);
});

test('the seventh follows the seventhTarget option', () => {
  const reading = buildReading('C4 E4 G4 Bb4', { seventhTarget: 'harmonic' });

  expect(reading.notes[3].targetCents).toBe(-31.2);
});

test('rootMidi is the lowest note of the root', () => {
  expect(buildReading('E3 C4 G4 C5').rootMidi).toBe(60);
});

test('a note without a peak keeps its role and has no deviation', () => {
  const frame = buildFrame('Bb3 D4 F4');
  frame.notes[1].freqHz = null;

  expect(readAtReference(frame, 442).notes[1]).toMatchObject({
    role: '3',
    centsFromEqual: null,
    offTarget: null,
  });
});

test('the chord is named from active notes that are not shown', () => {
  const frame = { ...buildFrame('Bb3 F4'), activeMidis: [58, 61, 65] };

  expect(readAtReference(frame, 442).chordName).toBe('B♭m');
});

test('a frame without notes has no chord and no root', () => {
  const frame = { ...buildFrame('A4'), notes: [], activeMidis: [] };

  expect(readAtReference(frame, 442)).toMatchObject({
    chordName: null,
    rootMidi: null,
    rootPitchClass: null,
  });
});

test('a pure triad that is 12 cents sharp has drifted by 12 cents', () => {
  expect(buildReading('Bb3+12 D4-1.7 F4+14').groupDriftCents).toBeCloseTo(12);
});

test('A alone is a third over a locked F', () => {
  const reading = buildReading('A4', { lockedRootPitchClass: 5 });

  expect(reading).toMatchObject({
    rootMidi: null,
    notes: [{ role: '3', targetCents: -13.7 }],
  });
});

describe('at another reference than the frame’s', () => {
  test('the cents are recalculated', () => {
    const [note] = readAtReference(buildFrame('A4'), 440).notes;

    expect(note.centsFromEqual).toBeCloseTo(7.85);
  });

  test('the notes and the chord are renamed', () => {
    const reading = readAtReference(
      buildFrame('Bb3 D4 F4', { referenceHz: 450 }),
      430,
    );

    expect(reading.chordName).toBe('B Major');
  });

  test('notes that are not shown are renamed with the others', () => {
    const frame = {
      ...buildFrame('Bb3 F4', { referenceHz: 450 }),
      activeMidis: [58, 61, 65],
    };

    expect(readAtReference(frame, 430).chordName).toBe('Bm');
  });

  test('two notes that become the same note share one bar', () => {
    const { notes } = readAtReference(
      buildFrame('A4+40 Bb4-40', { referenceHz: 442 }),
      436,
    );

    expect(notes.map(note => note.name)).toEqual(['B♭4']);
  });

  test('no note is more than 50 cents from its name', () => {
    const referenceHz = fc.integer({ min: 430, max: 450 });
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 49 }),
        referenceHz,
        referenceHz,
        (cents, frameReferenceHz, newReferenceHz) => {
          const frame = buildFrame(`C3-${cents} E4+${cents}`, {
            referenceHz: frameReferenceHz,
          });
          for (const note of readAtReference(frame, newReferenceHz).notes) {
            expect(Math.abs(note.centsFromEqual)).toBeLessThanOrEqual(50);
          }
        },
      ),
      { seed: 8 },
    );
  });
});
