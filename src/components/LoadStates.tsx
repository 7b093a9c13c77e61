import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { convertToFailure, isConnectionFailure } from '../api/errors';
import { useDateFormat } from '../hooks/useDateFormat';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { colours, spacing } from '../theme/tokens';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={colours.primary}
      style={styles.indicator}
    />
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}) {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessage();
  const isOffline = isConnectionFailure(convertToFailure(error));
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      tone={isOffline ? 'warning' : 'error'}
      title={t(isOffline ? 'offlineTitle' : 'loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

export function StaleDataNotice({
  loadedAtMs,
  onRetry,
}: {
  loadedAtMs: number;
  onRetry(): void;
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  return (
    <Notice
      tone="neutral"
      icon={CloudOff}
      message={t('staleData', { time: formatDateTime(loadedAtMs) })}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { padding: spacing.xl },
});
