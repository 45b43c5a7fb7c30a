import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { FillingScrollView, ScreenContainer } from '../../components/layout';
import { TextButton } from '../../components/TextButton';
import {
  useListeningServices,
  usePermissionState,
} from '../../contexts/ListeningContext';
import type { ScreenProps } from '../../navigation';
import { BlockedMessage } from './BlockedMessage';
import { Introduction } from './Introduction';

export function PermissionScreen({
  navigation,
}: ScreenProps<'Permission'>): ReactElement {
  const { permissionController } = useListeningServices();
  const { access } = usePermissionState();

  useEffect(() => {
    if (access === 'granted') {
      navigation.replace('Tuner');
    }
  }, [access, navigation]);

  return (
    <ScreenContainer>
      <FillingScrollView>
        {access === 'denied' ? (
          <>
            <BlockedMessage />
            <TextButton
              label="Continue without microphone"
              onPress={() => navigation.replace('Tuner')}
            />
          </>
        ) : (
          <Introduction onAllow={() => permissionController.requestAccess()} />
        )}
      </FillingScrollView>
    </ScreenContainer>
  );
}
