/** Sizes of the Tuner's parts, in dp, derived from the space that they have. */
import type { TunerBarLayout } from '../../components/tunerBar/TunerBar';

export interface Size {
  width: number;
  height: number;
}

export interface ScreenLayout {
  isTwoColumn: boolean;
  /** Width of the column that holds the chord name. */
  headerWidth: number;
  chordNameSize: number;
  /** Height of the spectrum's or the pitch history's plot. */
  plotHeight: number;
}

export interface BarListLayout {
  barLayout: TunerBarLayout;
  scale: number;
  gap: number;
  maxBarHeight: number;
}

const MIN_LANDSCAPE_WIDTH = 560;
const MIN_TABLET_SIZE = 600;
const MIN_TALL_PHONE_HEIGHT = 700;
const SCREEN_MARGIN = 16;

/** A bar on a 390 dp phone, at which scale is 1. */
const BASE_BAR_WIDTH = 358;
const MAX_BAR_SCALE = 1.5;

/** An expanded bar is `fixedHeight + scaledHeight * scale` tall, and likewise a compact one. */
const EXPANDED = {
  fixedHeight: 32,
  scaledHeight: 86,
  maxHeight: 176,
  gap: 6,
  minScale: 0.8,
};
const COMPACT = {
  fixedHeight: 14,
  scaledHeight: 32,
  maxHeight: 96,
  gap: 4,
  minScale: 0.75,
};

/** The scale legend, and one bar's "You are…" line. */
const EXPANDED_LIST_EXTRA_HEIGHT = 42;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function getScreenLayout({ width, height }: Size): ScreenLayout {
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIZE;
  const isTwoColumn =
    isTablet || (width > height && width >= MIN_LANDSCAPE_WIDTH);
  const phoneNameSize =
    isTwoColumn || height >= MIN_TALL_PHONE_HEIGHT ? 54 : 46;
  return {
    isTwoColumn,
    headerWidth: isTwoColumn
      ? clamp(Math.round(width * 0.32), 236, 400)
      : width - 2 * SCREEN_MARGIN,
    chordNameSize: isTablet ? 76 : phoneNameSize,
    plotHeight: clamp(Math.round(height * (isTablet ? 0.16 : 0.1)), 48, 200),
  };
}

/** Uses expanded bars if barCount of them fit listSize at a legible scale, and compact ones otherwise. */
export function getBarListLayout(
  listSize: Size,
  barCount: number,
): BarListLayout {
  function getHeightScale(metrics: typeof COMPACT, listHeight: number): number {
    const barHeight = (listHeight - metrics.gap * (barCount - 1)) / barCount;
    return (barHeight - metrics.fixedHeight) / metrics.scaledHeight;
  }
  const expandedScale = getHeightScale(
    EXPANDED,
    listSize.height - EXPANDED_LIST_EXTRA_HEIGHT,
  );
  const isExpanded = expandedScale >= EXPANDED.minScale;
  const metrics = isExpanded ? EXPANDED : COMPACT;
  const heightScale = isExpanded
    ? expandedScale
    : getHeightScale(COMPACT, listSize.height);
  const scale = clamp(
    Math.min(heightScale, listSize.width / BASE_BAR_WIDTH),
    metrics.minScale,
    MAX_BAR_SCALE,
  );
  return {
    barLayout: isExpanded ? 'expanded' : 'compact',
    scale,
    gap: metrics.gap,
    maxBarHeight: metrics.maxHeight * Math.max(1, scale),
  };
}
