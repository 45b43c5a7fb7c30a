import type { CandidateScorer } from './confidence/ConfidenceEstimator';
import calibratedWeights from './calibratedWeights.json';
import { evaluateNetwork, type NetworkWeights } from './network';
import type { PartialScorer } from './pitch/PartialPool';

/** The two fitted parts of the analysis. `npm run calibrate` passes its own to record features and to cross-validate. */
export interface Calibration {
  scoreCandidate: CandidateScorer;
  scorePartial: PartialScorer;
}

export interface CalibrationWeights {
  confidence: NetworkWeights;
  pitch: NetworkWeights;
}

export function createCalibration({
  confidence,
  pitch,
}: CalibrationWeights): Calibration {
  return {
    scoreCandidate: ({ features }) => evaluateNetwork(confidence, features),
    scorePartial: features => evaluateNetwork(pitch, features),
  };
}

export const DEFAULT_CALIBRATION = createCalibration(calibratedWeights);
