import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/Icon';
import { Column, Panel, Row } from '../../components/layout';
import { OutlineButton } from '../../components/OutlineButton';

const PRIVACY_FACTS: { icon: IconName; text: string }[] = [
  { icon: 'cellphone-lock', text: 'Sound is analysed on this device only' },
  { icon: 'cloud-off-outline', text: 'Nothing is recorded or sent anywhere' },
  { icon: 'airplane', text: 'Works offline, with no account' },
];

/** What the app does and why it needs the microphone, before the system prompt. */
export function Introduction({ onAllow }: { onAllow(): void }): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <IntroductionFrame $isLandscape={isLandscape}>
      <Summary $gap="md" $isLandscape={isLandscape}>
        <AppMark size={108} />
        <AppText role="heading" $variant="title" $isCentered>
          Tune the whole chord
        </AppText>
        <AppText $color="secondaryText" $isCentered>
          PureThird listens to your ensemble and shows every note against its
          pure, just-intonation target.
        </AppText>
      </Summary>
      <Request $gap="lg" $isLandscape={isLandscape}>
        <Panel $gap="md">
          {PRIVACY_FACTS.map(({ icon, text }) => (
            <Row key={icon} $gap="md">
              <Icon name={icon} size={24} color="accent" />
              <FactText $variant="caption">{text}</FactText>
            </Row>
          ))}
        </Panel>
        <AllowButton
          label="Allow microphone"
          icon="microphone"
          variant="filled"
          onPress={onAllow}
        />
      </Request>
    </IntroductionFrame>
  );
}

interface OrientationProps {
  $isLandscape: boolean;
}

const IntroductionFrame = styled.View<OrientationProps>(
  ({ theme, $isLandscape }) => `
    flex-grow: 1;
    flex-direction: ${$isLandscape ? 'row' : 'column'};
    width: 100%;
    max-width: ${theme.maxContentWidth * ($isLandscape ? 1.5 : 1)}px;
    align-self: center;
    gap: ${theme.spacing.xl}px;
    padding: ${theme.spacing.lg}px;
  `,
);

const Summary = styled(Column)<OrientationProps>`
  ${({ $isLandscape }) => ($isLandscape ? 'flex: 1;' : 'flex-grow: 1;')}
  align-items: center;
  justify-content: center;
  padding-horizontal: ${({ theme }) => theme.spacing.md}px;
`;

const Request = styled(Column)<OrientationProps>`
  ${({ $isLandscape }) => ($isLandscape ? 'flex: 1;' : '')}
  justify-content: center;
`;

const FactText = styled(AppText)`
  flex: 1;
`;

const AllowButton = styled(OutlineButton)`
  min-height: 56px;
`;
