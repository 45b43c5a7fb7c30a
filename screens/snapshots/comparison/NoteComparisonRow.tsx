import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Panel, Row } from '../../../components/layout';
import { BarNoteName } from '../../../components/tunerBar/BarNoteName';
import { useSettings } from '../../../contexts/SettingsContext';
import { formatCents } from '../../../formatters/formatCents';
import {
  formatNoteOutcome,
  formatSpokenChange,
} from '../../../formatters/formatComparison';
import { getNoteNameParts } from '../../../formatters/formatNoteName';
import { formatSpokenNoteName } from '../../../formatters/formatSpokenText';
import type { Chord } from '../../../music/chords';
import type { NoteComparison } from '../../../music/compareSnapshots';
import { useTextScale } from '../useTextScale';
import { CentsTransition } from './CentsTransition';
import { ComparisonTrack } from './ComparisonTrack';
import { getChangeColor } from './getChangeColor';

const TEXT_SIZE = 21;

interface NoteComparisonRowProps {
  note: NoteComparison;
  /** The chord that spells the note's name. */
  chord: Chord;
  rangeCents: number;
}

/** Returns "3", or "3 → R" if the note's role differs between the snapshots. */
function formatRoles({ before, after }: NoteComparison): string {
  const roles = new Set([before?.role, after?.role]);
  roles.delete(undefined);
  return [...roles].join(' → ');
}

export function NoteComparisonRow({
  note,
  chord,
  rangeCents,
}: NoteComparisonRowProps): ReactElement {
  const { settings } = useSettings();
  const size = TEXT_SIZE * useTextScale();
  const { midi, change } = note;
  const beforeCents = note.before?.offTarget ?? null;
  const afterCents = note.after?.offTarget ?? null;
  const outcome = formatNoteOutcome(note);
  const spokenName = formatSpokenNoteName(midi, settings, chord);
  const spokenChange = formatSpokenChange(beforeCents, afterCents, outcome);
  return (
    <Panel
      testID="note-comparison"
      accessible
      aria-label={`${spokenName}, ${spokenChange}`}
      $gap="sm"
    >
      <Row $gap="sm">
        <BarNoteName {...getNoteNameParts(midi, settings, chord)} size={size} />
        <RoleText
          $variant="caption"
          $color="secondaryText"
          maxFontSizeMultiplier={1.3}
        >
          {formatRoles(note)}
        </RoleText>
        <CentsTransition
          beforeCents={beforeCents}
          afterCents={afterCents}
          size={size}
        />
      </Row>
      <ComparisonTrack
        beforeCents={beforeCents}
        afterCents={afterCents}
        rangeCents={rangeCents}
      />
      <OutcomeRow $gap="sm">
        <AppText $variant="caption" $color={getChangeColor(change)}>
          {outcome}
        </AppText>
        {change !== null && change.changeCents !== 0 && (
          <AppText $variant="footnote" $color="secondaryText">
            moved {formatCents(change.changeCents)}
          </AppText>
        )}
      </OutcomeRow>
    </Panel>
  );
}

const RoleText = styled(AppText)`
  flex: 1;
  margin-top: ${({ theme }) => theme.spacing.xs}px;
  font-family: '${({ theme }) => theme.fonts.bold}';
`;

const OutcomeRow = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
  margin-vertical: -2px;
`;
