import { BIN_WIDTH_HZ } from './AnalysisFrame';

export const MIN_SPECTRUM_HZ = 55;
export const MAX_SPECTRUM_HZ = 4000;

/** Two columns per semitone, so that neighbouring notes stay apart. */
export const SPECTRUM_COLUMN_COUNT = 148;

/** Level 0 is the background, and levels 1 to HEAT_LEVEL_COUNT are the heat colours. */
export const HEAT_LEVEL_COUNT = 6;

/** The six levels span 48 dB, which covers the audible partials of a wind instrument. */
const LEVEL_STEP_DB = 8;
const LEVEL_STEP_RATIO = 10 ** (LEVEL_STEP_DB / 10);

/** Few bins of broadband noise exceed its geometric mean by 9 dB, so noise stays dark. */
const NOISE_MARGIN_RATIO = 10 ** (9 / 10);

/** The noise floor needs only a sample of the bins; Math.log is the costliest step on Hermes. */
const NOISE_BIN_STRIDE = 8;

/** Keeps the logarithm of digital silence finite. Far below 24-bit quantisation noise. */
const MIN_POWER = 1e-20;

const LOG_FREQUENCY_RANGE = Math.log(MAX_SPECTRUM_HZ / MIN_SPECTRUM_HZ);

/** The bin nearest to each column's left edge, then to the last column's right edge. */
const EDGE_BIN_INDICES = Array.from(
  { length: SPECTRUM_COLUMN_COUNT + 1 },
  (_, edgeIndex) =>
    Math.round(
      (MIN_SPECTRUM_HZ *
        Math.exp((LOG_FREQUENCY_RANGE * edgeIndex) / SPECTRUM_COLUMN_COUNT)) /
        BIN_WIDTH_HZ,
    ),
);

/** Position of frequencyHz on the logarithmic axis: 0 at MIN_SPECTRUM_HZ and 1 at MAX_SPECTRUM_HZ. */
export function getSpectrumPosition(frequencyHz: number): number {
  return Math.log(frequencyHz / MIN_SPECTRUM_HZ) / LOG_FREQUENCY_RANGE;
}

function estimateNoisePower(powerSpectrum: Float32Array): number {
  const endBinIndex = EDGE_BIN_INDICES[SPECTRUM_COLUMN_COUNT];
  let logPowerSum = 0;
  let binCount = 0;
  for (
    let binIndex = EDGE_BIN_INDICES[0];
    binIndex < endBinIndex;
    binIndex += NOISE_BIN_STRIDE
  ) {
    logPowerSum += Math.log(powerSpectrum[binIndex] + MIN_POWER);
    binCount++;
  }
  return Math.exp(logPowerSum / binCount);
}

/** The strongest bin of each column. A column narrower than a bin takes the bin at its left edge. */
function getColumnPowers(powerSpectrum: Float32Array): number[] {
  const columnPowers: number[] = [];
  for (let column = 0; column < SPECTRUM_COLUMN_COUNT; column++) {
    const endBinIndex = EDGE_BIN_INDICES[column + 1];
    let binIndex = EDGE_BIN_INDICES[column];
    let columnPower = powerSpectrum[binIndex];
    while (++binIndex < endBinIndex) {
      if (powerSpectrum[binIndex] > columnPower) {
        columnPower = powerSpectrum[binIndex];
      }
    }
    columnPowers.push(columnPower);
  }
  return columnPowers;
}

/**
 * Returns the heat level of each column. Levels are relative to the row's
 * strongest column and to its noise floor, so they do not depend on input gain.
 */
export function computeSpectrumRow(powerSpectrum: Float32Array): Uint8Array {
  const columnPowers = getColumnPowers(powerSpectrum);
  const firstLevelPower = Math.max(
    Math.max(...columnPowers) / LEVEL_STEP_RATIO ** HEAT_LEVEL_COUNT,
    estimateNoisePower(powerSpectrum) * NOISE_MARGIN_RATIO,
  );

  const heatLevels = new Uint8Array(SPECTRUM_COLUMN_COUNT);
  for (let column = 0; column < SPECTRUM_COLUMN_COUNT; column++) {
    const columnPower = columnPowers[column];
    let heatLevel = 0;
    let thresholdPower = firstLevelPower;
    while (heatLevel < HEAT_LEVEL_COUNT && columnPower > thresholdPower) {
      heatLevel++;
      thresholdPower *= LEVEL_STEP_RATIO;
    }
    heatLevels[column] = heatLevel;
  }
  return heatLevels;
}
