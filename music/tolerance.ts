/** Half-width of the green range around a target. */
export const IN_TUNE_TOLERANCE_CENTS = 3;

/** Half-width of the amber range around a target. */
export const CLOSE_TOLERANCE_CENTS = 10;

/** Shown as green, amber and red. */
export type TuningGrade = 'inTune' | 'close' | 'off';

/** Rounds halves away from zero, so that flat and sharp are treated alike. Never returns -0. */
export function roundCents(cents: number): number {
  const magnitude = Math.round(Math.abs(cents));
  return cents < 0 ? 0 - magnitude : magnitude;
}

/** Grades the rounded value, so that the colour always agrees with the number shown. */
export function getTuningGrade(offTargetCents: number): TuningGrade {
  const magnitudeCents = Math.abs(roundCents(offTargetCents));
  if (magnitudeCents <= IN_TUNE_TOLERANCE_CENTS) {
    return 'inTune';
  }
  return magnitudeCents <= CLOSE_TOLERANCE_CENTS ? 'close' : 'off';
}
