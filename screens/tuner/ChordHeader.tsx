import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ChordName } from '../../components/ChordName';
import { useSettings } from '../../contexts/SettingsContext';
import { useReadingSelector } from '../../contexts/useReadingSelector';
import { formatChordName } from '../../formatters/formatChordName';
import { formatSpokenChordName } from '../../formatters/formatSpokenText';
import { HintLine } from './HintLine';
import { RootLockChip } from './RootLockChip';
import type { ScreenLayout } from './tunerLayout';

export function ChordHeader({
  layout: { isTwoColumn, headerWidth, chordNameSize },
}: {
  layout: ScreenLayout;
}): ReactElement {
  const { settings } = useSettings();
  const chord = useReadingSelector(({ reading }) => ({
    rootPitchClass: reading.rootPitchClass,
    chordQuality: reading.chordQuality,
  }));
  return (
    <HeaderFrame $isTwoColumn={isTwoColumn}>
      <ChordName
        name={formatChordName(chord, settings)}
        spokenName={formatSpokenChordName(chord, settings)}
        size={chordNameSize}
        maxWidth={headerWidth}
      />
      <HintLine lineCount={isTwoColumn ? 2 : 1} />
      {isTwoColumn && <RootLockChip />}
    </HeaderFrame>
  );
}

const HeaderFrame = styled.View<{ $isTwoColumn: boolean }>`
  flex-grow: ${({ $isTwoColumn }) => ($isTwoColumn ? 1 : 0)};
  align-items: center;
  justify-content: center;
`;
