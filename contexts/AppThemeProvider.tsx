import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { darkTheme, lightTheme } from '../theme';
import { useSettings } from './SettingsContext';

/** Applies the appearance setting. */
export function AppThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { appearance } = useSettings().settings;
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'light' ? lightTheme : darkTheme;
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
