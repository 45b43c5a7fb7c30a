import { DEFAULT_SETTINGS, type Settings } from '../../domain/Settings';
import { reduceSettings } from '../../reducers/reduceSettings';
import type { KeyValueStorage } from '../KeyValueStorage';
import { parseSettings } from './parseStoredText';
import { PersistentStore } from './PersistentStore';

export class SettingsStore extends PersistentStore<Settings> {
  /** Applied over the stored settings if those are read late, after a failed read. */
  private changesSinceLaunch: Partial<Settings> = {};

  constructor(storage: KeyValueStorage, onWriteFailure: () => void) {
    super(storage, 'settings', DEFAULT_SETTINGS, onWriteFailure);
  }

  readonly updateSettings = (changes: Partial<Settings>): void => {
    const settings = reduceSettings(this.getState(), changes);
    if (settings !== this.getState()) {
      this.changesSinceLaunch = { ...this.changesSinceLaunch, ...changes };
      this.setState(settings);
      this.requestWrite();
    }
  };

  protected mergeStoredText(text: string | null): boolean {
    const { settings, isCorrupt } = parseSettings(text ?? '{}');
    this.setState(reduceSettings(settings, this.changesSinceLaunch));
    return !isCorrupt;
  }

  protected serializeState(): string {
    return JSON.stringify(this.getState());
  }
}
