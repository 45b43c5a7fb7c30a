import { getTuningGrade } from '../../music/tolerance';
import type { TuningGrade } from '../../music/tolerance';
import type { ColorName } from '../../theme';

const GRADE_COLORS: Record<TuningGrade, ColorName> = {
  inTune: 'green',
  close: 'amber',
  off: 'red',
};

/** An unmeasured note is grey. */
export function getTuningColor(offTargetCents: number | null): ColorName {
  return offTargetCents === null
    ? 'secondaryText'
    : GRADE_COLORS[getTuningGrade(offTargetCents)];
}
