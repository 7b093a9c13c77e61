import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { PersonRow } from '../../../components/PersonRow';
import { StatusChip } from '../../../components/StatusChip';
import {
  useSearchWorkerProfilesInfiniteQuery,
  type WorkerProfile,
} from '../../../store/api/exportSettingsApi';
import type { ScreenProps } from '../../../types/routes';
import { useRecordFilter } from './useRecordFilter';

export function WorkerProfileListScreen({
  navigation,
}: ScreenProps<'WorkerProfileList'>) {
  const { t } = useTranslation('exportSettings');
  const { filter, header } = useRecordFilter(t('workers.search'));
  const query = useSearchWorkerProfilesInfiniteQuery(filter);

  return (
    <ListScreen title={t('workers.title')}>
      <PagedList
        query={query}
        header={header}
        emptyState={{
          icon: UserSearch,
          title: t('workers.emptyTitle'),
          message: t('workers.emptyMessage'),
        }}
        getItemKey={({ uid }) => uid}
        renderItem={profile => (
          <Card
            onPress={() =>
              navigation.navigate('WorkerProfile', { uid: profile.uid })
            }
          >
            <WorkerRow profile={profile} />
          </Card>
        )}
      />
    </ListScreen>
  );
}

function WorkerRow({ profile }: { profile: WorkerProfile }) {
  const { t } = useTranslation(['exportSettings', 'organisation']);
  const { stateId, payrollNumber } = profile;
  const hasLegalName = profile.legalFirstName && profile.legalLastName;
  const details = [
    profile.status === 'deactivated' && t('organisation:status.deactivated'),
    !hasLegalName && t('workers.noLegalName'),
    stateId ? t('workers.stateId', { stateId }) : t('workers.noStateId'),
    payrollNumber
      ? t('workers.payrollNumber', { payrollNumber })
      : t('workers.noPayrollNumber'),
  ];
  return (
    <PersonRow
      name={profile.displayName}
      detail={details.filter(Boolean).join('\n')}
      chip={
        !(hasLegalName && stateId && payrollNumber) && (
          <StatusChip tone="warning" label={t('incomplete')} />
        )
      }
    />
  );
}
