import type { Signal } from '../../../dev/signals/Signal';
import {
  CHORD_QUALITIES,
  type ChordQuality,
} from '../../../domain/ChordReading';
import { CHORD_TEMPLATES } from '../../../music/chords';
import { getJustTargetCents } from '../../../music/justIntonation';
import { getPitchClass } from '../../../music/temperament';
import type { Random } from '../Random';
import type { NoteSpan } from './Example';

export const SCORE_DURATION_MS = 3500;

export interface ScoreNote extends NoteSpan {
  /** From equal temperament. */
  cents: number;
  levelDb: number;
}

export interface PlayedNote {
  signal: Signal;
  /** The pitch without its vibrato, at a time from the note's start. Absent if it is not known exactly. */
  getCenterCents?: (timeMs: number) => number;
}

const LOWEST_NOTE_MIDI = 28;
const HIGHEST_NOTE_MIDI = 98;

/** Ensembles tune triads more often than anything else. */
const DRAWN_QUALITIES: ChordQuality[] = [
  ...CHORD_QUALITIES.filter(quality => quality !== 'unison'),
  ...Array(6).fill('major'),
  ...Array(3).fill('minor'),
];

function drawChordMidis(random: Random): number[] {
  const intervals = CHORD_TEMPLATES[random.drawItem(DRAWN_QUALITIES)];
  const isClose = random.drawBoolean(0.4);
  if (isClose) {
    const rootMidi = random.drawInteger(45, 74);
    const inversion = random.drawItem([0, 0, 1, 2]);
    return intervals.map(
      (interval, index) => rootMidi + interval + (index < inversion ? 12 : 0),
    );
  }
  const bassMidi = random.drawInteger(33, 57);
  const upperMidis = intervals
    .slice(1)
    .map(interval => bassMidi + interval + 12 * random.drawItem([0, 1, 1, 2]));
  const doubledMidis = Array.from(
    { length: random.drawItem([0, 1, 1, 2, 2, 3, 4, 7, 10]) },
    () =>
      bassMidi +
      random.drawItem([0, 0, intervals[2], ...intervals]) +
      12 * random.drawItem([0, 1, 1, 2, 2, 3]),
  );
  return [bassMidi, ...upperMidis, ...doubledMidis];
}

/** The first number is the root. */
function drawMidis(random: Random): number[] {
  const kind = random.drawItem([
    'single',
    'single',
    'dyad',
    'chord',
    'chord',
    'chord',
    'chord',
  ]);
  if (kind === 'single') {
    return [random.drawInteger(LOWEST_NOTE_MIDI, HIGHEST_NOTE_MIDI)];
  }
  if (kind === 'dyad') {
    const lowMidi = random.drawInteger(34, 76);
    const interval = random.drawItem([
      12,
      19,
      random.drawInteger(1, 2),
      random.drawInteger(1, 12),
      random.drawInteger(1, 28),
    ]);
    return [lowMidi, lowMidi + interval];
  }
  return drawChordMidis(random);
}

function drawHeldNotes(
  random: Random,
  startMs: number,
  endMs: number,
): ScoreNote[] {
  const midis = [...new Set(drawMidis(random))].filter(
    midi => midi <= HIGHEST_NOTE_MIDI,
  );
  const isJust = random.drawBoolean(0.75);
  const driftCents = random.drawBoolean(0.2) ? random.drawUniform(-20, 20) : 0;
  return midis.map(midi => {
    const targetCents = isJust
      ? getJustTargetCents(getPitchClass(midi - midis[0]), 'pythagorean')
      : 0;
    const maxErrorCents = random.drawItem([
      0,
      0,
      8,
      20,
      20,
      20,
      midis.length > 1 ? 35 : 48,
    ]);
    const cents =
      targetCents +
      driftCents +
      random.drawUniform(-maxErrorCents, maxErrorCents);
    return {
      midi,
      startMs: startMs + random.drawUniform(0, 80),
      endMs,
      cents: Math.max(-48, Math.min(48, cents)),
      levelDb: random.drawUniform(-36, -26),
    };
  });
}

function drawFastScale(random: Random): ScoreNote[] {
  const noteMs = random.drawUniform(100, 240);
  const firstMidi = random.drawInteger(45, 76);
  const degrees = [0, 2, 4, 5, 7, 9, 11, 12, 11, 9, 7, 5, 4, 2];
  return Array.from(
    { length: Math.floor(SCORE_DURATION_MS / noteMs) },
    (_, index) => ({
      midi: firstMidi + degrees[index % degrees.length],
      startMs: index * noteMs,
      endMs: (index + 1) * noteMs,
      cents: random.drawUniform(-12, 12),
      levelDb: random.drawUniform(-32, -28),
    }),
  );
}

/** Mostly one held chord. The rest teach that a note ends: a change of chord, a rest or a scale. */
export function drawScore(random: Random): ScoreNote[] {
  const startMs = random.drawUniform(0, 500);
  const changeMs = random.drawUniform(1400, 2300);
  if (random.drawBoolean(0.04)) {
    return drawFastScale(random);
  }
  if (random.drawBoolean(0.7)) {
    return drawHeldNotes(random, startMs, Infinity);
  }
  const gapMs = random.drawItem([0, 0, 0, 300, 1000]);
  return [
    ...drawHeldNotes(random, startMs, changeMs),
    ...drawHeldNotes(random, changeMs + gapMs, Infinity),
  ];
}
