import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { CountCard, CountGrid } from '../../../components/CountCard';
import { isTaskOverdue } from '../../../domain/agencyTasks';
import {
  type DisplayStatus,
  getDisplayStatus,
} from '../../../domain/clockRules';
import { useAppSelector } from '../../../store/hooks';
import { selectIsManager } from '../../../store/session/sessionSlice';
import { selectAgendaTasks } from '../../../store/sync/agendaSelectors';
import type { Visit } from '../../../types/api';

const REMAINING_STATUSES: DisplayStatus[] = [
  'scheduled',
  'late',
  'in_progress',
];

export function TodayCounts({
  visits,
  nowMs,
}: {
  visits: Visit[];
  nowMs: number;
}) {
  const { t } = useTranslation('charting');
  const navigation = useNavigation();
  const isManager = useAppSelector(selectIsManager);
  const overdueCount = useAppSelector(selectAgendaTasks).filter(task =>
    isTaskOverdue(task, nowMs),
  ).length;
  const remainingCount = visits.filter(visit =>
    REMAINING_STATUSES.includes(getDisplayStatus(visit, nowMs)),
  ).length;

  function openTasks(): void {
    if (isManager) {
      navigation.navigate('TaskList', { filter: 'overdue' });
    } else {
      navigation.navigate('Tabs', {
        screen: 'MyTasks',
        params: { filter: 'overdue' },
      });
    }
  }

  return (
    <CountGrid>
      <CountCard
        icon={House}
        figure={remainingCount}
        label={t('today.visitsLeft', { count: remainingCount })}
      />
      <CountCard
        icon={ListChecks}
        tone={overdueCount > 0 ? 'error' : 'neutral'}
        figure={overdueCount}
        label={t('today.overdueTasks', { count: overdueCount })}
        onPress={openTasks}
      />
    </CountGrid>
  );
}
