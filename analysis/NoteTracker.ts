import { getEqualFrequencyHz } from '../music/temperament';
import type { AnalysisOptions, TrackedNote } from './AnalysisFrame';
import { estimateCents, observePartials } from './finePitch';
import { PitchSmoother } from './PitchSmoother';
import type { SpectralPeak } from './spectralPeaks';

interface NoteState {
  midi: number;
  confidence: number;
  presenceMs: number;
  absenceMs: number;
  pitch: PitchSmoother;
}

export class NoteTracker {
  private notes: NoteState[] = [];

  applyConfidences(
    confidences: Map<number, number>,
    options: AnalysisOptions,
  ): void {
    const threshold = { low: 0.6, medium: 0.5, high: 0.4 }[options.sensitivity];
    for (const [midi, confidence] of confidences) {
      if (
        confidence >= threshold &&
        !this.notes.some(note => note.midi === midi)
      ) {
        this.notes.push({
          midi,
          confidence,
          presenceMs: 0,
          absenceMs: 0,
          pitch: new PitchSmoother(),
        });
      }
    }
    for (const note of this.notes) {
      note.confidence = confidences.get(note.midi) ?? 0;
      const isActive = note.confidence >= threshold - 0.1;
      note.presenceMs += isActive ? 250 : 0;
      note.absenceMs = isActive
        ? 0
        : note.absenceMs + (note.presenceMs < 300 ? 400 : 250);
    }
    this.notes = this.notes
      .filter(note => note.absenceMs < 400)
      .sort((a, b) => a.midi - b.midi);
  }

  measureNotes(
    peaks: readonly SpectralPeak[],
    referenceHz: number,
  ): TrackedNote[] {
    const getFrequencyHz = (note: NoteState): number =>
      getEqualFrequencyHz(
        note.midi + (note.pitch.cents ?? 0) / 100,
        referenceHz,
      );
    for (const note of this.notes) {
      const others = this.notes
        .filter(other => other !== note)
        .map(getFrequencyHz);
      const cents = estimateCents(
        observePartials(
          peaks,
          getEqualFrequencyHz(note.midi, referenceHz),
          others,
        ),
      );
      if (cents !== null) {
        note.pitch.addEstimate(cents);
      }
    }
    return this.notes
      .filter(note => note.presenceMs >= 300)
      .map(note => ({
        midi: note.midi,
        confidence: note.confidence,
        stableMs: note.presenceMs,
        freqHz: note.pitch.cents === null ? null : getFrequencyHz(note),
      }));
  }

  isUnstable(): boolean {
    return this.notes.some(
      note => note.presenceMs >= 300 && note.pitch.isUnstable(),
    );
  }
}
