import { formatChordCaption } from '../../formatters/formatChordCaption';
import {
  formatDeviationFromGroup,
  formatHint,
} from '../../formatters/formatHint';
import { buildReading } from '../fixtures/snapshots';

describe('formatChordCaption', () => {
  test.each([
    ['C4 E4 G4', null],
    ['A4', null],
    ['C4 D4 E4 G4', null],
    ['C4 E4 Bb4', 'no 5th'],
    ['C4 G4', 'Perfect 5th · no 3rd'],
    ['C4 Eb4', 'Minor 3rd · no 5th'],
    ['C4 B4', 'Major 7th · no 3rd or 5th'],
  ])('captions %s with %p', (notation, expectedCaption) => {
    expect(formatChordCaption(buildReading(notation), 'C')).toBe(
      expectedCaption,
    );
  });

  test('names the interval above a locked root that is not sounding', () => {
    const reading = buildReading('A4', { lockedRootPitchClass: 5 });

    expect(formatChordCaption(reading, 'C')).toBe('Major 3rd · no 5th');
  });

  test('tells a transposing player that the name is at concert pitch', () => {
    expect(formatChordCaption(buildReading('C4 E4 G4'), 'Bb')).toBe(
      'Concert pitch',
    );
  });
});

describe('formatHint', () => {
  const incompleteChord = buildReading('C4 E4 Bb4');
  const driftingChord = { ...incompleteChord, groupDriftCents: 12.2 };
  const unstableChord = { ...driftingChord, isUnstable: true };

  test('clipping outranks instability', () => {
    expect(formatHint(unstableChord, true, 'C').kind).toBe('clipping');
  });

  test('instability outranks drift', () => {
    expect(formatHint(unstableChord, false, 'C').text).toBe(
      'Hold notes steady',
    );
  });

  test('drift outranks the caption', () => {
    expect(formatHint(driftingChord, false, 'C').text).toBe(
      'Whole group sharp ≈ +12¢',
    );
  });

  test('a negative drift is flat', () => {
    const reading = { ...incompleteChord, groupDriftCents: -15 };

    expect(formatHint(reading, false, 'C').text).toBe(
      'Whole group flat ≈ −15¢',
    );
  });

  test('the caption shows when nothing outranks it', () => {
    expect(formatHint(incompleteChord, false, 'C').text).toBe('no 5th');
  });
});

test.each([
  [13, 'You are 13¢ above the group'],
  [-3.6, 'You are 4¢ below the group'],
  [3.4, 'You are with the group'],
])('a deviation of %f cents reads "%s"', (cents, expectedText) => {
  expect(formatDeviationFromGroup(cents)).toBe(expectedText);
});
