import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { useSettings } from '../contexts/SettingsContext';
import type { RouteParameters } from '../navigation';
import { GuideScreen } from './guide/GuideScreen';
import { PermissionScreen } from './permission/PermissionScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { SnapshotComparisonScreen } from './snapshots/SnapshotComparisonScreen';
import { SnapshotDetailScreen } from './snapshots/SnapshotDetailScreen';
import { SnapshotsScreen } from './snapshots/SnapshotsScreen';
import { TunerScreen } from './tuner/TunerScreen';

const Stack = createNativeStackNavigator<RouteParameters>();

export function AppNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const { micPermission } = useSettings().settings;

  // The navigator draws this background behind the screens during transitions.
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [isDark, colors]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        initialRouteName={micPermission === 'unknown' ? 'Permission' : 'Tuner'}
        screenOptions={{
          headerShown: false,
          statusBarStyle: isDark ? 'light' : 'dark',
        }}
      >
        <Stack.Screen name="Permission" component={PermissionScreen} />
        <Stack.Screen name="Tuner" component={TunerScreen} />
        <Stack.Screen
          name="Settings"
          component={SettingsScreen}
          // From iOS 26 a rightward drag anywhere goes back, which competes with the slider.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Snapshots" component={SnapshotsScreen} />
        <Stack.Screen name="SnapshotDetail" component={SnapshotDetailScreen} />
        <Stack.Screen
          name="SnapshotComparison"
          component={SnapshotComparisonScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
