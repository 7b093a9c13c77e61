import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { LANGUAGE_PREFERENCES, useLanguage } from '../../hooks/useLanguage';
import { OptionSheet } from '../OptionSheet';

export function LanguageSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('account');
  const { preference, savePreference } = useLanguage();
  const [selectPreference] = useAsyncAction(savePreference);
  return (
    <OptionSheet
      title={t('language.title')}
      options={LANGUAGE_PREFERENCES.map(value => ({
        value,
        label: t(`language.${value}`),
      }))}
      value={preference}
      onSelect={selectPreference}
      onClose={onClose}
    />
  );
}
