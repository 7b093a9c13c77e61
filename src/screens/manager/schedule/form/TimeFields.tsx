import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../../../components/form/FieldRow';
import { FormDateTimeField } from '../../../../components/form/FormDateTimeField';
import { FormSection } from '../../../../components/form/FormSection';
import { Typography } from '../../../../components/Typography';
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
    return t(endsNextDay(period) ? 'form.endsNextDay' : 'form.duration', {
      duration,
    });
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
      <FieldRow>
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
        />
      </FieldRow>
      {startTime && endTime ? (
        <Typography variant="caption">{describeDuration()}</Typography>
      ) : null}
    </FormSection>
  );
}
