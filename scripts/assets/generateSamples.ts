/**
 * Renders dev/samples/*.wav. Needs FluidSynth on the PATH and the FluidR3 GM
 * sound font, at SOUND_FONT_PATH if it is not where Debian installs it.
 */
import path from 'node:path';
import { writeWavFile } from '../../dev/node/writeWavFile';
import { SAMPLE_CHORDS, type SampleChord } from '../../dev/samples/sampleChords';
import { parseTones } from '../../dev/signals/parseTones';
import { amplifySignal, mixSignals, type Signal } from '../../dev/signals/Signal';
import { getToneFrequencyHz } from '../../dev/signals/synthesizeChord';
import { DEFAULT_REFERENCE_HZ } from '../../domain/Settings';
import { createTunedLoop } from './samples/createTunedLoop';
import { renderNote } from './samples/renderNote';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../dev/samples');
/** RMS level of each note in dBFS. Six notes at this level do not clip. */
const NOTE_LEVEL_DB = -30;

function normalizeLevel(signal: Signal): Signal {
  const { samples } = signal;
  const power = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return amplifySignal(signal, NOTE_LEVEL_DB - 10 * Math.log10(power));
}

function renderChord({ tones, programs }: SampleChord): Signal {
  const loops = parseTones(tones).map(({ midi, cents }, toneIndex) =>
    createTunedLoop(
      renderNote(midi, programs[toneIndex]),
      getToneFrequencyHz(midi, cents, DEFAULT_REFERENCE_HZ),
    ),
  );
  return mixSignals(...loops.map(normalizeLevel));
}

for (const chord of SAMPLE_CHORDS) {
  const filePath = path.join(OUTPUT_DIRECTORY, `${chord.id}.wav`);
  writeWavFile(filePath, renderChord(chord));
  console.log(path.relative(process.cwd(), filePath));
}
