import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/layout';
import { getTunerBarValues } from '../../components/tunerBar/getTunerBarValues';
import { TunerBar } from '../../components/tunerBar/TunerBar';
import { useListeningServices } from '../../contexts/ListeningContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useReadingSelector } from '../../contexts/useReadingSelector';
import { selectGroupText } from './selectGroupText';
import type { BarListLayout } from './tunerLayout';

const UNSTABLE_OPACITY = 0.55;

interface BarListProps {
  midis: number[];
  listLayout: BarListLayout;
}

export function BarList({ midis, listLayout }: BarListProps): ReactElement {
  const isUnstable = useReadingSelector(state => state.reading.isUnstable);
  return (
    <ListFrame testID="bar-list" $gap={listLayout.gap} $isDimmed={isUnstable}>
      {midis.map(midi => (
        <LiveBar key={midi} midi={midi} listLayout={listLayout} />
      ))}
      {listLayout.hasLegend && <ScaleLegend />}
    </ListFrame>
  );
}

interface LiveBarProps {
  midi: number;
  listLayout: BarListLayout;
}

/** Subscribes to one note, so that a change in one bar does not render the others. */
function LiveBar({ midi, listLayout }: LiveBarProps): ReactElement | null {
  const { readingStore } = useListeningServices();
  const { settings } = useSettings();
  const { barLayout, scale, maxBarHeight } = listLayout;
  const barProps = useReadingSelector(state => {
    const { reading, selectedMidi } = state;
    const note = reading.notes.find(candidate => candidate.midi === midi);
    const isSelected = midi === selectedMidi;
    return (
      note && {
        ...getTunerBarValues(note, reading, settings),
        isSelected,
        footerText:
          isSelected && barLayout === 'expanded'
            ? (selectGroupText(state) ?? 'Your note')
            : null,
      }
    );
  });
  if (!barProps) {
    return null;
  }
  return (
    <GrowingBar
      {...barProps}
      layout={barLayout}
      scale={scale}
      onPress={() =>
        readingStore.setSelectedMidi(barProps.isSelected ? null : midi)
      }
      $maxHeight={maxBarHeight}
    />
  );
}

function ScaleLegend(): ReactElement {
  return (
    <LegendRow aria-hidden>
      <LegendText $align="left">−50 flat</LegendText>
      <LegendText $align="center">0</LegendText>
      <LegendText $align="right">sharp +50</LegendText>
    </LegendRow>
  );
}

const ListFrame = styled.View<{ $gap: number; $isDimmed: boolean }>`
  flex-grow: 1;
  gap: ${({ $gap }) => $gap}px;
  opacity: ${({ $isDimmed }) => ($isDimmed ? UNSTABLE_OPACITY : 1)};
`;

const GrowingBar = styled(TunerBar)<{ $maxHeight: number }>`
  flex-grow: 1;
  max-height: ${({ $maxHeight }) => $maxHeight}px;
`;

const LegendRow = styled(Row)`
  margin-top: -2px;
  padding-horizontal: 14px;
`;

const LegendText = styled(AppText).attrs({
  $variant: 'footnote',
  $color: 'secondaryText',
  maxFontSizeMultiplier: 1.15,
})<{ $align: string }>`
  flex: 1;
  text-align: ${({ $align }) => $align};
`;
