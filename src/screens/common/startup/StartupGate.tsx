import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../../components/AuthLayout';
import { Button } from '../../../components/Button';
import { LaunchView } from '../../../components/LaunchView';
import { Typography } from '../../../components/Typography';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSyncStatus } from '../../../store/sync/syncSlice';
import { dismissNotices, retryStartup } from '../../../store/sync/syncThunks';

interface BlockingNoticeProps {
  reason: 'startupFailed' | 'keyLost' | 'accessDenied';
  onContinue(): void;
}

function BlockingNotice({ reason, onContinue }: BlockingNoticeProps) {
  const { t } = useTranslation('sync');
  return (
    <AuthLayout title={t(`${reason}.title`)} subtitle={t(`${reason}.cause`)}>
      <Typography>{t(`${reason}.advice`)}</Typography>
      <Button label={t(`${reason}.action`)} onPress={onContinue} />
    </AuthLayout>
  );
}

/** Renders `children` once the stored data has loaded, unless the user must first be told about its state. */
export function StartupGate({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const { startup, isKeyLost, isAccessDenied } =
    useAppSelector(selectSyncStatus);

  if (startup === 'loading') {
    return <LaunchView />;
  }
  if (startup === 'failed') {
    return (
      <BlockingNotice
        reason="startupFailed"
        onContinue={() => dispatch(retryStartup())}
      />
    );
  }
  if (isKeyLost || isAccessDenied) {
    return (
      <BlockingNotice
        reason={isKeyLost ? 'keyLost' : 'accessDenied'}
        onContinue={() => dispatch(dismissNotices())}
      />
    );
  }
  return children;
}
