import type { AudioSourceEvent } from '../../../services/AudioSource';
import { FakeAudioSource } from '../../fakes/FakeAudioSource';
import { isFaultActive } from '../device/faults';
import type { AudioInput, CloseInput } from './AudioInput';

/** Keeps the selected input open for as long as the app is capturing. */
export class PreviewAudioSource extends FakeAudioSource {
  private openedInput: Promise<CloseInput> | null = null;

  constructor(private input: AudioInput) {
    super();
  }

  override async start(): Promise<void> {
    this.isStartFailing = isFaultActive('microphoneStart');
    await super.start();
    try {
      await this.openInput();
    } catch (error) {
      // The app shows only that the microphone failed, not why.
      console.error('The selected input did not open:', error);
      await this.stop();
      throw error;
    }
  }

  override async stop(): Promise<void> {
    this.closeInput();
    await super.stop();
  }

  override emitEvent(event: AudioSourceEvent): void {
    if (event.type !== 'pcm') {
      this.closeInput();
    }
    super.emitEvent(event);
  }

  async setInput(input: AudioInput): Promise<void> {
    this.input = input;
    if (this.isCapturing) {
      await this.openInput();
    }
  }

  private async openInput(): Promise<void> {
    this.closeInput();
    this.openedInput = this.input(chunk =>
      this.emitEvent({ type: 'pcm', ...chunk }),
    );
    await this.openedInput;
  }

  private closeInput(): void {
    // A failure to open has already been reported by openInput.
    this.openedInput?.then(
      close => close(),
      () => {},
    );
    this.openedInput = null;
  }
}
