import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

/** A borderless button, for headers and toasts. */
export function TextButton({
  label,
  onPress,
  isDisabled = false,
}: TextButtonProps): ReactElement {
  return (
    <ButtonFrame aria-label={label} disabled={isDisabled} onPress={onPress}>
      <AppText $variant="button" $color="accent" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </ButtonFrame>
  );
}

const ButtonFrame = styled(Touchable)`
  min-width: ${({ theme }) => theme.minTouchSize}px;
  min-height: ${({ theme }) => theme.minTouchSize}px;
  align-items: center;
  justify-content: center;
  padding-horizontal: ${({ theme }) => theme.spacing.md}px;
`;
