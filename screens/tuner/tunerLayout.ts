/** Sizes of the Tuner's parts, in dp, derived from the space that they have. */
import { COMPACT_TEXT_SIZE } from '../../components/tunerBar/CompactBarContent';
import { EXPANDED_TEXT_SIZE } from '../../components/tunerBar/ExpandedBarContent';
import type { TunerBarLayout } from '../../components/tunerBar/TunerBar';
import {
  getSideColumnWidth,
  isTabletWindow,
} from '../../components/windowLayout';
import type { Size } from '../../components/windowLayout';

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

interface BarListContent {
  hasSelection: boolean;
  /** True if each number is labelled "from equal". */
  hasCentsLabels: boolean;
}

const MIN_TALL_PHONE_HEIGHT = 700;
const SCREEN_MARGIN = 16;

/** A bar on a 390 dp phone, at which scale is 1. */
const BASE_BAR_WIDTH = 358;
const MAX_BAR_SCALE = 1.5;

/** Lets six bars and a panel fit a landscape phone. Smaller windows scroll. */
const MIN_COMPACT_SCALE = 0.75;

/** Expanded bars are denser, so their numbers must be this much larger to be chosen. */
const MIN_EXPANDED_TEXT_RATIO = 1.15;

/** A bar needs `fixedHeight + scaledHeight * scale`, and grows to at most maxHeight. */
const BAR_METRICS = {
  expanded: { fixedHeight: 26, scaledHeight: 86, maxHeight: 176, gap: 6 },
  compact: { fixedHeight: 14, scaledHeight: 32, maxHeight: 96, gap: 4 },
};

/** Height of the scale legend, and of the selected bar's "You are…" line. */
const TEXT_LINE_HEIGHT = 24;
const CENTS_LABEL_HEIGHT = 11;

const MIN_PLOT_HEIGHT = 48;

export function getScreenLayout(windowSize: Size): ScreenLayout {
  const { width, height } = windowSize;
  const isTablet = isTabletWindow(windowSize);
  const sideColumnWidth = getSideColumnWidth(windowSize);
  const isTwoColumn = sideColumnWidth !== null;
  const phoneNameSize =
    isTwoColumn || height >= MIN_TALL_PHONE_HEIGHT ? 54 : 46;
  return {
    isTwoColumn,
    headerWidth: sideColumnWidth ?? width - 2 * SCREEN_MARGIN,
    chordNameSize: isTablet ? 76 : phoneNameSize,
    plotHeight: Math.max(
      MIN_PLOT_HEIGHT,
      Math.round(height * (isTablet ? 0.16 : 0.1)),
    ),
  };
}

/** Returns the largest scale at which barCount bars fit size. */
function getFittingScale(
  layout: TunerBarLayout,
  { width, height }: Size,
  barCount: number,
): number {
  const { gap, fixedHeight, scaledHeight } = BAR_METRICS[layout];
  const barHeight = (height - gap * (barCount - 1)) / barCount;
  return Math.min(
    (barHeight - fixedHeight) / scaledHeight,
    width / BASE_BAR_WIDTH,
    MAX_BAR_SCALE,
  );
}

/**
 * Chooses the layout whose numbers are clearly larger. The legend is shown only
 * if the bars need not shrink for it.
 */
export function getBarListLayout(
  listSize: Size,
  barCount: number,
  { hasSelection, hasCentsLabels }: BarListContent,
): BarListLayout {
  const expandedHeight =
    listSize.height -
    (hasSelection ? TEXT_LINE_HEIGHT : 0) -
    (hasCentsLabels ? barCount * CENTS_LABEL_HEIGHT : 0);
  const getExpandedScale = (height: number): number =>
    getFittingScale('expanded', { ...listSize, height }, barCount);
  const expandedScale = getExpandedScale(expandedHeight);
  const compactScale = Math.max(
    MIN_COMPACT_SCALE,
    getFittingScale('compact', listSize, barCount),
  );
  const isExpanded =
    expandedScale * EXPANDED_TEXT_SIZE >=
    Math.max(1, compactScale) * COMPACT_TEXT_SIZE * MIN_EXPANDED_TEXT_RATIO;

  const barLayout = isExpanded ? 'expanded' : 'compact';
  const scale = isExpanded ? expandedScale : compactScale;
  const { gap, maxHeight } = BAR_METRICS[barLayout];
  return {
    barLayout,
    scale,
    gap,
    maxBarHeight: maxHeight * Math.max(1, scale),
    hasLegend:
      isExpanded &&
      getExpandedScale(expandedHeight - TEXT_LINE_HEIGHT) === scale,
  };
}
