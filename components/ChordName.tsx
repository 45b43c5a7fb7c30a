import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { PitchName } from './PitchName';
import { TRIMMED_HEIGHT_RATIO } from './SizedText';

/** Upper bound of a bold character's mean advance in chord names, per unit of font size. */
const CHARACTER_WIDTH_RATIO = 0.64;

interface ChordNameProps {
  /** The formatted name, or "—". */
  name: string;
  spokenName: string;
  size?: number;
  /** A name that would be wider is drawn smaller. The component's height stays. */
  maxWidth?: number;
}

export function ChordName({
  name,
  spokenName,
  size = 54,
  maxWidth = Infinity,
}: ChordNameProps): ReactElement {
  const fittedSize = Math.min(
    size,
    Math.floor(maxWidth / (name.length * CHARACTER_WIDTH_RATIO)),
  );
  return (
    <NameFrame
      accessible
      role="heading"
      aria-label={spokenName}
      testID="chord-name"
      $size={size}
    >
      <PitchName name={name} size={fittedSize} weight="bold" />
    </NameFrame>
  );
}

const NameFrame = styled.View<{ $size: number }>`
  min-height: ${({ $size }) => $size * TRIMMED_HEIGHT_RATIO}px;
  align-items: center;
  justify-content: center;
`;
