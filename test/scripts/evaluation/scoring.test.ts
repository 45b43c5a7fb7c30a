import { createReport } from '../../../scripts/evaluation/createReport';
import { scoreClip } from '../../../scripts/evaluation/scoreClip';

const READING_INTERVAL_MS = 50;
const READING_COUNT = 80;

function createClip(changes = {}) {
  return {
    file: 'clip.wav',
    group: 'dyad',
    ensemble: 'brass',
    referenceHz: 442,
    onsetMs: 500,
    durationMs: READING_COUNT * READING_INTERVAL_MS,
    chordName: 'C Major',
    notes: [60, 64].map(midi => ({
      midi,
      centsTrack: Array(READING_COUNT).fill(10),
    })),
    ...changes,
  };
}

function createNotes(centsByMidi: Record<number, number | null>) {
  return Object.entries(centsByMidi).map(([midi, centsFromEqual]) => ({
    midi: Number(midi),
    centsFromEqual,
  }));
}

/** The readings match createClip(), except for the fields that getChanges returns. */
function createReadings(getChanges = (_timestamp: number) => ({})) {
  return Array.from({ length: READING_COUNT }, (_, index) => {
    const timestamp = (index + 1) * READING_INTERVAL_MS;
    return {
      timestamp,
      chordName: 'C Major',
      isUnstable: false,
      notes: createNotes({ 60: 10, 64: 10 }),
      ...getChanges(timestamp),
    };
  });
}

function getMetrics(readings, clip = createClip()) {
  return createReport([scoreClip(clip, readings)]).metricsByGroup.all;
}

function getMetricsOfNotes(centsByMidi, clip = createClip()) {
  const notes = createNotes(centsByMidi);
  return getMetrics(
    createReadings(() => ({ notes })),
    clip,
  );
}

test('gives full scores to readings that equal the labels', () => {
  expect(getMetrics(createReadings())).toEqual({
    clipCount: 1,
    accurateNotePercent: 100,
    chordAccuracyPercent: 100,
    recallPercent: 100,
    precisionPercent: 100,
    medianErrorCents: 0,
    p90ErrorCents: 0,
    chordLatencyMs: 0,
    unstablePercent: 0,
  });
});

test('counts a note as accurate up to an error of 3 cents', () => {
  expect(getMetricsOfNotes({ 60: 13, 64: 6.9 }).accurateNotePercent).toBe(50);
});

test('counts a note without a pitch as recalled but not accurate', () => {
  expect(getMetricsOfNotes({ 60: 10, 64: null })).toMatchObject({
    recallPercent: 100,
    accurateNotePercent: 50,
  });
});

test('counts a note in the wrong octave against recall and precision', () => {
  expect(getMetricsOfNotes({ 60: 10, 76: 10 })).toMatchObject({
    recallPercent: 50,
    precisionPercent: 50,
  });
});

test('compares a reading with the mean of a label that has vibrato', () => {
  const centsTrack = Array.from({ length: READING_COUNT }, (_, index) =>
    index % 2 === 0 ? -20 : 40,
  );
  const clip = createClip({ notes: [{ midi: 60, centsTrack }] });

  expect(getMetricsOfNotes({ 60: 10 }, clip).p90ErrorCents).toBe(0);
});

test('ignores the first 1.5 s after the onset', () => {
  const readings = createReadings(timestamp => ({
    isUnstable: timestamp < 2000,
  }));

  expect(getMetrics(readings).unstablePercent).toBe(0);
});

test('measures latency to the first correct name that lasts 1 s', () => {
  const readings = createReadings(timestamp =>
    timestamp === 1200 ? { chordName: 'Cm' } : {},
  );

  expect(getMetrics(readings).chordLatencyMs).toBe(750);
});

test('reports no latency if the name is never correct', () => {
  const readings = createReadings(() => ({ chordName: 'Cm' }));

  expect(getMetrics(readings).chordLatencyMs).toBeNull();
});

test('reports the share of noise samples that show a bar', () => {
  const clip = createClip({ notes: [], chordName: null });
  const readings = createReadings(timestamp =>
    timestamp < 3000 ? { notes: [] } : {},
  );

  const report = createReport([scoreClip(clip, readings)]);

  expect(report.falsePositivePercent).toBe(25);
});

test('reports each group and each ensemble separately', () => {
  const { metricsByGroup } = createReport([
    scoreClip(createClip(), createReadings()),
    scoreClip(createClip({ ensemble: 'choir' }), []),
  ]);

  expect(metricsByGroup).toMatchObject({
    'group:dyad': { recallPercent: 50 },
    'ensemble:brass': { recallPercent: 100 },
    'ensemble:choir': { recallPercent: 0 },
  });
});
