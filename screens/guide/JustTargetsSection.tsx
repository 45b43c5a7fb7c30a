import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Panel, Row } from '../../components/layout';
import { Section } from '../../components/Section';
import { useSettings } from '../../contexts/SettingsContext';
import { formatCents } from '../../formatters/formatCents';
import { INTERVAL_NAMES } from '../../formatters/formatChordCaption';
import { formatSpokenText } from '../../formatters/formatSpokenText';
import { getJustTargetCents } from '../../music/justIntonation';
import { getRole } from '../../music/roles';

export function JustTargetsSection(): ReactElement {
  const { seventhTarget } = useSettings().settings;
  return (
    <Section
      title="Just targets"
      footnote="Cents from equal temperament, by interval above the root. The minor 7th follows your choice in Settings."
    >
      <TablePanel>
        {INTERVAL_NAMES.map((intervalName, semitones) => {
          const target = formatCents(
            getJustTargetCents(semitones, seventhTarget),
          );
          return (
            <TableRow
              key={intervalName}
              accessible
              aria-label={formatSpokenText(`${intervalName}, ${target}`)}
              $gap="md"
              $hasDivider={semitones > 0}
            >
              <RoleText $variant="caption" $color="secondaryText">
                {getRole(semitones, null)}
              </RoleText>
              <IntervalText $variant="caption">{intervalName}</IntervalText>
              <AppText $variant="button" $color="target">
                {target}
              </AppText>
            </TableRow>
          );
        })}
      </TablePanel>
    </Section>
  );
}

const TablePanel = styled(Panel)`
  padding-top: 2px;
  padding-bottom: 2px;
`;

const TableRow = styled(Row)<{ $hasDivider: boolean }>`
  min-height: 36px;
  border-top-width: ${({ $hasDivider }) => ($hasDivider ? 1 : 0)}px;
  border-top-color: ${({ theme }) => theme.colors.outline};
`;

const RoleText = styled(AppText)`
  min-width: 28px;
  text-align: right;
  font-family: '${({ theme }) => theme.fonts.bold}';
`;

const IntervalText = styled(AppText)`
  flex: 1;
`;
