import { set, subDays } from 'date-fns';
import { DEFAULT_SETTINGS } from '../../domain/Settings';
import { MAX_SNAPSHOT_COUNT, type Snapshot } from '../../domain/Snapshot';
import { createChordReading } from '../../services/createChordReading';
import { createSnapshot } from '../../services/createSnapshot';
import { parseTones } from '../signals/parseTones';
import { getToneFrequencyHz } from '../signals/synthesizeChord';

interface SampleSnapshot {
  /** In the notation of `parseTones`. */
  tones: string;
  label?: string;
  note?: string;
  referenceHz?: number;
  ageDays?: number;
}

/** Newest first. */
const REHEARSAL: SampleSnapshot[] = [
  { tones: 'Bb2-1 F3+3 Bb3+2 D4-12', label: 'After warm-up' },
  { tones: 'Eb3+2 G3-21 Bb3+4 Eb4-1 G4-12', label: 'Bar 32' },
  { tones: 'C3+1 G3+18 Eb4+9' },
  {
    tones: 'Bb2-1 F3-3 Bb3+2 D4',
    label: 'Tuning A',
    note: 'Third too high in the clarinets.',
  },
  { tones: 'F3+2 A3-9 C4+1 Eb4-13', label: 'Chorale', ageDays: 1 },
  {
    tones: 'Bb2+6 D4-4 F4+12',
    label: 'Cold hall',
    referenceHz: 440,
    ageDays: 3,
  },
  {
    tones: 'C2+11 C3-2 G3+7 Bb3-4 Eb4-12 G4+1',
    label: 'Second movement, last chord before the repeat, without horns',
    note: 'The basses start sharp and the altos follow them. Tune the fifth first, then add the third and the seventh one at a time. '
      .repeat(4)
      .trim(),
    ageDays: 3,
  },
];

function createSampleSnapshot(
  sample: SampleSnapshot,
  sampleIndex: number,
): Snapshot {
  const { label = '', note = '', ageDays = 0 } = sample;
  const { referenceHz = DEFAULT_SETTINGS.referenceHz } = sample;
  const notes = parseTones(sample.tones).map(({ midi, cents }) => ({
    midi,
    freqHz: getToneFrequencyHz(midi, cents, referenceHz),
    confidence: 1,
    stableMs: 1000,
  }));
  const activeMidis = notes.map(({ midi }) => midi);
  const reading = createChordReading(
    { timestampMs: 0, referenceHz, notes, activeMidis, isUnstable: false },
    { ...DEFAULT_SETTINGS, referenceHz, lockedRootPitchClass: null },
  );
  const createdAt = set(subDays(new Date(), ageDays), {
    hours: 19,
    minutes: 53 - 8 * (sampleIndex % REHEARSAL.length),
  });
  const snapshot = createSnapshot(reading, `sample-${sampleIndex}`, createdAt);
  if (snapshot === null) {
    throw new Error(`The tones "${sample.tones}" have no measured note.`);
  }
  return { ...snapshot, label, note };
}

/** Repeats the rehearsal, a week earlier each time, until there are snapshotCount snapshots. */
function createSampleSnapshots(snapshotCount: number): Snapshot[] {
  return Array.from({ length: snapshotCount }, (_, sampleIndex) => {
    const sample = REHEARSAL[sampleIndex % REHEARSAL.length];
    const weekIndex = Math.floor(sampleIndex / REHEARSAL.length);
    const ageDays = 7 * weekIndex + (sample.ageDays ?? 0);
    return createSampleSnapshot({ ...sample, ageDays }, sampleIndex);
  });
}

/** Each returns a value for the storage key `snapshots`. */
export const SNAPSHOT_DATA_FACTORIES = {
  rehearsal: (): string =>
    JSON.stringify(createSampleSnapshots(REHEARSAL.length)),
  full: (): string => JSON.stringify(createSampleSnapshots(MAX_SNAPSHOT_COUNT)),
  corrupt: (): string =>
    JSON.stringify([...createSampleSnapshots(2), { id: 'incomplete' }]),
};

export type SnapshotDataName = keyof typeof SNAPSHOT_DATA_FACTORIES;
