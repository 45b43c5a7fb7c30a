import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useSnapshotStore } from '../../../contexts/SnapshotsContext';
import type { StorageProblem } from '../../../reducers/reduceSnapshots';

export function StorageNotice({
  problem,
}: {
  problem: StorageProblem;
}): ReactElement {
  const store = useSnapshotStore();
  return problem === 'corrupt' ? (
    <Notice
      icon="alert-outline"
      iconColor="amber"
      title="Some snapshots couldn’t be read"
      message="Their data is damaged, and a copy of it stays on this device. All the others are listed here."
      action={{ label: 'OK', onPress: () => store.acknowledgeCorruption() }}
    />
  ) : (
    <Notice
      icon="alert-outline"
      iconColor="amber"
      title="Your snapshots couldn’t be loaded"
      message="Nothing has been deleted or overwritten. If trying again doesn’t help, restart the app."
      action={{ label: 'Try again', onPress: () => store.synchronize() }}
    />
  );
}
