import { useIsFocused } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { Section } from '../../../../components/Section';
import {
  isReturnedForAddedTask,
  isTaskComplete,
} from '../../../../domain/chartRules';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { markRemainingTasksDone } from '../../../../store/charting/chartThunks';
import { useAppDispatch } from '../../../../store/hooks';
import { spacing } from '../../../../theme/tokens';
import { AllergyNotice } from '../AllergyNotice';
import type { VisitProps } from '../types';
import { ChartTab } from './ChartTab';
import { TaskRow } from './TaskRow';

interface TasksTabProps extends VisitProps {
  /** Above 0, incomplete tasks are highlighted. Each increase scrolls to the first of them. */
  blockedTapCount: number;
}

export function TasksTab({ visit, patient, blockedTapCount }: TasksTabProps) {
  const { t } = useTranslation(['charting', 'common']);
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const scrollRef = useRef<ScrollView>(null);
  const originRef = useRef<View>(null);
  const firstIncompleteRowRef = useRef<View>(null);
  const [markRemainingDone] = useAsyncAction(() =>
    dispatch(markRemainingTasksDone(visit)),
  );

  // `visit` changes with each tap. This part of it does not, so the other rows are not rendered again.
  const { id, orgId, patientId, patientName, version, tasks } = visit;
  const visitReference = useMemo(
    () => ({ id, orgId, patientId, patientName, version }),
    [id, orgId, patientId, patientName, version],
  );

  useEffect(() => {
    if (blockedTapCount > 0 && isFocused && originRef.current) {
      firstIncompleteRowRef.current?.measureLayout(
        originRef.current,
        (_left, top) =>
          scrollRef.current?.scrollTo({ y: top - spacing.gutter }),
      );
    }
  }, [blockedTapCount, isFocused]);

  const firstIncompleteTask = tasks.find(task => !isTaskComplete(task));
  const categories = [...new Set(tasks.map(task => task.category))];

  return (
    <ChartTab visit={visit} section="tasks" scrollRef={scrollRef}>
      <View ref={originRef} style={styles.content}>
        {isReturnedForAddedTask(visit) && (
          <Notice message={t('chart.returnedForTask')} />
        )}
        <AllergyNotice patient={patient} />
        {tasks.length === 0 ? (
          <Notice tone="neutral" message={t('tasks.empty')} />
        ) : (
          <Button
            variant="secondary"
            icon={CheckCheck}
            label={t('tasks.markRemainingDone')}
            isDisabled={tasks.every(task => task.result !== 'pending')}
            onPress={markRemainingDone}
          />
        )}
        {categories.map(category => (
          <Section
            key={category}
            title={t(`common:taskCategories.${category}`)}
          >
            {tasks
              .filter(task => task.category === category)
              .map(task => (
                <View
                  key={task.code}
                  ref={
                    task === firstIncompleteTask ? firstIncompleteRowRef : null
                  }
                  collapsable={false}
                >
                  <TaskRow
                    visit={visitReference}
                    code={task.code}
                    result={task.result}
                    note={task.note}
                    isHighlighted={blockedTapCount > 0 && !isTaskComplete(task)}
                  />
                </View>
              ))}
          </Section>
        ))}
      </View>
    </ChartTab>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
