import { useTranslation } from 'react-i18next';
import { TASK_RESULT_STYLES } from '../../../../components/chart/taskResultStyles';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import type { TaskItem } from '../../../../types/api';

const RECORDED_RESULTS = ['done', 'refused', 'not_done'] as const;

export type RecordedResult = (typeof RECORDED_RESULTS)[number];

interface TaskResultSelectorProps {
  taskName: string;
  value: TaskItem['result'];
  onSelect(result: RecordedResult): void;
}

export function TaskResultSelector({
  taskName,
  value,
  onSelect,
}: TaskResultSelectorProps) {
  const { t } = useTranslation();
  const segments = RECORDED_RESULTS.map(result => {
    const label = t(`taskResults.${result}`);
    return {
      ...TASK_RESULT_STYLES[result],
      value: result,
      label,
      accessibilityLabel: `${taskName}: ${label}`,
    };
  });
  return (
    <SegmentedControl
      label={taskName}
      segments={segments}
      value={value === 'pending' ? undefined : value}
      onSelect={onSelect}
    />
  );
}
