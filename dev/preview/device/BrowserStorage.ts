import type { KeyValueStorage } from '../../../services/KeyValueStorage';
import { isFaultActive } from './faults';

/** Keeps the app's data in localStorage, so that a reload is a restart. */
export class BrowserStorage implements KeyValueStorage {
  async getItem(key: string): Promise<string | null> {
    if (key === 'snapshots' && isFaultActive('storageRead')) {
      throw new Error(`Cannot read "${key}": the storageRead fault is active.`);
    }
    return localStorage.getItem(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (isFaultActive('storageWrite')) {
      throw new Error(
        `Cannot write "${key}": the storageWrite fault is active.`,
      );
    }
    localStorage.setItem(key, value);
  }
}
