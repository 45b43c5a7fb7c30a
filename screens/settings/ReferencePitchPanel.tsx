import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Panel, Row } from '../../components/layout';
import { OutlineButton } from '../../components/OutlineButton';
import {
  DEFAULT_REFERENCE_HZ,
  MAX_REFERENCE_HZ,
  MIN_REFERENCE_HZ,
} from '../../domain/Settings';

interface ReferencePitchPanelProps {
  referenceHz: number;
  onChange(referenceHz: number): void;
}

export function ReferencePitchPanel({
  referenceHz,
  onChange,
}: ReferencePitchPanelProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Panel $gap="xs">
      <Row>
        <StepButton
          label="Lower reference pitch"
          icon="minus"
          layout="iconOnly"
          isDisabled={referenceHz <= MIN_REFERENCE_HZ}
          onPress={() => onChange(referenceHz - 1)}
        />
        <ValueRow
          accessible
          aria-label={`${referenceHz} hertz`}
          aria-live="polite"
        >
          <AppText $variant="display">{referenceHz}</AppText>
          <AppText $variant="heading" $color="secondaryText">
            Hz
          </AppText>
        </ValueRow>
        <StepButton
          label="Raise reference pitch"
          icon="plus"
          layout="iconOnly"
          isDisabled={referenceHz >= MAX_REFERENCE_HZ}
          onPress={() => onChange(referenceHz + 1)}
        />
      </Row>
      <Row $gap="sm">
        <LimitLabel>{MIN_REFERENCE_HZ}</LimitLabel>
        <PitchSlider
          accessibilityLabel="Reference pitch"
          accessibilityValue={{ text: `${referenceHz} hertz` }}
          minimumValue={MIN_REFERENCE_HZ}
          maximumValue={MAX_REFERENCE_HZ}
          step={1}
          value={referenceHz}
          onValueChange={onChange}
          tapToSeek
          thumbSize={24}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.trackTick}
          thumbTintColor={isDark ? colors.text : colors.accent}
        />
        <LimitLabel>{MAX_REFERENCE_HZ}</LimitLabel>
      </Row>
      <OutlineButton
        label={`Reset to ${DEFAULT_REFERENCE_HZ}`}
        icon="restore"
        variant="neutral"
        onPress={() => onChange(DEFAULT_REFERENCE_HZ)}
      />
    </Panel>
  );
}

const StepButton = styled(OutlineButton)`
  width: 56px;
  height: 56px;
`;

const ValueRow = styled.View`
  flex: 1;
  flex-direction: row;
  align-items: baseline;
  justify-content: center;
  gap: 6px;
`;

const LimitLabel = styled(AppText).attrs({
  $variant: 'caption',
  $color: 'secondaryText',
  maxFontSizeMultiplier: 1.3,
  'aria-hidden': true,
})``;

const PitchSlider = styled(Slider)`
  flex: 1;
  height: ${({ theme }) => theme.minTouchSize}px;
`;
