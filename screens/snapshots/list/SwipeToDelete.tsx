import { useRef, useState } from 'react';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { Swipeable } from 'react-native-gesture-handler';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';

export type OpenRowRef = RefObject<Swipeable | null>;

interface SwipeToDeleteProps {
  /** Shared by a list's rows, so that opening one closes the one that was open. */
  openRowRef: OpenRowRef;
  onDelete(): void;
  children: ReactNode;
}

/** Reveals a Delete button when its content is swiped to the left. */
export function SwipeToDelete({
  openRowRef,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { colors, radii } = useTheme();
  const rowRef = useRef<Swipeable>(null);
  const [isOpen, setIsOpen] = useState(false);

  function handleOpen(): void {
    if (openRowRef.current !== rowRef.current) {
      openRowRef.current?.close();
    }
    openRowRef.current = rowRef.current;
    setIsOpen(true);
  }

  function handleDelete(): void {
    openRowRef.current = null;
    onDelete();
  }

  return (
    <Swipeable
      ref={rowRef}
      overshootRight={false}
      containerStyle={{ borderRadius: radii.medium }}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      onSwipeableWillOpen={handleOpen}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderRightActions={() => (
        <DeleteAction
          testID="snapshot-delete"
          aria-label="Delete"
          aria-hidden={!isOpen}
          onPress={handleDelete}
        >
          <Icon name="trash-can-outline" size={22} color="onAccent" />
          <AppText
            $variant="caption"
            $color="onAccent"
            maxFontSizeMultiplier={1.3}
          >
            Delete
          </AppText>
        </DeleteAction>
      )}
    >
      {children}
    </Swipeable>
  );
}

const DeleteAction = styled(Touchable)`
  width: 88px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.red};
`;
