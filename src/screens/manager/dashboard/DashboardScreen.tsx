import { HomeHeader } from '../../../components/HomeHeader';
import { QueryView } from '../../../components/QueryView';
import { ScreenFrame } from '../../../components/ScreenFrame';
import { ScrollContent } from '../../../components/ScrollContent';
import {
  useGetDashboardQuery,
  useGetVerificationRateQuery,
} from '../../../store/api/dashboardApi';
import { useAppDispatch } from '../../../store/hooks';
import { synchroniseNow } from '../../../store/sync/syncThunks';
import { DashboardCounts } from './DashboardCounts';
import { DashboardLists } from './DashboardLists';
import { OwnVisitsCard } from './OwnVisitsCard';
import { SetupCard } from './SetupCard';
import { usePollingOptions } from './usePollingOptions';
import { VerificationRateCard } from './VerificationRateCard';

export function DashboardScreen() {
  const dispatch = useAppDispatch();
  const dashboardQuery = useGetDashboardQuery(undefined, usePollingOptions());
  const rateQuery = useGetVerificationRateQuery();

  function refreshDashboard() {
    return Promise.all([
      dashboardQuery.refetch(),
      rateQuery.refetch(),
      dispatch(synchroniseNow()),
    ]);
  }

  return (
    <ScreenFrame header={<HomeHeader />}>
      <ScrollContent onRefresh={refreshDashboard}>
        <OwnVisitsCard />
        <QueryView query={dashboardQuery}>
          {dashboard => (
            <>
              <SetupCard dashboard={dashboard} />
              <DashboardCounts dashboard={dashboard} />
              <DashboardLists dashboard={dashboard} />
              {rateQuery.currentData && (
                <VerificationRateCard {...rateQuery.currentData} />
              )}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </ScreenFrame>
  );
}
