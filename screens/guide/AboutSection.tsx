import { useState } from 'react';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Column, Panel } from '../../components/layout';
import { OutlineButton } from '../../components/OutlineButton';
import { Section } from '../../components/Section';
import { APP_VERSION } from './appVersion';
import { LICENSE_GROUPS, type LicenseGroup } from './credits';

export function AboutSection(): ReactElement {
  const [areLicensesShown, setAreLicensesShown] = useState(false);
  return (
    <Section title="About">
      <Panel $gap="md">
        <Column>
          <AppText $variant="button">PureThird {APP_VERSION}</AppText>
          <AppText $variant="caption" $color="secondaryText">
            Notes are detected with Basic Pitch, Spotify’s open-source model.
          </AppText>
        </Column>
        <OutlineButton
          label={areLicensesShown ? 'Hide licences' : 'Show licences'}
          icon={areLicensesShown ? 'chevron-up' : 'chevron-down'}
          variant="neutral"
          onPress={() => setAreLicensesShown(!areLicensesShown)}
        />
      </Panel>
      {areLicensesShown &&
        LICENSE_GROUPS.map(group => (
          <LicensePanel key={group.licenseName} {...group} />
        ))}
    </Section>
  );
}

function LicensePanel({
  licenseName,
  notice,
  credits,
}: LicenseGroup): ReactElement {
  return (
    <Panel $gap="sm">
      <AppText role="heading" $variant="button" $color="accent">
        {licenseName}
      </AppText>
      {credits.map(({ name, copyright }) => (
        <Column key={name} accessible>
          <AppText $variant="caption">{name}</AppText>
          <AppText $variant="footnote" $color="secondaryText">
            © {copyright}
          </AppText>
        </Column>
      ))}
      <AppText $variant="footnote" $color="secondaryText">
        {notice}
      </AppText>
    </Panel>
  );
}
