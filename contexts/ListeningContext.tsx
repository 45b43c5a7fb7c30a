import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import type { ReactElement, ReactNode } from 'react';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import type { ListeningState } from '../reducers/reduceListeningState';
import { ListeningController } from '../services/ListeningController';
import { PermissionController } from '../services/PermissionController';
import type { PermissionState } from '../services/PermissionController';
import { ReadingStore } from '../services/ReadingStore';
import type { AppServices } from './AppServices';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';

interface ListeningServices {
  listeningController: ListeningController;
  permissionController: PermissionController;
  readingStore: ReadingStore;
}

const ListeningContext = createContext<ListeningServices | null>(null);

function createListeningServices(
  services: AppServices,
  isPromptAnswered: boolean,
): ListeningServices {
  const readingStore = new ReadingStore();
  const permissionController = new PermissionController(
    services.microphonePermission,
    isPromptAnswered,
  );
  const listeningController = new ListeningController({
    ...services,
    permissionController,
    readingStore,
  });
  return { listeningController, permissionController, readingStore };
}

/** The context value never changes: components subscribe to the parts that they show. */
export function ListeningProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const { settings, updateSettings } = useSettings();
  const [listeningServices] = useState(() =>
    createListeningServices(services, settings.micPermission !== 'unknown'),
  );
  const { listeningController, permissionController } = listeningServices;
  const { access } = useSyncExternalStore(
    permissionController.subscribe,
    permissionController.getState,
  );

  useEffect(() => {
    listeningController.setSettings(settings);
  }, [listeningController, settings]);

  useEffect(() => {
    if (access !== 'unknown' && access !== settings.micPermission) {
      updateSettings({ micPermission: access });
    }
  }, [access, settings.micPermission, updateSettings]);

  useEffect(() => {
    // iOS is `inactive` under its permission prompt and Control Centre, and still captures.
    function handleAppState(status: AppStateStatus): void {
      listeningController.setForeground(status !== 'background');
    }
    const disconnect = listeningController.connect();
    const subscription = AppState.addEventListener('change', handleAppState);
    handleAppState(AppState.currentState);
    return () => {
      subscription.remove();
      disconnect();
    };
  }, [listeningController]);

  return (
    <ListeningContext value={listeningServices}>{children}</ListeningContext>
  );
}

/** Returns the services for their actions, without subscribing to their state. */
export function useListeningServices(): ListeningServices {
  const listeningServices = useContext(ListeningContext);
  if (listeningServices === null) {
    throw new Error(
      'useListeningServices requires a ListeningProvider ancestor.',
    );
  }
  return listeningServices;
}

export function useListeningState(): ListeningState {
  const { subscribe, getState } = useListeningServices().listeningController;
  return useSyncExternalStore(subscribe, getState);
}

export function usePermissionState(): PermissionState {
  const { subscribe, getState } = useListeningServices().permissionController;
  return useSyncExternalStore(subscribe, getState);
}
