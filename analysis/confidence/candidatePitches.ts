import { getEqualFrequencyHz } from '../../music/temperament';
import { LOWEST_MIDI, PITCH_COUNT } from '../modelGeometry';
import { estimatePitch } from '../pitch/estimatePitch';
import { findPartialPeaks } from '../pitch/partialPeaks';
import {
  findStrongestPeak,
  getMaxAmplitude,
  type SpectralPeak,
} from '../spectralPeaks';
import type { RecentActivations } from './activationFeatures';

/** Just above a silent note's activation: doubled notes and weak fundamentals score little more. */
const MIN_CANDIDATE_ACTIVATION = 0.13;
/** A note above this is likely enough to explain the peaks on its harmonics. */
const MIN_LIKELY_ACTIVATION = 0.3;
/** Bounds the work per window. A ten-note chord and its strongest overtones fit. */
const MAX_CANDIDATE_COUNT = 18;

/** Difference tones of a clipped chord stay about 15 dB or more below its notes. */
const MAX_DISTORTION_RATIO = 0.2;
/** ±60¢. */
const FUNDAMENTAL_SEARCH_RATIO = 0.035;

/** Semitones from a note up to its harmonics 2, 3, 4 and 5. */
export const OVERTONE_INTERVALS = [12, 19, 24, 28];

interface ActivePitch {
  midi: number;
  activation: number;
}

export interface MeasuredPitch extends ActivePitch {
  cents: number;
  frequencyHz: number;
}

export type PeakLists = readonly (readonly SpectralPeak[])[];

export function selectActivePitches({
  latest,
  average,
}: RecentActivations): ActivePitch[] {
  const pitches: ActivePitch[] = [];
  for (let index = 0; index < PITCH_COUNT; index++) {
    const activation = Math.max(
      latest.mean[index],
      latest.lateMean[index],
      average[index],
    );
    if (activation >= MIN_CANDIDATE_ACTIVATION) {
      pitches.push({ midi: LOWEST_MIDI + index, activation });
    }
  }
  return pitches
    .sort((first, second) => second.activation - first.activation)
    .slice(0, MAX_CANDIDATE_COUNT)
    .sort((first, second) => first.midi - second.midi);
}

/** Clipping adds difference tones, which look like a bass note with the whole chord as its overtones. */
export function removeDistortionProducts(
  pitches: readonly ActivePitch[],
  peaks: readonly SpectralPeak[],
  referenceHz: number,
): ActivePitch[] {
  const maxDistortionAmplitude = MAX_DISTORTION_RATIO * getMaxAmplitude(peaks);
  return pitches.filter(({ midi }) => {
    const peak = findStrongestPeak(
      peaks,
      getEqualFrequencyHz(midi, referenceHz),
      FUNDAMENTAL_SEARCH_RATIO,
    );
    return peak !== null && peak.amplitude > maxDistortionAmplitude;
  });
}

/** Lists the likely notes other than `midi`. A semitone neighbour is left out, because it may be the same note. */
export function getLikelyOthers(
  pitches: readonly MeasuredPitch[],
  midi: number,
): MeasuredPitch[] {
  return pitches.filter(
    other =>
      other.activation >= MIN_LIKELY_ACTIVATION &&
      Math.abs(other.midi - midi) > 1,
  );
}

/** Also leaves out the notes that may be overtones of `midi`. */
export function getUnrelatedFrequenciesHz(
  pitches: readonly MeasuredPitch[],
  midi: number,
): number[] {
  return getLikelyOthers(pitches, midi)
    .filter(other => !OVERTONE_INTERVALS.includes(other.midi - midi))
    .map(other => other.frequencyHz);
}

/** Measures from low to high, so that each pitch avoids the harmonics of those below it. Pitches without a peak are dropped. */
export function measurePitches(
  pitches: readonly ActivePitch[],
  recentPeakLists: PeakLists,
  referenceHz: number,
): MeasuredPitch[] {
  const measuredPitches: MeasuredPitch[] = [];
  for (const { midi, activation } of pitches) {
    const nominalHz = getEqualFrequencyHz(midi, referenceHz);
    const otherFrequenciesHz = getUnrelatedFrequenciesHz(measuredPitches, midi);
    const partials = recentPeakLists.flatMap(peaks =>
      findPartialPeaks(peaks, nominalHz, otherFrequenciesHz),
    );
    if (partials.length > 0) {
      const { cents } = estimatePitch(partials);
      const frequencyHz = getEqualFrequencyHz(midi + cents / 100, referenceHz);
      measuredPitches.push({ midi, activation, cents, frequencyHz });
    }
  }
  return measuredPitches;
}
