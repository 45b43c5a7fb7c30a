import styled from 'styled-components/native';
import type { ColorName } from '../../../theme';

export const MARKER_SIZE = 16;

export type ComparisonSide = 'before' | 'after';

/** A ring for before and a disc for after, so that the two differ by shape and not by colour. */
export const SideMarker = styled.View<{
  $side: ComparisonSide;
  $color: ColorName;
}>(
  ({ theme, $side, $color }) => `
    width: ${MARKER_SIZE}px;
    height: ${MARKER_SIZE}px;
    border-width: 2.5px;
    border-radius: ${MARKER_SIZE / 2}px;
    border-color: ${theme.colors[$color]};
    background-color: ${theme.colors[$side === 'after' ? $color : 'surface']};
  `,
);
