import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

/** A filled button has no border colour: Android would show the overlap while it is translucent. */
interface VariantColors {
  border?: ColorName;
  fill?: ColorName;
  content: ColorName;
}

const VARIANT_COLORS = {
  outlined: { border: 'accent', content: 'text' },
  filled: { fill: 'accent', content: 'onAccent' },
  neutral: { border: 'outline', content: 'text' },
  destructive: { border: 'red', content: 'red' },
} satisfies Record<string, VariantColors>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

interface OutlineButtonProps {
  /** Also the accessibility label, unless accessibilityLabel is given. */
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** `stacked` puts a smaller label under the icon, and `iconOnly` hides the label. */
  layout?: 'inline' | 'stacked' | 'iconOnly';
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function OutlineButton({
  label,
  onPress,
  variant = 'outlined',
  icon,
  layout = 'inline',
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: OutlineButtonProps): ReactElement {
  const colors: VariantColors = VARIANT_COLORS[variant];
  const isStacked = layout === 'stacked';
  return (
    <ButtonFrame
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={style}
      $colors={colors}
      $isStacked={isStacked}
    >
      {icon && <Icon name={icon} size={22} color={colors.content} />}
      {layout !== 'iconOnly' && (
        <ButtonLabel
          $variant={isStacked ? 'footnote' : 'button'}
          $color={colors.content}
          $isCentered
          maxFontSizeMultiplier={isStacked ? 1.15 : 1.3}
        >
          {label}
        </ButtonLabel>
      )}
    </ButtonFrame>
  );
}

const ButtonFrame = styled(Touchable)<{
  $colors: VariantColors;
  $isStacked: boolean;
}>(
  ({ theme, $colors, $isStacked }) => `
    flex-direction: ${$isStacked ? 'column' : 'row'};
    align-items: center;
    justify-content: center;
    gap: ${$isStacked ? 0 : theme.spacing.sm}px;
    min-width: ${theme.minTouchSize}px;
    min-height: ${theme.minTouchSize}px;
    padding: ${theme.spacing.xs}px ${$isStacked ? 0 : theme.spacing.sm}px;
    border-width: ${theme.outlineWidth}px;
    border-radius: ${theme.radii.medium}px;
    border-color: ${$colors.border ? theme.colors[$colors.border] : 'transparent'};
    background-color: ${$colors.fill ? theme.colors[$colors.fill] : 'transparent'};
  `,
);

const ButtonLabel = styled(AppText)`
  flex-shrink: 1;
  font-family: '${({ theme }) => theme.fonts.medium}';
`;
