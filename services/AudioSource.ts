export type AudioSourceEvent =
  /** Mono samples from -1 to 1. The rate may change between events. */
  | { type: 'pcm'; samples: Float32Array; sampleRateHz: number }
  /** Another app or a call took the microphone. Capture has stopped. */
  | { type: 'interrupted' }
  /** Microphone access was withdrawn. Capture has stopped. */
  | { type: 'permissionRevoked' }
  /** The recorder failed after it had started. Capture has stopped. */
  | { type: 'failed'; error: Error };

export interface AudioSource {
  /** Starts capture, and rejects if the recorder cannot start. Calls to start and stop take effect in order. */
  start(): Promise<void>;
  /** Stops capture. No `pcm` event follows the call. Never rejects. */
  stop(): Promise<void>;
  /** Returns a function that removes the listener. */
  subscribe(listener: (event: AudioSourceEvent) => void): () => void;
}
