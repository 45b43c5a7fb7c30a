import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme';
import { SizedText } from './SizedText';
import type { FontWeightName } from './SizedText';

const ACCIDENTAL_PATTERN = /([♭♯])/;
const ACCIDENTAL_SIZE_RATIO = 0.72;

interface PitchNameProps {
  /** A note or chord name, such as "B♭" or "Cm7♭5". */
  name: string;
  size: number;
  weight: FontWeightName;
  color?: ColorName;
}

/**
 * Draws accidentals smaller and raised. The parts are siblings, because nested
 * native Text has no baseline shift, so the parent must carry the accessibility label.
 */
export function PitchName({
  name,
  size,
  weight,
  color = 'text',
}: PitchNameProps): ReactElement {
  const parts = name.split(ACCIDENTAL_PATTERN).filter(part => part !== '');
  return (
    <PartRow>
      {parts.map((part, partIndex) => (
        <SizedText
          key={partIndex}
          $size={
            ACCIDENTAL_PATTERN.test(part) ? size * ACCIDENTAL_SIZE_RATIO : size
          }
          $weight={weight}
          $color={color}
        >
          {part}
        </SizedText>
      ))}
    </PartRow>
  );
}

const PartRow = styled.View`
  flex-direction: row;
  align-items: flex-start;
`;
