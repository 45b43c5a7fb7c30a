import type { KeyValueStorage } from '../../services/KeyValueStorage';

/** In-memory storage that can fail or delay its operations. */
export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items: Map<string, string>;
  /** While true, `getItem` rejects. */
  isReadFailing = false;
  /** While true, `setItem` rejects and stores nothing. */
  isWriteFailing = false;
  /** Time from a call to `setItem` until it stores the value or rejects. */
  writeDelayMs = 0;

  constructor(initialItems: Record<string, string> = {}) {
    this.items = new Map(Object.entries(initialItems));
  }

  async getItem(key: string): Promise<string | null> {
    if (this.isReadFailing) {
      throw new Error(`Cannot read "${key}" because isReadFailing is true.`);
    }
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.writeDelayMs > 0) {
      await new Promise<void>(resolve =>
        setTimeout(resolve, this.writeDelayMs),
      );
    }
    if (this.isWriteFailing) {
      throw new Error(`Cannot write "${key}" because isWriteFailing is true.`);
    }
    this.items.set(key, value);
  }
}
