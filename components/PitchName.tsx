import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme';
import { SizedText } from './SizedText';
import type { FontWeightName } from './SizedText';

const ACCIDENTAL_PATTERN = /([♭♯])/;
const ACCIDENTAL_SIZE_RATIO = 0.76;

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
      {parts.map((part, partIndex) => {
        const isAccidental = ACCIDENTAL_PATTERN.test(part);
        const PartText = isAccidental ? AccidentalText : SizedText;
        return (
          <PartText
            key={partIndex}
            $size={isAccidental ? size * ACCIDENTAL_SIZE_RATIO : size}
            $weight={weight}
            $color={color}
          >
            {part}
          </PartText>
        );
      })}
    </PartRow>
  );
}

const PartRow = styled.View`
  flex-direction: row;
  align-items: flex-start;
`;

/** Lowered from the row's top until the glyph's top meets that of the capitals. */
const AccidentalText = styled(SizedText)`
  top: ${({ $size }) => $size * 0.1}px;
`;
