import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { PersonCard } from '../../../components/PersonCard';
import { QueryStatus } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import { VisitStatusChip } from '../../../components/VisitStatusChip';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useServiceName } from '../../../hooks/useServiceName';
import {
  useListVisitsInfiniteQuery,
  type VisitFilter,
} from '../../../store/api/visitsApi';
import { useAppSelector } from '../../../store/hooks';
import { selectIsManager } from '../../../store/session/sessionSlice';
import type { Patient, VisitSummary } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';

const PREVIEW_VISIT_COUNT = 3;
const PAST_VISIT_FILTER: VisitFilter = {
  status: ['submitted', 'returned', 'approved', 'missed'],
  order: 'newest_first',
};

function PastVisitCard({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation('patients');
  const getServiceName = useServiceName();
  const navigation = useNavigation();
  const isManager = useAppSelector(selectIsManager);
  const { formatFullDateTime } = useDateFormat();
  return (
    <PersonCard
      name={visit.caregiverName}
      detail={getServiceName(visit.serviceTypeName)}
      chip={<VisitStatusChip visit={visit} />}
      time={formatFullDateTime(visit.scheduledStart)}
      actionLabel={t('visits.open')}
      onPress={() =>
        navigation.navigate(isManager ? 'VisitOverview' : 'VisitDetail', {
          visitId: visit.id,
        })
      }
    />
  );
}

export function PastVisitsSection({ patient }: { patient: Patient }) {
  const { t } = useTranslation(['patients', 'common']);
  const navigation = useNavigation();
  const query = useListVisitsInfiniteQuery({
    ...PAST_VISIT_FILTER,
    patientId: patient.id,
    limit: PREVIEW_VISIT_COUNT,
  });
  const visits = query.currentData?.pages[0]?.items;
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () =>
      navigation.navigate('PastVisits', {
        patientId: patient.id,
        name: patient.name,
      }),
  };
  return (
    <Section
      title={t('visits.title')}
      action={query.hasNextPage ? seeAllAction : undefined}
    >
      <QueryStatus query={query} />
      {visits?.length === 0 && (
        <Card>
          <Typography colour="secondaryText">
            {t('visits.emptyMessage')}
          </Typography>
        </Card>
      )}
      {visits?.map(visit => (
        <PastVisitCard key={visit.id} visit={visit} />
      ))}
    </Section>
  );
}

export function PastVisitsScreen({ route }: ScreenProps<'PastVisits'>) {
  const { t } = useTranslation('patients');
  const query = useListVisitsInfiniteQuery({
    ...PAST_VISIT_FILTER,
    patientId: route.params.patientId,
  });
  return (
    <ListScreen title={t('visits.title')} subtitle={route.params.name}>
      <PagedList
        query={query}
        emptyState={{
          icon: CalendarCheck,
          title: t('visits.emptyTitle'),
          message: t('visits.emptyMessage'),
        }}
        renderItem={visit => <PastVisitCard visit={visit} />}
      />
    </ListScreen>
  );
}
