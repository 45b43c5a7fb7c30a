import type { Sensitivity } from '../domain/Settings';
import { getEqualFrequencyHz } from '../music/temperament';
import type { TrackedNote } from './AnalysisFrame';
import type { Detection } from './confidence/ConfidenceEstimator';
import { NoteTrack } from './NoteTrack';
import type { PartialScorer } from './pitch/PartialPool';
import type { SpectralPeak } from './spectralPeaks';

const ACTIVATION_THRESHOLDS: Record<Sensitivity, number> = {
  low: 0.6,
  medium: 0.5,
  high: 0.4,
};

/** A detection this close to a tracked note is that note, even under its neighbour's name. */
const SAME_NOTE_SEMITONES = 0.4;

/** Decides which notes are sounding, and follows the pitch of each. */
export class NoteTracker {
  /** Oldest first. */
  private tracks: NoteTrack[] = [];

  constructor(private readonly scorePartial: PartialScorer) {}

  /** Applies one detector window, and returns whether any note entered or left. */
  applyDetections(
    detections: readonly Detection[],
    sensitivity: Sensitivity,
  ): boolean {
    // The most confident of two names for one peak is the one that gets the track.
    const matches = [...detections]
      .sort((first, second) => second.confidence - first.confidence)
      .map(detection => ({
        detection,
        track: this.findTrack(detection) ?? this.addTrack(detection),
      }));

    let hasChanged = false;
    for (const track of this.tracks) {
      const trackDetections = matches
        .filter(match => match.track === track)
        .map(match => match.detection);
      // The names are alternatives, so their probabilities add up.
      const confidence = trackDetections.reduce(
        (sum, detection) => sum + detection.confidence,
        0,
      );
      const isSustained = trackDetections.some(
        detection => detection.isSustained,
      );
      const wasActive = track.isActive();
      track.addWindow(
        Math.min(1, confidence),
        isSustained,
        ACTIVATION_THRESHOLDS[sensitivity],
      );
      // A note that never became a bar has been counted once, on entering.
      hasChanged ||= track.isActive()
        ? !wasActive
        : wasActive && track.isConfirmed();
    }
    this.removeEndedTracks();
    return hasChanged;
  }

  /** Applies one frame, and returns the confirmed notes from low to high. */
  measureNotes(
    peaks: readonly SpectralPeak[],
    referenceHz: number,
  ): TrackedNote[] {
    const frequenciesHz = this.tracks.map(track =>
      getEqualFrequencyHz(track.getPitch(), referenceHz),
    );
    this.tracks.forEach((track, trackIndex) => {
      const otherFrequenciesHz = frequenciesHz.filter(
        (_, index) => index !== trackIndex,
      );
      track.addFrame(peaks, otherFrequenciesHz, referenceHz);
    });
    this.removeEndedTracks();
    return this.tracks
      .filter(track => track.isConfirmed())
      .map(track => track.toTrackedNote(referenceHz))
      .sort((first, second) => first.midi - second.midi);
  }

  hasUnstableNote(): boolean {
    return this.tracks.some(track => track.isUnstable());
  }

  private findTrack({ midi, cents }: Detection): NoteTrack | undefined {
    const pitch = midi + cents / 100;
    return (
      this.tracks.find(track => track.midi === midi) ??
      this.tracks.find(
        track => Math.abs(track.getPitch() - pitch) < SAME_NOTE_SEMITONES,
      )
    );
  }

  private addTrack({ midi, cents }: Detection): NoteTrack {
    const track = new NoteTrack(midi, cents, this.scorePartial);
    this.tracks.push(track);
    return track;
  }

  /** Also removes the younger of two tracks that have come to share a name. */
  private removeEndedTracks(): void {
    this.tracks = this.tracks
      .filter(track => !track.hasEnded())
      .filter(
        (track, index, tracks) =>
          tracks.findIndex(other => other.midi === track.midi) === index,
      );
  }
}
