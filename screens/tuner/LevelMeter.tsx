import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useReadingSelector } from '../../contexts/useReadingSelector';
import type { ReadingState } from '../../services/ReadingStore';

const SEGMENT_COUNT = 10;
const SEGMENT_PITCH = 6;
const METER_WIDTH = SEGMENT_COUNT * SEGMENT_PITCH;
const METER_HEIGHT = 14;

/** On unprocessed input a soft singer is near -65 dBFS, which must light more than one segment. */
const MIN_LEVEL_DB = -76;
const SEGMENT_RANGE_DB = 7;

function getLitSegmentCount({ levelDb, isClipping }: ReadingState): number {
  const segmentCount = Math.ceil((levelDb - MIN_LEVEL_DB) / SEGMENT_RANGE_DB);
  return isClipping
    ? SEGMENT_COUNT
    : Math.min(SEGMENT_COUNT, Math.max(0, segmentCount));
}

function createSegmentsPath(segmentCount: number): string {
  return Array.from(
    { length: segmentCount },
    (_, index) => `M${index * SEGMENT_PITCH} 0h4v${METER_HEIGHT}h-4z`,
  ).join('');
}

export function LevelMeter(): ReactElement {
  const { colors } = useTheme();
  const litSegmentCount = useReadingSelector(getLitSegmentCount);
  const isClipping = useReadingSelector(state => state.isClipping);
  return (
    <MeterFrame>
      <Svg
        width="100%"
        height={METER_HEIGHT}
        viewBox={`0 0 ${METER_WIDTH} ${METER_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={createSegmentsPath(SEGMENT_COUNT)} fill={colors.outline} />
        <Path
          testID="level-meter"
          d={createSegmentsPath(litSegmentCount)}
          fill={isClipping ? colors.red : colors.accent}
        />
      </Svg>
    </MeterFrame>
  );
}

const MeterFrame = styled.View`
  width: ${METER_WIDTH}px;
  flex-shrink: 1;
`;
