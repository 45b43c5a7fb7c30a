import { UnavailableNoteDetector } from '../../../dev/fakes/UnavailableNoteDetector';
import { analyzeAudio } from '../../../dev/node/analyzeAudio';
import { NodeNoteDetector } from '../../../dev/node/NodeNoteDetector';
import { parseTones } from '../../../dev/signals/parseTones';
import { synthesizeChord } from '../../../dev/signals/synthesizeChord';
import { DEFAULT_SETTINGS } from '../../../domain/Settings';

async function collectReadings(signals, detector = new NodeNoteDetector()) {
  const readings = [];
  for await (const reading of analyzeAudio(
    signals,
    detector,
    DEFAULT_SETTINGS,
  )) {
    readings.push(reading);
  }
  return readings;
}

function createChord(sampleRateHz = 22050) {
  return synthesizeChord(parseTones('Bb3 D4-14 F4+9'), {
    durationMs: 2500,
    sampleRateHz,
  });
}

test.each([8000, 44100, 96000])(
  'reads the played pitches at %i Hz',
  async sampleRateHz => {
    const readings = await collectReadings([createChord(sampleRateHz)]);

    expect(readings.at(-1).notes).toMatchObject([
      { name: 'B♭3', centsFromEqual: expect.closeTo(0, 0) },
      { name: 'D4', centsFromEqual: expect.closeTo(-14, 0) },
      { name: 'F4', centsFromEqual: expect.closeTo(9, 0) },
    ]);
  },
);

test('gives the same readings however the audio is split', async () => {
  const chord = createChord();
  const pieces = [
    { ...chord, samples: chord.samples.subarray(0, 12345) },
    { ...chord, samples: chord.samples.subarray(12345) },
  ];

  expect(await collectReadings(pieces)).toEqual(await collectReadings([chord]));
});

test('rejects if the detector is unavailable', async () => {
  await expect(
    collectReadings([createChord()], new UnavailableNoteDetector()),
  ).rejects.toThrow('detector is unavailable');
});
