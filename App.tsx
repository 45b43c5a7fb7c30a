import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/ToastHost';
import type { AppServices } from './contexts/AppServices';
import { AppThemeProvider } from './contexts/AppThemeProvider';
import { ListeningProvider } from './contexts/ListeningContext';
import { ServicesProvider, useServices } from './contexts/ServicesContext';
import { SettingsProvider } from './contexts/SettingsContext';
import { SnapshotsProvider } from './contexts/SnapshotsContext';
import { AppNavigator } from './screens/AppNavigator';
import { RestartScreen } from './screens/launch/RestartScreen';

/**
 * Mounts once storage has been read. The error boundary is inside the storage
 * providers, so that a restart keeps changes that have not been written yet.
 */
function LoadedApp(): ReactElement {
  const services = useServices();
  useEffect(() => {
    services.hideSplashScreen();
  }, [services]);

  return (
    <AppThemeProvider>
      <ErrorBoundary FallbackComponent={RestartScreen}>
        <ListeningProvider>
          <AppNavigator />
        </ListeningProvider>
      </ErrorBoundary>
      <ToastHost />
    </AppThemeProvider>
  );
}

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <SettingsProvider>
            <SnapshotsProvider>
              <LoadedApp />
            </SnapshotsProvider>
          </SettingsProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
