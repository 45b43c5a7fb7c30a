import { findStrongestPeak, type SpectralPeak } from '../spectralPeaks';
import {
  compressCents,
  getIrregularityFeatures,
  getRelativeLevel,
} from './featureScales';
import {
  getIsolation,
  RECENT_FRAME_COUNT,
  type HarmonicFrame,
  type HarmonicProfile,
} from './harmonicProfile';

const LEVEL_HARMONIC_COUNT = 8;
const PROMINENCE_HARMONIC_COUNT = 3;
const MAX_PROMINENCE_DB = 50;
/** A harmonic this far over the floor is certainly not noise. */
const CLEAR_PROMINENCE_DB = 15;

/** Start and end indices of the groups of harmonics whose unshared amplitude is summed. */
const HARMONIC_GROUPS = [
  [0, 1],
  [1, 2],
  [2, 3],
  [3, 6],
  [6, 10],
  [10, 16],
];

/** Peaks at these multiples mean that a note may be harmonic 2, 3, 4 or 5 of one that the model missed. */
const SUBHARMONIC_MULTIPLES = [
  1 / 2,
  3 / 2,
  5 / 2,
  7 / 2,
  1 / 3,
  2 / 3,
  4 / 3,
  5 / 3,
  3 / 4,
  5 / 4,
  4 / 5,
  6 / 5,
];
/** ±30¢. */
const SUBHARMONIC_SEARCH_RATIO = 0.0175;

/** Which of its harmonics a note has, and how many of them no other note explains. */
export function getHarmonicFeatures(
  { harmonics }: HarmonicProfile,
  maxAmplitude: number,
): number[] {
  return [
    ...harmonics
      .slice(0, LEVEL_HARMONIC_COUNT)
      .map(({ amplitude }) => getRelativeLevel(amplitude, maxAmplitude)),
    ...harmonics
      .slice(0, PROMINENCE_HARMONIC_COUNT)
      .map(({ prominenceDb }) => Math.min(MAX_PROMINENCE_DB, prominenceDb)),
    ...HARMONIC_GROUPS.map(([startIndex, endIndex]) =>
      getRelativeLevel(
        harmonics
          .slice(startIndex, endIndex)
          .reduce(
            (sum, { amplitude, isolation }) => sum + amplitude * isolation,
            0,
          ),
        maxAmplitude,
      ),
    ),
    harmonics.reduce(
      (count, { prominenceDb, isolation }) =>
        count + isolation * Math.min(1, prominenceDb / CLEAR_PROMINENCE_DB),
      0,
    ),
    ...getIrregularityFeatures(harmonics),
  ];
}

/**
 * What would be left unexplained without this note, even if all the likely
 * notes above it are played. A chord's harmonics often fit a missing
 * fundamental below it, and then nothing is left.
 */
export function getExclusiveFeatures(
  { harmonics }: HarmonicProfile,
  otherFrequenciesHz: readonly number[],
  maxAmplitude: number,
): number[] {
  const exclusiveAmplitudes = harmonics
    .filter(
      ({ frequencyHz }) => getIsolation(frequencyHz, otherFrequenciesHz) === 1,
    )
    .map(({ amplitude }) => amplitude)
    .sort((first, second) => second - first);
  return [
    exclusiveAmplitudes.length,
    ...[0, 1, 2].map(rank =>
      getRelativeLevel(exclusiveAmplitudes[rank] ?? 0, maxAmplitude),
    ),
  ];
}

function getPitchRangeCents(frames: readonly HarmonicFrame[]): number {
  const centsValues = frames.map(frame => frame.cents);
  return Math.max(...centsValues) - Math.min(...centsValues);
}

/** Whether a note is starting, held or ending, and whether its pitch moves as speech does. */
export function getMotionFeatures(
  { frames }: HarmonicProfile,
  maxAmplitude: number,
): number[] {
  const recentFrames = frames.slice(0, RECENT_FRAME_COUNT);
  return [
    ...recentFrames.map(({ amplitude }) =>
      getRelativeLevel(amplitude, maxAmplitude),
    ),
    ...recentFrames.map(({ totalAmplitudes }) =>
      getRelativeLevel(totalAmplitudes[0], maxAmplitude),
    ),
    compressCents(frames[0].cents - frames[1].cents),
    compressCents(getPitchRangeCents(recentFrames)),
    compressCents(getPitchRangeCents(frames)),
    frames.length,
  ];
}

export function getSubharmonicFeatures(
  recentPeakLists: readonly (readonly SpectralPeak[])[],
  frequencyHz: number,
  maxAmplitude: number,
): number[] {
  return SUBHARMONIC_MULTIPLES.map(multiple => {
    let amplitudeSum = 0;
    for (const peaks of recentPeakLists) {
      amplitudeSum +=
        findStrongestPeak(
          peaks,
          multiple * frequencyHz,
          SUBHARMONIC_SEARCH_RATIO,
        )?.amplitude ?? 0;
    }
    return getRelativeLevel(
      amplitudeSum / recentPeakLists.length,
      maxAmplitude,
    );
  });
}
