import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import type { Theme } from '../theme';
import { Column, ContentColumn } from './layout';

/** Fits two columns of about a small phone's width, after the side insets of a phone in landscape. */
const MIN_TWO_COLUMN_WIDTH = 760;
const MAX_TWO_COLUMN_WIDTH = 960;

interface ResponsiveColumnsProps {
  first: ReactNode;
  second: ReactNode;
  /** Vertical gap between the children of each part. */
  gap: keyof Theme['spacing'];
}

/** The content of a scrolling StackScreen: two parts, side by side on a wide window and stacked otherwise. */
export function ResponsiveColumns({
  first,
  second,
  gap,
}: ResponsiveColumnsProps): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  const insets = useSafeAreaInsets();
  return (
    <Frame
      $gap={isWide ? 'xl' : gap}
      $isWide={isWide}
      $bottomInset={insets.bottom}
    >
      <Part $gap={gap} $isWide={isWide}>
        {first}
      </Part>
      <Part $gap={gap} $isWide={isWide}>
        {second}
      </Part>
    </Frame>
  );
}

const Frame = styled(ContentColumn)<{ $isWide: boolean; $bottomInset: number }>(
  ({ theme, $isWide, $bottomInset }) => `
    flex-direction: ${$isWide ? 'row' : 'column'};
    max-width: ${$isWide ? MAX_TWO_COLUMN_WIDTH : theme.maxContentWidth}px;
    padding-top: ${theme.spacing.sm}px;
    padding-bottom: ${theme.spacing.lg + $bottomInset}px;
  `,
);

const Part = styled(Column)<{ $isWide: boolean }>`
  ${({ $isWide }) => ($isWide ? 'flex: 1;' : '')}
`;
