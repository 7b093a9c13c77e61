import { useTranslation } from 'react-i18next';
import {
  TASK_CATEGORIES,
  TASK_CODES,
  toggleTaskCode,
} from '../../domain/taskCodes';
import type { TaskCode } from '../../types/api';
import { FieldFrame } from '../form/FieldFrame';
import { Pill, PillGroup } from '../Pill';

interface TaskCodePickerProps {
  value: readonly TaskCode[];
  onChange(value: TaskCode[]): void;
}

export function TaskCodePicker({ value, onChange }: TaskCodePickerProps) {
  const { t } = useTranslation();
  return (['ADL', 'IADL'] as const).map(category => (
    <FieldFrame key={category} label={t(`taskCategories.${category}`)}>
      <PillGroup>
        {TASK_CODES.filter(code => TASK_CATEGORIES[code] === category).map(
          code => (
            <Pill
              key={code}
              role="checkbox"
              label={t(`taskCodes.${code}`)}
              isSelected={value.includes(code)}
              onPress={() => onChange(toggleTaskCode(value, code))}
            />
          ),
        )}
      </PillGroup>
    </FieldFrame>
  ));
}
