import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Panel, Row } from '../../../components/layout';
import { BarNoteName } from '../../../components/tunerBar/BarNoteName';
import { useSettings } from '../../../contexts/SettingsContext';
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
      $gap="xs"
    >
      <Row $gap="sm">
        <NameColumn>
          <BarNoteName
            {...getNoteNameParts(midi, settings, chord)}
            size={size}
          />
        </NameColumn>
        <OutcomeText
          $variant="caption"
          $color={getChangeColor(change)}
          maxFontSizeMultiplier={1.15}
        >
          {outcome}
        </OutcomeText>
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
    </Panel>
  );
}

const NameColumn = styled.View`
  min-width: 44px;
`;

/** The margin brings the text down to the name's baseline. */
const OutcomeText = styled(AppText)`
  flex: 1;
  margin-top: ${({ theme }) => theme.spacing.xs}px;
`;
