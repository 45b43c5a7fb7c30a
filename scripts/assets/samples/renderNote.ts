import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Signal } from '../../../dev/signals/Signal';

const DEFAULT_SOUND_FONT_PATH =
  process.env.SOUND_FONT_PATH ?? '/usr/share/sounds/sf2/FluidR3_GM.sf2';
const RENDER_RATE_HZ = 44100;
const DEFAULT_VELOCITY = 84;
/** At one tick a beat and the default 120 beats a minute, this is 8 s. */
const DURATION_TICKS = 16;

/** A Standard MIDI File, format 0, that holds one note. */
function createMidiFile(midi: number, program: number, velocity: number): Buffer {
  const events = [
    ...[0, 0xc0, program], // Program change
    ...[0, 0x90, midi, velocity], // Note on
    ...[DURATION_TICKS, 0x80, midi, 0], // Note off
    ...[0, 0xff, 0x2f, 0], // End of track
  ];
  return Buffer.concat([
    Buffer.from('MThd'),
    Buffer.from([0, 0, 0, 6, 0, 0, 0, 1, 0, 1]),
    Buffer.from('MTrk'),
    Buffer.from([0, 0, 0, events.length, ...events]),
  ]);
}

/** Renders one held note of a General MIDI program, without reverb or chorus. */
export function renderNote(midi: number, program: number, {soundFontPath = DEFAULT_SOUND_FONT_PATH, velocity = DEFAULT_VELOCITY} = {}): Signal {
  const directory = mkdtempSync(path.join(tmpdir(), 'purethird-samples-'));
  const midiPath = path.join(directory, 'note.mid');
  const audioPath = path.join(directory, 'note.raw');
  try {
    writeFileSync(midiPath, createMidiFile(midi, program, velocity));
    execFileSync('fluidsynth', [
      '--no-shell',
      '--no-midi-in',
      '-o',
      'synth.dynamic-sample-loading=1',
      '--reverb=0',
      '--chorus=0',
      `--sample-rate=${RENDER_RATE_HZ}`,
      '--audio-file-type=raw',
      '--audio-file-format=float',
      `--fast-render=${audioPath}`,
      soundFontPath,
      midiPath,
    ]);
    const stereo = new Float32Array(new Uint8Array(readFileSync(audioPath)).buffer);
    const leftChannel = stereo.filter((_, sampleIndex) => sampleIndex % 2 === 0);
    return { samples: leftChannel, sampleRateHz: RENDER_RATE_HZ };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
