import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { FlexColumn, Row } from './layout';
import { TextButton } from './TextButton';
import type { TextButtonProps } from './TextButton';
import { Touchable } from './Touchable';

interface ScreenHeaderProps {
  title: string;
  onBack(): void;
  action?: TextButtonProps;
}

export function ScreenHeader({
  title,
  onBack,
  action,
}: ScreenHeaderProps): ReactElement {
  return (
    <HeaderRow>
      <FlexColumn>
        <BackButton aria-label="Back" onPress={onBack}>
          <Icon name="chevron-left" size={32} color="accent" />
        </BackButton>
      </FlexColumn>
      <AppText
        role="heading"
        $variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {title}
      </AppText>
      <ActionSlot>{action && <TextButton {...action} />}</ActionSlot>
    </HeaderRow>
  );
}

const HeaderRow = styled(Row)`
  min-height: 56px;
  padding-horizontal: ${({ theme }) => theme.spacing.xs}px;
`;

const BackButton = styled(Touchable)`
  width: ${({ theme }) => theme.minTouchSize}px;
  height: ${({ theme }) => theme.minTouchSize}px;
  align-items: center;
  justify-content: center;
`;

const ActionSlot = styled.View`
  flex: 1;
  flex-direction: row;
  justify-content: flex-end;
`;
