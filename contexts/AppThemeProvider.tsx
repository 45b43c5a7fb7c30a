import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { darkTheme, lightTheme } from '../theme';
import { useSettings } from './SettingsContext';

/** Applies the appearance setting to the components and the status bar. */
export function AppThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { appearance } = useSettings().settings;
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'light' ? lightTheme : darkTheme;
  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
