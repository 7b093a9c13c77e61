const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const SURROGATE = /[\uD800-\uDFFF]/;

/** Returns the code of the error that the server would give for `text`, so that it is caught before queueing. */
export function findTextErrorCode(
  text: string,
  maxLength: number,
): string | undefined {
  if (text.trim().length > maxLength) {
    return 'string_too_long';
  }
  const hasLoneSurrogate = SURROGATE.test(text.replace(SURROGATE_PAIR, ''));
  return hasLoneSurrogate || text.includes('\0')
    ? 'string_pattern_mismatch'
    : undefined;
}
