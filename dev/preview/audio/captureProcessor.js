/* global AudioWorkletProcessor, registerProcessor */

/** About 50 ms at 44.1 or 48 kHz, and a multiple of the 128-sample render quantum. */
const CHUNK_LENGTH = 2048;

/** Posts its mono input to the main thread in chunks. */
class CaptureProcessor extends AudioWorkletProcessor {
  chunk = new Float32Array(CHUNK_LENGTH);
  offset = 0;

  process([[samples = []]]) {
    this.chunk.set(samples, this.offset);
    this.offset += samples.length;
    if (this.offset === CHUNK_LENGTH) {
      this.port.postMessage(this.chunk);
      this.offset = 0;
    }
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);
