import { useState } from 'react';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText, FieldLabel } from '../../components/AppText';
import { FlexColumn, Panel, Row } from '../../components/layout';
import { OutlineButton } from '../../components/OutlineButton';
import { PitchName } from '../../components/PitchName';
import { CentsValue } from '../../components/tunerBar/CentsValue';
import { getTunerBarValues } from '../../components/tunerBar/getTunerBarValues';
import { useSettings } from '../../contexts/SettingsContext';
import type { ChordReading } from '../../domain/ChordReading';
import {
  CONCERT_PITCH_TEXT,
  joinCaptionParts,
} from '../../formatters/formatChordCaption';
import { formatChordName } from '../../formatters/formatChordName';
import { formatSpokenChordName } from '../../formatters/formatSpokenText';

interface LastChordCardProps {
  reading: ChordReading;
  /** Returns true if the reading was saved. */
  onSave(reading: ChordReading): boolean;
}

/** The chord that was just held, for players whose hands were busy until the cut-off. */
export function LastChordCard({
  reading,
  onSave,
}: LastChordCardProps): ReactElement {
  const { settings } = useSettings();
  const [isSaved, setIsSaved] = useState(false);
  const bars = reading.notes.map(note =>
    getTunerBarValues(note, reading, settings),
  );
  const isFromEqual = settings.displayMode === 'fromEqual';
  const spokenText = [
    `Last chord: ${formatSpokenChordName(reading, settings)}`,
    ...bars.map(bar => bar.spokenText),
  ].join('. ');

  return (
    <CardPanel $gap="sm" testID="last-chord">
      <FlexColumn accessible aria-label={spokenText} $gap="xs">
        <FieldLabel maxFontSizeMultiplier={1.3}>
          {joinCaptionParts([
            'Last chord',
            settings.transposition === 'C' ? null : CONCERT_PITCH_TEXT,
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
        onPress={() => setIsSaved(onSave(reading))}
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
