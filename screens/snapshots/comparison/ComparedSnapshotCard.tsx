import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText, FieldLabel } from '../../../components/AppText';
import { Column, Panel, Row } from '../../../components/layout';
import { PitchName } from '../../../components/PitchName';
import { useSettings } from '../../../contexts/SettingsContext';
import type { Snapshot } from '../../../domain/Snapshot';
import { formatReferencePitch } from '../../../formatters/formatReferencePitch';
import {
  formatSnapshotName,
  formatSpokenSnapshot,
} from '../../../formatters/formatSnapshot';
import { formatTimestamp } from '../../../formatters/formatTimestamp';
import { SideMarker } from './SideMarker';
import type { ComparisonSide } from './SideMarker';

/** Fixed, since the longest name, "Sol♯ Major", just fits half of a 360 dp phone. */
const NAME_SIZE = 22;

const SIDE_TITLES: Record<ComparisonSide, string> = {
  before: 'Before',
  after: 'After',
};

interface ComparedSnapshotCardProps {
  side: ComparisonSide;
  snapshot: Snapshot;
}

/** Identifies one of the two snapshots, and is the legend for its marker. */
export function ComparedSnapshotCard({
  side,
  snapshot,
}: ComparedSnapshotCardProps): ReactElement {
  const { settings } = useSettings();
  const title = SIDE_TITLES[side];
  return (
    <CardPanel
      accessible
      aria-label={`${title}: ${formatSpokenSnapshot(snapshot, settings)}`}
      $gap="sm"
    >
      <Row $gap="sm">
        <SideMarker $side={side} $color="secondaryText" />
        <FieldLabel>{title}</FieldLabel>
      </Row>
      <PitchName
        name={formatSnapshotName(snapshot, settings)}
        size={NAME_SIZE}
        weight="medium"
      />
      <Column>
        <AppText $variant="footnote" $color="secondaryText">
          {`${formatTimestamp(snapshot.createdAt)}\n${formatReferencePitch(snapshot.referenceHz)}`}
        </AppText>
        {snapshot.label !== '' && (
          <AppText $variant="caption" $color="accent" numberOfLines={2}>
            {snapshot.label}
          </AppText>
        )}
      </Column>
    </CardPanel>
  );
}

const CardPanel = styled(Panel)`
  flex: 1;
`;
