import type { Sensitivity } from '../domain/Settings';
import { getEqualFrequencyHz } from '../music/temperament';
import {
  DETECTOR_HOP_MS,
  FRAME_INTERVAL_MS,
  type TrackedNote,
} from './AnalysisFrame';
import type { Detection } from './confidence/ConfidenceEstimator';
import { findPartialPeaks } from './finePitch';
import { PitchFollower } from './PitchFollower';
import type { SpectralPeak } from './spectralPeaks';

const ACTIVATION_THRESHOLDS: Record<Sensitivity, number> = {
  low: 0.6,
  medium: 0.5,
  high: 0.4,
};
/** An active note stays active down to this fraction of the threshold, so that a borderline one does not flicker. */
const RELEASE_RATIO = 0.6;

const MIN_PRESENCE_MS = 300;
const MAX_ABSENCE_MS = 400;
/** A bar keeps its last reading through a gap this long, and then shows none. */
const MAX_HELD_READING_MS = 200;

/** A detection this close to a tracked note is that note, even under its neighbour's name. */
const SAME_NOTE_CENTS = 40;
/** A note takes its neighbour's name a little beyond the halfway point, so that the name does not alternate there. */
const RENAMING_CENTS = 55;

interface Track {
  midi: number;
  /** The detector's estimate, used until `pitch` has its own. */
  detectedCents: number;
  pitch: PitchFollower;
  confidence: number;
  /** Counted in detector windows, so a dropped window is neither presence nor absence. */
  presenceMs: number;
  absenceMs: number;
  ageMs: number;
}

function getTrackPitch(track: Track): number {
  return track.midi + (track.pitch.cents ?? track.detectedCents) / 100;
}

function isConfirmed(track: Track): boolean {
  return track.presenceMs >= MIN_PRESENCE_MS;
}

/** Decides which notes are sounding, and follows the pitch of each. */
export class NoteTracker {
  private tracks: Track[] = [];

  /** Applies one detector window, and returns whether any note became active or inactive. */
  applyDetections(
    detections: readonly Detection[],
    sensitivity: Sensitivity,
  ): boolean {
    const threshold = ACTIVATION_THRESHOLDS[sensitivity];
    for (const track of this.tracks) {
      track.confidence = 0;
    }
    const sortedDetections = [...detections].sort(
      (a, b) => b.confidence - a.confidence,
    );
    for (const detection of sortedDetections) {
      const track = this.findTrack(detection) ?? this.addTrack(detection);
      // Two names for one peak are alternatives, so their probabilities add up.
      track.confidence = Math.min(1, track.confidence + detection.confidence);
    }

    let hasChanged = false;
    for (const track of this.tracks) {
      const wasActive = track.presenceMs > 0 && track.absenceMs === 0;
      const isActive =
        track.confidence >=
        threshold * (isConfirmed(track) ? RELEASE_RATIO : 1);
      hasChanged ||= isActive !== wasActive;
      track.presenceMs += isActive ? DETECTOR_HOP_MS : 0;
      track.absenceMs = isActive ? 0 : track.absenceMs + DETECTOR_HOP_MS;
    }
    this.tracks = this.tracks
      .filter(
        track =>
          track.absenceMs === 0 ||
          (isConfirmed(track) && track.absenceMs < MAX_ABSENCE_MS),
      )
      .sort((a, b) => a.midi - b.midi);
    return hasChanged;
  }

  /** Applies one frame, and returns the confirmed notes from low to high. */
  measureNotes(
    peaks: readonly SpectralPeak[],
    referenceHz: number,
  ): TrackedNote[] {
    const getFrequencyHz = (track: Track): number =>
      getEqualFrequencyHz(getTrackPitch(track), referenceHz);
    const frequenciesHz = this.tracks.map(getFrequencyHz);
    this.tracks.forEach((track, trackIndex) => {
      const nominalHz = getEqualFrequencyHz(track.midi, referenceHz);
      const otherFrequenciesHz = frequenciesHz.filter(
        (_, index) => index !== trackIndex,
      );
      track.pitch.addFrame(
        findPartialPeaks(peaks, nominalHz, otherFrequenciesHz),
      );
      track.ageMs += FRAME_INTERVAL_MS;
    });
    // The spectrum shows a cut-off half a second sooner than the detector does.
    this.tracks = this.tracks.filter(
      track => track.pitch.silenceMs < MAX_ABSENCE_MS,
    );

    return this.tracks.filter(isConfirmed).map(track => {
      const hasPeak =
        track.pitch.cents !== null &&
        track.pitch.silenceMs <= MAX_HELD_READING_MS;
      return {
        midi: track.midi,
        freqHz: hasPeak ? getFrequencyHz(track) : null,
        confidence: track.confidence,
        stableMs: track.ageMs,
      };
    });
  }

  hasUnstableNote(): boolean {
    return this.tracks.some(
      track => isConfirmed(track) && track.pitch.isUnstable(),
    );
  }

  private findTrack({ midi, cents }: Detection): Track | undefined {
    return (
      this.tracks.find(
        track =>
          Math.abs(getTrackPitch(track) - track.midi) * 100 < RENAMING_CENTS &&
          Math.abs(getTrackPitch(track) - midi - cents / 100) * 100 <
            SAME_NOTE_CENTS &&
          (track.midi === midi || track.presenceMs > 0 || track.confidence > 0),
      ) ?? this.tracks.find(track => track.midi === midi)
    );
  }

  private addTrack({ midi, cents }: Detection): Track {
    const track = {
      midi,
      detectedCents: cents,
      pitch: new PitchFollower(),
      confidence: 0,
      presenceMs: 0,
      absenceMs: 0,
      ageMs: DETECTOR_HOP_MS,
    };
    this.tracks.push(track);
    return track;
  }
}
