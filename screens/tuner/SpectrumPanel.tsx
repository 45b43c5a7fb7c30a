import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import {
  getSpectrumPosition,
  MAX_SPECTRUM_HZ,
  MIN_SPECTRUM_HZ,
} from '../../analysis/spectrumRow';
import { FlexColumn, Panel } from '../../components/layout';
import { SizedText } from '../../components/SizedText';
import { useServices } from '../../contexts/ServicesContext';
import { useReadingSelector } from '../../contexts/useReadingSelector';
import { getEqualFrequencyHz } from '../../music/temperament';
import type { ReadingState } from '../../services/ReadingStore';
import { STRIP_ROW_COUNT, VISIBLE_ROW_COUNT } from '../../services/spectrogram';
import { HeatMap } from './HeatMap';

const INNER_AXIS_LABELS = [
  { frequencyHz: 110, text: '110' },
  { frequencyHz: 220, text: '220' },
  { frequencyHz: 440, text: '440' },
  { frequencyHz: 880, text: '880' },
  { frequencyHz: 1760, text: '1.8k' },
];
const AXIS_HEIGHT = 20;
const AXIS_LABEL_WIDTH = 40;
const MARKER_WIDTH = 12;

/** A strip is a whole number of dp tall, or seams show between strips. */
const HEIGHT_STEP = VISIBLE_ROW_COUNT / STRIP_ROW_COUNT;

/** Nominal frequencies: a note's deviation is under a column wide, and would only add renders. */
function selectMarkerFrequenciesHz({ reading }: ReadingState): number[] {
  return reading.notes
    .map(note => getEqualFrequencyHz(note.midi, reading.referenceHz))
    .filter(hz => hz >= MIN_SPECTRUM_HZ && hz <= MAX_SPECTRUM_HZ);
}

export function SpectrumPanel({
  plotHeight,
}: {
  plotHeight: number;
}): ReactElement {
  const { LinearGradient } = useServices();
  const { colors, spectrumColors } = useTheme();
  const markerFrequenciesHz = useReadingSelector(selectMarkerFrequenciesHz);
  const height = Math.round(plotHeight / HEIGHT_STEP) * HEIGHT_STEP;
  const markerText =
    markerFrequenciesHz.length === 0
      ? 'no notes'
      : `notes at ${markerFrequenciesHz.map(Math.round).join(', ')} hertz`;

  return (
    <SpectrumFrame
      accessible
      role="img"
      aria-label={`Spectrum, ${markerText}`}
      testID="spectrum-panel"
    >
      <FlexColumn>
        <PlotFrame $height={height}>
          <HeatMap height={height} />
          {markerFrequenciesHz.map(frequencyHz => (
            <AxisSlot
              key={frequencyHz}
              testID="spectrum-marker"
              $frequencyHz={frequencyHz}
              $width={MARKER_WIDTH}
            >
              <Svg width={MARKER_WIDTH} height={height}>
                <Path
                  d={`M0 -1H12L7.5 8V${height + 1}h-3V8z`}
                  fill={colors.spectrumMarker}
                  stroke={colors.spectrumBackground}
                />
              </Svg>
            </AxisSlot>
          ))}
        </PlotFrame>
        <FrequencyAxis />
      </FlexColumn>
      <LinearGradient
        colors={[colors.spectrumBackground, ...spectrumColors]}
        start={{ x: 0, y: 1 }}
        end={{ x: 0, y: 0 }}
        style={{ ...COLOR_SCALE_STYLE, height }}
      />
    </SpectrumFrame>
  );
}

function FrequencyAxis(): ReactElement {
  const labelProps = {
    $size: 11,
    $weight: 'regular',
    $color: 'secondaryText',
  } as const;
  return (
    <AxisRow>
      <SizedText {...labelProps}>55</SizedText>
      {INNER_AXIS_LABELS.map(({ frequencyHz, text }) => (
        <AxisSlot
          key={text}
          $frequencyHz={frequencyHz}
          $width={AXIS_LABEL_WIDTH}
        >
          <SizedText {...labelProps}>{text}</SizedText>
        </AxisSlot>
      ))}
      <SizedText {...labelProps}>4 kHz</SizedText>
    </AxisRow>
  );
}

const COLOR_SCALE_STYLE = { width: 6, borderRadius: 3 };

const SpectrumFrame = styled(Panel)`
  flex-direction: row;
  gap: 6px;
  padding: 8px 10px 1px;
`;

const PlotFrame = styled.View<{ $height: number }>`
  height: ${({ $height }) => $height}px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.small}px;
  background-color: ${({ theme }) => theme.colors.spectrumBackground};
`;

const AxisRow = styled.View`
  height: ${AXIS_HEIGHT}px;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
`;

/** Centres its child on a frequency. */
const AxisSlot = styled.View<{ $frequencyHz: number; $width: number }>`
  position: absolute;
  top: 0;
  bottom: 0;
  left: ${({ $frequencyHz }) => 100 * getSpectrumPosition($frequencyHz)}%;
  width: ${({ $width }) => $width}px;
  margin-left: ${({ $width }) => -$width / 2}px;
  align-items: center;
  justify-content: center;
`;
