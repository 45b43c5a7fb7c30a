import type { ReactElement } from 'react';
import { OutlineButton } from '../../components/OutlineButton';
import { StatusMessage } from '../../components/StatusMessage';
import type { StatusMessageProps } from '../../components/StatusMessage';
import {
  useListeningServices,
  useListeningState,
} from '../../contexts/ListeningContext';
import { useReadingSelector } from '../../contexts/useReadingSelector';
import type {
  ListeningState,
  PauseReason,
} from '../../reducers/reduceListeningState';
import type { DetectorStatus } from '../../services/NoteDetector';
import { BlockedMessage } from '../permission/BlockedMessage';

export const INTERRUPTION_TEXT = 'Another app took the microphone';

const PAUSE_MESSAGES: Record<PauseReason, StatusMessageProps> = {
  user: {
    icon: 'pause-circle-outline',
    title: 'Listening is paused',
    description: 'Tap Resume when you’re ready to play.',
  },
  background: {
    icon: 'pause-circle-outline',
    title: 'Listening is paused',
    description: 'It stopped when you left the app.\nTap Resume to carry on.',
  },
  interruption: {
    icon: 'phone-in-talk-outline',
    iconColor: 'amber',
    title: INTERRUPTION_TEXT,
    description: 'Tap Resume once the call\nor recording is over.',
  },
  failure: {
    icon: 'microphone-off',
    iconColor: 'amber',
    title: 'The microphone isn’t responding',
    description: 'Close other apps that record sound,\nthen try again.',
  },
};

const DETECTOR_MESSAGES: Record<DetectorStatus, StatusMessageProps> = {
  loading: {
    icon: 'timer-sand',
    title: 'Getting ready…',
    description: 'The note detector is loading.',
  },
  ready: {
    icon: 'music-note-half',
    title: 'Play and hold a note',
    description:
      'Hold it for a second or two.\nEach note gets its own bar.\nTap yours to follow it.',
  },
  unavailable: {
    icon: 'alert-circle-outline',
    iconColor: 'amber',
    title: 'Detector unavailable — restart the app',
    description: 'You can still use the spectrum\nand open your snapshots.',
  },
};

function getMessage(
  listeningState: ListeningState,
  detectorStatus: DetectorStatus,
): StatusMessageProps {
  if (listeningState.status === 'paused') {
    return PAUSE_MESSAGES[listeningState.reason];
  }
  return DETECTOR_MESSAGES[
    listeningState.status === 'idle' ? 'loading' : detectorStatus
  ];
}

/** Says why there are no bars, and what to do next. */
export function TunerMessage({
  isCompact,
}: {
  isCompact: boolean;
}): ReactElement {
  const { listeningController } = useListeningServices();
  const listeningState = useListeningState();
  const detectorStatus = useReadingSelector(state => state.detectorStatus);
  if (listeningState.status === 'blocked') {
    return <BlockedMessage />;
  }

  const message = getMessage(listeningState, detectorStatus);
  return (
    <StatusMessage {...message} isCompact={isCompact}>
      {message === PAUSE_MESSAGES.failure && (
        <OutlineButton
          label="Try again"
          icon="refresh"
          variant="filled"
          onPress={() => listeningController.resumeListening()}
        />
      )}
    </StatusMessage>
  );
}
