import { useTranslation } from 'react-i18next';
import { getScheduledMinutes } from '../../../../domain/schedule';
import {
  buildRecurrence,
  getFirstPeriod,
  hasPeriodChange,
  listPeriodWarnings,
  type VisitFormValues,
} from '../../../../domain/visitForm';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useServices } from '../../../../services/ServicesContext';
import { useSearchOverlappingVisitsMutation } from '../../../../store/api/scheduleApi';
import type { Visit } from '../../../../types/api';

const BOOKING_FIELDS = [
  'patientId',
  'caregiverUid',
  'weekdays',
  'endDate',
] satisfies (keyof VisitFormValues)[];

/**
 * Returns a function that warns if `changes` cause an overlap, a past time or an unusual duration, and
 * resolves to whether to save. `editedVisit` is absent for a new visit.
 */
export function useScheduleConfirmation(editedVisit?: Visit) {
  const { t } = useTranslation(['schedule', 'common']);
  const { dialogs } = useServices();
  const { formatDate, formatDuration, formatTimeRange, timeZone } =
    useDateFormat();
  const nowMs = useCurrentTime();
  const [searchOverlappingVisits] = useSearchOverlappingVisitsMutation();

  function describePeriod(values: VisitFormValues): string[] {
    const period = getFirstPeriod(values, timeZone);
    const duration = formatDuration(getScheduledMinutes(period));
    return listPeriodWarnings(period, nowMs)
      .filter(
        warning => warning === 'long' || editedVisit?.status !== 'in_progress',
      )
      .map(warning => t(`warnings.${warning}`, { duration }));
  }

  async function describeOverlaps(values: VisitFormValues): Promise<string[]> {
    const { data } = await searchOverlappingVisits({
      ...buildRecurrence(values),
      caregiverUid: values.caregiverUid,
      patientId: values.patientId,
      excludedVisitId: editedVisit?.id,
      excludedSeriesId: values.isRecurring ? editedVisit?.seriesId : null,
    });
    if (!data) {
      return [t('warnings.overlapsUnknown')];
    }
    const messages = data.items.map(visit =>
      t(
        visit.caregiverUid === values.caregiverUid
          ? 'warnings.caregiverOverlap'
          : 'warnings.patientOverlap',
        {
          caregiver: visit.caregiverName,
          patient: visit.patientName,
          date: formatDate(visit.scheduledStart),
          time: formatTimeRange(visit.scheduledStart, visit.scheduledEnd),
        },
      ),
    );
    return data.nextCursor
      ? [...messages, t('warnings.moreOverlaps')]
      : messages;
  }

  return async function confirmSchedule(
    values: VisitFormValues,
    changes: Partial<VisitFormValues>,
  ): Promise<boolean> {
    const messages = hasPeriodChange(changes) ? describePeriod(values) : [];
    if (
      hasPeriodChange(changes) ||
      BOOKING_FIELDS.some(name => name in changes)
    ) {
      messages.push(...(await describeOverlaps(values)));
    }
    return (
      messages.length === 0 ||
      dialogs.requestConfirmation({
        title: t('warnings.title'),
        message: messages.join('\n\n'),
        confirmLabel: t('warnings.confirm'),
        cancelLabel: t('common:discard.cancel'),
      })
    );
  };
}
