/**
 * Control characters other than newline, and unpaired surrogates. JSON escapes
 * most of them to six bytes, which would break the size limit of the stored row.
 * A surrogate pair is matched first and captured, so that it can be kept.
 */
const UNSTORABLE_PATTERN =
  // eslint-disable-next-line no-control-regex
  /([\ud800-\udbff][\udc00-\udfff])|[\u0000-\u0009\u000b-\u001f\u007f-\u009f\ud800-\udfff]/g;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function getCommonPrefixLength(left: string[], right: string[]): number {
  const mismatchIndex = left.findIndex((item, index) => item !== right[index]);
  return mismatchIndex === -1 ? left.length : mismatchIndex;
}

/**
 * Strips unstorable characters from text and limits it to maxLength code points.
 *
 * @param previousText The value before the edit. The part of it that follows the
 * edit is kept, so that an overlong insertion is truncated, not the field's end.
 */
export function limitText(
  text: string,
  maxLength: number,
  previousText = '',
): string {
  const codePoints = Array.from(text.replace(UNSTORABLE_PATTERN, '$1'));
  if (codePoints.length <= maxLength) {
    return codePoints.join('');
  }
  const previousCodePoints = Array.from(previousText).slice(-maxLength);
  const prefixLength = getCommonPrefixLength(previousCodePoints, codePoints);
  const suffixLength = getCommonPrefixLength(
    previousCodePoints.slice(prefixLength).reverse(),
    [...codePoints].reverse(),
  );
  codePoints.splice(maxLength - suffixLength, codePoints.length - maxLength);
  return codePoints.join('');
}
