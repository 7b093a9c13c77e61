/** The keyboard, autofill hint and length limit of each credential field. */
import {
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
} from '../../domain/credentials';

export const EMAIL_INPUT_PROPS = {
  maxLength: MAX_EMAIL_LENGTH,
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PASSWORD_INPUT_PROPS = {
  maxLength: MAX_PASSWORD_LENGTH,
  secureTextEntry: true,
  autoComplete: 'current-password',
} as const;

export const PIN_INPUT_PROPS = {
  secureTextEntry: true,
  inputMode: 'numeric',
} as const;
