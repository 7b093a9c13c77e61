import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ConflictCards } from '../../../components/sync/ConflictCards';
import { SyncCardHeader } from '../../../components/sync/SyncCardHeader';
import { useSyncSummary } from '../../../components/sync/useSyncSummary';
import { Typography } from '../../../components/Typography';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectPendingCount,
  selectUnsentGroups,
} from '../../../store/sync/queueSelectors';
import {
  selectAgendaFetchedAtMs,
  selectSyncStatus,
} from '../../../store/sync/syncSlice';
import { synchroniseNow } from '../../../store/sync/syncThunks';
import { hasFailedEntry, UnsentGroupCard } from './UnsentGroupCard';

export function SyncStatusScreen() {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const { formatDateTime } = useDateFormat();
  const { getErrorMessage } = useErrorMessage();
  const { icon, tone, title } = useSyncSummary();
  const { agendaFailure, unreadableOperationCount } =
    useAppSelector(selectSyncStatus);
  const fetchedAtMs = useAppSelector(selectAgendaFetchedAtMs);
  const pendingCount = useAppSelector(selectPendingCount);
  const groups = Object.entries(useAppSelector(selectUnsentGroups)).sort(
    ([, left], [, right]) =>
      Number(hasFailedEntry(right)) - Number(hasFailedEntry(left)),
  );
  const [startSync, isSyncing] = useAsyncAction(() =>
    dispatch(synchroniseNow()),
  );

  return (
    <Screen
      title={t('status.title')}
      onRefresh={startSync}
      actionBar={
        <Button
          icon={RefreshCw}
          label={t('status.syncNow')}
          isLoading={isSyncing}
          onPress={startSync}
        />
      }
    >
      <Card>
        <SyncCardHeader
          icon={icon}
          tone={tone}
          title={title}
          detail={
            fetchedAtMs === null
              ? undefined
              : t('status.lastSync', { time: formatDateTime(fetchedAtMs) })
          }
        />
        {pendingCount > 0 && (
          <Typography>{t('status.pendingAdvice')}</Typography>
        )}
        {agendaFailure && (
          <Typography variant="caption">
            {getErrorMessage(agendaFailure)}
          </Typography>
        )}
      </Card>
      {unreadableOperationCount > 0 && (
        <Notice
          tone="warning"
          title={t('status.unreadable', { count: unreadableOperationCount })}
          message={t('status.unreadableAdvice')}
        />
      )}
      <ConflictCards />
      {groups.map(([groupKey, entries]) => (
        <UnsentGroupCard key={groupKey} groupKey={groupKey} entries={entries} />
      ))}
    </Screen>
  );
}
