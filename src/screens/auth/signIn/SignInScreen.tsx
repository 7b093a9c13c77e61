import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  EMAIL_INPUT_PROPS,
  PASSWORD_INPUT_PROPS,
} from '../../../components/account/inputProps';
import { LanguageSheet } from '../../../components/account/LanguageSheet';
import { SubmitButton } from '../../../components/account/SubmitButton';
import { AuthLayout } from '../../../components/AuthLayout';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/form/FormTextField';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppDispatch } from '../../../store/hooks';
import { signIn } from '../../../store/session/sessionThunks';
import type { ScreenProps } from '../../../types/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation(['account', 'common']);
  const { language } = useLanguage();
  const dispatch = useAppDispatch();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const submission = useFormSubmit(form, values => dispatch(signIn(values)));

  function openScreen(name: 'Registration' | 'PasswordReset'): void {
    navigation.navigate(name, { email: form.getValues('email') });
  }

  return (
    <AuthLayout
      title={t('common:appName')}
      subtitle={t('common:tagline')}
      accessory={
        <Button
          variant="link"
          icon={Languages}
          label={language.toUpperCase()}
          accessibilityLabel={t('language.title')}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
      }
      footer={
        <>
          <Button
            variant="link"
            label={t('signIn.forgotPassword')}
            onPress={() => openScreen('PasswordReset')}
          />
          <Button
            variant="link"
            label={t('signIn.register')}
            onPress={() => openScreen('Registration')}
          />
          {isLanguageSheetOpen && (
            <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />
          )}
        </>
      }
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        form={form}
        name="email"
        nextField="password"
        label={t('fields.email')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        form={form}
        name="password"
        label={t('fields.password')}
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('signIn.submit')} submission={submission} />
    </AuthLayout>
  );
}
