import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from './AppText';
import { Column } from './layout';
import { OutlineButton } from './OutlineButton';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Also called by a tap outside the dialog and by Android's back button. */
  onCancel(): void;
}

export function Dialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: DialogProps): ReactElement {
  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <Scrim>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onCancel}
        />
        <DialogCard $gap="sm">
          <AppText role="heading" $variant="title">
            {title}
          </AppText>
          <AppText $color="secondaryText" maxFontSizeMultiplier={1.3}>
            {message}
          </AppText>
          <ButtonRow>
            <DialogButton
              label={cancelLabel}
              variant="neutral"
              onPress={onCancel}
            />
            <DialogButton
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'filled'}
              onPress={onConfirm}
            />
          </ButtonRow>
        </DialogCard>
      </Scrim>
    </Modal>
  );
}

const Scrim = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: ${({ theme }) => theme.spacing.xl}px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const DialogCard = styled(Column)`
  width: 100%;
  max-width: 400px;
  padding: 20px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.outline};
  border-radius: ${({ theme }) => theme.radii.large}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const ButtonRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${({ theme }) => theme.spacing.sm}px;
  margin-top: ${({ theme }) => theme.spacing.md}px;
`;

const DialogButton = styled(OutlineButton)`
  flex-grow: 1;
  min-width: 96px;
`;
