import type { ReactElement } from 'react';
import Svg, { G, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** Three tuner bars, of which the third of the chord sits low, on its just target. */
export function AppMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const needles = [
    { x: 54, y: 30, color: colors.accent },
    { x: 39, y: 50, color: colors.target },
    { x: 54, y: 70, color: colors.accent },
  ];
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect
        x={2}
        y={2}
        width={96}
        height={96}
        rx={24}
        fill="none"
        stroke={colors.accent}
        strokeWidth={4}
      />
      {needles.map(({ x, y, color }) => (
        <G key={y} transform={`translate(0 ${y})`}>
          <Rect
            x={19}
            y={-2.5}
            width={62}
            height={5}
            rx={2.5}
            fill={colors.outline}
          />
          <Rect
            x={x - 3.5}
            y={-11}
            width={7}
            height={22}
            rx={3.5}
            fill={color}
          />
        </G>
      ))}
    </Svg>
  );
}
