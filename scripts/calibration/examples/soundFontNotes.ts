import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {
  getSampleCount,
  mixSignals,
  type Signal,
} from '../../../dev/signals/Signal';
import { DEFAULT_REFERENCE_HZ } from '../../../domain/Settings';
import { getEqualFrequencyHz } from '../../../music/temperament';
import { renderNote } from '../../assets/samples/renderNote';
import type { Random } from '../Random';
import type { ScoreNote } from './drawScore';
import {
  createSignal,
  filterHighPass,
  setLevel,
  transposeSignal,
} from './effects';

/** Debian's fluid-soundfont-gm, timgm6mb-soundfont and musescore-general-soundfont-small. */
export const SOUND_FONT_PATHS = [
  '/usr/share/sounds/sf2/FluidR3_GM.sf2',
  '/usr/share/sounds/sf2/TimGM6mb.sf2',
  '/usr/share/sounds/sf3/MuseScore_General_Lite.sf3',
];

const CACHE_DIRECTORY = path.resolve(
  __dirname,
  '../../../build/sound-font-notes',
);

/** Notes are rendered this far apart and resampled to the pitches between. */
const RENDER_INTERVAL_SEMITONES = 4;
/** Outlasts a score even when transposed upwards. */
const CACHED_DURATION_MS = 4500;

const SECTION_SPREAD_CENTS = 6;
const MAX_WEAK_FUNDAMENTAL_MIDI = 62;

/** General MIDI program, lowest note and highest note. */
const INSTRUMENTS = {
  violin: [40, 55, 98],
  viola: [41, 48, 79],
  cello: [42, 36, 69],
  doubleBass: [43, 28, 55],
  stringSection: [48, 36, 88],
  choirAah: [52, 41, 81],
  choirOoh: [53, 43, 79],
  trumpet: [56, 54, 84],
  trombone: [57, 38, 70],
  tuba: [58, 28, 57],
  horn: [60, 43, 76],
  altoSaxophone: [65, 49, 80],
  tenorSaxophone: [66, 44, 75],
  baritoneSaxophone: [67, 36, 66],
  oboe: [68, 58, 89],
  englishHorn: [69, 52, 79],
  bassoon: [70, 34, 69],
  clarinet: [71, 50, 88],
  piccolo: [72, 76, 98],
  flute: [73, 60, 94],
};

function readRenderedNote(
  soundFontPath: string,
  program: number,
  midi: number,
): Signal {
  const filePath = path.join(
    CACHE_DIRECTORY,
    `${path.basename(soundFontPath)}-${program}-${midi}.f32`,
  );
  if (!existsSync(filePath)) {
    const note = renderNote(midi, program, { soundFontPath });
    const { samples, sampleRateHz } = transposeSignal(note, 0);
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    // Renaming is atomic, so a parallel process never reads half a file.
    const temporaryPath = `${filePath}.${process.pid}`;
    writeFileSync(
      temporaryPath,
      samples.subarray(0, getSampleCount(CACHED_DURATION_MS, sampleRateHz)),
    );
    renameSync(temporaryPath, filePath);
  }
  return createSignal(
    new Float32Array(new Uint8Array(readFileSync(filePath)).buffer),
  );
}

/**
 * Plays a note on a random instrument that has it in its range. Some notes are
 * a section of players a few cents apart, and some have a weak fundamental, as
 * small string instruments and double reeds do.
 */
export function playSoundFontNote(
  { midi, cents }: ScoreNote,
  random: Random,
): Signal {
  const [program] = random.drawItem(
    Object.values(INSTRUMENTS).filter(
      ([, lowestMidi, highestMidi]) =>
        midi >= lowestMidi && midi <= highestMidi,
    ),
  );
  const renderedMidi =
    RENDER_INTERVAL_SEMITONES * Math.round(midi / RENDER_INTERVAL_SEMITONES);
  const playerCount = random.drawItem([1, 1, 1, 1, 1, 2, 3]);
  const spreadCents = playerCount > 1 ? SECTION_SPREAD_CENTS : 0;
  const section = mixSignals(
    ...random
      .shuffleItems(SOUND_FONT_PATHS)
      .slice(0, playerCount)
      .map(soundFontPath => {
        const note = readRenderedNote(soundFontPath, program, renderedMidi);
        const playerCents =
          cents + random.drawUniform(-spreadCents, spreadCents);
        return setLevel(
          transposeSignal(note, midi - renderedMidi + playerCents / 100),
          -30,
        );
      }),
  );
  if (midi > MAX_WEAK_FUNDAMENTAL_MIDI || random.drawBoolean(0.75)) {
    return section;
  }
  const cutoffHz =
    random.drawUniform(1.5, 4) *
    getEqualFrequencyHz(midi, DEFAULT_REFERENCE_HZ);
  return filterHighPass(
    filterHighPass(filterHighPass(section, cutoffHz), cutoffHz),
    cutoffHz,
  );
}
