import { memo } from 'react';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { Snapshot } from '../../../domain/Snapshot';
import type { Notation } from '../../../formatters/formatNoteName';
import { formatSpokenSnapshot } from '../../../formatters/formatSnapshot';
import { SnapshotSummary } from './SnapshotSummary';
import { SwipeToDelete } from './SwipeToDelete';
import type { OpenRowRef } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface RowProps {
  snapshot: Snapshot;
  notation: Notation;
  onPress(id: string): void;
}

interface SnapshotRowProps extends RowProps {
  openRowRef: OpenRowRef;
  onDelete(id: string): void;
}

export const SnapshotRow = memo(function SnapshotRowContent({
  snapshot,
  notation,
  openRowRef,
  onPress,
  onDelete,
}: SnapshotRowProps): ReactElement {
  return (
    <SwipeToDelete
      openRowRef={openRowRef}
      onDelete={() => onDelete(snapshot.id)}
    >
      <RowButton
        testID="snapshot-row"
        aria-label={formatSpokenSnapshot(snapshot, notation)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') {
            onDelete(snapshot.id);
          }
        }}
        onPress={() => onPress(snapshot.id)}
      >
        <SnapshotSummary snapshot={snapshot} notation={notation} />
      </RowButton>
    </SwipeToDelete>
  );
});

/** The row while snapshots are being chosen for a comparison. */
export const SelectableSnapshotRow = memo(function SelectableRowContent({
  snapshot,
  notation,
  isSelected,
  onPress,
}: RowProps & { isSelected: boolean }): ReactElement {
  return (
    <RowButton
      testID="snapshot-row"
      role="checkbox"
      aria-label={formatSpokenSnapshot(snapshot, notation)}
      aria-checked={isSelected}
      onPress={() => onPress(snapshot.id)}
      $isSelected={isSelected}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
        color={isSelected ? 'accent' : 'secondaryText'}
      />
      <SnapshotSummary snapshot={snapshot} notation={notation} />
    </RowButton>
  );
});

const RowButton = styled(Touchable)<{ $isSelected?: boolean }>(
  ({ theme, $isSelected }) => `
    flex-direction: row;
    align-items: center;
    gap: 10px;
    padding: ${theme.spacing.sm}px ${theme.spacing.md}px;
    border-width: ${theme.outlineWidth}px;
    border-radius: ${theme.radii.medium}px;
    border-color: ${theme.colors[$isSelected ? 'accent' : 'surface']};
    background-color: ${theme.colors.surface};
  `,
);
