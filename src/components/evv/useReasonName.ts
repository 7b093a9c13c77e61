import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../types/api';

type NamedReason = Pick<Schemas['ReasonCodeResponse'], 'name' | 'defaultKey'>;

/** Returns a function that names a reason code: a default one in the user's language, any other as typed. */
export function useReasonName(): (reason: NamedReason) => string {
  const { t } = useTranslation('exceptions');
  return function getReasonName({ name, defaultKey }) {
    return defaultKey ? t(`reasons.${defaultKey}`) : name;
  };
}
