import { concatenateSignals, createSilence } from '../../dev/signals/Signal';
import { HARMONIC_PARTIAL_AMPLITUDES } from '../../dev/signals/synthesizeChord';
import {
  analyzeHeldSignal,
  analyzeSignal,
  createTones,
  getMaxErrorCents,
  getReadingsFrom,
  listChordNames,
  listNoteSets,
  synthesizeTones,
} from './analyzeSignal';

/** Times spread over one hop of the detector. */
const CHANGE_TIMES_MS = [2000, 2080, 2210];

test.each(['A4', 'D3', 'F5'])(
  'a glide of 40¢ in 500 ms on %s is unstable',
  async name => {
    const getCents = timeMs =>
      -20 + 40 * Math.min(1, Math.max(0, (timeMs - 2000) / 500));

    const readings = await analyzeSignal(
      synthesizeTones(createTones(name, { cents: getCents }), {
        durationMs: 2700,
      }),
    );

    expect(readings.at(-1).isUnstable).toBe(true);
  },
);

test.each([
  [60, 125],
  [53, 167],
  [70, 200],
])(
  'a scale from MIDI note %d at %d ms a note is unstable',
  async (firstMidi, durationMs) => {
    const degrees = [0, 2, 4, 5, 7, 9, 11, 12, 11, 9, 7, 5, 4, 2];
    const notes = [...degrees, ...degrees].map(degree =>
      synthesizeTones(
        [
          {
            midi: firstMidi + degree,
            partialAmplitudes: HARMONIC_PARTIAL_AMPLITUDES,
          },
        ],
        { durationMs },
      ),
    );

    const readings = await analyzeHeldSignal(concatenateSignals(...notes));

    expect(
      readings
        .filter(reading => !reading.isUnstable)
        .map(reading => reading.timestamp),
    ).toEqual([]);
  },
);

test.each(['B♭3 D4 F4', 'C3 G3 E4'])(
  '%s has no dropout in a 30 s decrescendo of 20 dB',
  async notation => {
    const durationMs = 30000;
    const tones = createTones(notation, {
      levelDb: timeMs => -24 - (20 * timeMs) / durationMs,
    });

    const readings = await analyzeHeldSignal(
      synthesizeTones(tones, { durationMs }),
    );

    expect(listNoteSets(readings)).toEqual([notation]);
  },
);

describe.each(CHANGE_TIMES_MS)('at %d ms', changeMs => {
  test.each(['B♭3 D4 F4', 'D3 A3 F4'])(
    'a 200 ms gap in %s causes no dropout',
    async notation => {
      const chord = synthesizeTones(createTones(notation), {
        durationMs: changeMs,
      });

      const readings = await analyzeHeldSignal(
        concatenateSignals(chord, createSilence(200), chord),
      );

      expect(listNoteSets(readings)).toEqual([notation]);
    },
  );

  test.each([
    ['B♭3 F4', 'D4'],
    ['F3 C4', 'A3'],
  ])(
    'with %s held, %s moves by 14¢ and reads within 3¢ after 600 ms',
    async (heldNotation, name) => {
      const [third] = createTones(name, {
        cents: timeMs => (timeMs < changeMs ? 0 : -14),
      });

      const readings = await analyzeSignal(
        synthesizeTones([...createTones(heldNotation), third], {
          durationMs: 3500,
        }),
      );

      expect(
        getMaxErrorCents(
          getReadingsFrom(readings, changeMs + 550),
          third.midi,
          -14,
        ),
      ).toBeLessThan(3);
    },
  );

  test.each([
    ['B♭3 D4 F4', 'B♭3 E♭4 G4', 'E♭ Major'],
    ['C4 E4 G4', 'C4 E♭4 G4', 'Cm'],
    ['F3 A3 C4 E♭4', 'B♭2 F3 D4', 'B♭ Major'],
  ])(
    '%s changes to %s and is named within 1.2 s',
    async (firstNotation, secondNotation, expectedName) => {
      const signal = concatenateSignals(
        synthesizeTones(createTones(firstNotation), { durationMs: changeMs }),
        synthesizeTones(createTones(secondNotation), { durationMs: 2000 }),
      );

      const readings = await analyzeSignal(signal);

      expect(
        listChordNames(getReadingsFrom(readings, changeMs + 1150)),
      ).toEqual([expectedName]);
    },
  );

  test('all notes stop and the bars are gone within 1 s', async () => {
    const chord = synthesizeTones(createTones('B♭3 D4 F4'), {
      durationMs: changeMs,
    });

    const readings = await analyzeSignal(
      concatenateSignals(chord, createSilence(1500)),
    );

    expect(listNoteSets(getReadingsFrom(readings, changeMs))).toEqual([
      'B♭3 D4 F4',
      '',
    ]);
    expect(listNoteSets(getReadingsFrom(readings, changeMs + 950))).toEqual([
      '',
    ]);
  });
});
