import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { FlexColumn, Row } from '../../../components/layout';
import { PitchName } from '../../../components/PitchName';
import { CentsValue } from '../../../components/tunerBar/CentsValue';
import type { Snapshot } from '../../../domain/Snapshot';
import type { Notation } from '../../../formatters/formatNoteName';
import {
  formatSnapshotDetails,
  formatSnapshotName,
} from '../../../formatters/formatSnapshot';
import { useTextScale } from '../useTextScale';

const NAME_SIZE = 21;

interface SnapshotSummaryProps {
  snapshot: Snapshot;
  notation: Notation;
}

/** The text of a row. The row carries the accessibility label. */
export function SnapshotSummary({
  snapshot,
  notation,
}: SnapshotSummaryProps): ReactElement {
  const size = NAME_SIZE * useTextScale();
  return (
    <FlexColumn $gap="xs">
      <Row $gap="sm">
        <PitchName
          name={formatSnapshotName(snapshot, notation)}
          size={size}
          weight="medium"
        />
        <LabelText
          $variant="caption"
          $color="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {snapshot.label}
        </LabelText>
        <CentsValue offTargetCents={snapshot.worstOffTarget} size={size} />
      </Row>
      <Row $gap="sm">
        <FlexText $variant="caption" $color="secondaryText">
          {formatSnapshotDetails(snapshot)}
        </FlexText>
        <AppText $variant="footnote" $color="secondaryText">
          worst
        </AppText>
      </Row>
    </FlexColumn>
  );
}

const FlexText = styled(AppText)`
  flex: 1;
`;

/** The margin brings the label down to the chord name's baseline. */
const LabelText = styled(FlexText)`
  margin-top: ${({ theme }) => theme.spacing.xs}px;
`;
