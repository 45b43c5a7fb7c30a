import type { KeyValueStorage } from '../KeyValueStorage';
import { ObservableState } from '../ObservableState';

/**
 * State that is backed by one storage key. What is stored is never lost:
 * operations run one at a time, nothing is written until a read has succeeded,
 * and corrupt text is backed up first.
 */
export abstract class PersistentStore<State> extends ObservableState<State> {
  private queue: Promise<void> = Promise.resolve();
  private hasBeenRead = false;
  private corruptTextToBackUp: string | null = null;
  private isWriteQueued = false;
  private hasLastWriteFailed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    initialState: State,
    private readonly onWriteFailure: () => void,
  ) {
    super(initialState);
  }

  /**
   * Reads storage unless that has already succeeded, and repeats the last write
   * if it failed. Resolves once the operations queued so far have ended.
   */
  async synchronize(): Promise<void> {
    // A failed read needs no handling: the next read or write tries again.
    this.queue = this.queue.then(() => this.prepareForWrite()).catch(() => {});
    if (this.hasLastWriteFailed) {
      this.requestWrite();
    }
    await this.queue;
  }

  /**
   * Merges the stored text into the state, and returns false if it was corrupt.
   * Called once, after the first read that succeeds.
   *
   * @param text Null if the key has never been written.
   */
  protected abstract mergeStoredText(text: string | null): boolean;

  protected abstract serializeState(): string;

  /** Requests that are made during a slow write share one later write, of the latest state. */
  protected requestWrite(): void {
    if (!this.isWriteQueued) {
      this.isWriteQueued = true;
      this.queue = this.queue.then(() => this.writeState());
    }
  }

  private async writeState(): Promise<void> {
    this.isWriteQueued = false;
    try {
      await this.prepareForWrite();
      await this.storage.setItem(this.key, this.serializeState());
      this.hasLastWriteFailed = false;
    } catch {
      this.hasLastWriteFailed = true;
      this.onWriteFailure();
    }
  }

  private async prepareForWrite(): Promise<void> {
    if (!this.hasBeenRead) {
      const text = await this.storage.getItem(this.key);
      const isValid = this.mergeStoredText(text);
      this.corruptTextToBackUp = isValid ? null : text;
      this.hasBeenRead = true;
    }
    if (this.corruptTextToBackUp !== null) {
      await this.backUpText(this.corruptTextToBackUp);
      this.corruptTextToBackUp = null;
    }
  }

  /** Writes to KEY.corrupt, or to KEY.corrupt.2 and so on if a different backup is there. */
  private async backUpText(text: string, backupNumber = 1): Promise<void> {
    const suffix = backupNumber === 1 ? '' : `.${backupNumber}`;
    const backupKey = `${this.key}.corrupt${suffix}`;
    const earlierText = await this.storage.getItem(backupKey);
    if (earlierText === null) {
      await this.storage.setItem(backupKey, text);
    } else if (earlierText !== text) {
      await this.backUpText(text, backupNumber + 1);
    }
  }
}
