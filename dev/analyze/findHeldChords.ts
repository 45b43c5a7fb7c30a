import { FRAME_INTERVAL_MS } from '../../analysis/AnalysisFrame';
import type { ChordReading, DetectedNote } from '../../domain/ChordReading';
import { getLowerMedian } from '../node/statistics';

/** Shorter names are transitions, such as the first notes of a chord to enter. */
const MIN_HELD_DURATION_MS = 500;

export interface HeldChord {
  startMs: number;
  endMs: number;
  chordName: string | null;
  /** The notes shown for at least half of the time, each with its median offTarget. */
  notes: Pick<DetectedNote, 'name' | 'offTarget'>[];
}

/** Readings with equal keys show the same chord. An unnamed chord is identified by its pitch classes. */
function getChordKey(reading: ChordReading): string {
  return reading.chordName ?? reading.pitchClasses.join();
}

function isHeld(readings: ChordReading[]): boolean {
  return (
    readings.length * FRAME_INTERVAL_MS >= MIN_HELD_DURATION_MS &&
    readings[0].notes.length > 0
  );
}

function summarizeReadings(readings: ChordReading[]): HeldChord {
  const allNotes = readings.flatMap(reading => reading.notes);
  const notes = [...new Set(allNotes.map(note => note.midi))]
    .sort((left, right) => left - right)
    .map(midi => allNotes.filter(note => note.midi === midi))
    .filter(occurrences => occurrences.length >= readings.length / 2)
    .map(occurrences => {
      const offTargets = occurrences.flatMap(note => note.offTarget ?? []);
      const offTarget =
        offTargets.length > 0 ? getLowerMedian(offTargets) : null;
      return { name: occurrences[0].name, offTarget };
    });
  return {
    startMs: readings[0].timestamp,
    endMs: readings[readings.length - 1].timestamp,
    chordName: readings[0].chordName,
    notes,
  };
}

/** Yields each run of readings that show one chord, as soon as the run ends. */
export async function* findHeldChords(
  readings: AsyncIterable<ChordReading> | Iterable<ChordReading>,
): AsyncGenerator<HeldChord> {
  let run: ChordReading[] = [];
  for await (const reading of readings) {
    if (run.length > 0 && getChordKey(reading) !== getChordKey(run[0])) {
      if (isHeld(run)) {
        yield summarizeReadings(run);
      }
      run = [];
    }
    run.push(reading);
  }
  if (isHeld(run)) {
    yield summarizeReadings(run);
  }
}
