import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Column } from '../../components/layout';
import { OutlineButton } from '../../components/OutlineButton';
import {
  useListeningServices,
  useListeningState,
} from '../../contexts/ListeningContext';
import { useReadingSelector } from '../../contexts/useReadingSelector';
import type { ChordReading } from '../../domain/ChordReading';

interface TunerControlsProps {
  isTwoColumn: boolean;
  onSave(reading: ChordReading): void;
  onOpenSnapshots(): void;
}

export function TunerControls({
  isTwoColumn,
  onSave,
  onOpenSnapshots,
}: TunerControlsProps): ReactElement {
  const { listeningController, readingStore } = useListeningServices();
  const listeningState = useListeningState();
  const hasMeasuredNote = useReadingSelector(({ reading }) =>
    reading.notes.some(note => note.freqHz !== null),
  );
  const isPaused = listeningState.status === 'paused';

  const listeningButton = isPaused ? (
    <ControlButton
      label="Resume"
      icon="play"
      layout="stacked"
      // After a failure, the message's own button is the main action.
      variant={listeningState.reason === 'failure' ? 'outlined' : 'filled'}
      onPress={() => listeningController.resumeListening()}
      $flex={1}
    />
  ) : (
    <ControlButton
      label="Pause"
      icon="pause"
      layout="stacked"
      isDisabled={listeningState.status !== 'listening'}
      onPress={() => listeningController.pauseListening('user')}
      $flex={1}
    />
  );
  const snapshotButton = (
    <ControlButton
      label="Snapshot"
      icon="camera-iris"
      variant={listeningState.status === 'listening' ? 'filled' : 'outlined'}
      isDisabled={!hasMeasuredNote}
      onPress={() => onSave(readingStore.getState().reading)}
      $flex={1.6}
    />
  );
  const listButton = (
    <ControlButton
      label="Snapshots"
      icon="format-list-bulleted"
      layout="stacked"
      onPress={onOpenSnapshots}
      $flex={1}
    />
  );

  return (
    <Column $gap="sm">
      {isTwoColumn && <ButtonRow>{snapshotButton}</ButtonRow>}
      <ButtonRow>
        {listeningButton}
        {!isTwoColumn && snapshotButton}
        {listButton}
      </ButtonRow>
    </Column>
  );
}

const ButtonRow = styled.View`
  flex-direction: row;
  gap: ${({ theme }) => theme.spacing.sm}px;
`;

/** Yoga adds a minimum width to the flex basis, which would even out the buttons' widths. */
const ControlButton = styled(OutlineButton)<{ $flex: number }>`
  flex: ${({ $flex }) => $flex};
  min-width: 0;
  min-height: 54px;
`;
