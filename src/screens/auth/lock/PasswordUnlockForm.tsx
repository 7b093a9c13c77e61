import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PASSWORD_INPUT_PROPS } from '../../../components/account/inputProps';
import { SubmitButton } from '../../../components/account/SubmitButton';
import { FormTextField } from '../../../components/form/FormTextField';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useAppDispatch } from '../../../store/hooks';
import { unlockWithPassword } from '../../../store/lock/unlockThunks';

export function PasswordUnlockForm() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { password: '' } });
  const submission = useFormSubmit(form, ({ password }) =>
    dispatch(unlockWithPassword(password)),
  );

  return (
    <>
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        form={form}
        name="password"
        label={t('fields.password')}
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('unlock.submit')} submission={submission} />
    </>
  );
}
