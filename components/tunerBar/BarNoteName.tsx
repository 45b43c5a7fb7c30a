import { memo } from 'react';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { NoteNameParts } from '../../formatters/formatNoteName';
import { PitchName } from '../PitchName';
import { SizedText } from '../SizedText';

/** A name of three or more characters, such as "Des" or "Fa♯", shrinks by this ratio to fit its column. */
const LONG_NAME_SIZE_RATIO = 0.8;
const MIN_DETAIL_SIZE = 11;

/** Distance from the bottom of a SizedText to its baseline, per unit of font size. */
const DESCENT_RATIO = 0.2;

interface BarNoteNameProps extends NoteNameParts {
  size: number;
}

/** The name, then the octave; or the written name, then the concert name and octave. */
export const BarNoteName = memo(function BarNoteNameContent({
  concertName,
  octave,
  writtenName,
  size,
}: BarNoteNameProps): ReactElement {
  const name = writtenName ?? concertName;
  const nameSize = name.length > 2 ? size * LONG_NAME_SIZE_RATIO : size;
  const isTransposed = writtenName !== null;
  const detailSize = Math.max(
    MIN_DETAIL_SIZE,
    size * (isTransposed ? 0.36 : 0.6),
  );
  return (
    <NameRow $gap={isTransposed ? 3 : 1}>
      <PitchName name={name} size={nameSize} weight="medium" />
      <DetailFrame $baselineOffset={(nameSize - detailSize) * DESCENT_RATIO}>
        <SizedText $size={detailSize} $weight="regular" $color="secondaryText">
          {isTransposed ? `${concertName}${octave}` : octave}
        </SizedText>
      </DetailFrame>
    </NameRow>
  );
});

const NameRow = styled.View<{ $gap: number }>`
  flex-direction: row;
  align-items: flex-end;
  gap: ${({ $gap }) => $gap}px;
`;

const DetailFrame = styled.View<{ $baselineOffset: number }>`
  margin-bottom: ${({ $baselineOffset }) => $baselineOffset}px;
`;
