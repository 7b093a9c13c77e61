import { useTranslation } from 'react-i18next';

const DEFAULT_NAMES = [
  'Personal care',
  'Attendant care',
  'Homemaker',
  'Companion',
  'Respite',
] as const;

/** Returns a function that names a service type: a default one in the user's language, any other as typed. */
export function useServiceName(): (name: string) => string {
  const { t } = useTranslation();
  return function getServiceName(name) {
    const defaultName = DEFAULT_NAMES.find(candidate => candidate === name);
    return defaultName ? t(`serviceNames.${defaultName}`) : name;
  };
}
