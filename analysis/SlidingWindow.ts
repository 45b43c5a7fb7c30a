/** The most recent samples of a stream, oldest first, zero-padded until it has filled. */
export class SlidingWindow {
  readonly samples: Float32Array;

  constructor(sampleCount: number) {
    this.samples = new Float32Array(sampleCount);
  }

  /** @param chunk At most as many samples as the window holds. */
  append(chunk: Float32Array): void {
    this.samples.copyWithin(0, chunk.length);
    this.samples.set(chunk, this.samples.length - chunk.length);
  }
}
