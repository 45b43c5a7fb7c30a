import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { SizedText } from '../../../components/SizedText';
import { CentsValue } from '../../../components/tunerBar/CentsValue';
import { formatCents } from '../../../formatters/formatCents';

const BEFORE_SIZE_RATIO = 0.75;

interface CentsTransitionProps {
  beforeCents: number | null;
  afterCents: number | null;
  size: number;
}

/** "+14¢ → +2¢", with the later value emphasised. An absent value is "—". */
export function CentsTransition({
  beforeCents,
  afterCents,
  size,
}: CentsTransitionProps): ReactElement {
  const beforeSize = Math.round(size * BEFORE_SIZE_RATIO);
  return (
    <Row $gap="xs">
      <SizedText $size={beforeSize} $weight="medium" $color="secondaryText">
        {formatCents(beforeCents)}
      </SizedText>
      <Icon name="arrow-right" size={beforeSize} color="secondaryText" />
      <CentsValue offTargetCents={afterCents} size={size} />
    </Row>
  );
}
