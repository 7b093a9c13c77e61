import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { CountCard, CountGrid } from '../../../components/CountCard';
import { ListRow } from '../../../components/ListRow';
import { QueryStatus } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Typography } from '../../../components/Typography';
import {
  type Membership,
  useGetMembershipQuery,
} from '../../../store/api/staffApi';
import type { Schemas } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';
import { LastSyncRow } from './LastSyncRow';
import { getMembershipName } from './MembershipRow';
import { OpenChartSection } from './OpenChartSection';
import { useMembershipChange } from './useMembershipChange';

/** Shows what the member would leave unfinished before the admin confirms. */
export function DeactivateStaffScreen({
  route,
}: ScreenProps<'DeactivateStaff'>) {
  const { t } = useTranslation('organisation');
  const query = useGetMembershipQuery(route.params.membershipId);
  const membership = query.currentData;

  return (
    <Screen
      title={t('deactivation.title')}
      subtitle={membership && getMembershipName(membership)}
      onRefresh={query.refetch}
      actionBar={membership && <DeactivateButton membership={membership} />}
    >
      <QueryStatus query={query} />
      {membership?.uid && membership.workload ? (
        <WorkloadSummary
          uid={membership.uid}
          name={getMembershipName(membership)}
          workload={membership.workload}
        />
      ) : null}
    </Screen>
  );
}

function DeactivateButton({ membership }: { membership: Membership }) {
  const { t } = useTranslation('organisation');
  const navigation = useNavigation();
  const [deactivateMember, isDeactivating] = useMembershipChange(
    membership,
    'deactivate',
    navigation.goBack,
  );
  return (
    <Button
      variant="destructive"
      icon={UserX}
      label={t('deactivation.submit')}
      isLoading={isDeactivating}
      onPress={() => deactivateMember({ status: 'deactivated' })}
    />
  );
}

interface WorkloadSummaryProps {
  uid: string;
  name: string;
  workload: Schemas['WorkloadResponse'];
}

function WorkloadSummary({ uid, name, workload }: WorkloadSummaryProps) {
  const { t } = useTranslation('organisation');
  const navigation = useNavigation();
  const { openChartCount, upcomingVisitCount, openTaskCount } = workload;

  return (
    <>
      <Card>
        <LastSyncRow lastSyncAt={workload.lastSyncAt} />
        <Divider />
        <Typography variant="caption">
          {t('deactivation.unsentWork')}
        </Typography>
      </Card>
      <CountGrid>
        <CountCard
          icon={ClipboardList}
          tone={openChartCount > 0 ? 'warning' : 'success'}
          figure={openChartCount}
          label={t('deactivation.openCharts')}
        />
        <CountCard
          icon={CalendarClock}
          tone={upcomingVisitCount > 0 ? 'warning' : 'success'}
          figure={upcomingVisitCount}
          label={t('deactivation.upcomingVisits')}
        />
      </CountGrid>
      {upcomingVisitCount > 0 && (
        <Button
          label={t('deactivation.reassign', { count: upcomingVisitCount })}
          onPress={() =>
            navigation.navigate('BulkVisitChange', {
              caregiverUid: uid,
              name,
              isOpenEnded: true,
            })
          }
        />
      )}
      {openTaskCount > 0 && (
        <Card>
          <ListRow
            icon={ListChecks}
            tone="warning"
            title={t('deactivation.openTasks', { count: openTaskCount })}
            onPress={() => navigation.navigate('TaskList')}
          />
        </Card>
      )}
      <OpenChartSection
        title={t('deactivation.chartsToFinish')}
        workload={workload}
      />
    </>
  );
}
