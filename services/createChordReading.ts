import type { AnalysisFrame, TrackedNote } from '../analysis/AnalysisFrame';
import type { ChordReading, DetectedNote } from '../domain/ChordReading';
import type { Settings } from '../domain/Settings';
import { formatChordName } from '../formatters/formatChordName';
import {
  CANONICAL_NOTATION,
  formatNoteName,
} from '../formatters/formatNoteName';
import { listPitchClasses, recognizeChord, type Chord } from '../music/chords';
import { getGroupDriftCents } from '../music/groupDeviation';
import { getJustTargetCents } from '../music/justIntonation';
import { getRole } from '../music/roles';
import {
  getEqualFrequencyHz,
  getIntervalCents,
  getNearestMidi,
  getPitchClass,
} from '../music/temperament';

export type ReadingFrame = Pick<
  AnalysisFrame,
  'timestampMs' | 'referenceHz' | 'notes' | 'activeMidis' | 'isUnstable'
>;

export interface ReadingOptions extends Pick<
  Settings,
  'referenceHz' | 'seventhTarget'
> {
  lockedRootPitchClass: number | null;
}

/**
 * Gives each note the MIDI number that is nearest at referenceHz. A note without
 * a measured frequency is taken to be at its nominal one. Of two notes that get
 * the same number, the lower is kept.
 */
function reassignMidis(frame: ReadingFrame, referenceHz: number): ReadingFrame {
  function getReassignedMidi(midi: number): number {
    const frequencyHz =
      frame.notes.find(note => note.midi === midi)?.freqHz ??
      getEqualFrequencyHz(midi, frame.referenceHz);
    return getNearestMidi(frequencyHz, referenceHz);
  }
  const notes = frame.notes
    .map(note => ({ ...note, midi: getReassignedMidi(note.midi) }))
    .sort((left, right) => left.midi - right.midi)
    .filter((note, index, sorted) => note.midi !== sorted[index - 1]?.midi);
  const activeMidis = frame.activeMidis
    .map(getReassignedMidi)
    .sort((left, right) => left - right);
  return { ...frame, referenceHz, notes, activeMidis };
}

function createDetectedNote(
  { midi, freqHz, confidence, stableMs }: TrackedNote,
  chord: Chord,
  { referenceHz, seventhTarget }: ReadingOptions,
): DetectedNote {
  const semitones = getPitchClass(midi - (chord.rootPitchClass ?? midi));
  const targetCents = getJustTargetCents(semitones, seventhTarget);
  const centsFromEqual =
    freqHz === null
      ? null
      : getIntervalCents(freqHz, getEqualFrequencyHz(midi, referenceHz));
  return {
    midi,
    name: formatNoteName(midi, CANONICAL_NOTATION),
    freqHz,
    centsFromEqual,
    role: getRole(semitones, chord.chordQuality),
    targetCents,
    offTarget: centsFromEqual === null ? null : centsFromEqual - targetCents,
    confidence,
    stableMs,
  };
}

/**
 * Applies music theory to a frame. The chord is named from every active note,
 * including those beyond the six shown. options.referenceHz may differ from the
 * frame's, as when the setting changes while a reading is paused.
 */
export function createChordReading(
  frame: ReadingFrame,
  options: ReadingOptions,
): ChordReading {
  const { referenceHz, lockedRootPitchClass } = options;
  const { notes: trackedNotes, activeMidis } =
    frame.referenceHz === referenceHz
      ? frame
      : reassignMidis(frame, referenceHz);
  const pitchClasses = listPitchClasses(activeMidis);
  const chord = recognizeChord(pitchClasses, lockedRootPitchClass);
  const { rootPitchClass, chordQuality } = chord;
  const notes = trackedNotes.map(note =>
    createDetectedNote(note, chord, options),
  );
  return {
    timestamp: frame.timestampMs,
    referenceHz,
    chordName:
      chordQuality === null ? null : formatChordName(chord, CANONICAL_NOTATION),
    chordQuality,
    rootMidi:
      activeMidis.find(midi => getPitchClass(midi) === rootPitchClass) ?? null,
    rootPitchClass,
    pitchClasses,
    notes,
    isUnstable: frame.isUnstable,
    groupDriftCents: getGroupDriftCents(notes),
  };
}
