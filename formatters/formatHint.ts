import type { ChordReading } from '../domain/ChordReading';
import type { Settings } from '../domain/Settings';
import { getTuningGrade } from '../music/tolerance';
import { formatCents, formatCentsMagnitude } from './formatCents';
import { formatChordCaption, type CaptionedChord } from './formatChordCaption';

export interface Hint {
  kind: 'clipping' | 'unstable' | 'drift' | 'caption';
  text: string;
}

/** Returns the one line under the chord name that has the highest priority, or null. */
export function formatHint(
  reading: CaptionedChord &
    Pick<ChordReading, 'isUnstable' | 'groupDriftCents'>,
  isClipping: boolean,
  transposition: Settings['transposition'],
): Hint | null {
  if (isClipping) {
    return { kind: 'clipping', text: 'Too loud — move the phone away' };
  }
  if (reading.isUnstable) {
    return { kind: 'unstable', text: 'Hold notes steady' };
  }
  if (reading.groupDriftCents !== null) {
    const direction = reading.groupDriftCents > 0 ? 'sharp' : 'flat';
    const drift = formatCents(reading.groupDriftCents);
    return { kind: 'drift', text: `Whole group ${direction} ≈ ${drift}` };
  }
  const caption = formatChordCaption(reading, transposition);
  return caption === null ? null : { kind: 'caption', text: caption };
}

/** Returns "You are 13¢ above the group", "… below the group" or "You are with the group". */
export function formatDeviationFromGroup(deviationCents: number): string {
  if (getTuningGrade(deviationCents) === 'inTune') {
    return 'You are with the group';
  }
  const direction = deviationCents > 0 ? 'above' : 'below';
  return `You are ${formatCentsMagnitude(deviationCents)} ${direction} the group`;
}
