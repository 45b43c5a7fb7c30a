import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { GradientProps } from '../../contexts/AppServices';

/** Draws with SVG what react-native-linear-gradient draws natively. */
export function FakeLinearGradient({
  colors,
  start,
  end,
  style,
}: GradientProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={[style, styles.container]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={start.x}
            y1={start.y}
            x2={end.x}
            y2={end.y}
          >
            {colors.map((color, colorIndex) => (
              <Stop
                key={colorIndex}
                offset={colorIndex / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
