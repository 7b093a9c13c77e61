import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../components/account/SubmitButton';
import { FormSection } from '../../../components/form/FormSection';
import { FormTextField } from '../../../components/form/FormTextField';
import { Screen } from '../../../components/Screen';
import { useAppSelector } from '../../../store/hooks';
import { updateProfile } from '../../../store/session/accountThunks';
import { selectUser } from '../../../store/session/sessionSlice';
import { useAccountForm } from './useAccountForm';

export function ProfileFormScreen() {
  const { t } = useTranslation(['account', 'common']);
  const user = useAppSelector(selectUser);
  const { form, submission } = useAccountForm(
    { displayName: user?.displayName ?? '', phone: user?.phone ?? '' },
    updateProfile,
    t('profile.saved'),
  );

  return (
    <Screen
      title={t('profile.edit')}
      actionBar={
        <SubmitButton
          label={t('common:actions.save')}
          submission={submission}
        />
      }
    >
      <FormSection title={t('profile.details')}>
        <FormTextField
          form={form}
          name="displayName"
          nextField="phone"
          label={t('fields.displayName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormTextField
          form={form}
          name="phone"
          label={t('fields.phone')}
          hint={t('profile.phoneHint')}
          isOptional
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="done"
          onSubmitEditing={submission.submitForm}
        />
      </FormSection>
    </Screen>
  );
}
