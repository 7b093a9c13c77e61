import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { useListDashboardVisitsInfiniteQuery } from '../../../store/api/dashboardApi';
import type { ScreenProps } from '../../../types/routes';
import { InProgressVisitCard } from './InProgressVisitCard';
import { LateVisitCard } from './LateVisitCard';
import { usePollingOptions } from './usePollingOptions';

export function DashboardVisitListScreen({
  route,
}: ScreenProps<'DashboardVisitList'>) {
  const { visitState } = route.params;
  const { t } = useTranslation('dashboard');
  const query = useListDashboardVisitsInfiniteQuery(
    visitState,
    usePollingOptions(),
  );
  const ItemCard = visitState === 'late' ? LateVisitCard : InProgressVisitCard;
  return (
    <ListScreen title={t(`lists.${visitState}.title`)}>
      <PagedList
        query={query}
        emptyState={{
          icon: Clock,
          title: t(`lists.${visitState}.emptyTitle`),
          message: t(`lists.${visitState}.emptyMessage`),
        }}
        renderItem={visit => <ItemCard visit={visit} />}
      />
    </ListScreen>
  );
}
