import { amplifySignal } from '../../dev/signals/Signal';
import { createRandom } from '../../dev/signals/createRandom';
import { formatHint } from '../../formatters/formatHint';
import { setLevel } from '../../scripts/calibration/examples/effects';
import {
  analyzeHeldSignal,
  analyzeSignal,
  createTones,
  getMaxErrorCents,
  listChordNames,
  listNoteSets,
  synthesizeTones,
} from './analyzeSignal';

describe('a player on the overtone of a lower note', () => {
  test.each([
    ['B♭2', 'B♭3', 15],
    ['F3', 'F4', 15],
    ['D3', 'D4', -15],
    ['A3', 'A4', 15],
  ])(
    '%s with %s at %d¢ has two bars, each within 3¢',
    async (lowName, highName, cents) => {
      const tones = [
        ...createTones(lowName),
        ...createTones(highName, { cents }),
      ];

      const readings = await analyzeHeldSignal(synthesizeTones(tones));

      expect(listNoteSets(readings)).toEqual([`${lowName} ${highName}`]);
      expect(getMaxErrorCents(readings, tones[0].midi, 0)).toBeLessThan(3);
      expect(getMaxErrorCents(readings, tones[1].midi, cents)).toBeLessThan(3);
    },
  );

  describe.each([
    ['B♭2', 'F4', 20],
    ['C3', 'G4', 20],
    ['E♭3', 'B♭4', -20],
    ['G2', 'D4', 20],
  ])('over %s, %s at %d¢ and -6 dB', (lowName, highName, cents) => {
    const tones = [
      ...createTones(lowName),
      ...createTones(highName, { cents, levelDb: -30 }),
    ];

    test('reads within 3¢', async () => {
      const readings = await analyzeHeldSignal(synthesizeTones(tones));

      expect(getMaxErrorCents(readings, tones[1].midi, cents)).toBeLessThan(3);
    });

    test('is never green', async () => {
      const readings = await analyzeSignal(synthesizeTones(tones));

      const offTargets = readings.flatMap(({ notes }) =>
        notes
          .filter(note => note.name === highName)
          .map(note => note.offTarget ?? Infinity),
      );
      expect(offTargets.length).toBeGreaterThan(0);
      expect(Math.min(...offTargets.map(Math.abs))).toBeGreaterThan(3.5);
    });
  });
});

describe.each([430, 450])('at A4 = %d', referenceHz => {
  test.each([
    ['B♭3 D4-13.7 F4+2', 'B♭3 D4 F4', 'B♭ Major'],
    ['D3 F3+15.6 A3+2', 'D3 F3 A3', 'Dm'],
    ['G4 B4-13.7 D5+2', 'G4 B4 D5', 'G Major'],
  ])(
    'the just triad %s has its name and one bar per note',
    async (notation, expectedNotes, expectedName) => {
      const readings = await analyzeHeldSignal(
        synthesizeTones(createTones(notation), { referenceHz }),
        { referenceHz },
      );

      expect(listNoteSets(readings)).toEqual([expectedNotes]);
      expect(listChordNames(readings)).toEqual([expectedName]);
    },
  );
});

describe.each(['B♭3 D4 F4', 'C3 E♭3 G3', 'F3 C4 E♭4 A4'])(
  'the chord %s',
  notation => {
    const signal = synthesizeTones(createTones(notation));

    test.each([-20, -62])(
      'has the same notes at %d dBFS in 16 bits',
      async levelDb => {
        const samples = setLevel(signal, levelDb).samples.map(
          sample => Math.round(sample * 32768) / 32768,
        );

        const readings = await analyzeHeldSignal({ ...signal, samples });

        expect(listNoteSets(readings)).toEqual([notation]);
      },
    );

    test('has the same notes when clipped', async () => {
      const readings = await analyzeHeldSignal(amplifySignal(signal, 18));

      expect(listNoteSets(readings)).toEqual([notation]);
    });

    test('is reported as clipping only when clipped', async () => {
      const clippedReadings = await analyzeHeldSignal(
        amplifySignal(signal, 18),
      );
      const cleanReadings = await analyzeHeldSignal(signal);

      expect(clippedReadings.every(reading => reading.isClipping)).toBe(true);
      expect(cleanReadings.some(reading => reading.isClipping)).toBe(false);
    });
  },
);

test.each([
  ['B♭3+12 D4-1.7 F4+14', 'Whole group sharp ≈ +12¢'],
  ['F3+12 A3-1.7 C4+14', 'Whole group sharp ≈ +12¢'],
  ['E♭4-12 G4-25.7 B♭4-10', 'Whole group flat ≈ −12¢'],
])('the pure triad %s shows "%s"', async (notation, expectedHint) => {
  const readings = await analyzeHeldSignal(
    synthesizeTones(createTones(notation)),
  );

  const hints = new Set(
    readings.map(reading => formatHint(reading, false, 'C')?.text),
  );
  expect([...hints]).toEqual([expectedHint]);
});

describe.each([
  ['B♭1 B♭2 F3 B♭3 D4 F4 B♭4 D5 F5 B♭5', 'B♭ Major'],
  ['B♭1+2 B♭2-3 F3+5 B♭3+4 D4-9 F4-2 B♭4+7 D5-16 F5+8 B♭5-5', 'B♭ Major'],
  ['E♭2 B♭2 E♭3 G3 B♭3 E♭4 G4 B♭4 E♭5 G5', 'E♭ Major'],
])('the ten-note voicing %s', (notation, expectedName) => {
  let readings;
  beforeAll(async () => {
    readings = await analyzeHeldSignal(
      synthesizeTones(createTones(notation, { levelDb: -30 })),
    );
  });

  test(`is named ${expectedName}`, () => {
    expect(listChordNames(readings)).toEqual([expectedName]);
  });

  test('has six bars', () => {
    expect([...new Set(readings.map(({ notes }) => notes.length))]).toEqual([
      6,
    ]);
  });
});

test.each([16000, 24000, 44100, 48000])(
  'input at %d Hz in random chunk sizes reads within 0.5¢ of 22,050 Hz',
  async sampleRateHz => {
    const tones = createTones('B♭3+4 D4-9 F4-6');
    const getRandom = createRandom(sampleRateHz);
    const getChunkLength = () => 1 + Math.floor(getRandom() * 4000);
    const expectedNotes = (await analyzeSignal(synthesizeTones(tones))).at(
      -1,
    ).notes;

    const readings = await analyzeHeldSignal(
      synthesizeTones(tones, { sampleRateHz }),
      { getChunkLength },
    );

    expect(listNoteSets(readings)).toEqual(['B♭3 D4 F4']);
    for (const { midi, centsFromEqual } of expectedNotes) {
      expect(getMaxErrorCents(readings, midi, centsFromEqual)).toBeLessThan(
        0.5,
      );
    }
  },
);
