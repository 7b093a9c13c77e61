import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToFailure } from '../api/errors';
import { NAMESPACES } from '../i18n/createI18n';

/** Translates errors into the user's words, from the `errors.<code>` key of any namespace. */
export function useErrorMessage() {
  const { t, i18n } = useTranslation();

  const getCodeMessage = useCallback(
    (
      code: string,
      limit?: number | null,
      defaultValue: string = t('errors.validation_failed'),
    ): string =>
      i18n.t(`errors.${code}`, { ns: NAMESPACES, limit, defaultValue }),
    [i18n, t],
  );

  const getErrorMessage = useCallback(
    (error: unknown): string => {
      const { code, status, details } = convertToFailure(error);
      const field = details?.fields?.[0];
      return field
        ? getCodeMessage(field.code, field.limit)
        : getCodeMessage(
            code,
            null,
            t(
              status !== null && status >= 500
                ? 'errors.server_error'
                : 'errors.unknown',
            ),
          );
    },
    [getCodeMessage, t],
  );

  return { getCodeMessage, getErrorMessage };
}
