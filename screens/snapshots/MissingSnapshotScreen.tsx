import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';
import { StatusMessage } from '../../components/StatusMessage';

interface MissingSnapshotScreenProps {
  title: string;
  onBack(): void;
}

/** Replaces a screen whose snapshot was deleted while the screen was open. */
export function MissingSnapshotScreen({
  title,
  onBack,
}: MissingSnapshotScreenProps): ReactElement {
  return (
    <StackScreen title={title} onBack={onBack}>
      <StatusMessage
        icon="trash-can-outline"
        title="This snapshot was deleted"
        description="Go back to choose another."
      />
    </StackScreen>
  );
}
