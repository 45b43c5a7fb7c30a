import { DEFAULT_SETTINGS } from '../../domain/Settings';
import {
  formatSpokenBar,
  formatSpokenCents,
  formatSpokenChordName,
  formatSpokenText,
} from '../../formatters/formatSpokenText';
import { buildReading } from '../fixtures/snapshots';

test.each([
  [{}, 'D4, third, 14 cents sharp'],
  [{ transposition: 'Bb' }, 'Written E, concert D4, third, 14 cents sharp'],
  [
    { displayMode: 'fromEqual' },
    'D4, third, 14 cents sharp, at equal temperament',
  ],
])('with the settings %j a bar reads "%s"', (settings, expectedText) => {
  const reading = buildReading('Bb3 D4 F4');

  expect(
    formatSpokenBar(
      reading.notes[1],
      { ...DEFAULT_SETTINGS, ...settings },
      reading,
    ),
  ).toBe(expectedText);
});

test.each([
  [-1, '1 cent flat'],
  [11, '11 cents sharp'],
  [0.2, 'on target'],
  [null, 'not measured'],
])('%p cents reads "%s"', (cents, expectedText) => {
  expect(formatSpokenCents(cents)).toBe(expectedText);
});

test.each([
  ['Bb3 D4 F4', 'B flat major'],
  ['C4 Eb4 G4 Bb4', 'C minor seventh'],
  ['Eb4', 'E flat'],
  ['C4 D4 E4 G4', 'No chord'],
])('the chord %s reads "%s"', (notation, expectedText) => {
  expect(formatSpokenChordName(buildReading(notation), DEFAULT_SETTINGS)).toBe(
    expectedText,
  );
});

test('symbols become words', () => {
  expect(formatSpokenText('E♭4 · F♯ ≈ −4¢')).toBe(
    'E flat 4, F sharp about minus 4 cents',
  );
});
