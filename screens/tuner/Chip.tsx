import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Touchable } from '../../components/Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  isFilled?: boolean;
  onPress(): void;
}

/** A small pill inside a full-size touch target. */
export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  isFilled = false,
  onPress,
}: ChipProps): ReactElement {
  return (
    <TouchTarget aria-label={accessibilityLabel} onPress={onPress}>
      <Pill $gap="xs" $isFilled={isFilled}>
        <ChipLabel
          $variant="caption"
          $color={isFilled ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.15}
        >
          {label}
        </ChipLabel>
        {icon && (
          <Icon
            name={icon}
            size={18}
            color={isFilled ? 'onAccent' : 'accent'}
          />
        )}
      </Pill>
    </TouchTarget>
  );
}

const TouchTarget = styled(Touchable)`
  min-height: ${({ theme }) => theme.minTouchSize}px;
  justify-content: center;
`;

const Pill = styled(Row)<{ $isFilled: boolean }>`
  height: 36px;
  padding-horizontal: 9px;
  border-width: ${({ theme }) => theme.outlineWidth}px;
  border-radius: 18px;
  border-color: ${({ theme }) => theme.colors.accent};
  background-color: ${({ theme, $isFilled }) =>
    $isFilled ? theme.colors.accent : 'transparent'};
`;

const ChipLabel = styled(AppText)`
  padding-horizontal: 2px;
  font-family: '${({ theme }) => theme.fonts.medium}';
`;
