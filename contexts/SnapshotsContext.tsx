import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import type { ReactElement, ReactNode } from 'react';
import uuid from 'react-native-uuid';
import type { ChordReading } from '../domain/ChordReading';
import type { Snapshot } from '../domain/Snapshot';
import type { SnapshotsState } from '../reducers/reduceSnapshots';
import { createSnapshot } from '../services/createSnapshot';
import { SnapshotStore } from '../services/persistence/SnapshotStore';
import { hideToast, showToast } from './showToast';
import { useLoadedStore } from './useLoadedStore';

type SaveResult = 'saved' | 'limitReached' | 'noMeasuredNote';

const WRITE_FAILURE_MESSAGE =
  'Couldn’t save your snapshots. They’re kept until you close the app.';

const SnapshotsContext = createContext<SnapshotStore | null>(null);

/** Keeps the Undo toast in step with the pending deletions. Returns a function that stops doing so. */
function subscribeUndoToast(store: SnapshotStore): () => void {
  let shownCount = 0;
  return store.subscribe(() => {
    const pendingCount = store.getState().pendingDeletionIds.length;
    if (pendingCount === shownCount) {
      return;
    }
    shownCount = pendingCount;
    if (pendingCount === 0) {
      hideToast();
      return;
    }
    showToast({
      kind: 'info',
      message:
        pendingCount === 1
          ? 'Snapshot deleted'
          : `${pendingCount} snapshots deleted`,
      action: { label: 'Undo', onPress: () => store.undoDeletions() },
    });
  });
}

/** Renders its children once storage has been read. They must include the ToastHost. */
export function SnapshotsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const store = useLoadedStore(SnapshotStore, WRITE_FAILURE_MESSAGE);

  useEffect(() => {
    if (store === null) {
      return undefined;
    }
    if (store.getState().storageProblem !== null) {
      showToast({
        kind: 'error',
        message: 'Some snapshots couldn’t be read. Open Snapshots for details.',
      });
    }
    const unsubscribe = subscribeUndoToast(store);
    return () => {
      unsubscribe();
      // Stops the undo timer, which would later write over a new store's data.
      store.undoDeletions();
    };
  }, [store]);

  return store && <SnapshotsContext value={store}>{children}</SnapshotsContext>;
}

/** Returns the store for its actions, without subscribing to its state. */
export function useSnapshotStore(): SnapshotStore {
  const store = useContext(SnapshotsContext);
  if (store === null) {
    throw new Error('useSnapshotStore requires a SnapshotsProvider ancestor.');
  }
  return store;
}

export function useSnapshotsState(): SnapshotsState {
  const store = useSnapshotStore();
  return useSyncExternalStore(store.subscribe, store.getState);
}

/**
 * Returns the snapshot as it was when id was first passed. Its reading never
 * changes, so a screen need not render again when its text is edited.
 */
export function useInitialSnapshot(id: string): Snapshot {
  const store = useSnapshotStore();
  const snapshot = useMemo(
    () => store.getState().snapshots.find(candidate => candidate.id === id),
    [store, id],
  );
  if (snapshot === undefined) {
    throw new Error(`No snapshot has the id "${id}".`);
  }
  return snapshot;
}

/** The returned function keeps its identity, and shows the confirmation toast itself. */
export function useSaveSnapshot(): (reading: ChordReading) => SaveResult {
  const store = useSnapshotStore();
  return useCallback(
    reading => {
      const snapshot = createSnapshot(reading, uuid.v4(), new Date());
      if (snapshot === null) {
        return 'noMeasuredNote';
      }
      const result = store.saveSnapshot(snapshot);
      if (result === 'saved') {
        showToast({ kind: 'success', message: 'Snapshot saved' });
      }
      return result;
    },
    [store],
  );
}
