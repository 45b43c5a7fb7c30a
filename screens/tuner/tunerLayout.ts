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
  hasLegend: boolean;
}

const MIN_LANDSCAPE_WIDTH = 560;
const MIN_TABLET_SIZE = 600;
const MIN_TALL_PHONE_HEIGHT = 700;
const SCREEN_MARGIN = 16;

/** A bar on a 390 dp phone, at which scale is 1. */
const BASE_BAR_WIDTH = 358;
const MIN_BAR_SCALE = 0.75;
const MAX_BAR_SCALE = 1.5;

/** A bar needs `fixedHeight + scaledHeight * scale`, and grows to at most maxHeight. */
const BAR_METRICS = {
  expanded: { fixedHeight: 26, scaledHeight: 86, maxHeight: 176, gap: 6 },
  compact: { fixedHeight: 14, scaledHeight: 32, maxHeight: 96, gap: 4 },
};

/** Height of the scale legend, and of the selected bar's "You are…" line. */
const TEXT_LINE_HEIGHT = 24;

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

/**
 * Uses expanded bars if barCount of them fit listSize, and compact ones
 * otherwise. The legend is shown only if the bars need not shrink for it.
 */
export function getBarListLayout(
  listSize: Size,
  barCount: number,
  hasSelection: boolean,
): BarListLayout {
  function getHeightScale(layout: TunerBarLayout, listHeight: number): number {
    const { gap, fixedHeight, scaledHeight } = BAR_METRICS[layout];
    const barHeight = (listHeight - gap * (barCount - 1)) / barCount;
    return (barHeight - fixedHeight) / scaledHeight;
  }
  const expandedHeight =
    listSize.height - (hasSelection ? TEXT_LINE_HEIGHT : 0);
  const isExpanded =
    getHeightScale('expanded', expandedHeight) >= MIN_BAR_SCALE;
  const barLayout = isExpanded ? 'expanded' : 'compact';
  const scale = clamp(
    Math.min(
      getHeightScale(barLayout, isExpanded ? expandedHeight : listSize.height),
      listSize.width / BASE_BAR_WIDTH,
    ),
    MIN_BAR_SCALE,
    MAX_BAR_SCALE,
  );
  const { gap, maxHeight } = BAR_METRICS[barLayout];
  return {
    barLayout,
    scale,
    gap,
    maxBarHeight: maxHeight * Math.max(1, scale),
    hasLegend:
      getHeightScale('expanded', expandedHeight - TEXT_LINE_HEIGHT) >= scale &&
      isExpanded,
  };
}
