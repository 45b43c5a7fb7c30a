import {
  getToneFrequencyHz,
  synthesizeChord,
} from '../../../dev/signals/synthesizeChord';
import { DEFAULT_REFERENCE_HZ } from '../../../domain/Settings';
import type { Random } from '../Random';
import {
  SCORE_DURATION_MS,
  type PlayedNote,
  type ScoreNote,
} from './drawScore';

export type Timbre = 'sine' | 'regular' | 'irregular' | 'vowel';

/** The first two formants of a, e, i, o and u. */
const VOWEL_FORMANTS_HZ = [
  [730, 1090],
  [530, 1840],
  [300, 2250],
  [500, 850],
  [320, 800],
];
const THIRD_FORMANT_HZ = 2700;
const FORMANT_BANDWIDTH_HZ = 120;

function getResonanceGain(frequencyHz: number, formantHz: number): number {
  const ratio = frequencyHz / formantHz;
  return (
    1 / Math.hypot(1 - ratio ** 2, (ratio * FORMANT_BANDWIDTH_HZ) / formantHz)
  );
}

function drawPartialAmplitudes(
  midi: number,
  timbre: Timbre,
  random: Random,
): number[] {
  if (timbre === 'sine') {
    return [1];
  }
  const fundamentalHz = getToneFrequencyHz(midi, 0, DEFAULT_REFERENCE_HZ);
  const formantsHz =
    timbre === 'vowel'
      ? [...random.drawItem(VOWEL_FORMANTS_HZ), THIRD_FORMANT_HZ]
      : [];
  const slope =
    timbre === 'vowel'
      ? 1.3
      : random.drawItem([0.5, 1, 1, 1, random.drawUniform(0.4, 2.2)]);
  const maxRippleDb = timbre === 'irregular' ? random.drawUniform(2, 8) : 0;
  const partialCount = random.drawItem([10, 10, random.drawInteger(5, 18)]);
  return Array.from({ length: partialCount }, (_, index) => {
    const harmonic = index + 1;
    const rippleGain =
      10 ** (random.drawUniform(-maxRippleDb, maxRippleDb) / 20);
    return formantsHz.reduce(
      (gain, formantHz) =>
        gain * getResonanceGain(harmonic * fundamentalHz, formantHz),
      rippleGain / harmonic ** slope,
    );
  });
}

/** Synthesises a note that may have vibrato, a slow wander in pitch, or a weak or fading fundamental. */
export function playSyntheticNote(
  { midi, cents }: ScoreNote,
  timbre: Timbre,
  random: Random,
): PlayedNote {
  const hasVibrato = random.drawBoolean(timbre === 'vowel' ? 0.7 : 0.1);
  const vibratoCents = hasVibrato ? random.drawUniform(8, 65) : 0;
  const vibratoHz = random.drawUniform(4.5, 6.8);
  const wanderCents = random.drawBoolean(0.2)
    ? random.drawUniform(0, 48 - Math.abs(cents)) / 2
    : 0;
  const wanderHz = random.drawUniform(0.2, 1.2);
  const getCenterCents = (timeMs: number): number =>
    cents + wanderCents * Math.sin((2 * Math.PI * wanderHz * timeMs) / 1000);
  const getCents = (timeMs: number): number =>
    getCenterCents(timeMs) +
    vibratoCents * Math.sin((2 * Math.PI * vibratoHz * timeMs) / 1000);

  const [fundamental, ...overtones] = drawPartialAmplitudes(
    midi,
    timbre,
    random,
  );
  const hasWeakFundamental =
    timbre !== 'sine' && midi < 72 && random.drawBoolean(0.12);
  const startDb = hasWeakFundamental ? random.drawUniform(-28, 0) : 0;
  const endDb = hasWeakFundamental ? random.drawUniform(-28, -10) : 0;
  const signal = synthesizeChord(
    [
      {
        midi,
        cents: getCents,
        partialAmplitudes: [fundamental],
        levelDb: timeMs =>
          startDb + ((endDb - startDb) * timeMs) / SCORE_DURATION_MS,
      },
      {
        midi,
        cents: getCents,
        partialAmplitudes: [0, ...overtones],
        levelDb: 0,
      },
    ],
    { durationMs: SCORE_DURATION_MS, seed: random.drawInteger(1, 1e9) },
  );
  return { signal, getCenterCents };
}
