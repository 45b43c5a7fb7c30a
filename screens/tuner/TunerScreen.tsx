import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Dialog } from '../../components/Dialog';
import { Column, ScreenContainer } from '../../components/layout';
import { useSaveSnapshot } from '../../contexts/SnapshotsContext';
import type { ChordReading } from '../../domain/ChordReading';
import { MAX_SNAPSHOT_COUNT } from '../../domain/Snapshot';
import type { ScreenProps } from '../../navigation';
import { ChordHeader } from './ChordHeader';
import { StatusRow } from './StatusRow';
import { TunerBody } from './TunerBody';
import { TunerControls } from './TunerControls';
import { getScreenLayout } from './tunerLayout';

export function TunerScreen({
  navigation,
}: ScreenProps<'Tuner'>): ReactElement {
  const layout = getScreenLayout(useWindowDimensions());
  const saveSnapshot = useSaveSnapshot();
  const [isLimitDialogVisible, setIsLimitDialogVisible] = useState(false);

  /** Returns true if the reading was saved. */
  function saveReading(reading: ChordReading): boolean {
    const result = saveSnapshot(reading);
    setIsLimitDialogVisible(result === 'limitReached');
    return result === 'saved';
  }

  function openSnapshots(): void {
    setIsLimitDialogVisible(false);
    navigation.navigate('Snapshots');
  }

  const header = (
    <>
      <StatusRow
        isTwoColumn={layout.isTwoColumn}
        onOpenSettings={() => navigation.navigate('Settings')}
      />
      <ChordHeader layout={layout} />
    </>
  );
  const body = (
    <TunerBody plotHeight={layout.plotHeight} onSave={saveReading} />
  );
  const controls = (
    <TunerControls
      isTwoColumn={layout.isTwoColumn}
      onSave={saveReading}
      onOpenSnapshots={openSnapshots}
    />
  );

  return (
    <ScreenContainer>
      {layout.isTwoColumn ? (
        <TwoColumns $gap="lg">
          <SideColumn $width={layout.headerWidth}>
            {header}
            {controls}
          </SideColumn>
          {body}
        </TwoColumns>
      ) : (
        <OneColumn $gap="sm">
          <Column>{header}</Column>
          {body}
          {controls}
        </OneColumn>
      )}
      <Dialog
        isVisible={isLimitDialogVisible}
        title="Snapshots are full"
        message={`You have ${MAX_SNAPSHOT_COUNT} snapshots, the most PureThird keeps. Delete some old ones to save more.`}
        confirmLabel="Delete old ones"
        cancelLabel="Not now"
        onConfirm={openSnapshots}
        onCancel={() => setIsLimitDialogVisible(false)}
      />
    </ScreenContainer>
  );
}

const OneColumn = styled(Column)`
  flex: 1;
  padding: ${({ theme: { spacing } }) =>
    `${spacing.xs}px ${spacing.lg}px ${spacing.md}px`};
`;

const TwoColumns = styled(Column)`
  flex: 1;
  flex-direction: row;
  padding: ${({ theme: { spacing } }) => `${spacing.sm}px ${spacing.lg}px`};
`;

const SideColumn = styled.View<{ $width: number }>`
  width: ${({ $width }) => $width}px;
`;
