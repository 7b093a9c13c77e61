import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../../components/AuthLayout';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/form/FormTextField';
import { Notice } from '../../../components/Notice';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useAppDispatch } from '../../../store/hooks';
import { signIn } from '../../../store/session/sessionThunks';

export function SignInScreen() {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    values => dispatch(signIn(values)),
  );

  return (
    <AuthLayout title={t('common:appName')} subtitle={t('common:tagline')}>
      <FormTextField
        form={form}
        name="email"
        nextField="password"
        label={t('fields.email')}
        maxLength={254}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="password"
        label={t('fields.password')}
        maxLength={128}
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button
        label={t('signIn.submit')}
        onPress={submitForm}
        isLoading={isSubmitting}
      />
    </AuthLayout>
  );
}
