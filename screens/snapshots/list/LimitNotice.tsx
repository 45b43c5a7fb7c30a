import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { MAX_SNAPSHOT_COUNT } from '../../../domain/Snapshot';

interface LimitNoticeProps {
  snapshotCount: number;
  isOldestFirst: boolean;
  onToggleOrder(): void;
}

/** Reverses the list on request, since the snapshots to delete are 500 rows down. */
export function LimitNotice({
  snapshotCount,
  isOldestFirst,
  onToggleOrder,
}: LimitNoticeProps): ReactElement {
  const freeCount = MAX_SNAPSHOT_COUNT - snapshotCount;
  return (
    <Notice
      icon="tray-full"
      iconColor={freeCount > 0 ? 'accent' : 'amber'}
      title={freeCount > 0 ? `Room for ${freeCount} more` : 'The list is full'}
      message={`PureThird keeps up to ${MAX_SNAPSHOT_COUNT} snapshots. Swipe old ones left to delete them.`}
      action={{
        label: isOldestFirst ? 'Show newest first' : 'Show oldest first',
        onPress: onToggleOrder,
      }}
    />
  );
}
