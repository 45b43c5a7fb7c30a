import {
  createSilence,
  getSampleCount,
  mixSignals,
  type Signal,
} from '../../../dev/signals/Signal';
import { DEFAULT_REFERENCE_HZ } from '../../../domain/Settings';
import type { Random } from '../Random';
import {
  drawScore,
  SCORE_DURATION_MS,
  type PlayedNote,
  type ScoreNote,
} from './drawScore';
import {
  addReverberation,
  addRoomNoise,
  clipSignal,
  setLevel,
  simulateMicrophone,
} from './effects';
import type { Example } from './Example';
import { createHum } from './noiseExamples';
import { playSoundFontNote } from './soundFontNotes';
import { playSyntheticNote, type Timbre } from './syntheticNotes';

const FADE_MS = 15;
/** The middle of the 400 ms that a label covers. */
const LABEL_CENTER_MS = 200;
const CLIPPING_PROBABILITY = 0.12;
const HUM_PROBABILITY = 0.06;

function mixScore(score: (ScoreNote & PlayedNote)[]): Signal {
  const mix = createSilence(SCORE_DURATION_MS);
  const fadeLength = getSampleCount(FADE_MS, mix.sampleRateHz);
  for (const note of score) {
    const { samples } = setLevel(note.signal, note.levelDb);
    const startIndex = getSampleCount(note.startMs, mix.sampleRateHz);
    const endIndex = getSampleCount(note.endMs, mix.sampleRateHz);
    for (
      let index = startIndex;
      index < Math.min(endIndex, mix.samples.length);
      index++
    ) {
      const gain = Math.min(
        1,
        (index - startIndex) / fadeLength,
        (endIndex - index) / fadeLength,
      );
      mix.samples[index] += gain * samples[index - startIndex];
    }
  }
  return mix;
}

function createScoreExample(
  random: Random,
  playNote: (note: ScoreNote) => PlayedNote,
  roomProbability: number,
): Example {
  const score = drawScore(random).map(note => ({ ...note, ...playNote(note) }));
  let signal = mixScore(score);
  if (random.drawBoolean(roomProbability)) {
    signal = addRoomNoise(addReverberation(signal, random), random);
  }
  if (random.drawBoolean(HUM_PROBABILITY)) {
    signal = mixSignals(
      setLevel(signal, -24),
      setLevel(createHum(random), random.drawUniform(-50, -30)),
    );
  }
  if (random.drawBoolean(CLIPPING_PROBABILITY)) {
    signal = clipSignal(signal, random);
  } else if (random.drawBoolean(0.7)) {
    signal = simulateMicrophone(signal, random);
  }
  const notes = score.map(({ midi, startMs, endMs, getCenterCents }) => ({
    midi,
    startMs,
    endMs,
    getMeanCents:
      getCenterCents &&
      ((timeMs: number) => getCenterCents(timeMs - startMs - LABEL_CENTER_MS)),
  }));
  return { signal, referenceHz: DEFAULT_REFERENCE_HZ, notes, sourceFiles: [] };
}

export function createSoundFontExample(random: Random): Example {
  return createScoreExample(
    random,
    note => ({ signal: playSoundFontNote(note, random) }),
    0.9,
  );
}

/** Tone generators and electronic drones, and timbres that the sound fonts lack. */
export function createSyntheticExample(random: Random): Example {
  const timbre = random.drawItem<Timbre>([
    'sine',
    'regular',
    'regular',
    'irregular',
    'vowel',
  ]);
  return createScoreExample(
    random,
    note => playSyntheticNote(note, timbre, random),
    0.35,
  );
}
