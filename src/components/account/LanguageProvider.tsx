import { type PropsWithChildren, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { readSecureItem, writeSecureItem } from '../../api/secureItems';
import {
  LANGUAGE_PREFERENCES,
  LanguageContext,
  type LanguagePreference,
} from '../../hooks/useLanguage';
import { createI18n, resolveLanguage } from '../../i18n/createI18n';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateMailLanguage } from '../../store/session/accountThunks';
import { selectUser } from '../../store/session/sessionSlice';
import { selectIsReachable } from '../../store/sync/syncSlice';
import { LaunchView } from '../LaunchView';

const STORAGE_KEY = 'language.v1';

function parsePreference(storedValue: string | null): LanguagePreference {
  return LANGUAGE_PREFERENCES.find(value => value === storedValue) ?? 'device';
}

/** Applies the language that is stored on this phone, and tells the server, which needs it for mail. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const { config, secureStorage } = useServices();
  const dispatch = useAppDispatch();
  const uid = useAppSelector(selectUser)?.uid;
  const isReachable = useAppSelector(selectIsReachable);
  const [i18n] = useState(() => createI18n(config.languageTag));
  const [preference, setPreference] = useState<LanguagePreference | null>(null);
  const language =
    preference && preference !== 'device'
      ? preference
      : resolveLanguage(config.languageTag);

  useEffect(() => {
    readSecureItem<string>(secureStorage, STORAGE_KEY).then(
      storedValue => setPreference(parsePreference(storedValue)),
      () => setPreference('device'),
    );
  }, [secureStorage]);

  useEffect(() => {
    i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => {
    if (uid && isReachable) {
      // After a failure, this runs again at the next reconnect or start.
      dispatch(updateMailLanguage(language)).catch(() => undefined);
    }
  }, [dispatch, isReachable, language, uid]);

  async function savePreference(value: LanguagePreference): Promise<void> {
    await writeSecureItem(secureStorage, STORAGE_KEY, value);
    setPreference(value);
  }

  if (preference === null) {
    return <LaunchView />;
  }
  return (
    <LanguageContext value={{ preference, language, savePreference }}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
