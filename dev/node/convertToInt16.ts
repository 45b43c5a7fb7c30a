const INT16_MAX = 32767;

/** Quantises samples as a 16-bit recorder does, clipping those beyond full scale. */
export function convertToInt16(samples: Float32Array): Int16Array {
  return new Int16Array(
    samples.map(sample =>
      Math.round(Math.max(-1, Math.min(1, sample)) * INT16_MAX),
    ),
  );
}
