import path from 'node:path';
import { readWavFile } from '../../../dev/node/readWavFile';
import { getSampleCount, mixSignals } from '../../../dev/signals/Signal';
import { DEFAULT_REFERENCE_HZ } from '../../../domain/Settings';
import { getIntervalCents } from '../../../music/temperament';
import type { Clip } from '../../evaluation/readManifest';
import {
  getExpectedCents,
  LABEL_INTERVAL_MS,
} from '../../evaluation/scoreClip';
import type { Random } from '../Random';
import {
  addRoomModes,
  createSignal,
  setLevel,
  simulateMicrophone,
  transposeSignal,
} from './effects';
import type { Example } from './Example';

export interface Corpus {
  directory: string;
  clips: Clip[];
}

/** Beyond this, resampling makes an instrument sound like another. */
const MAX_TRANSPOSITION_SEMITONES = 4;
const MAX_DETUNING_CENTS = 12;
/** Parts enter up to 80 ms after a clip's onset. */
const MEAN_ENTRY_DELAY_MS = 40;

/** The intervals at which an upper note's partials coincide with a lower note's, and the fifth. */
const DOUBLING_INTERVALS = [7, 12, 12, 12, 19, 19, 24, 28];

function transposeClip(
  corpus: Corpus,
  clip: Clip,
  semitones: number,
  random: Random,
): Example {
  const detuningCents = random.drawUniform(
    -MAX_DETUNING_CENTS,
    MAX_DETUNING_CENTS,
  );
  const shiftSemitones =
    semitones +
    detuningCents / 100 +
    getIntervalCents(DEFAULT_REFERENCE_HZ, clip.referenceHz) / 100;
  const { samples, sampleRateHz } = transposeSignal(
    readWavFile(path.resolve(corpus.directory, clip.file)),
    shiftSemitones,
  );
  // Otherwise every onset would fall at the same point between two detector windows.
  const skippedMs = random.drawUniform(0, 250);
  const speed = 2 ** (shiftSemitones / 12);
  const startMs = (clip.onsetMs + MEAN_ENTRY_DELAY_MS) / speed - skippedMs;
  return {
    signal: createSignal(
      samples.subarray(getSampleCount(skippedMs, sampleRateHz)),
    ),
    referenceHz: DEFAULT_REFERENCE_HZ,
    notes: clip.notes.map(note => ({
      midi: note.midi + semitones,
      startMs,
      endMs: Infinity,
      getMeanCents: timeMs => {
        const cents = getExpectedCents(
          note,
          (timeMs + skippedMs) * speed + LABEL_INTERVAL_MS / 2,
        );
        return cents === null ? null : cents + detuningCents;
      },
    })),
    sourceFiles: [clip.file],
  };
}

function drawTransposition(random: Random): number {
  return random.drawInteger(
    -MAX_TRANSPOSITION_SEMITONES,
    MAX_TRANSPOSITION_SEMITONES,
  );
}

/** A corpus clip at another pitch and level, in another room, through another microphone. */
export function createCorpusVariant(random: Random, corpus: Corpus): Example {
  const clip = random.drawItem(corpus.clips);
  const example = transposeClip(
    corpus,
    clip,
    drawTransposition(random),
    random,
  );
  const signal = addRoomModes(example.signal, random);
  return { ...example, signal: simulateMicrophone(signal, random) };
}

/**
 * Two corpus clips, transposed so that a note of one lies on an overtone of a note of the other.
 *
 * @param maxAddedNoteCount Limits the size of the second clip.
 */
export function createCorpusDoubling(
  random: Random,
  corpus: Corpus,
  maxAddedNoteCount: number = 1,
): Example {
  const baseClip = random.drawItem(
    corpus.clips.filter(({ notes }) => notes.length > 0 && notes.length <= 4),
  );
  const base = transposeClip(
    corpus,
    baseClip,
    drawTransposition(random),
    random,
  );
  const midi =
    random.drawItem(base.notes).midi +
    random.drawItem(DOUBLING_INTERVALS) * random.drawItem([1, 1, -1]);
  const addedClips = corpus.clips.filter(
    ({ notes }) =>
      notes.length > 0 &&
      notes.length <= maxAddedNoteCount &&
      Math.abs(notes[0].midi - midi) <= MAX_TRANSPOSITION_SEMITONES,
  );
  if (addedClips.length === 0) {
    return base;
  }
  const addedClip = random.drawItem(addedClips);
  const added = transposeClip(
    corpus,
    addedClip,
    midi - addedClip.notes[0].midi,
    random,
  );
  const { samples } = mixSignals(
    setLevel(
      addRoomModes(base.signal, random),
      -30 + 10 * Math.log10(base.notes.length),
    ),
    setLevel(
      addRoomModes(added.signal, random),
      random.drawUniform(-36, -24) + 10 * Math.log10(added.notes.length),
    ),
  );
  const sampleCount = Math.min(
    base.signal.samples.length,
    added.signal.samples.length,
  );
  return {
    signal: simulateMicrophone(
      createSignal(samples.subarray(0, sampleCount)),
      random,
    ),
    referenceHz: DEFAULT_REFERENCE_HZ,
    notes: [...base.notes, ...added.notes],
    sourceFiles: [baseClip.file, addedClip.file],
  };
}
