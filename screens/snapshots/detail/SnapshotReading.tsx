import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { ChordName } from '../../../components/ChordName';
import { Column } from '../../../components/layout';
import { getTunerBarValues } from '../../../components/tunerBar/getTunerBarValues';
import { TunerBar } from '../../../components/tunerBar/TunerBar';
import { useSettings } from '../../../contexts/SettingsContext';
import type { Snapshot } from '../../../domain/Snapshot';
import {
  formatConcertPitchLabel,
  joinCaptionParts,
} from '../../../formatters/formatChordCaption';
import { formatReferencePitch } from '../../../formatters/formatReferencePitch';
import {
  formatSnapshotName,
  getSnapshotChord,
} from '../../../formatters/formatSnapshot';
import { formatSpokenChordName } from '../../../formatters/formatSpokenText';
import { formatTimestamp } from '../../../formatters/formatTimestamp';

const NAME_SIZE = 44;

/** The content width of the narrowest column that the name is shown in. */
const MAX_NAME_WIDTH = 320;

/** The chord name and the frozen bars. */
export function SnapshotReading({
  snapshot,
}: {
  snapshot: Snapshot;
}): ReactElement {
  const { settings } = useSettings();
  const chord = getSnapshotChord(snapshot);
  return (
    <>
      <Column>
        <ChordName
          name={formatSnapshotName(snapshot, settings)}
          spokenName={formatSpokenChordName(chord, settings)}
          size={NAME_SIZE}
          maxWidth={MAX_NAME_WIDTH}
        />
        <AppText $color="secondaryText" $isCentered>
          {joinCaptionParts([
            formatTimestamp(snapshot.createdAt),
            formatReferencePitch(snapshot.referenceHz),
            formatConcertPitchLabel(settings.transposition),
          ])}
        </AppText>
      </Column>
      <BarColumn>
        {snapshot.notes.map(note => (
          <TunerBar
            key={note.midi}
            layout="compact"
            {...getTunerBarValues(note, chord, settings)}
          />
        ))}
      </BarColumn>
    </>
  );
}

const BarColumn = styled.View`
  gap: 6px;
`;
