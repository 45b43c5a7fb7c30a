import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { FlexColumn, Panel, Row } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { useListeningServices } from '../../contexts/ListeningContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useReadingSelector } from '../../contexts/useReadingSelector';
import {
  formatNoteName,
  formatWrittenName,
} from '../../formatters/formatNoteName';
import {
  formatSpokenNoteName,
  formatSpokenText,
} from '../../formatters/formatSpokenText';
import { getPitchClass } from '../../music/temperament';
import { Chip } from './Chip';
import { PitchHistoryPlot } from './PitchHistoryPlot';
import { selectGroupText } from './selectGroupText';

/** From this width the "You are…" line fits beside the buttons, which saves a line in landscape. */
const MIN_WIDE_PANEL_WIDTH = 420;

interface SelectedNotePanelProps {
  midi: number;
  plotHeight: number;
  /** True if the bars are too compact to hold the "You are…" line themselves. */
  isGroupLineShown: boolean;
  width: number;
}

/** The selected note's name, pitch history and root lock. It stays while the note is absent. */
export function SelectedNotePanel({
  midi,
  plotHeight,
  isGroupLineShown,
  width,
}: SelectedNotePanelProps): ReactElement {
  const { readingStore } = useListeningServices();
  const { settings } = useSettings();
  const pitchClass = getPitchClass(midi);
  const isLockedRoot = useReadingSelector(
    state => state.lockedRootPitchClass === pitchClass,
  );
  const { name, spokenName, isSounding } = useReadingSelector(
    ({ reading }) => ({
      name:
        formatWrittenName(midi, settings, reading) ??
        formatNoteName(midi, settings, reading),
      spokenName: formatSpokenNoteName(midi, settings, reading),
      isSounding: reading.notes.some(note => note.midi === midi),
    }),
  );
  const isGroupLineInHeader = isGroupLineShown && width >= MIN_WIDE_PANEL_WIDTH;

  return (
    <NotePanel testID="selected-note-panel">
      <Row>
        <FlexColumn>
          <AppText
            role="heading"
            aria-label={`My note: ${spokenName}`}
            $variant="button"
            maxFontSizeMultiplier={1.15}
            numberOfLines={1}
          >
            My note: {name}
          </AppText>
          {isGroupLineInHeader ? (
            <GroupLine />
          ) : (
            <AppText
              $variant="footnote"
              $color="secondaryText"
              maxFontSizeMultiplier={1.15}
            >
              {isSounding ? 'Last 10 seconds' : 'Not sounding'}
            </AppText>
          )}
        </FlexColumn>
        <Chip
          label={isLockedRoot ? 'Release root' : 'Use as root'}
          onPress={() =>
            readingStore.setLockedRoot(isLockedRoot ? null : pitchClass)
          }
        />
        <CloseButton
          aria-label="Stop following my note"
          onPress={() => readingStore.setSelectedMidi(null)}
        >
          <Icon name="close" size={22} color="secondaryText" />
        </CloseButton>
      </Row>
      <PitchHistoryPlot height={plotHeight} />
      {isGroupLineShown && !isGroupLineInHeader && <GroupLine />}
    </NotePanel>
  );
}

/** Always takes its height, so that the bars do not move when the note stops. */
function GroupLine(): ReactElement {
  const text = useReadingSelector(selectGroupText) ?? ' ';
  return (
    <GroupText
      aria-label={formatSpokenText(text)}
      $variant="caption"
      $color="accent"
      maxFontSizeMultiplier={1.15}
    >
      {text}
    </GroupText>
  );
}

const NotePanel = styled(Panel)`
  padding: 0 10px 6px;
`;

const CloseButton = styled(Touchable)`
  width: ${({ theme }) => theme.minTouchSize}px;
  height: ${({ theme }) => theme.minTouchSize}px;
  margin-right: -10px;
  align-items: center;
  justify-content: center;
`;

const GroupText = styled(AppText)`
  font-family: '${({ theme }) => theme.fonts.medium}';
`;
