import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { ListScreen } from '../../../../components/ListScreen';
import {
  isReturnedForAddedTask,
  isTaskComplete,
  listCurrentComments,
} from '../../../../domain/chartRules';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useAppSelector } from '../../../../store/hooks';
import { selectHasNoteDraft } from '../../../../store/sync/queueSelectors';
import type { ChartTabParams } from '../../../../types/routes/charting';
import type { VisitProps } from '../types';
import { ChartTabBar } from './ChartTabBar';
import { DiagnosesTab, MedicationsTab } from './ClinicalTabs';
import { NotesTab } from './NotesTab';
import { OverviewTab } from './OverviewTab';
import { TasksTab } from './TasksTab';

const Tabs = createBottomTabNavigator<ChartTabParams>();

/** An editable chart. The header names the patient on every tab, since two charts can be open at once. */
export function ChartView({ visit, patient }: VisitProps) {
  const { t } = useTranslation('charting');
  const navigation = useNavigation();
  const { formatDate, formatTime } = useDateFormat();
  const hasNoteDraft = useAppSelector(state =>
    selectHasNoteDraft(state, visit.id),
  );
  const [blockedTapCount, setBlockedTapCount] = useState(0);
  const isReturned = visit.status === 'returned';
  const incompleteCount = visit.tasks.filter(
    task => !isTaskComplete(task),
  ).length;

  function findBlocker() {
    if (incompleteCount > 0) {
      return {
        screen: 'ChartTasks',
        message: t('chart.tasksLeft', { count: incompleteCount }),
      } as const;
    }
    return hasNoteDraft
      ? ({ screen: 'ChartNotes', message: t('chart.noteUnsaved') } as const)
      : undefined;
  }

  function completeVisit(): void {
    const blocker = findBlocker();
    setBlockedTapCount(blocker ? blockedTapCount + 1 : 0);
    if (blocker) {
      navigation.navigate('VisitDetail', {
        visitId: visit.id,
        screen: blocker.screen,
      });
    } else {
      navigation.navigate('SignOff', { visitId: visit.id });
    }
  }

  const renderTabBar = (props: BottomTabBarProps) => (
    <ChartTabBar
      {...props}
      comments={listCurrentComments(visit)}
      onTabPress={() => setBlockedTapCount(0)}
    />
  );

  return (
    <ListScreen
      title={visit.patientName}
      subtitle={
        isReturned
          ? t('chart.returnedSubtitle', {
              date: formatDate(visit.scheduledStart),
            })
          : t('chart.clockedInAt', {
              time: formatTime(visit.actualStart ?? visit.scheduledStart),
            })
      }
      errorMessage={blockedTapCount > 0 ? findBlocker()?.message : undefined}
      actionBar={
        <Button
          label={t(isReturned ? 'chart.signAndResubmit' : 'chart.complete')}
          onPress={completeVisit}
        />
      }
    >
      <Tabs.Navigator
        initialRouteName={
          isReturned && !isReturnedForAddedTask(visit)
            ? 'ChartOverview'
            : 'ChartTasks'
        }
        backBehavior="none"
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        <Tabs.Screen name="ChartOverview">
          {() => <OverviewTab visit={visit} patient={patient} />}
        </Tabs.Screen>
        <Tabs.Screen name="ChartTasks">
          {() => (
            <TasksTab
              visit={visit}
              patient={patient}
              blockedTapCount={blockedTapCount}
            />
          )}
        </Tabs.Screen>
        <Tabs.Screen name="ChartDiagnoses">
          {() => <DiagnosesTab visit={visit} patient={patient} />}
        </Tabs.Screen>
        <Tabs.Screen name="ChartMedications">
          {() => <MedicationsTab visit={visit} patient={patient} />}
        </Tabs.Screen>
        <Tabs.Screen name="ChartNotes">
          {() => <NotesTab visit={visit} />}
        </Tabs.Screen>
      </Tabs.Navigator>
    </ListScreen>
  );
}
