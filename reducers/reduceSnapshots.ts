import {
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  type Snapshot,
  type SnapshotTextEdit,
} from '../domain/Snapshot';
import { limitText } from '../domain/textLimits';

/** `corrupt`: some stored entries were invalid. `unread`: storage could not be read. */
export type StorageProblem = 'corrupt' | 'unread';

export interface SnapshotsState {
  /** Newest first. Includes pending deletions, which stay in storage until they are committed. */
  snapshots: Snapshot[];
  pendingDeletionIds: string[];
  storageProblem: StorageProblem | null;
}

export type SnapshotsAction =
  | { type: 'storageRead'; snapshots: Snapshot[]; isCorrupt: boolean }
  | { type: 'corruptionAcknowledged' }
  | { type: 'saved'; snapshot: Snapshot }
  | { type: 'textEdited'; id: string; text: SnapshotTextEdit }
  | { type: 'deletionRequested'; id: string }
  | { type: 'deletionsUndone' }
  | { type: 'deletionsCommitted' };

export const INITIAL_SNAPSHOTS_STATE: SnapshotsState = {
  snapshots: [],
  pendingDeletionIds: [],
  storageProblem: 'unread',
};

/** Returns the snapshots that are not pending deletion. */
export function listVisibleSnapshots({
  snapshots,
  pendingDeletionIds,
}: SnapshotsState): Snapshot[] {
  const pendingIds = new Set(pendingDeletionIds);
  return snapshots.filter(snapshot => !pendingIds.has(snapshot.id));
}

function sortNewestFirst(snapshots: Snapshot[]): Snapshot[] {
  return snapshots
    .map(snapshot => ({ snapshot, timeMs: Date.parse(snapshot.createdAt) }))
    .sort((left, right) => right.timeMs - left.timeMs)
    .map(({ snapshot }) => snapshot);
}

function replaceText(
  snapshot: Snapshot,
  { label, note }: SnapshotTextEdit,
): Snapshot {
  return {
    ...snapshot,
    ...(label !== undefined && { label: limitText(label, MAX_LABEL_LENGTH) }),
    ...(note !== undefined && { note: limitText(note, MAX_NOTE_LENGTH) }),
  };
}

export function reduceSnapshots(
  state: SnapshotsState,
  action: SnapshotsAction,
): SnapshotsState {
  const { snapshots, pendingDeletionIds } = state;
  switch (action.type) {
    case 'storageRead':
      // Snapshots that were saved while storage was unreadable are merged in.
      return {
        ...state,
        snapshots: sortNewestFirst([...snapshots, ...action.snapshots]),
        storageProblem: action.isCorrupt ? 'corrupt' : null,
      };
    case 'corruptionAcknowledged':
      return state.storageProblem === 'corrupt'
        ? { ...state, storageProblem: null }
        : state;
    case 'saved':
      return { ...state, snapshots: [action.snapshot, ...snapshots] };
    case 'textEdited':
      return {
        ...state,
        snapshots: snapshots.map(snapshot =>
          snapshot.id === action.id
            ? replaceText(snapshot, action.text)
            : snapshot,
        ),
      };
    case 'deletionRequested':
      return listVisibleSnapshots(state).some(({ id }) => id === action.id)
        ? { ...state, pendingDeletionIds: [...pendingDeletionIds, action.id] }
        : state;
    case 'deletionsUndone':
      return { ...state, pendingDeletionIds: [] };
    case 'deletionsCommitted':
      return {
        ...state,
        snapshots: listVisibleSnapshots(state),
        pendingDeletionIds: [],
      };
  }
}
