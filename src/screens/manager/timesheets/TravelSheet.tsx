import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { InfoRow } from '../../../components/InfoRow';
import { Notice } from '../../../components/Notice';
import type { TravelGap } from '../../../domain/timesheets';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import { useConfirmTravelMutation } from '../../../store/api/timesheetsApi';
import type { Schemas } from '../../../types/api';

interface TravelSheetProps {
  caregiver: Schemas['TimesheetCaregiver'];
  gap: TravelGap;
  onClose(): void;
}

export function TravelSheet({ caregiver, gap, onClose }: TravelSheetProps) {
  const { t } = useTranslation('timesheets');
  const { formatDate, formatDuration, formatTimeRange } = useDateFormat();
  const showWriteResult = useWriteFeedback();
  const [confirmTravel] = useConfirmTravelMutation();
  const form = useForm({
    defaultValues: {
      minutes: gap.status === 'not_proposed' ? '' : String(gap.minutes),
    },
  });

  function validateMinutes(text: string): string | undefined {
    const isValid = /^\d+$/.test(text.trim()) && Number(text) <= gap.gapMinutes;
    return isValid
      ? undefined
      : t('travel.minutesError', { limit: gap.gapMinutes });
  }

  async function saveTravel({ minutes }: { minutes: string }): Promise<void> {
    const result = await confirmTravel({
      uid: caregiver.caregiverUid,
      body: { start: gap.start, end: gap.end, minutes: Number(minutes) },
      description: t('travel.description', { name: caregiver.caregiverName }),
    }).unwrap();
    showWriteResult(result, t('travel.result'));
  }

  return (
    <FormSheet
      title={t('travel.title')}
      form={form}
      submitLabel={t('travel.confirm')}
      onSubmit={saveTravel}
      onClose={onClose}
    >
      {gap.status === 'outdated' && (
        <Notice tone="warning" message={t('travel.outdatedMessage')} />
      )}
      <InfoRow
        label={t('travel.gap', { duration: formatDuration(gap.gapMinutes) })}
        value={`${formatDate(gap.start)}, ${formatTimeRange(gap.start, gap.end)}`}
      />
      <FormTextField
        form={form}
        name="minutes"
        label={t('travel.minutes')}
        hint={t('travel.minutesHint')}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        validate={validateMinutes}
      />
    </FormSheet>
  );
}
