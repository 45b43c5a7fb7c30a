import { getIntervalCents } from '../../music/temperament';
import { getMaxAmplitude } from '../spectralPeaks';
import {
  combineActivations,
  getActivationFeatures,
} from './activationFeatures';
import {
  getLikelyOthers,
  getUnrelatedFrequenciesHz,
  measurePitches,
  OVERTONE_INTERVALS,
  removeDistortionProducts,
  selectActivePitches,
  type MeasuredPitch,
  type PeakLists,
} from './candidatePitches';
import { getRelativeLevel } from './featureScales';
import {
  isSustained,
  measureHarmonicProfile,
  RECENT_FRAME_COUNT,
  type HarmonicProfile,
} from './harmonicProfile';
import { getOvertoneFeatures, NO_OVERTONE_FEATURES } from './overtoneFeatures';
import {
  getExclusiveFeatures,
  getHarmonicFeatures,
  getMotionFeatures,
  getSubharmonicFeatures,
} from './partialFeatures';
import type { ActivationSummary } from './summarizeActivations';

/** Basic Pitch gives a silent note about 0.1. */
const RESTING_ACTIVATION = 0.1;
/** Stands for "no neighbour". */
const MAX_NEIGHBOUR_DISTANCE_SEMITONES = 1.5;

/** A note that Basic Pitch considers possible, with the evidence for and against it. */
export interface Candidate {
  midi: number;
  cents: number;
  /** Whether its harmonics have been in the spectrum for at least 300 ms. */
  isSustained: boolean;
  features: number[];
}

interface ProfiledPitch extends MeasuredPitch {
  profile: HarmonicProfile;
}

/** Near 0 if a semitone neighbour has measured the same peaks, and near 1 if it has its own. */
function getNeighbourDistanceSemitones(
  pitch: MeasuredPitch,
  pitches: readonly MeasuredPitch[],
): number {
  const distances = pitches
    .filter(other => Math.abs(other.midi - pitch.midi) === 1)
    .map(
      other =>
        Math.abs(getIntervalCents(other.frequencyHz, pitch.frequencyHz)) / 100,
    );
  return Math.min(MAX_NEIGHBOUR_DISTANCE_SEMITONES, ...distances);
}

/** Compares a pitch with the lower one that it is most likely an overtone of. */
function compareWithLowerPitch(
  pitch: MeasuredPitch,
  pitches: readonly ProfiledPitch[],
  maxAmplitude: number,
): readonly number[] {
  const getHarmonic = (lower: MeasuredPitch): number =>
    OVERTONE_INTERVALS.indexOf(pitch.midi - lower.midi) + 2;
  const getLikelihood = (lower: MeasuredPitch): number =>
    (lower.activation - RESTING_ACTIVATION) / getHarmonic(lower) ** 2;
  const [lowerPitch] = pitches
    .filter(lower => OVERTONE_INTERVALS.includes(pitch.midi - lower.midi))
    .sort((first, second) => getLikelihood(second) - getLikelihood(first));
  if (lowerPitch === undefined) {
    return NO_OVERTONE_FEATURES;
  }
  const harmonic = getHarmonic(lowerPitch);
  const mistuningCents = getIntervalCents(
    pitch.frequencyHz,
    harmonic * lowerPitch.frequencyHz,
  );
  return getOvertoneFeatures(
    lowerPitch.profile,
    harmonic,
    mistuningCents,
    maxAmplitude,
  );
}

/**
 * No feature depends on the input's gain. Any change to the features needs `npm run calibrate`.
 *
 * @param summaries The last second of detector windows, oldest first.
 * @param peakLists Frames at regular intervals over about that time, newest first.
 */
export function findCandidates(
  summaries: readonly ActivationSummary[],
  peakLists: PeakLists,
  referenceHz: number,
  isClipping: boolean,
): Candidate[] {
  const activations = combineActivations(summaries);
  const recentPeakLists = peakLists.slice(0, RECENT_FRAME_COUNT);
  const frameAmplitudes = recentPeakLists.map(getMaxAmplitude);
  const maxAmplitude = Math.max(...frameAmplitudes);

  const activePitches = selectActivePitches(activations);
  const measuredPitches = measurePitches(
    isClipping
      ? removeDistortionProducts(activePitches, peakLists[0], referenceHz)
      : activePitches,
    recentPeakLists,
    referenceHz,
  );
  const pitches = measuredPitches.map(pitch => ({
    ...pitch,
    profile: measureHarmonicProfile(
      peakLists,
      pitch.frequencyHz,
      getUnrelatedFrequenciesHz(measuredPitches, pitch.midi),
    ),
  }));
  return pitches.map(pitch => ({
    midi: pitch.midi,
    cents: pitch.cents,
    isSustained: isSustained(pitch.profile),
    features: getActivationFeatures(pitch.midi, activations).concat(
      Math.abs(pitch.cents),
      getNeighbourDistanceSemitones(pitch, pitches),
      Number(isClipping),
      frameAmplitudes.map(amplitude =>
        getRelativeLevel(amplitude, maxAmplitude),
      ),
      getHarmonicFeatures(pitch.profile, maxAmplitude),
      getExclusiveFeatures(
        pitch.profile,
        getLikelyOthers(measuredPitches, pitch.midi).map(
          other => other.frequencyHz,
        ),
        maxAmplitude,
      ),
      getMotionFeatures(pitch.profile, maxAmplitude),
      getSubharmonicFeatures(recentPeakLists, pitch.frequencyHz, maxAmplitude),
      compareWithLowerPitch(pitch, pitches, maxAmplitude),
    ),
  }));
}
