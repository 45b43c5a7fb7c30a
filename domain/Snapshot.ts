import * as v from 'valibot';
import { CHORD_QUALITIES } from './ChordReading';

export const MAX_SNAPSHOT_COUNT = 500;

/** Text limits count code points. */
export const MAX_LABEL_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

const finiteNumberSchema = v.pipe(v.number(), v.finite());

const snapshotNoteSchema = v.object({
  midi: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(127)),
  freqHz: finiteNumberSchema,
  centsFromEqual: finiteNumberSchema,
  role: v.string(),
  targetCents: finiteNumberSchema,
  offTarget: finiteNumberSchema,
});

export const snapshotSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  createdAt: v.pipe(
    v.string(),
    v.check(timestamp => !Number.isNaN(Date.parse(timestamp))),
  ),
  referenceHz: finiteNumberSchema,
  /** English with flats. Screens format the name from the next two fields. */
  chordName: v.nullable(v.string()),
  rootPitchClass: v.optional(
    v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(11))),
  ),
  chordQuality: v.optional(v.nullable(v.picklist(CHORD_QUALITIES))),
  label: v.optional(v.string(), ''),
  note: v.optional(v.string(), ''),
  /** The measured notes, low to high, with their targets at the time of saving. */
  notes: v.array(snapshotNoteSchema),
  /** The offTarget of the largest magnitude, with its sign. */
  worstOffTarget: finiteNumberSchema,
});

export type Snapshot = v.InferOutput<typeof snapshotSchema>;
export type SnapshotNote = Snapshot['notes'][number];
export type SnapshotTextEdit = Partial<Pick<Snapshot, 'label' | 'note'>>;
