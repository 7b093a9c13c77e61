import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { FULL_DAY_FORMAT } from '../../../components/schedule/WeekStrip';
import { MAX_TIME_REPORT_LENGTH } from '../../../domain/limits';
import {
  findNearestDate,
  type TimesheetVisit,
} from '../../../domain/timesheets';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useServiceName } from '../../../hooks/useServiceName';
import { useAppDispatch } from '../../../store/hooks';
import { enqueueTimeReport } from '../../../store/sync/timeReports';
import { showToast } from '../../../store/toastSlice';

const NO_VISIT = 'none';

interface TimeReportSheetProps {
  orgId: string;
  dates: string[];
  visits: TimesheetVisit[];
  onClose(): void;
}

interface TimeReportValues {
  visitId: string;
  workDate: string;
  text: string;
}

export function TimeReportSheet({
  orgId,
  dates,
  visits,
  onClose,
}: TimeReportSheetProps) {
  const { t } = useTranslation('timesheets');
  const getServiceName = useServiceName();
  const dispatch = useAppDispatch();
  const { formatCalendarDate, formatDateTime, timeZone } = useDateFormat();
  const form = useForm<TimeReportValues>({
    defaultValues: {
      visitId: visits.length > 0 ? '' : NO_VISIT,
      workDate: '',
      text: '',
    },
  });
  const selectedVisitId = useWatch({ control: form.control, name: 'visitId' });
  const visitOptions = visits.map(visit => ({
    value: visit.id,
    label: `${formatDateTime(visit.actualStart)} · ${visit.patientName ?? getServiceName(visit.serviceTypeName)}`,
  }));

  async function saveReport({
    visitId,
    workDate,
    text,
  }: TimeReportValues): Promise<void> {
    const visit = visits.find(({ id }) => id === visitId);
    const visitDate =
      visit && findNearestDate(dates, visit.actualStart, timeZone);
    await dispatch(
      enqueueTimeReport(orgId, {
        visitId: visit?.id,
        workDate: visitDate ?? workDate,
        text: text.trim(),
      }),
    );
    dispatch(showToast({ text: t('report.result') }));
  }

  return (
    <FormSheet
      title={t('report.title')}
      form={form}
      submitLabel={t('report.submit')}
      onSubmit={saveReport}
      onClose={onClose}
    >
      {visits.length > 0 && (
        <FormSelectField
          form={form}
          name="visitId"
          label={t('report.visit')}
          placeholder={t('report.chooseVisit')}
          options={[
            ...visitOptions,
            { value: NO_VISIT, label: t('report.noVisit') },
          ]}
        />
      )}
      {selectedVisitId === NO_VISIT && (
        <FormSelectField
          form={form}
          name="workDate"
          label={t('report.date')}
          placeholder={t('report.chooseDate')}
          options={dates.map(value => ({
            value,
            label: formatCalendarDate(value, FULL_DAY_FORMAT),
          }))}
        />
      )}
      <FormTextField
        form={form}
        name="text"
        label={t('report.text')}
        hint={t('report.textHint')}
        maxLength={MAX_TIME_REPORT_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
