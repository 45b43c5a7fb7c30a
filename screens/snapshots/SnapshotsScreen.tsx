import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ContentColumn, FillingScrollView } from '../../components/layout';
import { OutlineButton } from '../../components/OutlineButton';
import { StackScreen } from '../../components/StackScreen';
import { StatusMessage } from '../../components/StatusMessage';
import type { TextButtonProps } from '../../components/TextButton';
import { hideToast } from '../../contexts/showToast';
import {
  useSnapshotsState,
  useSnapshotStore,
} from '../../contexts/SnapshotsContext';
import { MAX_SNAPSHOT_COUNT } from '../../domain/Snapshot';
import type { ScreenProps } from '../../navigation';
import { listVisibleSnapshots } from '../../reducers/reduceSnapshots';
import { LimitNotice } from './list/LimitNotice';
import { COMPARED_COUNT, SelectionBar } from './list/SelectionBar';
import { SnapshotList } from './list/SnapshotList';
import { StorageNotice } from './list/StorageNotice';

/** A third selection replaces the first. */
function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id)
    ? ids.filter(otherId => otherId !== id)
    : [...ids, id].slice(-COMPARED_COUNT);
}

export function SnapshotsScreen({
  navigation,
}: ScreenProps<'Snapshots'>): ReactElement {
  const store = useSnapshotStore();
  const state = useSnapshotsState();
  const [isOldestFirst, setIsOldestFirst] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const snapshots = useMemo(() => {
    const visibleSnapshots = listVisibleSnapshots(state);
    return isOldestFirst ? visibleSnapshots.reverse() : visibleSnapshots;
  }, [state, isOldestFirst]);

  useEffect(() => {
    // The launch toast about a storage problem would cover its notice. An Undo toast stays.
    const { storageProblem, pendingDeletionIds } = store.getState();
    if (storageProblem !== null && pendingDeletionIds.length === 0) {
      hideToast();
    }
  }, [store]);

  // Going back ends the selection before it leaves the screen.
  usePreventRemove(selectedIds !== null, () => setSelectedIds(null));

  const openSnapshot = useCallback(
    (snapshotId: string) =>
      navigation.navigate('SnapshotDetail', { snapshotId }),
    [navigation],
  );
  const deleteSnapshot = useCallback(
    (id: string) => store.requestDeletion(id),
    [store],
  );
  const toggleSelection = useCallback(
    (id: string) => setSelectedIds(ids => ids && toggleId(ids, id)),
    [],
  );

  function openComparison([firstId, secondId]: string[]): void {
    setSelectedIds(null);
    navigation.navigate('SnapshotComparison', {
      snapshotIds: [firstId, secondId],
    });
  }

  function getHeaderAction(): TextButtonProps | undefined {
    if (selectedIds !== null) {
      return { label: 'Cancel', onPress: () => setSelectedIds(null) };
    }
    return snapshots.length >= COMPARED_COUNT
      ? { label: 'Compare', onPress: () => setSelectedIds([]) }
      : undefined;
  }

  const notices = (
    <ContentColumn $gap="sm">
      {state.storageProblem && <StorageNotice problem={state.storageProblem} />}
      {(snapshots.length >= MAX_SNAPSHOT_COUNT || isOldestFirst) && (
        <LimitNotice
          snapshotCount={snapshots.length}
          isOldestFirst={isOldestFirst}
          onToggleOrder={() => setIsOldestFirst(!isOldestFirst)}
        />
      )}
    </ContentColumn>
  );

  return (
    <StackScreen
      title="Snapshots"
      onBack={navigation.goBack}
      action={getHeaderAction()}
    >
      {snapshots.length > 0 ? (
        <SnapshotList
          snapshots={snapshots}
          header={notices}
          selectedIds={selectedIds}
          onOpen={openSnapshot}
          onToggleSelection={toggleSelection}
          onDelete={deleteSnapshot}
        />
      ) : (
        <FillingScrollView>
          {notices}
          {state.storageProblem !== 'unread' && (
            <EmptyList onBack={navigation.goBack} />
          )}
        </FillingScrollView>
      )}
      {selectedIds !== null && (
        <SelectionBar
          selectedCount={selectedIds.length}
          onCompare={() => openComparison(selectedIds)}
        />
      )}
    </StackScreen>
  );
}

function EmptyList({ onBack }: { onBack(): void }): ReactElement {
  return (
    <EmptyColumn>
      <StatusMessage
        icon="camera-iris"
        title="Save chords to compare"
        description="No snapshots yet — tap Snapshot while holding a chord."
      >
        <OutlineButton label="Back to the tuner" onPress={onBack} />
      </StatusMessage>
    </EmptyColumn>
  );
}

const EmptyColumn = styled(ContentColumn)`
  flex-grow: 1;
  padding-bottom: 56px;
`;
