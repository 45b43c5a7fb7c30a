import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { SPECTRUM_COLUMN_COUNT } from '../../analysis/spectrumRow';
import { useReadingSelector } from '../../contexts/useReadingSelector';
import { STRIP_ROW_COUNT, VISIBLE_ROW_COUNT } from '../../services/spectrogram';

/** Only the newest strip is redrawn. The others move by a transform. */
export function HeatMap({ height }: { height: number }): ReactElement {
  const { rowCount, strips } = useReadingSelector(state => state.spectrogram);
  const rowHeight = height / VISIBLE_ROW_COUNT;
  const emptyRowCount =
    (STRIP_ROW_COUNT - (rowCount % STRIP_ROW_COUNT)) % STRIP_ROW_COUNT;
  return (
    <View
      testID="heat-map"
      style={[
        styles.strips,
        { transform: [{ translateY: -emptyRowCount * rowHeight }] },
      ]}
    >
      {strips.map(({ index, paths }) => (
        <HeatStrip
          key={index}
          paths={paths}
          height={STRIP_ROW_COUNT * rowHeight}
        />
      ))}
    </View>
  );
}

interface HeatStripProps {
  paths: string[];
  height: number;
}

const HeatStrip = memo(function HeatStripContent({
  paths,
  height,
}: HeatStripProps): ReactElement {
  const { spectrumColors } = useTheme();
  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${SPECTRUM_COLUMN_COUNT} ${STRIP_ROW_COUNT}`}
      preserveAspectRatio="none"
    >
      {spectrumColors.map((color, levelIndex) => (
        <Path key={color} d={paths[levelIndex]} fill={color} />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({
  strips: { position: 'absolute', top: 0, left: 0, right: 0 },
});
