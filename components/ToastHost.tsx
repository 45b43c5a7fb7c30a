import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type {
  ToastConfig,
  ToastConfigParams,
} from 'react-native-toast-message';
import styled, { ThemeProvider, useTheme } from 'styled-components/native';
import type { ToastAction } from '../contexts/showToast';
import { darkTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ContentColumn, Row } from './layout';
import { TextButton } from './TextButton';
import { getSideColumnWidth } from './windowLayout';

type ToastParameters = ToastConfigParams<{ action?: ToastAction }>;

interface ToastContentProps extends ToastParameters {
  icon?: ReactElement;
}

/**
 * Dark in both themes, to stand out from light panels. In a two-column window a
 * toast without an action stays in the left column, where it covers no bar.
 */
function ToastContent({
  isVisible,
  text1,
  props: { action },
  icon,
}: ToastContentProps): ReactElement {
  const sideColumnWidth = getSideColumnWidth(useWindowDimensions());
  const insets = useSafeAreaInsets();
  const sideColumnStyle: ViewStyle | undefined =
    action || sideColumnWidth === null
      ? undefined
      : {
          alignSelf: 'flex-start',
          marginLeft: insets.left,
          width: sideColumnWidth + 2 * darkTheme.spacing.lg,
        };
  return (
    <ThemeProvider theme={darkTheme}>
      <ToastColumn
        // The library keeps a hidden toast mounted, where screen readers would still reach it.
        aria-hidden={!isVisible}
        style={sideColumnStyle}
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
    </ThemeProvider>
  );
}

const toastConfig: ToastConfig = {
  success: parameters => (
    <ToastContent
      {...parameters}
      icon={<Icon name="check-circle" color="accent" />}
    />
  ),
  error: parameters => (
    <ToastContent
      {...parameters}
      icon={<Icon name="alert-circle" color="red" />}
    />
  ),
  info: parameters => <ToastContent {...parameters} />,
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
  min-height: 50px;
  padding-left: ${({ theme }) => theme.spacing.lg}px;
  padding-right: ${({ theme }) => theme.spacing.xs}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.outline};
  border-radius: ${({ theme }) => theme.radii.medium}px;
  background-color: ${({ theme }) => theme.colors.toast};
`;

const ToastMessage = styled(AppText)`
  flex: 1;
  padding: ${({ theme }) => theme.spacing.xs}px;
  font-family: '${({ theme }) => theme.fonts.medium}';
`;
