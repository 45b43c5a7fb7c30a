/** The subset of async-storage that the app uses. Both methods reject on failure. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
