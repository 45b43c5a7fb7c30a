import { parseTones } from '../../dev/signals/parseTones';
import {
  concatenateSignals,
  createSilence,
  createWhiteNoise,
  mixSignals,
} from '../../dev/signals/Signal';
import {
  HARMONIC_PARTIAL_AMPLITUDES,
  synthesizeChord,
} from '../../dev/signals/synthesizeChord';
import { createRecording } from '../../scripts/hermes/createRecording';
import { HermesVm } from '../../scripts/hermes/HermesVm';
import { replayRecording } from '../../scripts/hermes/Recording';

/** The engines' Math functions may differ in the last bits. */
const DECIMAL_PLACE_COUNT = 3;

function createChordChange(sampleRateHz: number) {
  const createChord = (notation: string) =>
    synthesizeChord(
      parseTones(notation, { partialAmplitudes: HARMONIC_PARTIAL_AMPLITUDES }),
      { durationMs: 2500, sampleRateHz },
    );
  return mixSignals(
    concatenateSignals(
      createChord('Bb3 D4 F4'),
      createChord('C4 Eb4+16 G4+2 Bb4-4'),
      createSilence(1500, sampleRateHz),
    ),
    createWhiteNoise(5000, -60, { sampleRateHz }),
  );
}

/** Copies a value as JSON, with each number replaced by a matcher that allows for rounding. */
function createApproximateMatcher(value: unknown) {
  return JSON.parse(JSON.stringify(value), (_key, item) =>
    typeof item === 'number' ? expect.closeTo(item, DECIMAL_PLACE_COUNT) : item,
  );
}

let vm: HermesVm;

beforeAll(() => {
  vm = new HermesVm();
});

describe.each([22050, 48000])('with input at %i Hz', sampleRateHz => {
  let hermesReplay;
  let nodeReplay;

  beforeAll(async () => {
    const recording = await createRecording(createChordChange(sampleRateHz));
    hermesReplay = vm.runTask('replayRecording', recording);
    nodeReplay = await replayRecording(recording);
  });

  test('Hermes names both chords', () => {
    const chordNames = hermesReplay.readings.map(reading => reading.chordName);

    expect(chordNames).toEqual(expect.arrayContaining(['B♭ Major', 'Cm7']));
  });

  test('Hermes gives the same reading as Node for every frame', () => {
    expect(hermesReplay.readings).toEqual(
      createApproximateMatcher(nodeReplay.readings),
    );
  });

  test('Hermes keeps the last chord after the notes stop', () => {
    expect(hermesReplay.lastStableReading.chordName).toBe('Cm7');
  });

  test('Hermes draws the same spectrum as Node', () => {
    expect(hermesReplay.spectrumPaths.join('')).not.toBe('');
    expect(hermesReplay.spectrumPaths).toEqual(nodeReplay.spectrumPaths);
  });
});
