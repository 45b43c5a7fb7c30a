import type { ReactElement } from 'react';
import { OutlineButton } from '../../components/OutlineButton';
import { StatusMessage } from '../../components/StatusMessage';
import {
  useListeningServices,
  usePermissionState,
} from '../../contexts/ListeningContext';
import { useServices } from '../../contexts/ServicesContext';
import { showToast } from '../../contexts/showToast';

/** The blocked state of both the Permission screen and the Tuner. */
export function BlockedMessage(): ReactElement {
  const { microphonePermission } = useServices();
  const { permissionController } = useListeningServices();
  const { canPrompt } = usePermissionState();

  function openSystemSettings(): void {
    microphonePermission.openSystemSettings().catch(() =>
      showToast({
        kind: 'error',
        message:
          'Couldn’t open your phone’s settings. Open them yourself, then find PureThird.',
      }),
    );
  }

  return (
    <StatusMessage
      icon="microphone-off"
      iconColor="amber"
      title="Microphone access is off"
      description={
        'PureThird needs it to hear you.\nSound stays on this device.'
      }
    >
      <OutlineButton
        label="Open system settings"
        icon="cog"
        variant="filled"
        onPress={openSystemSettings}
      />
      {canPrompt && (
        <OutlineButton
          label="Ask me again"
          variant="neutral"
          onPress={() => permissionController.requestAccess()}
        />
      )}
    </StatusMessage>
  );
}
