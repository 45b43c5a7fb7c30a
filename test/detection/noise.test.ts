import path from 'node:path';
import { readWavFile } from '../../dev/node/readWavFile';
import { createWhiteNoise, mixSignals } from '../../dev/signals/Signal';
import {
  createRoomNoise,
  setLevel,
} from '../../scripts/calibration/examples/effects';
import { createClaps } from '../../scripts/calibration/examples/noiseExamples';
import { Random } from '../../scripts/calibration/Random';
import {
  analyzeHeldSignal,
  analyzeSignal,
  createTones,
  listNoteSets,
  synthesizeTones,
} from './analyzeSignal';

const DURATION_MS = 4000;
const HUM_AMPLITUDES = {
  'a falling series': [1, 0.5, 0.33, 0.25, 0.2, 0.17, 0.14, 0.12, 0.11, 0.1],
  'odd harmonics': [1, 0, 0.6, 0, 0.3, 0, 0.2],
  'even harmonics': [0, 1, 0, 0.5, 0, 0.3, 0, 0.2],
};

function createHum(mainsHz, partialAmplitudes, levelDb) {
  return synthesizeTones([{ midi: 69, partialAmplitudes, levelDb }], {
    referenceHz: mainsHz,
    durationMs: DURATION_MS,
  });
}

describe.each([50, 60, 49.97, 60.03])('mains hum at %d Hz', mainsHz => {
  describe.each([-30, -55])('and %d dBFS', levelDb => {
    test.each(Object.keys(HUM_AMPLITUDES))(
      'with %s shows no bar',
      async kind => {
        const hum = createHum(mainsHz, HUM_AMPLITUDES[kind], levelDb);

        const readings = await analyzeSignal(
          mixSignals(hum, createWhiteNoise(DURATION_MS, -56)),
        );

        expect(listNoteSets(readings)).toEqual(['']);
      },
    );
  });

  test('adds no bar to a chord', async () => {
    const hum = createHum(mainsHz, HUM_AMPLITUDES['a falling series'], -32);
    const chord = synthesizeTones(createTones('B♭3 D4 F4'), {
      durationMs: DURATION_MS,
    });

    const readings = await analyzeHeldSignal(mixSignals(hum, chord));

    expect(listNoteSets(readings)).toEqual(['B♭3 D4 F4']);
  });
});

test.each([-20, -45, -70])(
  'room noise at %d dBFS shows no bar',
  async levelDb => {
    const noise = setLevel(
      createRoomNoise(10000, new Random(-levelDb)),
      levelDb,
    );

    expect(listNoteSets(await analyzeSignal(noise))).toEqual(['']);
  },
);

test.each([1, 2, 3])('claps with seed %d show no bar', async seed => {
  expect(
    listNoteSets(await analyzeSignal(createClaps(new Random(seed)))),
  ).toEqual(['']);
});

test.each(['speech-low.wav', 'speech-high.wav'])(
  '%s shows no bar',
  async fileName => {
    const speech = readWavFile(path.join(__dirname, 'fixtures', fileName));

    expect(listNoteSets(await analyzeSignal(speech))).toEqual(['']);
  },
);
