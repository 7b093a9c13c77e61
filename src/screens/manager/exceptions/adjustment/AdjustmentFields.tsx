/** The groups of fields that the kinds of adjustment combine. */
import Timer from 'lucide-react-native/icons/timer';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../../components/form/FieldFrame';
import { FormDateTimeField } from '../../../../components/form/FormDateTimeField';
import { FormSection } from '../../../../components/form/FormSection';
import { FormSelectField } from '../../../../components/form/FormSelectField';
import { FormTextField } from '../../../../components/form/FormTextField';
import { InfoRow } from '../../../../components/InfoRow';
import { OptionRow } from '../../../../components/OptionRow';
import { TaskCodePicker } from '../../../../components/patients/TaskCodePicker';
import {
  type AdjustmentValues,
  getPeriodMinutes,
  type Period,
} from '../../../../domain/adjustmentForm';
import { toggleItem } from '../../../../domain/arrays';
import type { ExceptionCode } from '../../../../domain/exceptionActions';
import { MAX_NOTE_LENGTH } from '../../../../domain/limits';
import { useDateFormat } from '../../../../hooks/useDateFormat';

const NOTE_TYPES = ['note', 'observation', 'fall', 'incident'] as const;

interface FieldsProps {
  form: UseFormReturn<AdjustmentValues>;
}

interface PeriodFieldsProps extends FieldsProps {
  period: Period;
  isStartFixed?: boolean;
  hasEnd?: boolean;
}

export function PeriodFields({
  form,
  period,
  isStartFixed,
  hasEnd = true,
}: PeriodFieldsProps) {
  const { t } = useTranslation('exceptions');
  const { formatDateTime, formatDuration } = useDateFormat();
  const minuteCount = getPeriodMinutes(period);
  return (
    <FormSection title={t('verification.times')}>
      {isStartFixed ? (
        <InfoRow
          label={t('times.start')}
          value={formatDateTime(period.actualStart)}
        />
      ) : (
        <>
          <FormDateTimeField
            form={form}
            name="startDate"
            mode="date"
            label={t('form.startDate')}
          />
          <FormDateTimeField
            form={form}
            name="actualStart"
            mode="time"
            label={t('form.startTime')}
          />
        </>
      )}
      {hasEnd && (
        <>
          <FormDateTimeField
            form={form}
            name="endDate"
            mode="date"
            label={t('form.endDate')}
          />
          <FormDateTimeField
            form={form}
            name="actualEnd"
            mode="time"
            label={t('form.endTime')}
          />
        </>
      )}
      {minuteCount !== null && (
        <InfoRow
          icon={Timer}
          label={t('form.paidTime')}
          value={formatDuration(minuteCount)}
        />
      )}
    </FormSection>
  );
}

export function NoteFields({
  form,
  isOptional,
}: FieldsProps & { isOptional?: boolean }) {
  const { t } = useTranslation(['exceptions', 'common']);
  return (
    <FormSection title={t('form.noteSection')}>
      <FormSelectField
        form={form}
        name="noteType"
        presentation="pills"
        label={t('form.noteType')}
        options={NOTE_TYPES.map(value => ({
          value,
          label: t(`common:noteTypes.${value}`),
        }))}
      />
      <FormTextField
        form={form}
        name="noteText"
        label={t('form.noteText')}
        isOptional={isOptional}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </FormSection>
  );
}

export function PaperChartFields({ form }: FieldsProps) {
  const { t } = useTranslation('exceptions');
  const { field } = useController({
    control: form.control,
    name: 'doneTaskCodes',
  });
  return (
    <>
      <FormSection title={t('form.doneTasks')}>
        <TaskCodePicker value={field.value} onChange={field.onChange} />
      </FormSection>
      <NoteFields form={form} isOptional={form.watch('noteType') === 'note'} />
    </>
  );
}

export function ExceptionCodeFields({
  form,
  codes,
}: FieldsProps & { codes: ExceptionCode[] }) {
  const { t } = useTranslation('exceptions');
  const { field, fieldState } = useController({
    control: form.control,
    name: 'exceptionCodes',
    rules: { required: t('form.flagRequired') },
  });
  return (
    <FieldFrame
      label={t('form.flags')}
      errorMessage={fieldState.error?.message}
    >
      {codes.map(code => (
        <OptionRow
          key={code}
          role="checkbox"
          label={t(`codes.${code}`)}
          detail={t(`explanations.${code}`)}
          isSelected={field.value.includes(code)}
          onPress={() => field.onChange(toggleItem(field.value, code))}
        />
      ))}
    </FieldFrame>
  );
}
