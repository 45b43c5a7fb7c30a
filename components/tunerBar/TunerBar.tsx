import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled, { css } from 'styled-components/native';
import { formatSpokenText } from '../../formatters/formatSpokenText';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Touchable } from '../Touchable';
import { CompactBarContent } from './CompactBarContent';
import { ExpandedBarContent } from './ExpandedBarContent';
import type { TunerBarValues } from './getTunerBarValues';

export type TunerBarLayout = 'expanded' | 'compact';

interface TunerBarProps extends TunerBarValues {
  layout: TunerBarLayout;
  /** Multiplies the text and track sizes. */
  scale?: number;
  isSelected?: boolean;
  /** A line under the track, such as "You are with the group". */
  footerText?: string | null;
  /** Makes the bar a button that toggles its selection. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function TunerBar({
  layout,
  scale = 1,
  isSelected = false,
  footerText = null,
  onPress,
  style,
  ...values
}: TunerBarProps): ReactElement {
  const BarContent =
    layout === 'expanded' ? ExpandedBarContent : CompactBarContent;
  const frameProps = {
    testID: 'tuner-bar',
    accessible: true,
    'aria-label':
      footerText === null
        ? values.spokenText
        : `${values.spokenText}. ${formatSpokenText(footerText)}`,
    style,
    $layout: layout,
    $isSelected: isSelected,
    children: (
      <>
        <BarContent values={values} scale={scale} />
        {footerText !== null && (
          <Row $gap="sm">
            <Icon name="account-circle" size={18} color="accent" />
            <FooterText
              $variant="caption"
              $color="accent"
              maxFontSizeMultiplier={1.3}
            >
              {footerText}
            </FooterText>
          </Row>
        )}
      </>
    ),
  };
  return onPress ? (
    <PressableFrame
      {...frameProps}
      aria-selected={isSelected}
      accessibilityHint={
        isSelected ? 'Stops following this note' : 'Follows this as your note'
      }
      onPress={onPress}
    />
  ) : (
    <StaticFrame {...frameProps} />
  );
}

interface FrameProps {
  $layout: TunerBarLayout;
  $isSelected: boolean;
}

const frameStyle = css<FrameProps>(
  ({ theme, $layout, $isSelected }) => `
    justify-content: center;
    padding: ${$layout === 'expanded' ? '4px 12px' : '0px 8px'};
    border-width: ${theme.outlineWidth}px;
    border-radius: ${theme.radii.medium}px;
    border-color: ${$isSelected ? theme.colors.accent : 'transparent'};
    background-color: ${theme.colors.surface};
  `,
);

const PressableFrame = styled(Touchable)<FrameProps>`
  ${frameStyle}
`;

const StaticFrame = styled.View<FrameProps>`
  ${frameStyle}
  min-height: 60px;
`;

const FooterText = styled(AppText)`
  flex: 1;
  font-family: '${({ theme }) => theme.fonts.medium}';
`;
