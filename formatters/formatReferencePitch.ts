/** Returns "A4 = 442". */
export function formatReferencePitch(referenceHz: number): string {
  return `A4 = ${referenceHz}`;
}
