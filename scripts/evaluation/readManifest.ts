import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { MAX_REFERENCE_HZ, MIN_REFERENCE_HZ } from '../../domain/Settings';

export const MANIFEST_FILE_NAME = 'manifest.json';

const labelledNoteSchema = v.object({
  midi: v.number(),
  /** Cents from equal temperament, one value each 50 ms, and null while the part is silent. */
  centsTrack: v.array(v.nullable(v.number())),
});

const clipSchema = v.object({
  /** Relative to the corpus directory. */
  file: v.string(),
  group: v.string(),
  ensemble: v.nullable(v.string()),
  referenceHz: v.pipe(
    v.number(),
    v.minValue(MIN_REFERENCE_HZ),
    v.maxValue(MAX_REFERENCE_HZ),
  ),
  onsetMs: v.number(),
  durationMs: v.number(),
  /** Spelled like ChordReading's: English, with flats. */
  chordName: v.nullable(v.string()),
  /** Empty in a noise clip. */
  notes: v.array(labelledNoteSchema),
});

export type LabelledNote = v.InferOutput<typeof labelledNoteSchema>;
export type Clip = v.InferOutput<typeof clipSchema>;

export function readManifest(corpusDirectory: string): Clip[] {
  const text = readFileSync(
    path.join(corpusDirectory, MANIFEST_FILE_NAME),
    'utf8',
  );
  const result = v.safeParse(
    v.object({ clips: v.array(clipSchema) }),
    JSON.parse(text),
  );
  if (!result.success) {
    const [issue] = result.issues;
    throw new Error(`${v.getDotPath(issue) ?? 'root'}: ${issue.message}`);
  }
  return result.output.clips;
}
