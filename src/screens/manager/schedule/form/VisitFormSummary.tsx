import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../../../components/Card';
import { InfoRow } from '../../../../components/InfoRow';
import { PersonRow } from '../../../../components/PersonRow';
import {
  getFirstPeriod,
  type VisitFormValues,
} from '../../../../domain/visitForm';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useRecurrenceFormat } from '../useRecurrenceFormat';

export function VisitFormSummary({ values }: { values: VisitFormValues }) {
  const { t } = useTranslation('schedule');
  const { formatDate, formatTimeRange, timeZone } = useDateFormat();
  const { formatRecurrence } = useRecurrenceFormat();
  const { scheduledStart, scheduledEnd } = getFirstPeriod(values, timeZone);
  return (
    <Card>
      <PersonRow
        name={values.patientName}
        detail={t('form.withCaregiver', { name: values.caregiverName })}
      />
      <Divider />
      <InfoRow
        icon={CalendarClock}
        label={t(values.isRecurring ? 'repeat.firstVisit' : 'form.timeSection')}
        value={`${formatDate(scheduledStart)}, ${formatTimeRange(scheduledStart, scheduledEnd)}`}
      />
      {values.isRecurring && (
        <InfoRow
          icon={Repeat}
          label={t('repeat.title')}
          value={formatRecurrence(values)}
        />
      )}
    </Card>
  );
}
