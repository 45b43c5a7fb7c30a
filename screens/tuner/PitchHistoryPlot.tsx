import { useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { SizedText } from '../../components/SizedText';
import { getTuningColor } from '../../components/tunerBar/getTuningColor';
import { useReadingSelector } from '../../contexts/useReadingSelector';
import { formatSpokenCents } from '../../formatters/formatSpokenText';
import { IN_TUNE_TOLERANCE_CENTS } from '../../music/tolerance';
import {
  createPitchHistoryPath,
  getPlotY,
  PLOT_INSET,
} from './pitchHistoryPath';

export function PitchHistoryPlot({ height }: { height: number }): ReactElement {
  return (
    <PlotRow>
      <PlotLines height={height} />
      <AxisColumn aria-hidden>
        <AxisLabel>sharp</AxisLabel>
        <AxisLabel>±{IN_TUNE_TOLERANCE_CENTS}¢</AxisLabel>
        <AxisLabel>flat</AxisLabel>
      </AxisColumn>
    </PlotRow>
  );
}

function AxisLabel({ children }: PropsWithChildren): ReactElement {
  return (
    <SizedText $size={11} $weight="regular" $color="secondaryText">
      {children}
    </SizedText>
  );
}

function PlotLines({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const pitchHistory = useReadingSelector(state => state.pitchHistory);
  const latestCents = pitchHistory[pitchHistory.length - 1] ?? null;
  const toleranceTop = getPlotY(IN_TUNE_TOLERANCE_CENTS, height);
  return (
    <PlotFrame
      accessible
      role="img"
      aria-label={`Pitch history, now ${formatSpokenCents(latestCents)}`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        <Rect
          testID="tolerance-range"
          y={toleranceTop}
          width={width}
          height={height - 2 * toleranceTop}
          fill={colors.green}
          fillOpacity={0.28}
        />
        <Line
          x2={width}
          y1={height / 2}
          y2={height / 2}
          stroke={colors.target}
        />
        <Path
          testID="pitch-history-line"
          d={createPitchHistoryPath(pitchHistory, { width, height })}
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {latestCents !== null && (
          <Circle
            cx={width - PLOT_INSET}
            cy={getPlotY(latestCents, height)}
            r={4}
            fill={colors[getTuningColor(latestCents)]}
          />
        )}
      </Svg>
    </PlotFrame>
  );
}

const PlotRow = styled.View`
  flex-direction: row;
  gap: 6px;
`;

const PlotFrame = styled.View`
  flex: 1;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.small}px;
  background-color: ${({ theme }) => theme.colors.trackEdge};
`;

const AxisColumn = styled.View`
  justify-content: space-between;
`;
