import type { Events, IAudioRecord, Options } from 'react-native-audio-record';

/** Follows the contract in the patched library's index.d.ts. */
export class FakeAudioRecord implements IAudioRecord {
  isRecording = false;
  startCalls: Options[] = [];
  /** Each start awaits this first. Replace it to delay or fail a start. */
  onStart = async () => {};
  private callbacks: Partial<Events> = {};

  async start(options: Options) {
    this.startCalls.push(options);
    this.isRecording = false;
    await this.onStart();
    this.isRecording = true;
  }

  async stop() {
    this.isRecording = false;
  }

  on(eventName, callback) {
    this.callbacks[eventName] = callback;
  }

  emit(eventName: keyof Events, payload?) {
    this.callbacks[eventName](payload);
  }

  emitChunk(integerSamples = [0], sampleRateHz = 22050) {
    const { buffer } = Int16Array.from(integerSamples);
    const pcmBase64 = Buffer.from(buffer).toString('base64');
    this.emit('data', { pcmBase64, sampleRateHz });
  }
}
