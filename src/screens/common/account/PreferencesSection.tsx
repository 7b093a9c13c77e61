import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { LanguageSheet } from '../../../components/account/LanguageSheet';
import { FormSection } from '../../../components/form/FormSection';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppDispatch } from '../../../store/hooks';
import { updateProfile } from '../../../store/session/accountThunks';
import { colours } from '../../../theme/tokens';
import type { User } from '../../../types/api';

export function PreferencesSection({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const { preference } = useLanguage();
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'language' | 'alertEmail'>();
  const closeSheet = () => setOpenSheet(undefined);
  const [saveAlertEmail, isSaving] = useAsyncAction(
    (isAlertEmailEnabled: boolean) =>
      dispatch(updateProfile({ isAlertEmailEnabled })),
  );

  return (
    <FormSection title={t('profile.preferences')}>
      <ListRow
        icon={Languages}
        title={t('language.title')}
        detail={t(`language.${preference}`)}
        onPress={() => setOpenSheet('language')}
      />
      <ListRow
        icon={Mail}
        title={t('alertEmail.title')}
        detail={t(
          user.isAlertEmailEnabled ? 'profile.enabled' : 'profile.disabled',
        )}
        accessory={
          isSaving && <ActivityIndicator aria-hidden color={colours.primary} />
        }
        onPress={() => setOpenSheet('alertEmail')}
      />
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'alertEmail' && (
        <OptionSheet
          title={t('alertEmail.title')}
          options={[
            {
              value: true,
              label: t('profile.enabled'),
              detail: t('alertEmail.enabledDetail'),
            },
            {
              value: false,
              label: t('profile.disabled'),
              detail: t('alertEmail.disabledDetail'),
            },
          ]}
          value={user.isAlertEmailEnabled}
          onSelect={saveAlertEmail}
          onClose={closeSheet}
        />
      )}
    </FormSection>
  );
}
