import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { spawnAnalyze } from '../../../dev/analyze/spawnAnalyze';
import { writeWavFile } from '../../../dev/node/writeWavFile';
import { parseTones } from '../../../dev/signals/parseTones';
import { createSilence } from '../../../dev/signals/Signal';
import { synthesizeChord } from '../../../dev/signals/synthesizeChord';

const directory = mkdtempSync(path.join(tmpdir(), 'purethird-analyze-'));

beforeAll(() => {
  const chord = synthesizeChord(parseTones('Bb3 D4 F4'), { durationMs: 3000 });
  writeWavFile(path.join(directory, 'chord.wav'), chord);
  writeWavFile(path.join(directory, 'long.wav'), createSilence(31_000));
  writeFileSync(path.join(directory, 'empty.wav'), '');
  writeFileSync(path.join(directory, 'text.wav'), 'These are not samples.');
});

afterAll(() => rmSync(directory, { recursive: true }));

function runAnalyze(...args: string[]) {
  return spawnAnalyze(directory, args);
}

function readJsonLines(...args: string[]) {
  const lines = runAnalyze('--json', ...args)
    .stdout.trim()
    .split('\n');
  return lines.map(line => JSON.parse(line));
}

test('prints a table of the held chords for a path relative to the caller', () => {
  expect(runAnalyze('chord.wav')).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(
      /0:03\.0 +B♭ Major +B♭3 0¢, D4 \+14¢, F4 −2¢/,
    ),
    stderr: '',
  });
});

test('prints one JSON reading for each 50 ms', () => {
  const readings = readJsonLines('chord.wav');

  expect(readings).toHaveLength(60);
  expect(readings.at(-1)).toMatchObject({
    filePath: 'chord.wav',
    timestamp: 3000,
    chordName: 'B♭ Major',
    rootMidi: 58,
    isUnstable: false,
    groupDriftCents: null,
  });
});

test('starts each file from a fresh state', () => {
  const readings = readJsonLines('chord.wav', 'chord.wav');

  expect(readings.slice(60)).toEqual(readings.slice(0, 60));
});

test('measures against the given reference pitch', () => {
  const { notes } = readJsonLines('--reference', '440', 'chord.wav').at(-1);

  expect(notes[0].centsFromEqual).toBeCloseTo(7.85, 0);
});

test.each([
  ['missing.wav', 'no such file or directory'],
  ['empty.wav', 'File is empty'],
  ['text.wav', 'Not a WAV file'],
])('fails on %s with one line that names the file', (fileName, reason) => {
  expect(runAnalyze(fileName)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: `analyze: ${fileName}: ${reason}\n`,
  });
});

test('continues with the next file after an error', () => {
  expect(runAnalyze('missing.wav', 'chord.wav')).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('B♭ Major'),
  });
});

test('shows progress on stderr for a long file', () => {
  expect(runAnalyze('long.wav').stderr).toContain('100% long.wav');
});
