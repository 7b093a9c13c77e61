import { findTextErrorCode } from '../domain/text';
import { useErrorMessage } from './useErrorMessage';

/** Returns why `text` cannot be queued, in the user's words. Blank text has no error. */
export function useTextError(
  text: string,
  maxLength: number,
): string | undefined {
  const { getCodeMessage } = useErrorMessage();
  const errorCode = findTextErrorCode(text, maxLength);
  return errorCode ? getCodeMessage(errorCode, maxLength) : undefined;
}
