import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText, FieldLabel } from '../../components/AppText';
import { FlexColumn, Panel, Row } from '../../components/layout';
import { OutlineButton } from '../../components/OutlineButton';
import { PitchName } from '../../components/PitchName';
import { CentsValue } from '../../components/tunerBar/CentsValue';
import { getTunerBarValues } from '../../components/tunerBar/getTunerBarValues';
import { useListeningServices } from '../../contexts/ListeningContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useReadingSelector } from '../../contexts/useReadingSelector';
import type { ChordReading } from '../../domain/ChordReading';
import {
  formatConcertPitchLabel,
  joinCaptionParts,
} from '../../formatters/formatChordCaption';
import { formatChordName } from '../../formatters/formatChordName';
import { formatSpokenChordName } from '../../formatters/formatSpokenText';

interface LastChordCardProps {
  reading: ChordReading;
  /** Returns true if the reading was saved. */
  onSave(reading: ChordReading): boolean;
}

/** Shows the last stable reading after the note offset, when players are free to save it. */
export function LastChordCard({
  reading,
  onSave,
}: LastChordCardProps): ReactElement {
  const { settings } = useSettings();
  const { readingStore } = useListeningServices();
  const isSaved = useReadingSelector(state => state.isLastStableReadingSaved);
  const bars = reading.notes.map(note =>
    getTunerBarValues(note, reading, settings),
  );
  const isFromEqual = settings.displayMode === 'fromEqual';
  const spokenText = [
    `Last chord: ${formatSpokenChordName(reading, settings)}`,
    ...bars.map(bar => bar.spokenText),
  ].join('. ');

  function saveReading(): void {
    if (onSave(reading)) {
      readingStore.markLastStableReadingSaved();
    }
  }

  return (
    <CardPanel $gap="sm" testID="last-chord">
      <FlexColumn accessible aria-label={spokenText} $gap="xs">
        <FieldLabel maxFontSizeMultiplier={1.3}>
          {joinCaptionParts([
            'Last chord',
            formatConcertPitchLabel(settings.transposition),
            isFromEqual ? 'From equal' : null,
          ])}
        </FieldLabel>
        <PitchName
          name={formatChordName(reading, settings)}
          size={22}
          weight="bold"
        />
        <NoteRow>
          {bars.map(bar => (
            <Row key={`${bar.concertName}${bar.octave}`}>
              <AppText $variant="caption" maxFontSizeMultiplier={1.15}>
                {`${bar.concertName}${bar.octave} `}
              </AppText>
              <CentsValue
                offTargetCents={bar.offTargetCents}
                displayedCents={
                  isFromEqual ? bar.centsFromEqual : bar.offTargetCents
                }
                size={14}
              />
            </Row>
          ))}
        </NoteRow>
      </FlexColumn>
      <SaveButton
        label={isSaved ? 'Saved' : 'Save'}
        variant={isSaved ? 'neutral' : 'outlined'}
        isDisabled={isSaved}
        onPress={saveReading}
      />
    </CardPanel>
  );
}

const CardPanel = styled(Panel)`
  flex-direction: row;
  align-items: center;
`;

const NoteRow = styled(Row)`
  flex-wrap: wrap;
  row-gap: 0;
  column-gap: 10px;
`;

const SaveButton = styled(OutlineButton)`
  min-width: 68px;
`;
