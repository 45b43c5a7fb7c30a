import { HEAT_LEVEL_COUNT } from '../analysis/spectrumRow';

/** Android redraws a whole Svg on any change, so only a strip this small is ever redrawn. */
export const STRIP_ROW_COUNT = 8;

/** Two seconds of frames. */
export const VISIBLE_ROW_COUNT = 40;

/** One more than fills the panel, since the newest strip is partly above it. */
const MAX_STRIP_COUNT = VISIBLE_ROW_COUNT / STRIP_ROW_COUNT + 1;

interface SpectrogramStrip {
  /** Counts up from 0 for the life of the spectrogram. */
  index: number;
  /** SVG path data for heat levels 1 and up. One unit is a column wide and a row high, with the newest row at the top. */
  paths: string[];
}

export interface Spectrogram {
  rowCount: number;
  /** Newest first. A full strip keeps its identity, so its component can be memoised. */
  strips: SpectrogramStrip[];
}

export const EMPTY_SPECTROGRAM: Spectrogram = { rowCount: 0, strips: [] };

/** Returns paths with one rectangle appended for each run of equal heat levels. */
function appendRowRectangles(
  paths: string[],
  heatLevels: Uint8Array,
  y: number,
): string[] {
  const nextPaths = [...paths];
  const columnCount = heatLevels.length;
  let runStart = 0;
  for (let column = 1; column <= columnCount; column++) {
    const heatLevel = heatLevels[runStart];
    if (column === columnCount || heatLevels[column] !== heatLevel) {
      if (heatLevel > 0) {
        nextPaths[heatLevel - 1] +=
          `M${runStart} ${y}H${column}v1H${runStart}z`;
      }
      runStart = column;
    }
  }
  return nextPaths;
}

/** @param heatLevels A row from computeSpectrumRow. */
export function appendSpectrogramRow(
  { rowCount, strips }: Spectrogram,
  heatLevels: Uint8Array,
): Spectrogram {
  const rowIndexInStrip = rowCount % STRIP_ROW_COUNT;
  const [newestStrip, ...fullStrips] =
    rowIndexInStrip === 0
      ? [createEmptyStrip(rowCount / STRIP_ROW_COUNT), ...strips]
      : strips;
  const paths = appendRowRectangles(
    newestStrip.paths,
    heatLevels,
    STRIP_ROW_COUNT - 1 - rowIndexInStrip,
  );
  return {
    rowCount: rowCount + 1,
    strips: [{ ...newestStrip, paths }, ...fullStrips].slice(
      0,
      MAX_STRIP_COUNT,
    ),
  };
}

function createEmptyStrip(index: number): SpectrogramStrip {
  return { index, paths: new Array<string>(HEAT_LEVEL_COUNT).fill('') };
}
