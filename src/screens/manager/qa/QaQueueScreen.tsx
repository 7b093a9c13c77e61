import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExceptionChips } from '../../../components/evv/ExceptionChips';
import { FilterChips } from '../../../components/FilterChips';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { PersonCard } from '../../../components/PersonCard';
import { StatusChip } from '../../../components/StatusChip';
import { VisitCard } from '../../../components/VisitCard';
import { listOpenExceptions } from '../../../domain/exceptionActions';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useServiceName } from '../../../hooks/useServiceName';
import {
  type QaQueueItem,
  useListQaQueueInfiniteQuery,
} from '../../../store/api/qaApi';
import { useListVisitsInfiniteQuery } from '../../../store/api/visitsApi';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/session/sessionSlice';
import type { ScreenProps } from '../../../types/routes';

const STATUS_FILTERS = ['submitted', 'returned'] as const;

export function QaQueueScreen({ navigation }: ScreenProps<'QaQueue'>) {
  const { t } = useTranslation(['qa', 'common']);
  const [status, setStatus] =
    useState<(typeof STATUS_FILTERS)[number]>('submitted');
  const ChartList =
    status === 'submitted' ? SubmittedChartList : ReturnedChartList;
  return (
    <ListScreen title={t('common:menu.QaQueue')} subtitle={t('queue.subtitle')}>
      <ChartList
        header={
          <FilterChips
            options={STATUS_FILTERS.map(value => ({
              value,
              label: t(`queue.${value}.label`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        onOpen={visitId => navigation.navigate('QaReview', { visitId })}
      />
    </ListScreen>
  );
}

interface ChartListProps {
  header: ReactNode;
  onOpen(visitId: string): void;
}

function SubmittedChartList({ header, onOpen }: ChartListProps) {
  const { t } = useTranslation('qa');
  const query = useListQaQueueInfiniteQuery();
  return (
    <PagedList
      query={query}
      header={header}
      emptyState={{
        icon: ClipboardCheck,
        tone: 'success',
        title: t('queue.submitted.emptyTitle'),
        message: t('queue.submitted.emptyMessage'),
      }}
      renderItem={item => (
        <QaQueueCard item={item} onPress={() => onOpen(item.id)} />
      )}
    />
  );
}

function ReturnedChartList({ header, onOpen }: ChartListProps) {
  const { t } = useTranslation('qa');
  const query = useListVisitsInfiniteQuery({ status: ['returned'] });
  return (
    <PagedList
      query={query}
      header={header}
      emptyState={{
        icon: ClipboardCheck,
        tone: 'success',
        title: t('queue.returned.emptyTitle'),
        message: t('queue.returned.emptyMessage'),
      }}
      renderItem={visit => (
        <VisitCard visit={visit} showsDate onPress={() => onOpen(visit.id)} />
      )}
    />
  );
}

function QaQueueCard({
  item,
  onPress,
}: {
  item: QaQueueItem;
  onPress(): void;
}) {
  const { t } = useTranslation(['qa', 'common']);
  const getServiceName = useServiceName();
  const { formatDateTime } = useDateFormat();
  const isOwnChart = useAppSelector(selectUser)?.uid === item.caregiverUid;
  const openExceptions = listOpenExceptions(item);
  return (
    <PersonCard
      name={item.patientName}
      detail={`${item.caregiverName} · ${getServiceName(item.serviceTypeName)}`}
      flags={[
        ...item.urgentNoteTypes.map(type => (
          <StatusChip
            key={type}
            tone="error"
            icon={TriangleAlert}
            label={t(`common:noteTypes.${type}`)}
          />
        )),
        item.isIncomplete && (
          <StatusChip
            key="incomplete"
            tone="error"
            label={t('flags.incomplete')}
          />
        ),
        item.submissionCount > 1 && (
          <StatusChip
            key="resubmitted"
            tone="info"
            label={t('flags.resubmitted')}
          />
        ),
        item.isManuallyEdited && (
          <StatusChip key="edited" label={t('flags.edited')} />
        ),
        isOwnChart && <StatusChip key="own" label={t('flags.ownChart')} />,
        openExceptions.length > 0 && (
          <ExceptionChips key="exceptions" exceptions={openExceptions} />
        ),
      ]}
      time={t('queue.submittedAt', {
        time: formatDateTime(item.submittedAt ?? item.scheduledEnd),
      })}

      onPress={onPress}
    />
  );
}
