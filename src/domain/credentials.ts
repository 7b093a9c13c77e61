export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
export const PIN_LENGTH = 6;
export const VERIFICATION_CODE_LENGTH = 8;

/** Removes the spaces, dashes and other text that a pasted code can contain. */
export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}
