import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT_PROPS } from '../../../components/account/inputProps';
import { SubmitButton } from '../../../components/account/SubmitButton';
import { AuthLayout } from '../../../components/AuthLayout';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/form/FormTextField';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppDispatch } from '../../../store/hooks';
import {
  type CodePurpose,
  requestCode,
} from '../../../store/session/accountThunks';

interface EmailStepProps {
  purpose: CodePurpose;
  initialEmail: string;
  onContinue(email: string): void;
}

export function EmailStep({
  purpose,
  initialEmail,
  onContinue,
}: EmailStepProps) {
  const { t } = useTranslation('account');
  const { language } = useLanguage();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { email: initialEmail } });
  const submission = useFormSubmit(form, async ({ email }) => {
    await dispatch(requestCode(purpose, { email, language }));
    onContinue(email);
  });

  return (
    <AuthLayout
      title={t(`${purpose}.title`)}
      subtitle={t(`${purpose}.message`)}
      footer={
        <>
          <Button
            variant="link"
            label={t('code.skipRequest')}
            onPress={form.handleSubmit(({ email }) => onContinue(email))}
          />
          <Button
            variant="link"
            label={t('code.backToSignIn')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        form={form}
        name="email"
        label={t('fields.email')}
        enterKeyHint="send"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('code.send')} submission={submission} />
    </AuthLayout>
  );
}
