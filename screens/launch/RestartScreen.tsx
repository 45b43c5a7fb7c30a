import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { FillingScrollView, ScreenContainer } from '../../components/layout';
import { OutlineButton } from '../../components/OutlineButton';
import { StatusMessage } from '../../components/StatusMessage';

/** Replaces the app after a render error. */
export function RestartScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <ScreenContainer>
      <FillingScrollView>
        <StatusMessage
          icon="alert-circle-outline"
          iconColor="amber"
          title="Something went wrong"
          description="Your snapshots and settings are safe."
        >
          <OutlineButton
            label="Restart"
            icon="restart"
            variant="filled"
            onPress={() => resetErrorBoundary()}
          />
        </StatusMessage>
      </FillingScrollView>
    </ScreenContainer>
  );
}
