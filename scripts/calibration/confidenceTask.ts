import type { Candidate } from '../../analysis/confidence/findCandidates';
import { convertLogitToProbability } from '../../analysis/network';
import type { NoteSpan } from './examples/Example';
import { labelCandidate } from './labelCandidate';
import type { TrainingSample, TrainingTask } from './trainNetwork';

export interface ConfidenceSample extends TrainingSample {
  isPlayed: boolean;
}

/** Minimises the cross-entropy, so that the output is a calibrated probability. */
export const CONFIDENCE_TASK: TrainingTask<ConfidenceSample> = {
  hiddenUnitCount: 40,
  epochCount: 6,
  batchSize: 256,
  featureNoise: 0.2,
  getRowCount: () => 1,
  getOutputGradients: ({ isPlayed }, [logit]) => [
    convertLogitToProbability(logit) - Number(isPlayed),
  ],
};

/** Returns no sample for a candidate whose label is ambiguous. */
export function createConfidenceSamples(
  candidate: Candidate,
  notes: readonly NoteSpan[],
  timeMs: number,
): ConfidenceSample[] {
  const isPlayed = labelCandidate(candidate.midi, notes, timeMs);
  return isPlayed === null
    ? []
    : [{ features: Float32Array.from(candidate.features), isPlayed }];
}
