import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { SizedText } from '../SizedText';
import { CentsValue } from './CentsValue';
import type { TunerBarValues } from './getTunerBarValues';

const LABEL_SIZE = 11;

interface BarCentsProps {
  values: TunerBarValues;
  size: number;
}

export function BarCents({ values, size }: BarCentsProps): ReactElement {
  const { offTargetCents, centsFromEqual, displayMode } = values;
  const isFromEqual = displayMode === 'fromEqual';
  return (
    <CentsColumn>
      <CentsValue
        offTargetCents={offTargetCents}
        displayedCents={isFromEqual ? centsFromEqual : offTargetCents}
        size={size}
      />
      {isFromEqual && (
        <LabelText $size={LABEL_SIZE} $weight="regular" $color="secondaryText">
          from equal
        </LabelText>
      )}
    </CentsColumn>
  );
}

const CentsColumn = styled.View`
  align-items: flex-end;
`;

const LabelText = styled(SizedText)`
  margin-top: -2px;
  margin-bottom: -3px;
`;
