import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '../../../components/account/NewPasswordField';
import { SubmitButton } from '../../../components/account/SubmitButton';
import { AuthLayout } from '../../../components/AuthLayout';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/form/FormTextField';
import {
  extractDigits,
  VERIFICATION_CODE_LENGTH,
} from '../../../domain/credentials';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppDispatch } from '../../../store/hooks';
import {
  type CodePurpose,
  confirmCode,
} from '../../../store/session/accountThunks';
import { ResendCodeButton } from './ResendCodeButton';
import type { VerifiedAccount } from './SuccessStep';

export function useCodeForm() {
  return useForm({
    defaultValues: { code: '', displayName: '', password: '' },
  });
}

interface CodeStepProps {
  purpose: CodePurpose;
  email: string;
  /** The parent owns the form, so that its values survive a change of the address. */
  form: ReturnType<typeof useCodeForm>;
  onChangeEmail(): void;
  onVerified(account: VerifiedAccount): void;
}

export function CodeStep({
  purpose,
  email,
  form,
  onChangeEmail,
  onVerified,
}: CodeStepProps) {
  const { t } = useTranslation('account');
  const { language } = useLanguage();
  const dispatch = useAppDispatch();
  const isRegistration = purpose === 'registration';
  const submission = useFormSubmit(form, async values => {
    const tokens = await dispatch(
      confirmCode(purpose, { ...values, email, language }),
    );
    onVerified({ tokens, password: values.password });
  });

  return (
    <AuthLayout
      title={t('code.title')}
      subtitle={t(`${purpose}.codeMessage`, { email })}
      footer={
        <>
          <ResendCodeButton purpose={purpose} email={email} />
          <Button
            variant="link"
            label={t('code.changeEmail')}
            onPress={onChangeEmail}
          />
        </>
      }
    >
      <FormTextField
        form={form}
        name="code"
        nextField={isRegistration ? 'displayName' : 'password'}
        label={t('fields.code')}
        hint={t('code.hint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        validate={code =>
          extractDigits(code).length === VERIFICATION_CODE_LENGTH
            ? undefined
            : t('validation.digitCount', { length: VERIFICATION_CODE_LENGTH })
        }
      />
      {isRegistration && (
        <FormTextField
          form={form}
          name="displayName"
          nextField="password"
          label={t('fields.displayName')}
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      <NewPasswordField
        form={form}
        name="password"
        label={t(isRegistration ? 'fields.password' : 'fields.newPassword')}
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t(`${purpose}.submit`)} submission={submission} />
    </AuthLayout>
  );
}
