import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AlertIcon } from '../../../components/alerts/AlertIcon';
import { Card } from '../../../components/Card';
import { StatusChip } from '../../../components/StatusChip';
import { Typography } from '../../../components/Typography';
import { MINUTE_MS } from '../../../domain/time';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { Notification } from '../../../store/api/notificationsApi';
import { spacing } from '../../../theme/tokens';

interface AlertCardProps {
  notification: Notification;
  nowMs: number;
  onPress(): void;
}

export function AlertCard({ notification, nowMs, onPress }: AlertCardProps) {
  const { t } = useTranslation('alerts');
  const { formatDateTime, formatDuration } = useDateFormat();
  const { type, visit, createdAt, readAt } = notification;

  function formatAge(): string {
    const ageMinutes = (nowMs - Date.parse(createdAt)) / MINUTE_MS;
    if (ageMinutes < 1) {
      return t('justNow');
    }
    return ageMinutes < 60
      ? t('timeAgo', { duration: formatDuration(ageMinutes) })
      : t('receivedAt', { time: formatDateTime(createdAt) });
  }

  return (
    <Card onPress={onPress} style={styles.card}>
      <AlertIcon type={type} />
      <View style={styles.text}>
        <Typography variant={readAt ? 'body' : 'heading'}>
          {t(`types.${type}.title`)}
        </Typography>
        <Typography variant="caption" colour="text">
          {visit && type !== 'schedule_changed'
            ? t('visitTime', { time: formatDateTime(visit.scheduledStart) })
            : t(`types.${type}.message`)}
        </Typography>
        {visit?.caregiverName && !visit.isOwnVisit ? (
          <Typography variant="caption" colour="text">
            {visit.caregiverName}
          </Typography>
        ) : null}
        <View style={styles.footer}>
          <Typography variant="caption">{formatAge()}</Typography>
          {!readAt && <StatusChip tone="info" label={t('unread')} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  text: { flex: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
