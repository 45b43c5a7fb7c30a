import { SafeAreaView } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import type { Theme } from '../theme';

interface GapProps {
  $gap?: keyof Theme['spacing'];
}

/** The root of every screen. Takes SafeAreaView's `edges`, which default to all four. */
export const ScreenContainer = styled(SafeAreaView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

export const Column = styled.View<GapProps>`
  gap: ${({ theme, $gap }) => ($gap ? theme.spacing[$gap] : 0)}px;
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: center;
`;

/** Takes the space that its siblings leave. */
export const FlexColumn = styled(Column)`
  flex: 1;
`;

/** A centred column with the screen's side margins, limited in width on wide windows. */
export const ContentColumn = styled(Column)`
  width: 100%;
  max-width: ${({ theme }) => theme.maxContentWidth}px;
  align-self: center;
  padding-horizontal: ${({ theme }) => theme.spacing.lg}px;
`;

export const Panel = styled(Column)`
  padding: ${({ theme }) => theme.spacing.md}px;
  border-radius: ${({ theme }) => theme.radii.medium}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** A ScrollView whose content fills the viewport and scrolls only if it is taller. */
export const FillingScrollView = styled.ScrollView.attrs({
  contentContainerStyle: { flexGrow: 1 },
  alwaysBounceVertical: false,
})`
  flex: 1;
`;
