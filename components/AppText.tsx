import styled from 'styled-components/native';
import { LINE_HEIGHT_RATIO } from '../theme';
import type { ColorName, TextVariant } from '../theme';

interface AppTextProps {
  /** Defaults to `body`. */
  $variant?: TextVariant;
  /** Defaults to `text`. */
  $color?: ColorName;
  $isCentered?: boolean;
}

export const AppText = styled.Text.attrs<AppTextProps>(
  ({ theme, $variant = 'body', maxFontSizeMultiplier }) => ({
    maxFontSizeMultiplier:
      maxFontSizeMultiplier ?? theme.typography[$variant].maxScale,
  }),
)(({ theme, $variant = 'body', $color = 'text', $isCentered }) => {
  const { font, size } = theme.typography[$variant];
  return `
    font-family: '${font}';
    font-size: ${size}px;
    line-height: ${Math.ceil(size * LINE_HEIGHT_RATIO)}px;
    color: ${theme.colors[$color]};
    text-align: ${$isCentered ? 'center' : 'left'};
  `;
});

/** The upper-case label above a field or a group of rows. */
export const FieldLabel = styled(AppText).attrs({
  $variant: 'footnote',
  $color: 'secondaryText',
})`
  font-family: '${({ theme }) => theme.fonts.medium}';
  letter-spacing: 1px;
  text-transform: uppercase;
`;
