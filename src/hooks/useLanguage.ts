import { createContext, use } from 'react';
import type { Schemas } from '../types/api';

export const LANGUAGE_PREFERENCES = ['device', 'en', 'es'] as const;

export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

export interface LanguageSetting {
  preference: LanguagePreference;
  /** `preference`, with `device` resolved. */
  language: Schemas['Language'];
  savePreference(preference: LanguagePreference): Promise<void>;
}

export const LanguageContext = createContext<LanguageSetting | null>(null);

export function useLanguage(): LanguageSetting {
  const setting = use(LanguageContext);
  if (!setting) {
    throw new Error('useLanguage was called outside LanguageProvider');
  }
  return setting;
}
