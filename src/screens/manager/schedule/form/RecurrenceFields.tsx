import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { FilterChips } from '../../../../components/FilterChips';
import { FieldFrame } from '../../../../components/form/FieldFrame';
import { FormDateTimeField } from '../../../../components/form/FormDateTimeField';
import { FormSection } from '../../../../components/form/FormSection';
import { Pill, PillGroup } from '../../../../components/Pill';
import { toggleItem } from '../../../../domain/arrays';
import { getWeekday } from '../../../../domain/schedule';
import { useRecurrenceFormat } from '../useRecurrenceFormat';
import type { VisitFieldsProps } from './types';

/** With `isOptional`, the user chooses whether the visit repeats. */
export function RecurrenceFields({
  form,
  isOptional,
}: VisitFieldsProps & { isOptional?: boolean }) {
  const { t } = useTranslation('schedule');
  const [isRecurring, endDate] = useWatch({
    control: form.control,
    name: ['isRecurring', 'endDate'],
  });

  function setIsRecurring(value: boolean): void {
    if (value && form.getValues('weekdays').length === 0) {
      form.setValue('weekdays', [getWeekday(form.getValues('startDate'))]);
    }
    form.setValue('isRecurring', value, { shouldDirty: true });
  }

  return (
    <FormSection title={t('repeat.title')}>
      {isOptional && (
        <FilterChips
          options={[
            { value: false, label: t('repeat.once') },
            { value: true, label: t('repeat.weekly') },
          ]}
          value={isRecurring}
          onChange={setIsRecurring}
        />
      )}
      {isRecurring && (
        <>
          <WeekdayField form={form} />
          <FormDateTimeField
            form={form}
            name="endDate"
            mode="date"
            isOptional
            label={t('fields.lastDay')}
            hint={endDate ? undefined : t('repeat.noEndHint')}
          />
          {endDate ? (
            <Button
              variant="link"
              label={t('repeat.removeEnd')}
              onPress={() =>
                form.setValue('endDate', '', {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ) : null}
        </>
      )}
    </FormSection>
  );
}

function WeekdayField({ form }: VisitFieldsProps) {
  const { t } = useTranslation('schedule');
  const { weekdayOptions } = useRecurrenceFormat();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'weekdays',
    rules: { required: t('repeat.daysRequired') },
  });

  return (
    <FieldFrame
      label={t('repeat.days')}
      errorMessage={fieldState.error?.message}
    >
      <PillGroup>
        {weekdayOptions.map(({ value, label }) => (
          <Pill
            key={value}
            role="checkbox"
            label={label}
            isSelected={field.value.includes(value)}
            onPress={() =>
              field.onChange(toggleItem(field.value, value).sort())
            }
          />
        ))}
      </PillGroup>
    </FieldFrame>
  );
}
