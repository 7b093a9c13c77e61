import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../../components/AuthLayout';
import { Button } from '../../../components/Button';
import { LaunchView } from '../../../components/LaunchView';
import { Notice } from '../../../components/Notice';
import { useSignOut } from '../../../hooks/useSignOut';
import { useAppSelector } from '../../../store/hooks';
import { selectPinStatus } from '../../../store/lock/lockSlice';
import type { User } from '../../../types/api';
import { PasswordUnlockForm } from './PasswordUnlockForm';
import { PinUnlockForm } from './PinUnlockForm';

export function UnlockScreen({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const pinStatus = useAppSelector(selectPinStatus);
  const [isPinPreferred, setIsPinPreferred] = useState(true);

  if (pinStatus === null) {
    return <LaunchView />;
  }
  return (
    <AuthLayout
      title={t('unlock.title')}
      subtitle={user.displayName}
      footer={
        <>
          {pinStatus === 'enabled' && (
            <Button
              variant="link"
              label={t(isPinPreferred ? 'unlock.usePassword' : 'unlock.usePin')}
              onPress={() => setIsPinPreferred(!isPinPreferred)}
            />
          )}
          <Button
            variant="link"
            label={t('unlock.signOut')}
            onPress={signOut}
          />
        </>
      }
    >
      {pinStatus === 'blocked' && (
        <Notice tone="warning" message={t('unlock.pinBlocked')} />
      )}
      {pinStatus === 'enabled' && isPinPreferred ? (
        <PinUnlockForm />
      ) : (
        <PasswordUnlockForm />
      )}
    </AuthLayout>
  );
}
