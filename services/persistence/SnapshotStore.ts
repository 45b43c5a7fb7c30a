import {
  MAX_SNAPSHOT_COUNT,
  type Snapshot,
  type SnapshotTextEdit,
} from '../../domain/Snapshot';
import {
  INITIAL_SNAPSHOTS_STATE,
  listVisibleSnapshots,
  reduceSnapshots,
  type SnapshotsAction,
  type SnapshotsState,
} from '../../reducers/reduceSnapshots';
import type { KeyValueStorage } from '../KeyValueStorage';
import { parseSnapshots } from './parseStoredText';
import { PersistentStore } from './PersistentStore';

export const UNDO_TIMEOUT_MS = 5000;

export class SnapshotStore extends PersistentStore<SnapshotsState> {
  private undoTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(storage: KeyValueStorage, onWriteFailure: () => void) {
    super(storage, 'snapshots', INITIAL_SNAPSHOTS_STATE, onWriteFailure);
  }

  /** Pending deletions do not count towards the limit, and are committed if the stored count would exceed it. */
  saveSnapshot(snapshot: Snapshot): 'saved' | 'limitReached' {
    const state = this.getState();
    if (listVisibleSnapshots(state).length >= MAX_SNAPSHOT_COUNT) {
      return 'limitReached';
    }
    if (state.snapshots.length >= MAX_SNAPSHOT_COUNT) {
      this.commitDeletions();
    }
    this.dispatch({ type: 'saved', snapshot });
    this.requestWrite();
    return 'saved';
  }

  editText(id: string, text: SnapshotTextEdit): void {
    this.dispatch({ type: 'textEdited', id, text });
    this.requestWrite();
  }

  /** Hides the snapshot, and restarts the timeout after which all pending deletions are written. */
  requestDeletion(id: string): void {
    this.dispatch({ type: 'deletionRequested', id });
    this.clearUndoTimer();
    this.undoTimer = setTimeout(() => this.commitDeletions(), UNDO_TIMEOUT_MS);
  }

  undoDeletions(): void {
    this.clearUndoTimer();
    this.dispatch({ type: 'deletionsUndone' });
  }

  /** Replaces the corrupt text with the valid entries, so that the next launch does not report it again. */
  acknowledgeCorruption(): void {
    this.dispatch({ type: 'corruptionAcknowledged' });
    this.requestWrite();
  }

  protected mergeStoredText(text: string | null): boolean {
    const { snapshots, isCorrupt } = parseSnapshots(text ?? '[]');
    this.dispatch({ type: 'storageRead', snapshots, isCorrupt });
    return !isCorrupt;
  }

  protected serializeState(): string {
    return JSON.stringify(this.getState().snapshots);
  }

  private commitDeletions(): void {
    this.clearUndoTimer();
    this.dispatch({ type: 'deletionsCommitted' });
    this.requestWrite();
  }

  private clearUndoTimer(): void {
    clearTimeout(this.undoTimer);
  }

  private dispatch(action: SnapshotsAction): void {
    this.setState(reduceSnapshots(this.getState(), action));
  }
}
