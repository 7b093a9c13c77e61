import { type ReactNode, useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../../components/BottomSheet';
import { PickerField } from '../../../../components/form/PickerField';
import { Typography } from '../../../../components/Typography';
import { getFirstPeriod } from '../../../../domain/visitForm';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { CaregiverList } from '../CaregiverList';
import type { VisitFieldsProps } from './types';

interface CaregiverStepProps extends VisitFieldsProps {
  /** The visit that is being edited. */
  visitId?: string;
  header?: ReactNode;
  onSelect?(): void;
}

/** The caregiver field as a list that shows availability at the form's time. */
export function CaregiverStep({
  form,
  visitId,
  header,
  onSelect,
}: CaregiverStepProps) {
  const { t } = useTranslation('schedule');
  const { formatDate, formatTimeRange, timeZone } = useDateFormat();
  const { field } = useController({
    control: form.control,
    name: 'caregiverUid',
    rules: { required: t('caregivers.required') },
  });
  const period = getFirstPeriod(form.getValues(), timeZone);
  return (
    <CaregiverList
      period={period}
      excludedVisitId={visitId}
      selectedUid={field.value}
      onSelect={({ uid, displayName }) => {
        form.setValue('caregiverName', displayName, { shouldDirty: true });
        field.onChange(uid);
        onSelect?.();
      }}
      header={
        <>
          {header}
          <Typography variant="label">
            {formatDate(period.scheduledStart)},{' '}
            {formatTimeRange(period.scheduledStart, period.scheduledEnd)}
          </Typography>
        </>
      }
    />
  );
}

/** The caregiver field as a picker that opens `CaregiverStep` in a sheet. */
export function CaregiverField({ form, visitId }: CaregiverStepProps) {
  const { t } = useTranslation('schedule');
  const caregiverName = useWatch({
    control: form.control,
    name: 'caregiverName',
  });
  const { errors } = useFormState({ control: form.control });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('fields.caregiver')}
        valueText={caregiverName}
        errorMessage={errors.caregiverUid?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          hasList
          title={t('fields.chooseCaregiver')}
          onClose={() => setIsOpen(false)}
        >
          <CaregiverStep
            form={form}
            visitId={visitId}
            onSelect={() => setIsOpen(false)}
          />
        </BottomSheet>
      )}
    </>
  );
}
