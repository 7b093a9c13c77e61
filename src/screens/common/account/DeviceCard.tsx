import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/Icon';
import { StatusChip } from '../../../components/StatusChip';
import { Typography } from '../../../components/Typography';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useServices } from '../../../services/ServicesContext';
import {
  type AuthSession,
  useRevokeAuthSessionMutation,
} from '../../../store/api/authSessionsApi';
import { useAppDispatch } from '../../../store/hooks';
import { showToast } from '../../../store/toastSlice';
import { spacing } from '../../../theme/tokens';

export function DeviceCard({ session }: { session: AuthSession }) {
  const { t } = useTranslation(['account', 'common']);
  const { formatDateTime } = useDateFormat();
  const { dialogs } = useServices();
  const dispatch = useAppDispatch();
  const [revokeAuthSession] = useRevokeAuthSessionMutation();
  const device = session.device || t('devices.unnamed');

  const [signOutDevice, isSigningOut] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('devices.revokeTitle', { device }),
      message: t('devices.revokeMessage'),
      confirmLabel: t('signOut.action'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeAuthSession(session.id).unwrap();
      dispatch(showToast({ text: t('devices.revoked') }));
    }
  });

  return (
    <Card>
      <View style={styles.row}>
        <IconBadge source={Smartphone} />
        <View style={styles.text}>
          <Typography variant="heading">{device}</Typography>
          <Typography variant="caption">
            {t('devices.signedInAt', {
              time: formatDateTime(session.createdAt),
            })}
          </Typography>
          {session.isCurrent ? (
            <StatusChip tone="success" label={t('devices.current')} />
          ) : (
            <Typography variant="caption">
              {t('devices.lastActiveAt', {
                time: formatDateTime(session.refreshedAt),
              })}
            </Typography>
          )}
        </View>
      </View>
      {!session.isCurrent && (
        <Button
          variant="destructive"
          label={t('signOut.action')}
          accessibilityLabel={t('devices.revokeLabel', { device })}
          onPress={signOutDevice}
          isLoading={isSigningOut}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
