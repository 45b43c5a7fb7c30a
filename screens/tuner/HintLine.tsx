import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { useListeningState } from '../../contexts/ListeningContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useReadingSelector } from '../../contexts/useReadingSelector';
import { formatHint } from '../../formatters/formatHint';
import type { Hint } from '../../formatters/formatHint';
import { formatSpokenText } from '../../formatters/formatSpokenText';
import type { ListeningState } from '../../reducers/reduceListeningState';
import type { ColorName } from '../../theme';
import { INTERRUPTION_TEXT } from './TunerMessage';

const LINE_HEIGHT = 23;

/** The longest hints fill a 360 dp phone at this scale. */
const MAX_FONT_SCALE = 1.15;

const HINT_COLORS: Record<Hint['kind'], ColorName> = {
  clipping: 'red',
  unstable: 'amber',
  drift: 'amber',
  caption: 'secondaryText',
};

interface LineContent {
  text: string;
  color: ColorName;
}

function getLineContent(
  hint: Hint | null,
  listeningState: ListeningState,
  hasNotes: boolean,
  hasUsedSelection: boolean,
): LineContent | null {
  const isPaused = listeningState.status === 'paused';
  if (hasNotes && isPaused && listeningState.reason === 'interruption') {
    return { text: INTERRUPTION_TEXT, color: 'amber' };
  }
  if (hint !== null) {
    return { text: hint.text, color: HINT_COLORS[hint.kind] };
  }
  if (hasNotes && isPaused) {
    return { text: 'Last reading before the pause', color: 'secondaryText' };
  }
  if (hasNotes && !hasUsedSelection) {
    return { text: 'Tap your note to follow it', color: 'secondaryText' };
  }
  return null;
}

/** Always takes its height, so that the bars do not move when a hint appears. */
export function HintLine({ lineCount }: { lineCount: number }): ReactElement {
  const { transposition } = useSettings().settings;
  const listeningState = useListeningState();
  const { fontScale } = useWindowDimensions();
  const isListening = listeningState.status === 'listening';
  const hint = useReadingSelector(({ reading, isClipping }) =>
    formatHint(reading, isClipping && isListening, transposition),
  );
  const hasNotes = useReadingSelector(state => state.reading.notes.length > 0);
  const hasSelection = useReadingSelector(state => state.selectedMidi !== null);
  const [hasUsedSelection, setHasUsedSelection] = useState(false);
  if (hasSelection && !hasUsedSelection) {
    setHasUsedSelection(true);
  }

  const content = getLineContent(
    hint,
    listeningState,
    hasNotes,
    hasUsedSelection,
  );
  const height = lineCount * LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <LineFrame $height={Math.ceil(height)}>
      {content && (
        <AppText
          aria-label={formatSpokenText(content.text)}
          $variant={content.color === 'secondaryText' ? 'caption' : 'button'}
          $color={content.color}
          $isCentered
          numberOfLines={lineCount}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {content.text}
        </AppText>
      )}
    </LineFrame>
  );
}

const LineFrame = styled.View<{ $height: number }>`
  min-height: ${({ $height }) => $height}px;
  align-self: stretch;
  justify-content: center;
`;
