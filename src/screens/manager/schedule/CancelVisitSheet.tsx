import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormSheet } from '../../../components/form/FormSheet';
import { Typography } from '../../../components/Typography';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import { useCancelFollowingVisitsMutation } from '../../../store/api/scheduleApi';
import { useCancelVisitMutation } from '../../../store/api/visitsApi';
import type { Visit } from '../../../types/api';
import type { SeriesScope } from '../../../types/routes/schedule';
import { CancelReasonField } from './CancelReasonField';
import { useSeriesScopeOptions } from './useSeriesScopeOptions';

interface CancelFormValues {
  scope: SeriesScope;
  reason: string;
}

export function CancelVisitSheet({
  visit,
  onClose,
}: {
  visit: Visit;
  onClose(): void;
}) {
  const { t } = useTranslation('schedule');
  const { formatDate } = useDateFormat();
  const showWriteResult = useWriteFeedback();
  const scopeOptions = useSeriesScopeOptions();
  const [cancelVisit] = useCancelVisitMutation();
  const [cancelFollowingVisits] = useCancelFollowingVisitsMutation();
  const form = useForm<CancelFormValues>({
    defaultValues: { scope: 'single', reason: '' },
  });

  async function submitCancellation({
    scope,
    reason,
  }: CancelFormValues): Promise<void> {
    const sendCancellation =
      scope === 'single' ? cancelVisit : cancelFollowingVisits;
    const result = await sendCancellation({
      visitId: visit.id,
      description: t('queue.cancel', { name: visit.patientName }),
      body: { reason, version: visit.version },
    }).unwrap();
    showWriteResult(result, t(`cancel.done.${scope}`));
  }

  return (
    <FormSheet
      isDestructive
      title={t('cancel.title')}
      subtitle={`${formatDate(visit.scheduledStart)} · ${visit.patientName}`}
      submitLabel={t(`cancel.confirm.${form.watch('scope')}`)}
      form={form}
      onSubmit={submitCancellation}
      onClose={onClose}
    >
      <Typography colour="secondaryText">{t('cancel.message')}</Typography>
      {visit.seriesId ? (
        <FormSelectField
          form={form}
          name="scope"
          presentation="pills"
          label={t('scope.title')}
          options={scopeOptions}
        />
      ) : null}
      <CancelReasonField form={form} />
    </FormSheet>
  );
}
