import { useMemo, useRef } from 'react';
import type { ReactElement } from 'react';
import { SectionList } from 'react-native';
import type { Swipeable } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { AppText, FieldLabel } from '../../../components/AppText';
import { ContentColumn } from '../../../components/layout';
import { useSettings } from '../../../contexts/SettingsContext';
import type { Snapshot } from '../../../domain/Snapshot';
import { formatCount } from '../../../formatters/formatSnapshot';
import { formatDay } from '../../../formatters/formatTimestamp';
import { groupSnapshotsByDay } from './groupSnapshotsByDay';
import { SelectableSnapshotRow, SnapshotRow } from './SnapshotRow';

/** Fills a large phone in the first render. */
const INITIAL_ROW_COUNT = 14;

/** In viewport heights. The default of 21 would keep about 200 swipeable rows mounted. */
const RENDER_WINDOW_SIZE = 7;

/** Lets the last row scroll clear of the Undo toast. */
const FOOTER_HEIGHT = 84;

interface SnapshotListProps {
  snapshots: Snapshot[];
  header: ReactElement;
  /** Null unless snapshots are being chosen for a comparison. */
  selectedIds: string[] | null;
  onOpen(id: string): void;
  onToggleSelection(id: string): void;
  onDelete(id: string): void;
}

export function SnapshotList({
  snapshots,
  header,
  selectedIds,
  onOpen,
  onToggleSelection,
  onDelete,
}: SnapshotListProps): ReactElement {
  const { settings } = useSettings();
  const sections = useMemo(() => groupSnapshotsByDay(snapshots), [snapshots]);
  const insets = useSafeAreaInsets();
  const openRowRef = useRef<Swipeable>(null);

  function renderRow({ item }: { item: Snapshot }): ReactElement {
    return (
      <RowColumn>
        {selectedIds === null ? (
          <SnapshotRow
            snapshot={item}
            notation={settings}
            openRowRef={openRowRef}
            onPress={onOpen}
            onDelete={onDelete}
          />
        ) : (
          <SelectableSnapshotRow
            snapshot={item}
            notation={settings}
            isSelected={selectedIds.includes(item.id)}
            onPress={onToggleSelection}
          />
        )}
      </RowColumn>
    );
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={snapshot => snapshot.id}
      renderItem={renderRow}
      renderSectionHeader={({ section }) => (
        <DayColumn>
          <FieldLabel role="heading">
            {formatDay(section.data[0].createdAt)}
          </FieldLabel>
        </DayColumn>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <FooterColumn>
          {selectedIds === null && (
            <AppText $variant="footnote" $color="secondaryText" $isCentered>
              {formatCount(snapshots.length, 'snapshot')} · Swipe left to delete
            </AppText>
          )}
        </FooterColumn>
      }
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      onScrollBeginDrag={() => openRowRef.current?.close()}
    />
  );
}

const RowColumn = styled(ContentColumn)`
  padding-bottom: ${({ theme }) => theme.spacing.sm}px;
`;

const DayColumn = styled(RowColumn)`
  padding-top: ${({ theme }) => theme.spacing.md}px;
`;

const FooterColumn = styled(DayColumn)`
  min-height: ${FOOTER_HEIGHT}px;
`;
