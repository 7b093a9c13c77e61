import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../components/FilterChips';
import type { TaskFilter } from '../../../types/routes/task';

const FILTERS: TaskFilter[] = ['open', 'overdue', 'done'];

interface TaskFilterChipsProps {
  value: TaskFilter;
  onChange(filter: TaskFilter): void;
}

export function TaskFilterChips(props: TaskFilterChipsProps) {
  const { t } = useTranslation('tasks');
  return (
    <FilterChips
      options={FILTERS.map(value => ({ value, label: t(`filters.${value}`) }))}
      {...props}
    />
  );
}
