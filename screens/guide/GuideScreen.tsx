import type { ReactElement } from 'react';
import { FillingScrollView } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ResponsiveColumns } from '../../components/ResponsiveColumns';
import { StackScreen } from '../../components/StackScreen';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../navigation';
import { AboutSection } from './AboutSection';
import { BarSection } from './BarSection';
import { JustTargetsSection } from './JustTargetsSection';

export function GuideScreen({
  navigation,
}: ScreenProps<'Guide'>): ReactElement {
  return (
    <StackScreen title="Guide" onBack={navigation.goBack}>
      <FillingScrollView>
        <ResponsiveColumns
          gap="xl"
          first={
            <>
              <BarSection />
              <JustTargetsSection />
            </>
          }
          second={
            <>
              <RehearsalSection />
              <LimitsSection />
              <PrivacySection />
              <AboutSection />
            </>
          }
        />
      </FillingScrollView>
    </StackScreen>
  );
}

function RehearsalSection(): ReactElement {
  return (
    <Section title="In rehearsal">
      <Notice
        icon="account-circle-outline"
        title="You or the group?"
        message="Tap your note’s bar to see how far you are from the others, and your last ten seconds."
      />
      <Notice
        icon="lock-outline"
        title="Practise against a drone"
        message="Tap the drone’s bar, then Use as root. Every note is measured from that root until you release it."
      />
      <Notice
        icon="compare-horizontal"
        title="Before and after"
        message="The last chord stays after the cut-off, ready to save. Compare two snapshots to see which notes improved."
      />
    </Section>
  );
}

function LimitsSection(): ReactElement {
  return (
    <Section title="Limits">
      <Notice
        icon="timer-sand"
        title="Play, hold, check"
        message="PureThird reads held chords and shows up to six notes. It does not follow moving music."
      />
      <Notice
        icon="account-group-outline"
        title="One bar for each pitch"
        message="A bar stands for everyone on that pitch. To check one player in a unison, let the others rest."
      />
      <Notice
        icon="layers-outline"
        title="Doubled octaves"
        message="They are measured least precisely, because the upper note hides among the lower one’s overtones."
      />
    </Section>
  );
}

function PrivacySection(): ReactElement {
  return (
    <Section title="Privacy">
      <Notice
        icon="cellphone-lock"
        title="Nothing leaves this device"
        message="Sound is analysed here and never recorded. PureThird has no account, makes no network connection and collects no data. Snapshots and settings are not backed up, and are removed with the app."
      />
    </Section>
  );
}
