import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { OutlineButton } from '../../components/OutlineButton';
import { ResponsiveColumns } from '../../components/ResponsiveColumns';
import { StackScreen } from '../../components/StackScreen';
import {
  useInitialSnapshot,
  useSnapshotStore,
} from '../../contexts/SnapshotsContext';
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '../../domain/Snapshot';
import type { ScreenProps } from '../../navigation';
import { FormScrollView } from './detail/FormScrollView';
import { SnapshotReading } from './detail/SnapshotReading';
import { TextField } from './detail/TextField';

export function SnapshotDetailScreen({
  navigation,
  route,
}: ScreenProps<'SnapshotDetail'>): ReactElement {
  const { snapshotId } = route.params;
  const store = useSnapshotStore();
  const snapshot = useInitialSnapshot(snapshotId);
  const [isConfirming, setIsConfirming] = useState(false);
  const commitLabel = useCallback(
    (label: string) => store.editText(snapshotId, { label }),
    [store, snapshotId],
  );
  const commitNote = useCallback(
    (note: string) => store.editText(snapshotId, { note }),
    [store, snapshotId],
  );

  function requestConfirmation(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function deleteSnapshot(): void {
    setIsConfirming(false);
    store.requestDeletion(snapshotId);
    navigation.goBack();
  }

  return (
    <StackScreen title="Snapshot" onBack={navigation.goBack}>
      {/* Two quick taps in the list change snapshotId. The key then discards the first one's drafts. */}
      <FormScrollView key={snapshotId}>
        <ResponsiveColumns
          gap="lg"
          first={<SnapshotReading snapshot={snapshot} />}
          second={
            <>
              <TextField
                label="Label"
                placeholder="Bar 32, after warm-up…"
                initialText={snapshot.label}
                maxLength={MAX_LABEL_LENGTH}
                onCommit={commitLabel}
              />
              <TextField
                label="Note"
                placeholder="What to work on next time"
                initialText={snapshot.note}
                maxLength={MAX_NOTE_LENGTH}
                isMultiline
                onCommit={commitNote}
              />
              <OutlineButton
                label="Delete snapshot"
                icon="trash-can-outline"
                variant="destructive"
                onPress={requestConfirmation}
              />
            </>
          }
        />
      </FormScrollView>
      <Dialog
        isVisible={isConfirming}
        title="Delete this snapshot?"
        message="Its readings, label and note will be removed from this device."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteSnapshot}
        onCancel={() => setIsConfirming(false)}
      />
    </StackScreen>
  );
}
