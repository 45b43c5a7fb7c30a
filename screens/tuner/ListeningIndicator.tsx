import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/layout';
import { useListeningState } from '../../contexts/ListeningContext';
import type { ListeningState } from '../../reducers/reduceListeningState';
import type { ColorName } from '../../theme';
import { LevelMeter } from './LevelMeter';

const INDICATORS: Record<
  ListeningState['status'],
  { text: string; icon: IconName; color: ColorName }
> = {
  idle: { text: 'Starting', icon: 'microphone', color: 'secondaryText' },
  listening: { text: 'Listening', icon: 'microphone', color: 'accent' },
  paused: { text: 'Paused', icon: 'pause-circle', color: 'amber' },
  blocked: { text: 'Off', icon: 'microphone-off', color: 'secondaryText' },
};

/** With isCompact, the level meter replaces the word "Listening". */
export function ListeningIndicator({
  isCompact,
}: {
  isCompact: boolean;
}): ReactElement {
  const { status } = useListeningState();
  const { text, icon, color } = INDICATORS[status];
  const isListening = status === 'listening';
  return (
    <IndicatorRow accessible aria-label={`Microphone: ${text}`}>
      <Icon name={icon} size={22} color={color} />
      {!(isListening && isCompact) && (
        <AppText
          $variant="caption"
          $color={isListening ? 'secondaryText' : color}
          maxFontSizeMultiplier={1.15}
          numberOfLines={1}
        >
          {text}
        </AppText>
      )}
      {isListening && <LevelMeter />}
    </IndicatorRow>
  );
}

const IndicatorRow = styled(Row)`
  flex: 1;
  gap: 6px;
`;
