import { formatDeviationFromGroup } from '../../formatters/formatHint';
import { getDeviationFromGroupCents } from '../../music/groupDeviation';
import type { ReadingState } from '../../services/ReadingStore';

/** Returns the selected note's "You are…" line, or null if it cannot be compared with another note. */
export function selectGroupText({
  reading,
  selectedMidi,
}: ReadingState): string | null {
  const deviationCents =
    selectedMidi === null
      ? null
      : getDeviationFromGroupCents(reading.notes, selectedMidi);
  return deviationCents === null
    ? null
    : formatDeviationFromGroup(deviationCents);
}
