import { useState } from 'react';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../../types/routes';
import { CodeStep, useCodeForm } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SuccessStep, type VerifiedAccount } from './SuccessStep';

/** Registration and password reset have the same steps: the address, the code with a new password, success. */
export function EmailVerificationScreen({
  route,
}: Pick<ScreenProps<'Registration' | 'PasswordReset'>, 'route'>) {
  const purpose =
    route.name === 'Registration' ? 'registration' : 'passwordReset';
  const [email, setEmail] = useState(route.params.email);
  const [hasCode, setHasCode] = useState(false);
  const [account, setAccount] = useState<VerifiedAccount | null>(null);
  const codeForm = useCodeForm();
  useUnsavedChangesGuard(codeForm.formState.isDirty && !account);

  if (account) {
    return <SuccessStep purpose={purpose} account={account} />;
  }
  if (hasCode) {
    return (
      <CodeStep
        purpose={purpose}
        email={email}
        form={codeForm}
        onChangeEmail={() => setHasCode(false)}
        onVerified={setAccount}
      />
    );
  }
  return (
    <EmailStep
      purpose={purpose}
      initialEmail={email}
      onContinue={enteredEmail => {
        setEmail(enteredEmail.trim());
        setHasCode(true);
      }}
    />
  );
}
