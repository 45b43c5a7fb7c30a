import { LOWEST_MIDI } from '../modelGeometry';
import type { ActivationSummary } from './summarizeActivations';

/** The notes that would have the candidate as harmonic 2 to 8, those that it would have as 2 to 5, and its neighbours. */
const RELATED_INTERVALS = [
  -12, -19, -24, -28, -31, -34, -36, 12, 19, 24, 28, -7, 7, -5, -1, 1,
];

/** Basic Pitch's output for the latest window, and for about the last second. */
export interface RecentActivations {
  latest: ActivationSummary;
  previous: ActivationSummary;
  /** Each pitch's mean over the recent windows. */
  average: Float32Array;
  onsetMax: Float32Array;
  maxAverage: number;
  averageSum: number;
}

/** @param summaries At least one, oldest first. */
export function combineActivations(
  summaries: readonly ActivationSummary[],
): RecentActivations {
  const latest = summaries[summaries.length - 1];
  const average = new Float32Array(latest.mean.length);
  const onsetMax = new Float32Array(latest.mean.length);
  for (const summary of summaries) {
    for (let index = 0; index < average.length; index++) {
      average[index] += summary.mean[index] / summaries.length;
      onsetMax[index] = Math.max(onsetMax[index], summary.onsetMax[index]);
    }
  }
  return {
    latest,
    previous: summaries[Math.max(0, summaries.length - 2)],
    average,
    onsetMax,
    maxAverage: Math.max(...average),
    averageSum: average.reduce((sum, value) => sum + value),
  };
}

/** What Basic Pitch says about a note and about the notes that it is confused with. */
export function getActivationFeatures(
  midi: number,
  activations: RecentActivations,
): number[] {
  const { latest, previous, average, onsetMax } = activations;
  const index = midi - LOWEST_MIDI;
  const getRelatedActivation = (semitones: number): number =>
    ((latest.lateMean[index + semitones] ?? 0) +
      (average[index + semitones] ?? 0)) /
    2;
  return [
    (midi - 62) / 12, // Octaves from D4
    latest.mean[index],
    latest.lateMean[index],
    latest.max[index],
    latest.onsetMax[index],
    previous.mean[index],
    average[index],
    Math.log(average[index] + 0.02), // Spreads out the low values, where doubled notes lie
    onsetMax[index],
    activations.maxAverage,
    activations.averageSum,
    ...RELATED_INTERVALS.map(getRelatedActivation),
  ];
}
