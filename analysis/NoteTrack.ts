import { getEqualFrequencyHz } from '../music/temperament';
import {
  DETECTOR_HOP_MS,
  FRAME_INTERVAL_MS,
  type TrackedNote,
} from './AnalysisFrame';
import { findPartialPeaks } from './pitch/partialPeaks';
import type { PartialScorer } from './pitch/PartialPool';
import { PitchFollower } from './pitch/PitchFollower';
import type { SpectralPeak } from './spectralPeaks';

const MIN_PRESENCE_MS = 300;
const MAX_ABSENCE_MS = 400;

/** A shown note stays active down to this fraction of the threshold, so that a borderline one does not flicker. */
const RELEASE_RATIO = 0.9;
/** A note this certain needs no second window if the spectrum shows that it has already lasted MIN_PRESENCE_MS. */
const CERTAIN_CONFIDENCE = 0.95;

/** A bar keeps its last reading through a gap this long, and then shows none. */
const MAX_HELD_READING_MS = 200;
/** A little beyond the halfway point, so that the name does not alternate there. */
const RENAMING_CENTS = 53;

/** One note, from its first active window until it has gone. */
export class NoteTrack {
  private pitch: PitchFollower;
  private confidence = 0;
  /** Both are counted in detector windows, so a dropped window is neither presence nor absence. */
  private presenceMs = 0;
  private absenceMs = 0;
  private ageMs = DETECTOR_HOP_MS;

  /** @param initialCents Stands for the measured pitch until the first frame. */
  constructor(
    public midi: number,
    private initialCents: number,
    private readonly scorePartial: PartialScorer,
  ) {
    this.pitch = new PitchFollower(scorePartial);
  }

  /** The pitch as a fractional MIDI number. */
  getPitch(): number {
    return this.midi + (this.pitch.cents ?? this.initialCents) / 100;
  }

  isActive(): boolean {
    return this.presenceMs > 0 && this.absenceMs === 0;
  }

  isConfirmed(): boolean {
    return this.presenceMs >= MIN_PRESENCE_MS;
  }

  isUnstable(): boolean {
    return this.isConfirmed() && this.pitch.isUnstable();
  }

  /** The spectrum shows a note offset half a second sooner than the detector does, so either ends the note. */
  hasEnded(): boolean {
    const absenceLimitMs = this.isConfirmed()
      ? MAX_ABSENCE_MS
      : DETECTOR_HOP_MS;
    return (
      this.absenceMs >= absenceLimitMs || this.pitch.silenceMs >= MAX_ABSENCE_MS
    );
  }

  addWindow(confidence: number, isSustained: boolean, threshold: number): void {
    this.confidence = confidence;
    if (confidence < threshold * (this.isConfirmed() ? RELEASE_RATIO : 1)) {
      this.absenceMs += DETECTOR_HOP_MS;
      return;
    }
    const isCertain = isSustained && confidence >= CERTAIN_CONFIDENCE;
    this.presenceMs += isCertain ? MIN_PRESENCE_MS : DETECTOR_HOP_MS;
    this.absenceMs = 0;
  }

  addFrame(
    peaks: readonly SpectralPeak[],
    otherFrequenciesHz: readonly number[],
    referenceHz: number,
  ): void {
    const nominalHz = getEqualFrequencyHz(this.midi, referenceHz);
    this.pitch.addFrame(findPartialPeaks(peaks, nominalHz, otherFrequenciesHz));
    this.ageMs += FRAME_INTERVAL_MS;

    const cents = this.pitch.cents ?? 0;
    if (Math.abs(cents) > RENAMING_CENTS) {
      this.midi += Math.sign(cents);
      this.initialCents = cents - 100 * Math.sign(cents);
      this.pitch = new PitchFollower(this.scorePartial);
    }
  }

  toTrackedNote(referenceHz: number): TrackedNote {
    const hasPeak =
      this.pitch.cents !== null && this.pitch.silenceMs <= MAX_HELD_READING_MS;
    return {
      midi: this.midi,
      freqHz: hasPeak
        ? getEqualFrequencyHz(this.getPitch(), referenceHz)
        : null,
      confidence: this.confidence,
      stableMs: this.ageMs,
    };
  }
}
