import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { FillingScrollView, FlexColumn, Panel } from '../../components/layout';
import { ResponsiveColumns } from '../../components/ResponsiveColumns';
import { StackScreen } from '../../components/StackScreen';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { useSettings } from '../../contexts/SettingsContext';
import type { ScreenProps } from '../../navigation';
import { OptionGroup } from './OptionGroup';
import { ReferencePitchPanel } from './ReferencePitchPanel';
import {
  ACCIDENTAL_OPTIONS,
  APPEARANCE_OPTIONS,
  formatExampleScale,
  listTranspositionOptions,
  NOTE_NAMING_OPTIONS,
  SENSITIVITY_OPTIONS,
  SEVENTH_TARGET_OPTIONS,
  TRANSPOSITION_FOOTNOTES,
} from './settingOptions';
import { SwitchRow } from './SwitchRow';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  return (
    <StackScreen title="Settings" onBack={navigation.goBack}>
      <FillingScrollView>
        <ResponsiveColumns
          gap="xl"
          first={<TuningSettings />}
          second={
            <>
              <NotationSettings />
              <GuideLink onPress={() => navigation.navigate('Guide')} />
            </>
          }
        />
      </FillingScrollView>
    </StackScreen>
  );
}

function TuningSettings(): ReactElement {
  const { settings, updateSettings } = useSettings();
  return (
    <>
      <Section title="Reference pitch">
        <ReferencePitchPanel
          referenceHz={settings.referenceHz}
          onChange={referenceHz => updateSettings({ referenceHz })}
        />
      </Section>
      <OptionGroup
        title="Sensitivity"
        footnote="Raise it if a note is missed. Lower it if extra notes appear."
        options={SENSITIVITY_OPTIONS}
        selectedValue={settings.sensitivity}
        onSelect={sensitivity => updateSettings({ sensitivity })}
      />
      <OptionGroup
        title="Minor seventh target"
        footnote="Harmonic is the low, beatless seventh of barbershop singing."
        options={SEVENTH_TARGET_OPTIONS}
        selectedValue={settings.seventhTarget}
        onSelect={seventhTarget => updateSettings({ seventhTarget })}
      />
      <Section title="Display">
        <SwitchPanel>
          <SwitchRow
            label="Spectrum panel"
            isOn={settings.showSpectrum}
            onChange={showSpectrum => updateSettings({ showSpectrum })}
          />
          <SwitchRow
            label="Cents from equal temperament"
            isOn={settings.displayMode === 'fromEqual'}
            onChange={isOn =>
              updateSettings({ displayMode: isOn ? 'fromEqual' : 'fromJust' })
            }
          />
        </SwitchPanel>
      </Section>
    </>
  );
}

function NotationSettings(): ReactElement {
  const { settings, updateSettings } = useSettings();
  return (
    <>
      <OptionGroup
        title="Transposition"
        footnote={TRANSPOSITION_FOOTNOTES[settings.transposition]}
        options={listTranspositionOptions(settings.noteNaming)}
        selectedValue={settings.transposition}
        onSelect={transposition => updateSettings({ transposition })}
      />
      <OptionGroup
        title="Accidentals"
        footnote="By chord spells each note from the root, as in D–F♯–A."
        options={ACCIDENTAL_OPTIONS}
        selectedValue={settings.accidentals}
        onSelect={accidentals => updateSettings({ accidentals })}
      />
      <OptionGroup
        title="Note names"
        footnote={formatExampleScale(settings)}
        options={NOTE_NAMING_OPTIONS}
        selectedValue={settings.noteNaming}
        onSelect={noteNaming => updateSettings({ noteNaming })}
      />
      <OptionGroup
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        selectedValue={settings.appearance}
        onSelect={appearance => updateSettings({ appearance })}
      />
    </>
  );
}

function GuideLink({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Touchable aria-label="Guide" onPress={onPress}>
      <LinkPanel $gap="md">
        <Icon name="book-open-variant-outline" size={24} color="accent" />
        <FlexColumn>
          <AppText $variant="button">Guide</AppText>
          <AppText $variant="caption" $color="secondaryText">
            Bars, just targets and privacy
          </AppText>
        </FlexColumn>
        <Icon name="chevron-right" size={24} color="secondaryText" />
      </LinkPanel>
    </Touchable>
  );
}

const SwitchPanel = styled(Panel)`
  padding-top: ${({ theme }) => theme.spacing.xs}px;
  padding-bottom: ${({ theme }) => theme.spacing.xs}px;
`;

const LinkPanel = styled(Panel)`
  flex-direction: row;
  align-items: center;
`;
