import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { FlexColumn, Row } from '../layout';
import { SizedText } from '../SizedText';
import { BarCents } from './BarCents';
import { BarNoteName } from './BarNoteName';
import type { TunerBarValues } from './getTunerBarValues';
import { TunerTrack } from './TunerTrack';

export const COMPACT_TEXT_SIZE = 22;
const TRACK_HEIGHT = 28;
const ROLE_SIZE = 13;

/** Column widths are fixed, so that the tracks of all rows share one scale. */
const NAME_WIDTH = 42;
const LONG_NAME_EXTRA_WIDTH = 12;
const TRANSPOSED_EXTRA_WIDTH = 14;
const ROLE_WIDTH = 20;
const CENTS_WIDTH = 82;

/** Larger text would leave too little width for the track on a 360 dp phone. */
const MAX_FONT_SCALE = 1.15;

interface CompactBarContentProps {
  values: TunerBarValues;
  scale: number;
}

function getNameWidth({ hasLongNames, writtenName }: TunerBarValues): number {
  const longNameWidth = hasLongNames ? LONG_NAME_EXTRA_WIDTH : 0;
  return writtenName === null
    ? NAME_WIDTH + longNameWidth
    : NAME_WIDTH + TRANSPOSED_EXTRA_WIDTH + 2 * longNameWidth;
}

/** Name, role, track and cents on one line. */
export function CompactBarContent({
  values,
  scale,
}: CompactBarContentProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const textScale = Math.max(scale, Math.min(fontScale, MAX_FONT_SCALE));
  return (
    <Row $gap="xs">
      <NameColumn $width={getNameWidth(values) * textScale}>
        <BarNoteName
          concertName={values.concertName}
          octave={values.octave}
          writtenName={values.writtenName}
          size={COMPACT_TEXT_SIZE * textScale}
        />
      </NameColumn>
      <RightAlignedColumn $width={ROLE_WIDTH * textScale}>
        <SizedText
          $size={ROLE_SIZE * textScale}
          $weight="bold"
          $color="secondaryText"
        >
          {values.roleName}
        </SizedText>
      </RightAlignedColumn>
      <TrackColumn>
        <TunerTrack
          targetCents={values.targetCents}
          centsFromEqual={values.centsFromEqual}
          offTargetCents={values.offTargetCents}
          height={Math.round(TRACK_HEIGHT * scale)}
        />
      </TrackColumn>
      <RightAlignedColumn $width={CENTS_WIDTH * textScale}>
        <BarCents values={values} size={COMPACT_TEXT_SIZE * textScale} />
      </RightAlignedColumn>
    </Row>
  );
}

const NameColumn = styled.View<{ $width: number }>`
  min-width: ${({ $width }) => $width}px;
`;

const RightAlignedColumn = styled(NameColumn)`
  align-items: flex-end;
`;

const TrackColumn = styled(FlexColumn)`
  margin-left: ${({ theme }) => theme.spacing.xs}px;
`;
