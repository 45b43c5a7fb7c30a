import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { PersistentStore } from '../services/persistence/PersistentStore';
import { useServices } from './ServicesContext';
import { showToast } from './showToast';

type StoreClass<Store> = new (
  storage: KeyValueStorage,
  onWriteFailure: () => void,
) => Store;

/**
 * Creates a store, and returns it once its first read has ended, or null before
 * that. A failed read or write is retried when the app is left or returned to.
 */
export function useLoadedStore<Store extends PersistentStore<unknown>>(
  StoreClass: StoreClass<Store>,
  writeFailureMessage: string,
): Store | null {
  const { storage } = useServices();
  const [store] = useState(
    () =>
      new StoreClass(storage, () =>
        showToast({ kind: 'error', message: writeFailureMessage }),
      ),
  );
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    store.synchronize().then(() => setIsLoaded(true));
    const subscription = AppState.addEventListener('change', () =>
      store.synchronize(),
    );
    return () => subscription.remove();
  }, [store]);

  return isLoaded ? store : null;
}
