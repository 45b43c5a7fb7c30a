import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Animated } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';

const TRACK_WIDTH = 48;
const TRACK_HEIGHT = 28;
const THUMB_MARGIN = 3;
const THUMB_TRAVEL = TRACK_WIDTH - TRACK_HEIGHT;
const TRANSITION_MS = 140;

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({
  label,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: TRANSITION_MS,
      useNativeDriver: true,
    }).start();
  }, [thumbOffset, translateX]);

  return (
    <RowButton
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowLabel>{label}</RowLabel>
      <Track $isOn={isOn}>
        <Thumb style={{ transform: [{ translateX }] }} />
      </Track>
    </RowButton>
  );
}

const RowButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.md}px;
  min-height: ${({ theme }) => theme.minTouchSize}px;
`;

const RowLabel = styled(AppText)`
  flex: 1;
`;

const Track = styled.View<{ $isOn: boolean }>`
  width: ${TRACK_WIDTH}px;
  height: ${TRACK_HEIGHT}px;
  padding: ${THUMB_MARGIN}px;
  border-radius: ${TRACK_HEIGHT / 2}px;
  background-color: ${({ theme, $isOn }) =>
    theme.colors[$isOn ? 'accent' : 'trackTick']};
`;

const Thumb = styled(Animated.View)`
  width: ${TRACK_HEIGHT - 2 * THUMB_MARGIN}px;
  height: ${TRACK_HEIGHT - 2 * THUMB_MARGIN}px;
  border-radius: ${TRACK_HEIGHT / 2}px;
  background-color: ${({ theme }) => (theme.isDark ? theme.colors.text : theme.colors.background)};
`;
