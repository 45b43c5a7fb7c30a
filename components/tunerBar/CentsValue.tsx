import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatCents } from '../../formatters/formatCents';
import { getTuningGrade } from '../../music/tolerance';
import { Icon } from '../Icon';
import type { IconName } from '../Icon';
import { Row } from '../layout';
import { SizedText } from '../SizedText';
import { getTuningColor } from './getTuningColor';

const ICON_SIZE_RATIO = 0.66;

interface CentsValueProps {
  /** Sets the colour and the icon. Null shows "—". */
  offTargetCents: number | null;
  /** The number to show, if it is not offTargetCents. */
  displayedCents?: number | null;
  size: number;
}

/** The arrow points the way the player must move. */
function getTuningIcon(offTargetCents: number): IconName {
  if (getTuningGrade(offTargetCents) === 'inTune') {
    return 'check-bold';
  }
  return offTargetCents > 0 ? 'arrow-down-bold' : 'arrow-up-bold';
}

export function CentsValue({
  offTargetCents,
  displayedCents = offTargetCents,
  size,
}: CentsValueProps): ReactElement {
  const color = getTuningColor(offTargetCents);
  return (
    <ValueRow $size={size}>
      {offTargetCents !== null && (
        <Icon
          name={getTuningIcon(offTargetCents)}
          size={Math.round(size * ICON_SIZE_RATIO)}
          color={color}
        />
      )}
      <SizedText $size={size} $weight="bold" $color={color}>
        {formatCents(displayedCents)}
      </SizedText>
    </ValueRow>
  );
}

const ValueRow = styled(Row)<{ $size: number }>`
  gap: ${({ $size }) => Math.round($size / 10)}px;
`;
