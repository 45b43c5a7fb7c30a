import { createContext, useContext, useSyncExternalStore } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { Settings } from '../domain/Settings';
import { SettingsStore } from '../services/persistence/SettingsStore';
import { useLoadedStore } from './useLoadedStore';

const WRITE_FAILURE_MESSAGE =
  'Couldn’t save your settings. They apply until you close the app.';

const SettingsContext = createContext<SettingsStore | null>(null);

/** Renders its children once storage has been read. */
export function SettingsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const store = useLoadedStore(SettingsStore, WRITE_FAILURE_MESSAGE);
  return store && <SettingsContext value={store}>{children}</SettingsContext>;
}

/** updateSettings applies and writes the changes at once, and keeps its identity. */
export function useSettings(): {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
} {
  const store = useContext(SettingsContext);
  if (store === null) {
    throw new Error('useSettings requires a SettingsProvider ancestor.');
  }
  const settings = useSyncExternalStore(store.subscribe, store.getState);
  return { settings, updateSettings: store.updateSettings };
}
