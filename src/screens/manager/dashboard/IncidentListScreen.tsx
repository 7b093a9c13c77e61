import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { useListIncidentsInfiniteQuery } from '../../../store/api/dashboardApi';
import { IncidentCard } from './IncidentCard';

export function IncidentListScreen() {
  const { t } = useTranslation('dashboard');
  const query = useListIncidentsInfiniteQuery();
  return (
    <ListScreen title={t('lists.incidents.title')}>
      <PagedList
        query={query}
        emptyState={{
          icon: ShieldCheck,
          title: t('lists.incidents.emptyTitle'),
          message: t('lists.incidents.emptyMessage'),
        }}
        renderItem={incident => <IncidentCard incident={incident} />}
      />
    </ListScreen>
  );
}
