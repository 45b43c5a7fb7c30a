import { findHeldChords } from '../../../dev/analyze/findHeldChords';

/** Each run is [frame count, chord name, offTarget by MIDI number]. */
async function findChordsInRuns(...runs) {
  const readings = runs
    .flatMap(([frameCount, chordName, offTargetByMidi]) => {
      const notes = Object.entries(offTargetByMidi).map(
        ([name, offTarget]) => ({ midi: Number(name), name, offTarget }),
      );
      const pitchClasses = notes.map(note => note.midi % 12);
      return Array(frameCount).fill({ chordName, notes, pitchClasses });
    })
    .map((reading, index) => ({ ...reading, timestamp: 50 * (index + 1) }));
  const chords = [];
  for await (const chord of findHeldChords(readings)) {
    chords.push(chord);
  }
  return chords;
}

test('yields each chord with its start and end, and skips silence', async () => {
  const chords = await findChordsInRuns(
    [20, 'C', { 60: 0 }],
    [20, null, {}],
    [20, 'D', { 62: 0 }],
  );

  expect(chords).toMatchObject([
    { chordName: 'C', startMs: 50, endMs: 1000 },
    { chordName: 'D', startMs: 2050, endMs: 3000 },
  ]);
});

test('skips a chord that lasts less than 500 ms', async () => {
  expect(await findChordsInRuns([9, 'C', { 60: 0 }])).toEqual([]);
});

test('gives the median deviation of the measured readings', async () => {
  const [chord] = await findChordsInRuns(
    [3, 'C', { 60: 40 }],
    [10, 'C', { 60: null }],
    [5, 'C', { 60: 2 }],
  );

  expect(chord.notes).toEqual([{ name: '60', offTarget: 2 }]);
});

test('omits a note that is shown for less than half of the chord', async () => {
  const [chord] = await findChordsInRuns(
    [11, 'C', { 60: 0 }],
    [9, 'C', { 60: 0, 72: 0 }],
  );

  expect(chord.notes).toEqual([{ name: '60', offTarget: 0 }]);
});
