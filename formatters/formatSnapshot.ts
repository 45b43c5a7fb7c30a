import { CHORD_QUALITIES } from '../domain/ChordReading';
import type { Snapshot } from '../domain/Snapshot';
import { NO_CHORD, type Chord } from '../music/chords';
import { SEMITONES_PER_OCTAVE } from '../music/temperament';
import { joinCaptionParts } from './formatChordCaption';
import { formatChordName } from './formatChordName';
import type { Notation } from './formatNoteName';
import { formatReferencePitch } from './formatReferencePitch';
import {
  formatSpokenCents,
  formatSpokenChordName,
  formatSpokenText,
} from './formatSpokenText';
import { formatTime } from './formatTimestamp';

let chordsByEnglishName: Map<string, Chord> | undefined;

function indexChordsByEnglishName(): Map<string, Chord> {
  const chords = new Map<string, Chord>();
  for (const accidentals of ['flat', 'sharp'] as const) {
    for (const chordQuality of CHORD_QUALITIES) {
      for (let root = 0; root < SEMITONES_PER_OCTAVE; root += 1) {
        const chord = { rootPitchClass: root, chordQuality };
        const notation = { accidentals, noteNaming: 'english' } as const;
        chords.set(formatChordName(chord, notation), chord);
      }
    }
  }
  return chords;
}

/** A snapshot without rootPitchClass and chordQuality is identified by its chordName. */
export function getSnapshotChord({
  chordName,
  rootPitchClass,
  chordQuality,
}: Snapshot): Chord {
  if (rootPitchClass !== undefined && chordQuality !== undefined) {
    return { rootPitchClass, chordQuality };
  }
  chordsByEnglishName ??= indexChordsByEnglishName();
  return chordsByEnglishName.get(chordName ?? '') ?? NO_CHORD;
}

/** A stored chordName that matches no template is shown as it is. */
export function formatSnapshotName(
  snapshot: Snapshot,
  notation: Notation,
): string {
  const chord = getSnapshotChord(snapshot);
  return chord.chordQuality === null && snapshot.chordName !== null
    ? snapshot.chordName
    : formatChordName(chord, notation);
}

/** Returns "1 note" or "4 notes". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Returns "19:05 · A4 = 442 · 4 notes". */
export function formatSnapshotDetails(snapshot: Snapshot): string {
  return joinCaptionParts([
    formatTime(snapshot.createdAt),
    formatReferencePitch(snapshot.referenceHz),
    formatCount(snapshot.notes.length, 'note'),
  ]);
}

/** Returns "B flat major, Tuning A, 19:05, A4 = 442, 4 notes, worst 14 cents sharp". */
export function formatSpokenSnapshot(
  snapshot: Snapshot,
  notation: Notation,
): string {
  return [
    formatSpokenChordName(getSnapshotChord(snapshot), notation),
    snapshot.label,
    formatSpokenText(formatSnapshotDetails(snapshot)),
    `worst ${formatSpokenCents(snapshot.worstOffTarget)}`,
  ]
    .filter(part => part !== '')
    .join(', ');
}
