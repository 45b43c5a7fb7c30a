/** The 13 chord templates, in tie-breaking order, then `unison` for a single pitch class. */
export const CHORD_QUALITIES = [
  'major',
  'minor',
  'diminished',
  'augmented',
  'sus2',
  'sus4',
  'dominant7',
  'major7',
  'minor7',
  'halfDiminished7',
  'diminished7',
  'major6',
  'minor6',
  'unison',
] as const;

export type ChordQuality = (typeof CHORD_QUALITIES)[number];

/** One bar of the tuner. `freqHz`, `centsFromEqual` and `offTarget` are null if the note has no spectral peak. */
export interface DetectedNote {
  midi: number;
  /** English concert name with flats, such as "E♭4". */
  name: string;
  freqHz: number | null;
  centsFromEqual: number | null;
  role: string;
  targetCents: number;
  offTarget: number | null;
  confidence: number;
  stableMs: number;
}

export interface ChordReading {
  /** Milliseconds of audio consumed since listening started. */
  timestamp: number;
  referenceHz: number;
  /** English name with flats, or null if no template matches. */
  chordName: string | null;
  /** Null if no template matches. */
  chordQuality: ChordQuality | null;
  /** The lowest note of the root's pitch class, or null if the root is not sounding. */
  rootMidi: number | null;
  /** 0 is C. Null if there is no note. */
  rootPitchClass: number | null;
  /** Distinct pitch classes of all active notes, lowest note first, including those beyond the six shown. */
  pitchClasses: number[];
  /** At most six, sorted low to high. */
  notes: DetectedNote[];
  isUnstable: boolean;
  groupDriftCents: number | null;
}
