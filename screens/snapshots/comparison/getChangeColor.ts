import type { DeviationChange } from '../../../music/compareSnapshots';
import type { ColorName } from '../../../theme';

/** Green, amber and red are reserved for the distance from a target, so an improvement takes the accent. */
export function getChangeColor(change: DeviationChange | null): ColorName {
  if (change === null || change.improvementCents === 0) {
    return 'secondaryText';
  }
  return change.improvementCents > 0 ? 'accent' : 'text';
}
