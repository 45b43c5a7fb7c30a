import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatSignedCents } from '../../formatters/formatCents';
import { AppText } from '../AppText';
import { Row } from '../layout';
import { SizedText } from '../SizedText';
import { BarCents } from './BarCents';
import { BarNoteName } from './BarNoteName';
import type { TunerBarValues } from './getTunerBarValues';
import { TunerTrack } from './TunerTrack';

const TEXT_SIZE = 40;
const TRACK_HEIGHT = 40;
const ROLE_SIZE = 15;

interface ExpandedBarContentProps {
  values: TunerBarValues;
  scale: number;
}

/** Name, role, target and cents on one line, above a full-width track. */
export function ExpandedBarContent({
  values,
  scale,
}: ExpandedBarContentProps): ReactElement {
  const { concertName, octave, writtenName, roleName, targetCents } = values;
  return (
    <ContentFrame>
      <Row $gap="sm">
        <BarNoteName
          concertName={concertName}
          octave={octave}
          writtenName={writtenName}
          size={TEXT_SIZE * scale}
        />
        <RoleBadge $isRoot={roleName === 'R'} $size={28 * scale}>
          <SizedText $size={ROLE_SIZE * scale} $weight="bold" $color="text">
            {roleName}
          </SizedText>
        </RoleBadge>
        <TargetLabel
          $variant="caption"
          $color="target"
          maxFontSizeMultiplier={1.15}
        >
          target {formatSignedCents(targetCents)}
        </TargetLabel>
        <BarCents values={values} size={TEXT_SIZE * scale} />
      </Row>
      <TunerTrack
        targetCents={targetCents}
        centsFromEqual={values.centsFromEqual}
        offTargetCents={values.offTargetCents}
        height={Math.round(TRACK_HEIGHT * scale)}
      />
    </ContentFrame>
  );
}

const ContentFrame = styled.View`
  flex-grow: 1;
  justify-content: space-evenly;
`;

const RoleBadge = styled.View<{ $isRoot: boolean; $size: number }>`
  min-width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  padding-horizontal: ${({ theme }) => theme.spacing.xs}px;
  align-items: center;
  justify-content: center;
  border-width: 1px;
  border-radius: ${({ theme }) => theme.radii.small}px;
  border-color: ${({ theme, $isRoot }) =>
    $isRoot ? theme.colors.text : theme.colors.outline};
`;

const TargetLabel = styled(AppText)`
  flex: 1;
`;
