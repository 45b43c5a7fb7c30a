/** The track spans this many cents on each side of equal temperament. */
export const MAX_TRACK_CENTS = 50;

/** Space between each end of the scale and the track's edge, so that the needle stays inside. */
const TRACK_INSET = 8;

export function clampTrackCents(cents: number): number {
  return Math.min(MAX_TRACK_CENTS, Math.max(-MAX_TRACK_CENTS, cents));
}

/** Returns the distance in dp between two positions one cent apart. */
export function getCentWidth(trackWidth: number): number {
  return Math.max(0, trackWidth - 2 * TRACK_INSET) / (2 * MAX_TRACK_CENTS);
}
