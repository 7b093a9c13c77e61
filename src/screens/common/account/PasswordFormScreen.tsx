import { useTranslation } from 'react-i18next';
import { PASSWORD_INPUT_PROPS } from '../../../components/account/inputProps';
import { NewPasswordField } from '../../../components/account/NewPasswordField';
import { SubmitButton } from '../../../components/account/SubmitButton';
import { FormSection } from '../../../components/form/FormSection';
import { FormTextField } from '../../../components/form/FormTextField';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { changePassword } from '../../../store/session/accountThunks';
import { useAccountForm } from './useAccountForm';

export function PasswordFormScreen() {
  const { t } = useTranslation(['account', 'common']);
  const { form, submission } = useAccountForm(
    { currentPassword: '', newPassword: '' },
    changePassword,
    t('passwordChange.saved'),
  );

  return (
    <Screen
      title={t('passwordChange.title')}
      actionBar={
        <SubmitButton
          label={t('common:actions.save')}
          submission={submission}
        />
      }
    >
      <FormSection title={t('fields.password')}>
        <FormTextField
          {...PASSWORD_INPUT_PROPS}
          form={form}
          name="currentPassword"
          nextField="newPassword"
          label={t('fields.currentPassword')}
        />
        <NewPasswordField
          form={form}
          name="newPassword"
          label={t('fields.newPassword')}
          onSubmitEditing={submission.submitForm}
        />
      </FormSection>
      <Notice message={t('passwordChange.explanation')} />
    </Screen>
  );
}
