import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ExceptionChips } from '../../../components/evv/ExceptionChips';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { PersonCard } from '../../../components/PersonCard';
import { StatusChip } from '../../../components/StatusChip';
import { useDateFormat } from '../../../hooks/useDateFormat';
import {
  type QaQueueItem,
  useListQaQueueInfiniteQuery,
} from '../../../store/api/qaApi';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/session/sessionSlice';
import type { ScreenProps } from '../../../types/routes';

export function QaQueueScreen({ navigation }: ScreenProps<'QaQueue'>) {
  const { t } = useTranslation(['qa', 'common']);
  const query = useListQaQueueInfiniteQuery();
  return (
    <ListScreen title={t('common:menu.QaQueue')} subtitle={t('queue.subtitle')}>
      <PagedList
        query={query}
        emptyState={{
          icon: ClipboardCheck,
          tone: 'success',
          title: t('queue.emptyTitle'),
          message: t('queue.emptyMessage'),
        }}
        renderItem={item => (
          <QaQueueCard
            item={item}
            onPress={() =>
              navigation.navigate('QaReview', { visitId: item.id })
            }
          />
        )}
      />
    </ListScreen>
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
  const { formatDateTime } = useDateFormat();
  const isOwnChart = useAppSelector(selectUser)?.uid === item.caregiverUid;
  const openExceptions = item.evvExceptions.filter(
    ({ isAcknowledged }) => !isAcknowledged,
  );
  return (
    <PersonCard
      name={item.patientName}
      detail={`${item.caregiverName} · ${item.serviceTypeName}`}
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
      actionLabel={t('queue.open')}
      onPress={onPress}
    />
  );
}
