import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../../components/AuthLayout';
import { Button } from '../../../components/Button';
import { IconBadge } from '../../../components/Icon';
import { PersonRow } from '../../../components/PersonRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import type { CodePurpose } from '../../../store/session/accountThunks';
import { openSession } from '../../../store/session/sessionThunks';
import type { Schemas } from '../../../types/api';

export interface VerifiedAccount {
  tokens: Schemas['SessionResponse'];
  password: string;
}

interface SuccessStepProps {
  purpose: CodePurpose;
  account: VerifiedAccount;
}

export function SuccessStep({ purpose, account }: SuccessStepProps) {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const { tokens, password } = account;
  const [enterApp, isEntering] = useAsyncAction(() =>
    dispatch(openSession(tokens, password)),
  );

  return (
    <AuthLayout
      badge={<IconBadge source={Check} tone="success" size={72} />}
      title={t(`${purpose}.successTitle`)}
      subtitle={t(`${purpose}.successMessage`)}
    >
      <PersonRow name={tokens.user.displayName} detail={tokens.user.email} />
      <Button
        label={t('common:actions.continue')}
        onPress={enterApp}
        isLoading={isEntering}
      />
    </AuthLayout>
  );
}
