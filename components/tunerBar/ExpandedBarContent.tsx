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

export const EXPANDED_TEXT_SIZE = 40;
const TRACK_HEIGHT = 40;
const ROLE_SIZE = 15;
const ROLE_BADGE_SIZE = 28;

/** The role is small already, so it shrinks less than the name. */
const MIN_ROLE_SCALE = 0.85;

/** Long names and a concert name each need the width that the line gives up at this ratio. */
const CROWDED_LINE_RATIO = 0.9;

/** The longest line fits a 360 dp phone at this scale. */
const MIN_CROWDED_SCALE = 0.75;

interface ExpandedBarContentProps {
  values: TunerBarValues;
  scale: number;
}

function getTextScale(
  { hasLongNames, writtenName }: TunerBarValues,
  scale: number,
): number {
  const crowdedScale =
    scale *
    (hasLongNames ? CROWDED_LINE_RATIO : 1) *
    (writtenName === null ? 1 : CROWDED_LINE_RATIO);
  return Math.min(scale, Math.max(MIN_CROWDED_SCALE, crowdedScale));
}

/** Name, role, target and cents on one line, above a full-width track. */
export function ExpandedBarContent({
  values,
  scale,
}: ExpandedBarContentProps): ReactElement {
  const { concertName, octave, writtenName, roleName, targetCents } = values;
  const textScale = getTextScale(values, scale);
  const roleScale = Math.max(MIN_ROLE_SCALE, textScale);
  return (
    <ContentFrame>
      <Row $gap="sm">
        <BarNoteName
          concertName={concertName}
          octave={octave}
          writtenName={writtenName}
          size={EXPANDED_TEXT_SIZE * textScale}
        />
        <RoleBadge
          $isRoot={roleName === 'R'}
          $size={ROLE_BADGE_SIZE * roleScale}
        >
          <SizedText $size={ROLE_SIZE * roleScale} $weight="bold" $color="text">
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
        <BarCents values={values} size={EXPANDED_TEXT_SIZE * textScale} />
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
