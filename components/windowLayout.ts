const MIN_LANDSCAPE_WIDTH = 560;
const MIN_TABLET_SIZE = 600;

export interface Size {
  width: number;
  height: number;
}

export function isTabletWindow({ width, height }: Size): boolean {
  return Math.min(width, height) >= MIN_TABLET_SIZE;
}

/** Returns the width in dp of the Tuner's left column, or null if the window fits only one column. */
export function getSideColumnWidth(windowSize: Size): number | null {
  const { width, height } = windowSize;
  const isLandscape = width > height && width >= MIN_LANDSCAPE_WIDTH;
  return isLandscape || isTabletWindow(windowSize)
    ? Math.min(400, Math.max(236, Math.round(width * 0.32)))
    : null;
}
