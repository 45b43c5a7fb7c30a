import type { AudioSource, AudioSourceEvent } from '../../services/AudioSource';

/** A microphone whose events come from the caller. */
export class FakeAudioSource implements AudioSource {
  isCapturing = false;
  /** While true, `start` rejects. */
  isStartFailing = false;

  private readonly listeners = new Set<(event: AudioSourceEvent) => void>();

  async start(): Promise<void> {
    if (this.isStartFailing) {
      throw new Error('Capture did not start because isStartFailing is true.');
    }
    this.isCapturing = true;
  }

  async stop(): Promise<void> {
    this.isCapturing = false;
  }

  subscribe(listener: (event: AudioSourceEvent) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Does nothing unless capturing. Every event other than `pcm` stops capture. */
  emitEvent(event: AudioSourceEvent): void {
    if (!this.isCapturing) {
      return;
    }
    this.isCapturing = event.type === 'pcm';
    this.listeners.forEach(listener => listener(event));
  }
}
