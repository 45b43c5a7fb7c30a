import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { FillingScrollView, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ResponsiveColumns } from '../../components/ResponsiveColumns';
import { StackScreen } from '../../components/StackScreen';
import { MAX_TRACK_CENTS } from '../../components/tunerBar/trackScale';
import { useInitialSnapshot } from '../../contexts/SnapshotsContext';
import { formatSignedCents } from '../../formatters/formatCents';
import { getSnapshotChord } from '../../formatters/formatSnapshot';
import {
  compareSnapshots,
  type SnapshotComparison,
} from '../../music/compareSnapshots';
import type { ScreenProps } from '../../navigation';
import { ComparedSnapshotCard } from './comparison/ComparedSnapshotCard';
import { ComparisonSummary } from './comparison/ComparisonSummary';
import { NoteComparisonRow } from './comparison/NoteComparisonRow';

/** Used if every reading fits, so that a change of a few cents is visible. */
const NARROW_RANGE_CENTS = 25;

interface ComparisonProps {
  comparison: SnapshotComparison;
}

export function SnapshotComparisonScreen({
  navigation,
  route,
}: ScreenProps<'SnapshotComparison'>): ReactElement {
  const first = useInitialSnapshot(route.params.snapshotIds[0]);
  const second = useInitialSnapshot(route.params.snapshotIds[1]);
  const comparison = compareSnapshots(first, second);
  return (
    <StackScreen title="Compare" onBack={navigation.goBack}>
      <FillingScrollView>
        <ResponsiveColumns
          gap="sm"
          first={<Overview comparison={comparison} />}
          second={<NoteRows comparison={comparison} />}
        />
      </FillingScrollView>
    </StackScreen>
  );
}

function Overview({ comparison }: ComparisonProps): ReactElement {
  const { before, after } = comparison;
  return (
    <>
      <CardRow $gap="sm">
        <ComparedSnapshotCard side="before" snapshot={before} />
        <ComparedSnapshotCard side="after" snapshot={after} />
      </CardRow>
      <ComparisonSummary comparison={comparison} />
      {before.referenceHz !== after.referenceHz && (
        <Notice
          icon="information-outline"
          title="Different reference pitches"
          message={`Before is measured from ${before.referenceHz}\u00a0Hz and after from ${after.referenceHz}\u00a0Hz.`}
        />
      )}
    </>
  );
}

function NoteRows({
  comparison: { before, after, notes },
}: ComparisonProps): ReactElement {
  const fitsNarrowRange = [before, after].every(
    snapshot => Math.abs(snapshot.worstOffTarget) <= NARROW_RANGE_CENTS,
  );
  const rangeCents = fitsNarrowRange ? NARROW_RANGE_CENTS : MAX_TRACK_CENTS;
  return (
    <>
      <ScaleRow aria-hidden>
        <ScaleLabel>{formatSignedCents(-rangeCents)} flat</ScaleLabel>
        <AppText $variant="footnote" $color="target">
          just target
        </AppText>
        <RightScaleLabel>sharp {formatSignedCents(rangeCents)}</RightScaleLabel>
      </ScaleRow>
      {notes.map(note => (
        <NoteComparisonRow
          key={note.midi}
          note={note}
          chord={getSnapshotChord(note.after === null ? before : after)}
          rangeCents={rangeCents}
        />
      ))}
    </>
  );
}

const CardRow = styled(Row)`
  align-items: stretch;
`;

const ScaleRow = styled(Row)`
  padding: ${({ theme }) => `${theme.spacing.xs}px ${theme.spacing.md}px 0`};
`;

const ScaleLabel = styled(AppText).attrs({
  $variant: 'footnote',
  $color: 'secondaryText',
})`
  flex: 1;
`;

const RightScaleLabel = styled(ScaleLabel)`
  text-align: right;
`;
