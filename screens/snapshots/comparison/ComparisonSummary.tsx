import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText, FieldLabel } from '../../../components/AppText';
import { Panel } from '../../../components/layout';
import { joinCaptionParts } from '../../../formatters/formatChordCaption';
import {
  formatImprovedNoteCount,
  formatImprovement,
  formatSpokenChange,
} from '../../../formatters/formatComparison';
import type { SnapshotComparison } from '../../../music/compareSnapshots';
import { CentsTransition } from './CentsTransition';
import { getChangeColor } from './getChangeColor';

const VALUE_SIZE = 36;

/** The change in the worst deviation, and how many notes improved. */
export function ComparisonSummary({
  comparison: { before, after, notes, worstChange },
}: {
  comparison: SnapshotComparison;
}): ReactElement {
  const improvement = formatImprovement(worstChange);
  const improvedNoteCount = formatImprovedNoteCount(notes);
  const spokenChange = formatSpokenChange(
    before.worstOffTarget,
    after.worstOffTarget,
    improvement,
  );
  return (
    <SummaryPanel
      accessible
      aria-label={`Worst deviation: ${spokenChange}. ${improvedNoteCount}`}
      $gap="xs"
    >
      <FieldLabel>Worst deviation</FieldLabel>
      <CentsTransition
        beforeCents={before.worstOffTarget}
        afterCents={after.worstOffTarget}
        size={VALUE_SIZE}
      />
      <AppText
        $variant="caption"
        $color={getChangeColor(worstChange)}
        $isCentered
      >
        {joinCaptionParts([improvement, improvedNoteCount])}
      </AppText>
    </SummaryPanel>
  );
}

const SummaryPanel = styled(Panel)`
  align-items: center;
`;
