import type { ChordReading, DetectedNote } from '../domain/ChordReading';
import type { Snapshot, SnapshotNote } from '../domain/Snapshot';

/** Two decimals keep 500 snapshots small, and are well below the tuner's precision. */
const DECIMAL_SCALE = 100;

/** Truncates, since rounding 3.496 to 3.5 would turn the "+3¢" that was shown into "+4¢". */
function truncateDecimals(value: number): number {
  return Math.trunc(value * DECIMAL_SCALE) / DECIMAL_SCALE;
}

function createSnapshotNote(note: DetectedNote): SnapshotNote | null {
  const { midi, freqHz, centsFromEqual, role, targetCents, offTarget } = note;
  if (freqHz === null || centsFromEqual === null || offTarget === null) {
    return null;
  }
  return {
    midi,
    freqHz: truncateDecimals(freqHz),
    centsFromEqual: truncateDecimals(centsFromEqual),
    role,
    targetCents,
    offTarget: truncateDecimals(offTarget),
  };
}

/** Returns null if the reading has no measured note. */
export function createSnapshot(
  reading: ChordReading,
  id: string,
  createdAt: Date,
): Snapshot | null {
  const notes = reading.notes
    .map(createSnapshotNote)
    .filter(note => note !== null);
  if (notes.length === 0) {
    return null;
  }
  return {
    id,
    createdAt: createdAt.toISOString(),
    referenceHz: reading.referenceHz,
    chordName: reading.chordName,
    rootPitchClass: reading.rootPitchClass,
    chordQuality: reading.chordQuality,
    label: '',
    note: '',
    notes,
    worstOffTarget: notes
      .map(note => note.offTarget)
      .reduce((worst, cents) =>
        Math.abs(cents) > Math.abs(worst) ? cents : worst,
      ),
  };
}
