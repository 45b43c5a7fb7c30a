import { roundCents } from '../music/tolerance';

/** Shown in place of an unrecognised chord or an unmeasured value. */
export const NO_VALUE_TEXT = '—';

/** Returns "+14", "−6" (with a true minus sign) or "0". */
export function formatSignedCents(cents: number): string {
  const roundedCents = roundCents(cents);
  if (roundedCents < 0) {
    return `−${-roundedCents}`;
  }
  return roundedCents > 0 ? `+${roundedCents}` : '0';
}

/** Returns "+14¢", "−6¢" or "0¢", and "—" for null. */
export function formatCents(cents: number | null): string {
  return cents === null ? NO_VALUE_TEXT : `${formatSignedCents(cents)}¢`;
}

/** Returns "14¢" for either sign. */
export function formatCentsMagnitude(cents: number): string {
  return `${Math.abs(roundCents(cents))}¢`;
}
