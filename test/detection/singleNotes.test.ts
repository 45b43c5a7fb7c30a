import { filterHighPass } from '../../scripts/calibration/examples/effects';
import { HARMONIC_PARTIAL_AMPLITUDES } from '../../dev/signals/synthesizeChord';
import {
  analyzeHeldSignal,
  analyzeSignal,
  createTones,
  getMaxErrorCents,
  getReadingsFrom,
  listNoteSets,
  synthesizeTones,
} from './analyzeSignal';

const OVERTONE_AMPLITUDES = HARMONIC_PARTIAL_AMPLITUDES.slice(1);

describe('a note with strong overtones has one bar in the right octave throughout', () => {
  test.each(['B♭2', 'F2', 'E3', 'A4'])(
    '%s with amplitudes 1/√n',
    async name => {
      const partialAmplitudes = HARMONIC_PARTIAL_AMPLITUDES.map(Math.sqrt);

      const readings = await analyzeSignal(
        synthesizeTones(createTones(name, { partialAmplitudes })),
      );

      expect(listNoteSets(readings)).toEqual(['', name]);
    },
  );

  test.each(['D3', 'G2', 'B♭3'])(
    '%s with its fundamental at -20 dB',
    async name => {
      const partialAmplitudes = [0.1, ...OVERTONE_AMPLITUDES];

      const readings = await analyzeSignal(
        synthesizeTones(createTones(name, { partialAmplitudes })),
      );

      expect(listNoteSets(readings)).toEqual(['', name]);
    },
  );

  test.each(['G3', 'C3', 'E♭4'])(
    '%s whose fundamental fades by 25 dB',
    async name => {
      const durationMs = 5000;
      const tones = [
        ...createTones(name, {
          partialAmplitudes: [1],
          levelDb: timeMs => -24 - (25 * timeMs) / durationMs,
        }),
        ...createTones(name, {
          partialAmplitudes: [0, ...OVERTONE_AMPLITUDES],
        }),
      ];

      const readings = await analyzeSignal(
        synthesizeTones(tones, { durationMs }),
      );

      expect(listNoteSets(readings)).toEqual(['', name]);
    },
  );
});

describe('at the ends of the range', () => {
  test.each([
    ['E1', 10],
    ['E1', -10],
    ['B♭1', 10],
    ['B♭1', -10],
    ['B1', 10],
    ['B1', -10],
    ['G1', 10],
    ['C7', 0],
    ['A6', -10],
  ])('%s at %d¢ is read within 2¢', async (name, cents) => {
    const tones = createTones(name, { cents });

    const readings = await analyzeHeldSignal(synthesizeTones(tones));

    expect(listNoteSets(readings)).toEqual([name]);
    expect(getMaxErrorCents(readings, tones[0].midi, cents)).toBeLessThan(2);
  });

  test.each(['B♭2', 'F2'])(
    '%s high-passed at 200 Hz is read within 2¢',
    async name => {
      const tones = createTones(name);

      const readings = await analyzeHeldSignal(
        filterHighPass(filterHighPass(synthesizeTones(tones), 200), 200),
      );

      expect(listNoteSets(readings)).toEqual([name]);
      expect(getMaxErrorCents(readings, tones[0].midi, 0)).toBeLessThan(2);
    },
  );
});

test.each([
  ['A4', 45],
  ['A4', -45],
  ['D3', 45],
  ['D3', -45],
  ['F5', 45],
  ['G2', -45],
])('%s at %d¢ has one bar with its own name', async (name, cents) => {
  const tones = createTones(name, { cents });

  const readings = await analyzeHeldSignal(synthesizeTones(tones));

  expect(listNoteSets(readings)).toEqual([name]);
  expect(getMaxErrorCents(readings, tones[0].midi, cents)).toBeLessThan(2);
});

test.each(['A4', 'D3'])(
  '%s takes the next name after it slides up a semitone',
  async name => {
    const tones = createTones(name, {
      cents: timeMs => Math.min(100, Math.max(0, (timeMs - 1000) / 20)),
    });

    const readings = await analyzeSignal(
      synthesizeTones(tones, { durationMs: 4500 }),
    );

    expect(Math.max(...readings.map(({ notes }) => notes.length))).toBe(1);
    expect(
      getMaxErrorCents(getReadingsFrom(readings, 4000), tones[0].midi + 1, 0),
    ).toBeLessThan(2);
  },
);

describe.each(['A3', 'D3', 'E4', 'C5'])(
  'a vowel on %s with ±50¢ vibrato at 5.5 Hz',
  name => {
    const tones = createTones(name, {
      partialAmplitudes: [0.6, 0.7, 1, 0.6, 0.5, 0.15, 0.06, 0.04, 0.05, 0.08],
      cents: timeMs => 50 * Math.sin((2 * Math.PI * 5.5 * timeMs) / 1000),
    });
    let readings;
    beforeAll(async () => {
      readings = await analyzeHeldSignal(
        synthesizeTones(tones, { durationMs: 4000 }),
      );
    });

    test('has one bar', () => {
      expect(listNoteSets(readings)).toEqual([name]);
    });

    test('reads within 5¢ of the centre', () => {
      expect(getMaxErrorCents(readings, tones[0].midi, 0)).toBeLessThan(5);
    });

    test('is not unstable', () => {
      expect(readings.filter(reading => reading.isUnstable)).toEqual([]);
    });
  },
);
