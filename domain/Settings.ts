import * as v from 'valibot';

export const MIN_REFERENCE_HZ = 430;
export const MAX_REFERENCE_HZ = 450;
export const DEFAULT_REFERENCE_HZ = 442;

export const SENSITIVITIES = ['low', 'medium', 'high'] as const;

/** Rounds referenceHz to a whole number within the supported range. */
export function clampReferenceHz(referenceHz: number): number {
  return Math.min(
    MAX_REFERENCE_HZ,
    Math.max(MIN_REFERENCE_HZ, Math.round(referenceHz)),
  );
}

/** Each field falls back to its default on its own, so one invalid value does not reset the others. */
export const settingsSchema = v.object({
  referenceHz: v.fallback(
    v.pipe(v.number(), v.transform(clampReferenceHz)),
    DEFAULT_REFERENCE_HZ,
  ),
  showSpectrum: v.fallback(v.boolean(), false),
  displayMode: v.fallback(v.picklist(['fromJust', 'fromEqual']), 'fromJust'),
  sensitivity: v.fallback(v.picklist(SENSITIVITIES), 'medium'),
  accidentals: v.fallback(v.picklist(['flat', 'sharp', 'byChord']), 'flat'),
  seventhTarget: v.fallback(
    v.picklist(['harmonic', 'pythagorean']),
    'pythagorean',
  ),
  micPermission: v.fallback(
    v.picklist(['unknown', 'granted', 'denied']),
    'unknown',
  ),
  appearance: v.fallback(v.picklist(['dark', 'light', 'system']), 'dark'),
  transposition: v.fallback(v.picklist(['C', 'Bb', 'A', 'Eb', 'F']), 'C'),
  noteNaming: v.fallback(
    v.picklist(['english', 'german', 'solfege']),
    'english',
  ),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Sensitivity = Settings['sensitivity'];

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});
