import { getEqualFrequencyHz, getIntervalCents } from '../../music/temperament';
import { estimateCents, findPartialPeaks } from '../finePitch';
import { LOWEST_MIDI, PITCH_COUNT } from '../modelGeometry';
import { getMaxAmplitude, type SpectralPeak } from '../spectralPeaks';
import {
  combineActivations,
  getActivationFeatures,
  type RecentActivations,
} from './activationFeatures';
import { getRelativeLevel } from './featureScales';
import {
  measureHarmonicProfile,
  RECENT_FRAME_COUNT,
  type HarmonicProfile,
} from './harmonicProfile';
import { getOvertoneFeatures, NO_OVERTONE_FEATURES } from './overtoneFeatures';
import {
  getHarmonicFeatures,
  getMotionFeatures,
  getSubharmonicFeatures,
} from './partialFeatures';
import type { ActivationSummary } from './summarizeActivations';

/** Basic Pitch gives a silent note about 0.1. */
const RESTING_ACTIVATION = 0.1;
const MIN_CANDIDATE_ACTIVATION = 0.13;
/** A note above this is likely enough to explain the peaks on its harmonics. */
const MIN_LIKELY_ACTIVATION = 0.3;
/** Bounds the work per window. A ten-note chord and its strongest overtones fit. */
const MAX_CANDIDATE_COUNT = 18;

/** Semitones from a note up to its harmonics 2, 3, 4 and 5. */
const OVERTONE_INTERVALS = [12, 19, 24, 28];

/** A note that Basic Pitch considers possible, with the evidence for and against it. */
export interface Candidate {
  midi: number;
  cents: number;
  features: number[];
}

interface ActivePitch {
  midi: number;
  activation: number;
}

interface MeasuredPitch extends ActivePitch {
  cents: number;
  frequencyHz: number;
}

interface ProfiledPitch extends MeasuredPitch {
  profile: HarmonicProfile;
}

type PeakLists = readonly (readonly SpectralPeak[])[];

function selectActivePitches({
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

/** Lists the likely notes that can explain a peak of `midi`. A semitone neighbour may be the same note, and an overtone may be its own. */
function getOtherFrequenciesHz(
  pitches: readonly MeasuredPitch[],
  midi: number,
): number[] {
  return pitches
    .filter(
      other =>
        other.activation >= MIN_LIKELY_ACTIVATION &&
        Math.abs(other.midi - midi) > 1 &&
        !OVERTONE_INTERVALS.includes(other.midi - midi),
    )
    .map(other => other.frequencyHz);
}

/** Measures from low to high, so that each pitch avoids the harmonics of those below it. Pitches without a peak are dropped. */
function measurePitches(
  pitches: readonly ActivePitch[],
  recentPeakLists: PeakLists,
  referenceHz: number,
): MeasuredPitch[] {
  const measuredPitches: MeasuredPitch[] = [];
  for (const { midi, activation } of pitches) {
    const nominalHz = getEqualFrequencyHz(midi, referenceHz);
    const otherFrequenciesHz = getOtherFrequenciesHz(measuredPitches, midi);
    const partials = recentPeakLists.flatMap(peaks =>
      findPartialPeaks(peaks, nominalHz, otherFrequenciesHz),
    );
    if (partials.length > 0) {
      const cents = estimateCents(partials);
      const frequencyHz = getEqualFrequencyHz(midi + cents / 100, referenceHz);
      measuredPitches.push({ midi, activation, cents, frequencyHz });
    }
  }
  return measuredPitches;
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
): Candidate[] {
  const activations = combineActivations(summaries);
  const recentPeakLists = peakLists.slice(0, RECENT_FRAME_COUNT);
  const frameAmplitudes = recentPeakLists.map(getMaxAmplitude);
  const maxAmplitude = Math.max(...frameAmplitudes);

  const measuredPitches = measurePitches(
    selectActivePitches(activations),
    recentPeakLists,
    referenceHz,
  );
  const pitches = measuredPitches.map(pitch => ({
    ...pitch,
    profile: measureHarmonicProfile(
      peakLists,
      pitch.frequencyHz,
      getOtherFrequenciesHz(measuredPitches, pitch.midi),
    ),
  }));
  return pitches.map(pitch => ({
    midi: pitch.midi,
    cents: pitch.cents,
    features: getActivationFeatures(pitch.midi, activations).concat(
      Math.abs(pitch.cents),
      frameAmplitudes.map(amplitude =>
        getRelativeLevel(amplitude, maxAmplitude),
      ),
      getHarmonicFeatures(pitch.profile, maxAmplitude),
      getMotionFeatures(pitch.profile, maxAmplitude),
      getSubharmonicFeatures(recentPeakLists, pitch.frequencyHz, maxAmplitude),
      compareWithLowerPitch(pitch, pitches, maxAmplitude),
    ),
  }));
}
