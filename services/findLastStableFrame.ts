import { FRAME_INTERVAL_MS } from '../analysis/AnalysisFrame';
import type { AnalysisFrame } from '../analysis/AnalysisFrame';

/** 500 ms before the note offset, plus the FFT window, for which a stopped note is still measured. */
const LOOKBACK_FRAME_COUNT = 700 / FRAME_INTERVAL_MS;

/** Within the lookback, a decrescendo loses less than this and a hall's reverberation more. */
const MAX_LEVEL_DROP_DB = 6;

/** Players do not stop together, and the last to stop must not replace the chord. */
const STAGGERED_OFFSET_FRAME_COUNT = 1500 / FRAME_INTERVAL_MS;

function getMeasuredMidis(frame: AnalysisFrame): number[] {
  return frame.notes
    .filter(note => note.freqHz !== null)
    .map(note => note.midi);
}

function isSubset(midis: number[], otherMidis: number[]): boolean {
  return midis.every(midi => otherMidis.includes(midi));
}

/**
 * Returns the newest stable frame whose notes went on sounding for the whole
 * lookback. Call it once per frame.
 *
 * @param recentFrames Consecutive frames, oldest first.
 * @param previousResult The result of the previous call.
 */
export function findLastStableFrame(
  recentFrames: AnalysisFrame[],
  previousResult: AnalysisFrame | null,
): AnalysisFrame | null {
  const newestIndex = recentFrames.length - 1;
  const candidateIndex = newestIndex - LOOKBACK_FRAME_COUNT;
  if (candidateIndex < 0) {
    return previousResult;
  }

  const candidate = recentFrames[candidateIndex];
  const newest = recentFrames[newestIndex];
  const candidateMidis = getMeasuredMidis(candidate);
  const isSustained =
    !candidate.isUnstable &&
    candidateMidis.length > 0 &&
    isSubset(candidateMidis, getMeasuredMidis(newest)) &&
    candidate.levelDb - newest.levelDb <= MAX_LEVEL_DROP_DB;
  if (!isSustained || previousResult === null) {
    return isSustained ? candidate : previousResult;
  }

  const previousMidis = getMeasuredMidis(previousResult);
  const isStaggeredOffset =
    candidateMidis.length < previousMidis.length &&
    isSubset(candidateMidis, previousMidis) &&
    recentFrames.includes(
      previousResult,
      Math.max(0, candidateIndex - STAGGERED_OFFSET_FRAME_COUNT),
    );
  return isStaggeredOffset ? previousResult : candidate;
}
