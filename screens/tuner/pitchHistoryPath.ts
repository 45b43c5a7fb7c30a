import {
  clampTrackCents,
  MAX_TRACK_CENTS,
} from '../../components/tunerBar/trackScale';
import type { Size } from '../../components/windowLayout';
import { PITCH_HISTORY_LENGTH } from '../../services/ReadingStore';

/** The scale is linear below this and logarithmic above, so that the ±3¢ range is tall enough to aim for. */
const LINEAR_RANGE_CENTS = 5;

/** Keeps the line and its end marker inside the plot. */
export const PLOT_INSET = 5;

/** Sharp is up. Values beyond the bars' scale stop at the edge. */
export function getPlotY(offTargetCents: number, plotHeight: number): number {
  const position =
    Math.asinh(clampTrackCents(offTargetCents) / LINEAR_RANGE_CENTS) /
    Math.asinh(MAX_TRACK_CENTS / LINEAR_RANGE_CENTS);
  return plotHeight / 2 - position * (plotHeight / 2 - PLOT_INSET);
}

/** Returns SVG path data with the newest value at the right, and a gap for each null. */
export function createPitchHistoryPath(
  pitchHistory: (number | null)[],
  { width, height }: Size,
): string {
  const stepWidth = (width - PLOT_INSET) / (PITCH_HISTORY_LENGTH - 1);
  const firstStep = PITCH_HISTORY_LENGTH - pitchHistory.length;
  let path = '';
  let command = 'M';
  pitchHistory.forEach((offTargetCents, index) => {
    if (offTargetCents === null) {
      command = 'M';
      return;
    }
    const x = (firstStep + index) * stepWidth;
    const y = getPlotY(offTargetCents, height);
    path += `${command}${x.toFixed(1)} ${y.toFixed(1)}`;
    command = 'L';
  });
  return path;
}
