import type { AnalysisFrame } from '../../analysis/AnalysisFrame';
import { NodeNoteDetector } from '../../dev/node/NodeNoteDetector';
import { parseTones } from '../../dev/signals/parseTones';
import type { Signal } from '../../dev/signals/Signal';
import {
  HARMONIC_PARTIAL_AMPLITUDES,
  synthesizeChord,
  type SynthesisOptions,
  type Tone,
} from '../../dev/signals/synthesizeChord';
import { DEFAULT_SETTINGS } from '../../domain/Settings';
import { createChordReading } from '../../services/createChordReading';
import { TunerController } from '../../services/TunerController';

/** By now every bar of a held chord is shown and its needle has settled. */
const SETTLED_MS = 1500;

const noteDetector = new NodeNoteDetector();

/** Parses notes such as "Bb2 F4+20" into tones with ten harmonics of amplitude 1/n. */
export function createTones(notation: string, properties: Partial<Tone> = {}) {
  return parseTones(notation).map(tone => ({
    ...tone,
    partialAmplitudes: HARMONIC_PARTIAL_AMPLITUDES,
    ...properties,
  }));
}

export function synthesizeTones(
  tones: Tone[],
  options: Partial<SynthesisOptions> = {},
) {
  return synthesizeChord(tones, { durationMs: 3000, ...options });
}

/** Runs a signal through the controller and the real model, and returns a reading for each 50 ms. */
export async function analyzeSignal(
  { samples, sampleRateHz }: Signal,
  {
    referenceHz = 442,
    sensitivity = DEFAULT_SETTINGS.sensitivity,
    getChunkLength = () => 512,
  } = {},
) {
  const frames: AnalysisFrame[] = [];
  const controller = new TunerController(noteDetector, {
    onFrame: frame => frames.push(frame),
    onDetectorStatusChange: status => expect(status).toBe('ready'),
  });
  controller.setOptions({ referenceHz, sensitivity });
  await controller.loadDetector();
  for (let offset = 0; offset < samples.length;) {
    const chunk = samples.subarray(offset, offset + getChunkLength());
    offset += chunk.length;
    controller.processSamples(chunk, sampleRateHz);
    await controller.waitForDetector();
  }
  return frames.map(frame => ({
    ...createChordReading(frame, {
      referenceHz,
      seventhTarget: 'pythagorean',
      lockedRootPitchClass: null,
    }),
    isClipping: frame.isClipping,
  }));
}

export type Readings = Awaited<ReturnType<typeof analyzeSignal>>;

export function getReadingsFrom(readings: Readings, startMs: number) {
  return readings.filter(reading => reading.timestamp >= startMs);
}

export async function analyzeHeldSignal(
  ...parameters: Parameters<typeof analyzeSignal>
) {
  return getReadingsFrom(await analyzeSignal(...parameters), SETTLED_MS);
}

/** Returns each different set of bars, such as "B♭2 F4", in order of appearance. */
export function listNoteSets(readings: Readings) {
  return [
    ...new Set(
      readings.map(({ notes }) => notes.map(note => note.name).join(' ')),
    ),
  ];
}

export function listChordNames(readings: Readings) {
  return [...new Set(readings.map(reading => reading.chordName))];
}

/** Returns the largest error of one note over the readings. It is Infinity if the note is ever missing. */
export function getMaxErrorCents(
  readings: Readings,
  midi: number,
  expectedCents: number,
) {
  return Math.max(
    ...readings.map(({ notes }) => {
      const cents = notes.find(note => note.midi === midi)?.centsFromEqual;
      return Math.abs((cents ?? Infinity) - expectedCents);
    }),
  );
}
