import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type {
  ToastConfig,
  ToastConfigParams,
} from 'react-native-toast-message';
import styled, { useTheme } from 'styled-components/native';
import type { ToastAction } from '../contexts/showToast';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ContentColumn, Row } from './layout';
import { TextButton } from './TextButton';

type ToastParameters = ToastConfigParams<{ action?: ToastAction }>;

/** The library keeps a hidden toast mounted, where screen readers would still reach it. */
function renderToast(
  { isVisible, text1, props: { action } }: ToastParameters,
  icon?: ReactElement,
): ReactElement {
  return (
    <ToastColumn
      aria-hidden={!isVisible}
      $isInteractive={isVisible && action !== undefined}
    >
      <ToastCard $gap="sm">
        {icon}
        <ToastMessage $variant="caption" maxFontSizeMultiplier={1.5}>
          {text1}
        </ToastMessage>
        {action && <TextButton {...action} />}
      </ToastCard>
    </ToastColumn>
  );
}

const toastConfig: ToastConfig = {
  success: parameters =>
    renderToast(parameters, <Icon name="check-circle" color="accent" />),
  error: parameters =>
    renderToast(parameters, <Icon name="alert-circle" color="red" />),
  info: parameters => renderToast(parameters),
};

/** Draws the toasts of showToast. Mount it after the navigator, so that it is on top. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const { spacing } = useTheme();
  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + spacing.xs}
      bottomOffset={insets.bottom + spacing.md}
    />
  );
}

const ToastColumn = styled(ContentColumn)<{ $isInteractive: boolean }>`
  pointer-events: ${({ $isInteractive }) => ($isInteractive ? 'auto' : 'none')};
`;

const ToastCard = styled(Row)`
  min-height: 54px;
  padding-left: ${({ theme }) => theme.spacing.lg}px;
  padding-right: ${({ theme }) => theme.spacing.xs}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.outline};
  border-radius: ${({ theme }) => theme.radii.medium}px;
  background-color: ${({ theme }) => theme.colors.raisedSurface};
`;

const ToastMessage = styled(AppText)`
  flex: 1;
  padding: ${({ theme }) => theme.spacing.sm}px;
  padding-left: 0;
  font-family: '${({ theme }) => theme.fonts.medium}';
`;
