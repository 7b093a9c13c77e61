import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { Screen } from '../../../../components/Screen';
import { isVisitUnstarted } from '../../../../domain/chartRules';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useInvalidFieldMessage } from '../../../../hooks/useInvalidFieldMessage';
import type { VisitSeries } from '../../../../store/api/scheduleApi';
import type { Visit } from '../../../../types/api';
import { CaregiverField } from './CaregiverFields';
import { PatientFields } from './PatientFields';
import { RecurrenceFields } from './RecurrenceFields';
import { TaskFields } from './TaskFields';
import { TimeFields } from './TimeFields';
import { usePatientDefaults } from './usePatientDefaults';
import { useVisitEditor } from './useVisitEditor';

interface EditVisitFormProps {
  visit: Visit;
  /** Set to edit this and the following visits. */
  series?: VisitSeries;
}

export function EditVisitForm({ visit, series }: EditVisitFormProps) {
  const { t } = useTranslation(['schedule', 'common']);
  const { formatDate } = useDateFormat();
  const { form, submitForm, isSubmitting, errorMessage } = useVisitEditor(
    visit,
    series,
  );
  usePatientDefaults(form, visit);
  const invalidFieldMessage = useInvalidFieldMessage(form);

  return (
    <Screen
      title={t(series ? 'form.editSeriesTitle' : 'form.editTitle')}
      subtitle={visit.patientName}
      errorMessage={errorMessage ?? invalidFieldMessage}
      actionBar={
        <Button
          label={t('common:actions.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {series && (
        <Notice
          message={t('form.seriesNotice', {
            date: formatDate(visit.scheduledStart),
          })}
        />
      )}
      {visit.status === 'in_progress' && (
        <Notice message={t('form.inProgressNotice')} />
      )}
      <TimeFields form={form} isDateFixed={Boolean(series)} />
      {series && <RecurrenceFields form={form} />}
      <PatientFields
        form={form}
        visit={visit}
        isPatientFixed={Boolean(series) || !isVisitUnstarted(visit)}
      >
        {isVisitUnstarted(visit) && (
          <CaregiverField form={form} visitId={visit.id} />
        )}
      </PatientFields>
      <TaskFields form={form} />
    </Screen>
  );
}
