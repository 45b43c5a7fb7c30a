import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScreenContainer } from './layout';
import { ScreenHeader } from './ScreenHeader';

interface StackScreenProps extends ComponentProps<typeof ScreenHeader> {
  children: ReactNode;
}

/** A screen with a header. Its content scrolls under the home bar, and so must add the bottom inset itself. */
export function StackScreen({
  children,
  ...headerProps
}: StackScreenProps): ReactElement {
  return (
    <ScreenContainer edges={['top', 'left', 'right']}>
      <ScreenHeader {...headerProps} />
      {children}
    </ScreenContainer>
  );
}
