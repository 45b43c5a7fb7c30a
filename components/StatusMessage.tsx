import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Column } from './layout';

export interface StatusMessageProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  description?: string;
  /** Leaves out the icon, where height is short. */
  isCompact?: boolean;
  /** Buttons, shown under the text. */
  children?: ReactNode;
}

/** An empty, loading or error state, centred in the space that its parent gives it. */
export function StatusMessage({
  icon,
  iconColor = 'accent',
  title,
  description,
  isCompact = false,
  children,
}: StatusMessageProps): ReactElement {
  return (
    <MessageFrame $gap="sm">
      {!isCompact && <Icon name={icon} size={56} color={iconColor} />}
      <AppText role="heading" $variant="title" $isCentered>
        {title}
      </AppText>
      {description && (
        <AppText $color="secondaryText" $isCentered>
          {description}
        </AppText>
      )}
      {children && <ActionColumn $gap="sm">{children}</ActionColumn>}
    </MessageFrame>
  );
}

const MessageFrame = styled(Column)`
  flex-grow: 1;
  width: 100%;
  max-width: 400px;
  align-self: center;
  align-items: center;
  justify-content: center;
  padding: ${({ theme: { spacing } }) => `${spacing.sm}px ${spacing.lg}px`};
`;

const ActionColumn = styled(Column)`
  min-width: 220px;
  margin-top: ${({ theme }) => theme.spacing.sm}px;
`;
