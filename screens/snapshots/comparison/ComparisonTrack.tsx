import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import styled from 'styled-components/native';
import { getTuningColor } from '../../../components/tunerBar/getTuningColor';
import { IN_TUNE_TOLERANCE_CENTS } from '../../../music/tolerance';
import { MARKER_SIZE, SideMarker } from './SideMarker';
import type { ComparisonSide } from './SideMarker';

const TRACK_HEIGHT = 28;
const TICKS_PER_SIDE = 5;
const TICK_INDICES = Array.from(
  { length: 2 * TICKS_PER_SIDE + 1 },
  (_, index) => index,
);

interface ComparisonTrackProps {
  beforeCents: number | null;
  afterCents: number | null;
  /** The track spans this many cents on each side of the target. */
  rangeCents: number;
}

/** Both readings of a note. The centre is the target, since the two snapshots may give the note different ones. */
export function ComparisonTrack({
  beforeCents,
  afterCents,
  rangeCents,
}: ComparisonTrackProps): ReactElement {
  /** Distance from the track's left end to cents. A value out of range stops at the end. */
  function getOffset(cents: number): DimensionValue {
    const clampedCents = Math.min(rangeCents, Math.max(-rangeCents, cents));
    return `${50 + (50 * clampedCents) / rangeCents}%`;
  }

  function getSpanStyle(
    firstCents: number,
    secondCents: number,
  ): { left: DimensionValue; right: DimensionValue } {
    return {
      left: getOffset(Math.min(firstCents, secondCents)),
      right: getOffset(-Math.max(firstCents, secondCents)),
    };
  }

  function renderMarker(side: ComparisonSide, cents: number): ReactElement {
    return (
      <PositionedMarker
        $side={side}
        $color={side === 'after' ? getTuningColor(cents) : 'secondaryText'}
        style={{ left: getOffset(cents) }}
      />
    );
  }

  return (
    <TrackFrame>
      <ScaleFrame>
        {TICK_INDICES.map(index => (
          <Tick key={index} />
        ))}
        <ToleranceRange
          style={getSpanStyle(
            -IN_TUNE_TOLERANCE_CENTS,
            IN_TUNE_TOLERANCE_CENTS,
          )}
        />
        <TargetLine />
        {beforeCents !== null && afterCents !== null && (
          <Connector style={getSpanStyle(beforeCents, afterCents)} />
        )}
        {beforeCents !== null && renderMarker('before', beforeCents)}
        {afterCents !== null && renderMarker('after', afterCents)}
      </ScaleFrame>
    </TrackFrame>
  );
}

const TrackFrame = styled.View`
  padding-horizontal: ${MARKER_SIZE / 2 + 2}px;
  border-radius: ${({ theme }) => theme.radii.small}px;
  background-color: ${({ theme }) => theme.colors.trackEdge};
`;

const ScaleFrame = styled.View`
  height: ${TRACK_HEIGHT}px;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
`;

const Tick = styled.View`
  width: 1px;
  height: 8px;
  background-color: ${({ theme }) => theme.colors.trackTick};
`;

const ToleranceRange = styled.View`
  position: absolute;
  height: ${TRACK_HEIGHT}px;
  opacity: 0.25;
  background-color: ${({ theme }) => theme.colors.target};
`;

const TargetLine = styled.View`
  position: absolute;
  left: 50%;
  width: 2px;
  height: ${TRACK_HEIGHT}px;
  margin-left: -1px;
  background-color: ${({ theme }) => theme.colors.target};
`;

const Connector = styled.View`
  position: absolute;
  height: 2px;
  background-color: ${({ theme }) => theme.colors.secondaryText};
`;

const PositionedMarker = styled(SideMarker)`
  position: absolute;
  margin-left: ${-MARKER_SIZE / 2}px;
`;
