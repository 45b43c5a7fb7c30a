import { useState } from 'react';
import type { ReactElement } from 'react';
import { FillingScrollView, FlexColumn } from '../../components/layout';
import type { Size } from '../../components/windowLayout';
import { useListeningState } from '../../contexts/ListeningContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useReadingSelector } from '../../contexts/useReadingSelector';
import type { ChordReading } from '../../domain/ChordReading';
import { BarList } from './BarList';
import { LastChordCard } from './LastChordCard';
import { SelectedNotePanel } from './SelectedNotePanel';
import { SpectrumPanel } from './SpectrumPanel';
import { getBarListLayout } from './tunerLayout';
import { TunerMessage } from './TunerMessage';

/** The bars' area on a typical phone, used until the first layout. */
const INITIAL_LIST_SIZE: Size = { width: 358, height: 520 };

/** Height of a message with its icon, and of the last chord's card. */
const FULL_MESSAGE_HEIGHT = 195;
const LAST_CHORD_HEIGHT = 110;

interface TunerBodyProps {
  plotHeight: number;
  onSave(reading: ChordReading): boolean;
}

/** The bars or a message, above the spectrum or the selected note's panel. */
export function TunerBody({
  plotHeight,
  onSave,
}: TunerBodyProps): ReactElement {
  const { showSpectrum, displayMode } = useSettings().settings;
  const listeningState = useListeningState();
  const midis = useReadingSelector(({ reading }) =>
    reading.notes.map(note => note.midi),
  );
  const selectedMidi = useReadingSelector(state => state.selectedMidi);
  const lastStableReading = useReadingSelector(
    state => state.lastStableReading,
  );
  const [listSize, setListSize] = useState(INITIAL_LIST_SIZE);

  const hasNotes = midis.length > 0;
  const listLayout = getBarListLayout(listSize, Math.max(1, midis.length), {
    hasSelection: selectedMidi !== null,
    hasCentsLabels: displayMode === 'fromEqual',
  });
  const hasMicrophone =
    listeningState.status === 'listening' ||
    (listeningState.status === 'paused' && listeningState.reason !== 'failure');
  const hasLastChord = hasMicrophone && lastStableReading !== null;
  const messageHeight =
    listSize.height - (hasLastChord ? LAST_CHORD_HEIGHT : 0);

  return (
    <FlexColumn $gap="sm">
      <FillingScrollView
        testID="bar-area"
        onLayout={event => setListSize(event.nativeEvent.layout)}
      >
        {hasNotes ? (
          <BarList midis={midis} listLayout={listLayout} />
        ) : (
          <TunerMessage isCompact={messageHeight < FULL_MESSAGE_HEIGHT} />
        )}
        {hasLastChord && (
          <LastChordCard reading={lastStableReading} onSave={onSave} />
        )}
      </FillingScrollView>
      {hasMicrophone && selectedMidi !== null && (
        <SelectedNotePanel
          midi={selectedMidi}
          plotHeight={plotHeight}
          width={listSize.width}
          isGroupLineShown={listLayout.barLayout === 'compact'}
        />
      )}
      {hasMicrophone && selectedMidi === null && showSpectrum && (
        <SpectrumPanel plotHeight={plotHeight} />
      )}
    </FlexColumn>
  );
}
