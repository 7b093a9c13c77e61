import { createInstance, type i18n as I18n } from 'i18next';
import { englishResources } from './en';
import { spanishResources } from './es';

export type Namespace = keyof typeof englishResources;

export const NAMESPACES = Object.keys(englishResources) as Namespace[];

/** Returns the supported language for a BCP 47 `languageTag`. */
export function resolveLanguage(languageTag: string): 'en' | 'es' {
  return /^es\b/i.test(languageTag) ? 'es' : 'en';
}

export function createI18n(languageTag: string): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: resolveLanguage(languageTag),
    fallbackLng: 'en',
    resources: { en: englishResources, es: spanishResources },
    ns: NAMESPACES,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
