import styled from 'styled-components/native';
import { LINE_HEIGHT_RATIO } from '../theme';
import type { ColorName, Theme } from '../theme';

/** Height of a SizedText per unit of font size: enough for capitals and descenders. */
export const TRIMMED_HEIGHT_RATIO = 1.15;

export type FontWeightName = keyof Theme['fonts'];

interface SizedTextProps {
  $size: number;
  $weight: FontWeightName;
  $color: ColorName;
}

/**
 * Text at a computed size that already includes the system font scale. Negative
 * margins trim the font's leading, since a smaller line height clips on iOS.
 */
export const SizedText = styled.Text.attrs({
  allowFontScaling: false,
})<SizedTextProps>(
  ({ theme, $size, $weight, $color }) => `
    font-family: '${theme.fonts[$weight]}';
    font-size: ${$size}px;
    line-height: ${$size * LINE_HEIGHT_RATIO}px;
    margin-vertical: ${($size * (TRIMMED_HEIGHT_RATIO - LINE_HEIGHT_RATIO)) / 2}px;
    color: ${theme.colors[$color]};
  `,
);
