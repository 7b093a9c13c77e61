import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateTimeField } from '../../../../components/form/FormDateTimeField';
import { FormSection } from '../../../../components/form/FormSection';
import {
  computeVisitPeriod,
  endsNextDay,
  getScheduledMinutes,
} from '../../../../domain/schedule';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import type { VisitFieldsProps } from './types';

export function TimeFields({
  form,
  isDateFixed,
}: VisitFieldsProps & { isDateFixed?: boolean }) {
  const { t } = useTranslation('schedule');
  const { formatDuration, timeZone } = useDateFormat();
  const [startDate, startTime, endTime] = useWatch({
    control: form.control,
    name: ['startDate', 'startTime', 'endTime'],
  });

  function describeDuration(): string {
    const period = { startDate, startTime, endTime };
    const duration = formatDuration(
      getScheduledMinutes(computeVisitPeriod(period, timeZone)),
    );
    return endsNextDay(period) ? t('form.endsNextDay', { duration }) : duration;
  }

  return (
    <FormSection title={t('form.timeSection')}>
      {!isDateFixed && (
        <FormDateTimeField
          form={form}
          name="startDate"
          mode="date"
          label={t('fields.date')}
        />
      )}
      <FormDateTimeField
        form={form}
        name="startTime"
        mode="time"
        label={t('fields.startTime')}
      />
      <FormDateTimeField
        form={form}
        name="endTime"
        mode="time"
        label={t('fields.endTime')}
        hint={startTime && endTime ? describeDuration() : undefined}
      />
    </FormSection>
  );
}
