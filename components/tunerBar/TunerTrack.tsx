import { memo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useServices } from '../../contexts/ServicesContext';
import { IN_TUNE_TOLERANCE_CENTS } from '../../music/tolerance';
import { getTuningColor } from './getTuningColor';
import { Needle } from './Needle';
import { getCentWidth } from './trackScale';

const TICK_CENTS = [-50, -40, -30, -20, -10, 0, 10, 20, 30, 40, 50];

/** The target line's arrowheads extend this far above and below the track. */
const TARGET_OVERHANG = 5;
const TARGET_WIDTH = 10;

interface TunerTrackProps {
  targetCents: number;
  centsFromEqual: number | null;
  offTargetCents: number | null;
  height: number;
}

/** Scale, needle and target are separate Svgs, because Android redraws a whole Svg on any change. */
export function TunerTrack({
  targetCents,
  centsFromEqual,
  offTargetCents,
  height,
}: TunerTrackProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const centWidth = getCentWidth(width);
  return (
    <TrackFrame
      $height={height}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <TrackScale width={width} height={height} targetCents={targetCents} />
      {centsFromEqual !== null && (
        <Needle
          centsFromEqual={centsFromEqual}
          targetCents={targetCents}
          centWidth={centWidth}
          height={height - 4}
          color={colors[getTuningColor(offTargetCents)]}
        />
      )}
      <TargetLine offset={targetCents * centWidth} trackHeight={height} />
    </TrackFrame>
  );
}

interface TrackScaleProps {
  width: number;
  height: number;
  targetCents: number;
}

const TrackScale = memo(function TrackScaleContent({
  width,
  height,
  targetCents,
}: TrackScaleProps): ReactElement {
  const { LinearGradient } = useServices();
  const { colors, radii } = useTheme();
  const centWidth = getCentWidth(width);
  const getX = (cents: number): number => width / 2 + cents * centWidth;
  return (
    <>
      <LinearGradient
        colors={[colors.trackEdge, colors.trackCenter, colors.trackEdge]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[StyleSheet.absoluteFill, { borderRadius: radii.small }]}
      />
      <Svg width={width} height={height} style={styles.scale}>
        {TICK_CENTS.map(cents => {
          const tickInset = height * (cents === 0 ? 0.18 : 0.35);
          return (
            <Line
              key={cents}
              x1={getX(cents)}
              x2={getX(cents)}
              y1={tickInset}
              y2={height - tickInset}
              stroke={cents === 0 ? colors.secondaryText : colors.trackTick}
              strokeWidth={1.5}
              strokeLinecap="round"
            />
          );
        })}
        <Rect
          x={getX(targetCents - IN_TUNE_TOLERANCE_CENTS)}
          width={2 * IN_TUNE_TOLERANCE_CENTS * centWidth}
          height={height}
          fill={colors.target}
          fillOpacity={0.25}
        />
      </Svg>
    </>
  );
});

interface TargetLineProps {
  /** Distance in dp from the track's centre. */
  offset: number;
  trackHeight: number;
}

const TargetLine = memo(function TargetLineContent({
  offset,
  trackHeight,
}: TargetLineProps): ReactElement {
  const { colors } = useTheme();
  const height = trackHeight + 2 * TARGET_OVERHANG;
  const lineEnd = height - TARGET_OVERHANG;
  return (
    <TargetFrame
      testID="target-line"
      style={{ transform: [{ translateX: offset }] }}
    >
      <Svg width={TARGET_WIDTH} height={height}>
        <Path
          d={`M0 0H10L6 ${TARGET_OVERHANG}V${lineEnd}L10 ${height}H0L4 ${lineEnd}V${TARGET_OVERHANG}z`}
          fill={colors.target}
        />
      </Svg>
    </TargetFrame>
  );
});

/** Centres its absolutely positioned children, which then move by transforms. */
const TrackFrame = styled.View<{ $height: number }>`
  height: ${({ $height }) => $height}px;
  margin-vertical: ${TARGET_OVERHANG}px;
  align-items: center;
  justify-content: center;
`;

const TargetFrame = styled.View`
  position: absolute;
  top: ${-TARGET_OVERHANG}px;
`;

const styles = StyleSheet.create({
  scale: { position: 'absolute', top: 0, left: 0 },
});
