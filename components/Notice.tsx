import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { FlexColumn, Panel } from './layout';
import { TextButton } from './TextButton';
import type { TextButtonProps } from './TextButton';

interface NoticeProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: TextButtonProps;
}

/** A panel with an icon and a short explanation. */
export function Notice({
  icon,
  iconColor = 'accent',
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  return (
    <NoticePanel $gap="md">
      <Icon name={icon} size={24} color={iconColor} />
      <FlexColumn>
        <AppText $variant="button">{title}</AppText>
        <AppText $variant="caption" $color="secondaryText">
          {message}
        </AppText>
        {action && (
          <ActionSlot>
            <TextButton {...action} />
          </ActionSlot>
        )}
      </FlexColumn>
    </NoticePanel>
  );
}

const NoticePanel = styled(Panel)`
  flex-direction: row;
`;

/** The negative margins align the button's label, not its touch area, with the text. */
const ActionSlot = styled.View`
  align-self: flex-start;
  margin-left: ${({ theme }) => -theme.spacing.md}px;
  margin-bottom: ${({ theme }) => -theme.spacing.md}px;
`;
