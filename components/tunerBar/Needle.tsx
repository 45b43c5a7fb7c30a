import { useEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { clampTrackCents, MAX_TRACK_CENTS } from './trackScale';

const NEEDLE_WIDTH = 8;
const SPAN_HEIGHT_RATIO = 0.42;

/** Two frame intervals, so that the needle is still moving when the next reading arrives. */
const ANIMATION_DURATION_MS = 100;

/** The span is a view of this width, stretched by a transform, which the native driver can animate. */
const SPAN_BASE_WIDTH = 100;

/** A scale of 0 is a singular matrix, which native views do not accept reliably. */
const MIN_SPAN_SCALE = 0.001;

interface NeedleProps {
  centsFromEqual: number;
  targetCents: number;
  centWidth: number;
  height: number;
  color: string;
}

/** The needle and the filled span from it to the target, both offset from the parent's centre. */
export function Needle({
  centsFromEqual,
  targetCents,
  centWidth,
  height,
  color,
}: NeedleProps): ReactElement {
  const needleCents = clampTrackCents(centsFromEqual);
  const [animatedCents] = useState(() => new Animated.Value(needleCents));

  useEffect(() => {
    Animated.timing(animatedCents, {
      toValue: needleCents,
      duration: ANIMATION_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }, [animatedCents, needleCents]);

  const transforms = useMemo(() => {
    const inputRange = [-MAX_TRACK_CENTS, targetCents, MAX_TRACK_CENTS];
    function interpolateCents(
      getOutput: (cents: number) => number,
    ): Animated.AnimatedInterpolation<number> {
      return animatedCents.interpolate({
        inputRange,
        outputRange: inputRange.map(getOutput),
      });
    }
    function getSpanScale(cents: number): number {
      const spanWidth = Math.abs(cents - targetCents) * centWidth;
      return Math.max(MIN_SPAN_SCALE, spanWidth / SPAN_BASE_WIDTH);
    }
    return {
      needle: [{ translateX: interpolateCents(cents => cents * centWidth) }],
      span: [
        {
          translateX: interpolateCents(
            cents => ((cents + targetCents) / 2) * centWidth,
          ),
        },
        { scaleX: interpolateCents(getSpanScale) },
      ],
    };
  }, [animatedCents, targetCents, centWidth]);

  return (
    <>
      <Animated.View
        style={[
          styles.span,
          {
            height: height * SPAN_HEIGHT_RATIO,
            backgroundColor: color,
            transform: transforms.span,
          },
        ]}
      />
      <Animated.View
        testID="needle"
        style={[styles.needle, { transform: transforms.needle }]}
      >
        <Svg width={NEEDLE_WIDTH} height={height}>
          <Rect width={NEEDLE_WIDTH} height={height} rx={3} fill={color} />
        </Svg>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  span: { position: 'absolute', width: SPAN_BASE_WIDTH, opacity: 0.45 },
  needle: { position: 'absolute' },
});
