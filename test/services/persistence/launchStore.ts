import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import { listVisibleSnapshots } from '../../../reducers/reduceSnapshots';
import { SettingsStore } from '../../../services/persistence/SettingsStore';
import { SnapshotStore } from '../../../services/persistence/SnapshotStore';

/** Returns storage that holds the JSON of each value. */
export function createStorage(values: Record<string, unknown> = {}) {
  return new FakeKeyValueStorage(
    Object.fromEntries(
      Object.entries(values).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  );
}

export function readStoredValue(storage: FakeKeyValueStorage, key: string) {
  return JSON.parse(storage.items.get(key) ?? 'null');
}

/** Requires Jest's fake timers. With no argument, waits only for pending promises. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function launchSettingsStore(storage: FakeKeyValueStorage) {
  const onWriteFailure = jest.fn();
  const store = new SettingsStore(storage, onWriteFailure);
  await store.synchronize();
  return { store, onWriteFailure };
}

export async function launchSnapshotStore(storage: FakeKeyValueStorage) {
  const onWriteFailure = jest.fn();
  const store = new SnapshotStore(storage, onWriteFailure);
  await store.synchronize();
  return {
    store,
    storage,
    onWriteFailure,
    listVisibleIds: () =>
      listVisibleSnapshots(store.getState()).map(({ id }) => id),
    listStoredIds: () =>
      (readStoredValue(storage, 'snapshots') ?? []).map(({ id }) => id),
  };
}
