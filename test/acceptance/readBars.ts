import { within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getBars } from '../support/appQueries';

const NUMBER_PATTERN = /[+−]?\d+/;

function parseCents(element: { children: unknown[] }) {
  const [number] = element.children.join('').match(NUMBER_PATTERN) ?? [];
  return Number(number?.replace('−', '-'));
}

/** Returns what each bar displays, low to high. */
export function readBars() {
  return getBars().map(bar => {
    const { getAllByText, getByText, queryByText } = within(bar);
    const centsText = queryByText(/¢$/);
    return {
      // The letter, the accidental and the octave are separate texts, and come before the role.
      name: getAllByText(/./)
        .map(text => text.children.join(''))
        .join('')
        .match(/^[A-G][♭♯]?\d/)?.[0],
      targetCents: parseCents(getByText(/^target /)),
      cents: centsText && parseCents(centsText),
      color: StyleSheet.flatten(centsText?.props.style)?.color,
    };
  });
}

/** Matches the whole numbers that a reading within toleranceCents of expectedCents displays. */
export function expectCentsWithin(
  displayedCents: number | null,
  expectedCents: number,
  toleranceCents: number,
) {
  expect(displayedCents).toBeGreaterThanOrEqual(
    Math.round(expectedCents - toleranceCents),
  );
  expect(displayedCents).toBeLessThanOrEqual(
    Math.round(expectedCents + toleranceCents),
  );
}
