import { execFileSync } from 'node:child_process';
import { SAMPLE_RATE_HZ } from '../../../analysis/modelGeometry';
import {
  getSampleCount,
  mixSignals,
  type Signal,
} from '../../../dev/signals/Signal';
import { synthesizeChord } from '../../../dev/signals/synthesizeChord';
import { DEFAULT_REFERENCE_HZ } from '../../../domain/Settings';
import type { Random } from '../Random';
import { SCORE_DURATION_MS } from './drawScore';
import {
  addReverberation,
  addRoomNoise,
  createRoomNoise,
  createSignal,
  setLevel,
  simulateMicrophone,
} from './effects';
import type { Example } from './Example';

/** This note sounds at the reference pitch, whatever that is set to. */
const A4_MIDI = 69;

const PHRASES = [
  'Good evening everyone.',
  'Can we go from bar nine, please?',
  'Listen down to the low brass.',
  'No, no, that is all too loud!',
  'Who has the third there?',
  'Only the oboe and the horns now.',
  'Well, I mean, we were nearly in tune.',
  'One more time, and then we will have a break.',
  'Are you all ready?',
  'Warm the sound, use more air, and hold it longer.',
];
const LANGUAGES = ['en', 'en-us', 'en-gb-scotland', 'de', 'fr', 'it'];
const VOICE_VARIANTS = [
  'm1',
  'm2',
  'm3',
  'm4',
  'm7',
  'f1',
  'f2',
  'f3',
  'f4',
  'f5',
];

/** eSpeak NG writes a 44-byte WAV header, then 16-bit mono samples at the model's rate. */
const WAV_HEADER_BYTE_COUNT = 44;

function createSpeech(random: Random): Signal {
  const wavBytes = execFileSync('espeak-ng', [
    '--stdout',
    `-v${random.drawItem(LANGUAGES)}+${random.drawItem(VOICE_VARIANTS)}`,
    `-p${random.drawInteger(20, 80)}`,
    `-s${random.drawInteger(125, 200)}`,
    random.shuffleItems(PHRASES).slice(0, 3).join(' '),
  ]);
  const pcm = new Int16Array(
    new Uint8Array(wavBytes.subarray(WAV_HEADER_BYTE_COUNT)).buffer,
  );
  const sampleCount = getSampleCount(SCORE_DURATION_MS, SAMPLE_RATE_HZ);
  return createSignal(
    Float32Array.from(pcm.subarray(0, sampleCount), value => value / 32768),
  );
}

export function createClaps(random: Random): Signal {
  const { samples, sampleRateHz } = createRoomNoise(SCORE_DURATION_MS, random);
  const period = getSampleCount(random.drawUniform(150, 700), sampleRateHz);
  const decayLength = getSampleCount(random.drawUniform(5, 30), sampleRateHz);
  return createSignal(
    samples.map(
      (value, index) => value * Math.exp(-(index % period) / decayLength),
    ),
  );
}

export function createHum(random: Random): Signal {
  const mainsHz = random.drawItem([50, 60]) + random.drawUniform(-0.04, 0.04);
  const partialAmplitudes = Array.from(
    { length: 12 },
    (_, index) => random.drawUniform(0.1, 1) / (index + 1) ** 0.7,
  );
  const hum = synthesizeChord([{ midi: A4_MIDI, partialAmplitudes }], {
    referenceHz: mainsHz,
    durationMs: SCORE_DURATION_MS,
  });
  const noise = createRoomNoise(SCORE_DURATION_MS, random);
  return mixSignals(
    setLevel(hum, -30),
    setLevel(noise, random.drawUniform(-70, -25)),
  );
}

/** Sound that holds no note. */
export function createNoiseExample(random: Random): Example {
  const createSource = random.drawItem([
    ...Array(8).fill(createSpeech),
    createHum,
    createClaps,
  ]);
  let signal = createSource(random);
  if (random.drawBoolean(0.8)) {
    signal = addRoomNoise(addReverberation(signal, random), random);
  }
  return {
    signal: simulateMicrophone(signal, random),
    referenceHz: DEFAULT_REFERENCE_HZ,
    notes: [],
    sourceFiles: [],
  };
}
