/** From the second harmonic up, the odds are divided by 4. */
const OCTAVE_SEMITONES = 12;
const OCTAVE_PENALTY_LOGIT = 1.4;
/** From the fifth harmonic up, by 30: two players are seldom that far apart with nobody between them. */
const FIFTH_HARMONIC_SEMITONES = 28;
const FIFTH_HARMONIC_PENALTY_LOGIT = 3.4;

interface ScoredNote {
  midi: number;
  logit: number;
}

function getPenaltyLogit(semitones: number): number {
  if (semitones >= FIFTH_HARMONIC_SEMITONES) {
    return FIFTH_HARMONIC_PENALTY_LOGIT;
  }
  return semitones >= OCTAVE_SEMITONES ? OCTAVE_PENALTY_LOGIT : 0;
}

/**
 * One player is likelier than two. Discounts the notes in the overtone range of
 * the likeliest note, unless a second note is likely even then.
 */
export function discountLoneOvertones<Note extends ScoredNote>(
  notes: Note[],
): Note[] {
  const [likeliestNote] = [...notes].sort(
    (first, second) => second.logit - first.logit,
  );
  const discountedNotes = notes.map(note => ({
    ...note,
    logit: note.logit - getPenaltyLogit(note.midi - likeliestNote.midi),
  }));
  const likelyNoteCount = discountedNotes.filter(note => note.logit > 0).length;
  return likelyNoteCount === 1 ? discountedNotes : notes;
}
