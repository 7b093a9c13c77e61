import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import ListTodo from 'lucide-react-native/icons/list-todo';
import { useTranslation } from 'react-i18next';
import { CountCard, CountGrid } from '../../../components/CountCard';
import type { Dashboard } from '../../../store/api/dashboardApi';

export function DashboardCounts({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  return (
    <CountGrid>
      <CountCard
        icon={Inbox}
        label={t('counts.newReferrals')}
        figure={dashboard.newReferralCount}
        tone={dashboard.newReferralCount ? 'success' : 'neutral'}
        onPress={() => navigation.navigate('ReferralList')}
      />
      <CountCard
        icon={ClipboardCheck}
        label={t('counts.qaQueue')}
        figure={dashboard.qaQueueCount}
        tone={dashboard.qaQueueCount ? 'info' : 'neutral'}
        onPress={() => navigation.navigate('QaQueue')}
      />
      <CountCard
        icon={ListTodo}
        label={t('counts.overdueTasks')}
        figure={dashboard.overdueTaskCount}
        tone={dashboard.overdueTaskCount ? 'error' : 'neutral'}
        onPress={() => navigation.navigate('TaskList', { filter: 'overdue' })}
      />
      <CountCard
        icon={Flag}
        label={t('counts.openExceptions')}
        figure={dashboard.openExceptionCount}
        tone={dashboard.openExceptionCount ? 'warning' : 'neutral'}
        onPress={() => navigation.navigate('ExceptionList')}
      />
    </CountGrid>
  );
}
