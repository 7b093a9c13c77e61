import { useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateTimeField } from '../../../components/form/FormDateTimeField';
import { FormSection } from '../../../components/form/FormSection';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormMemberField } from '../../../components/staff/FormMemberField';
import { CancelReasonField } from './CancelReasonField';

const RANGES = ['singleDay', 'dateRange', 'openEnded'] as const;
const ACTIONS = ['reassign', 'cancel'] as const;

export interface BulkChangeValues {
  range: (typeof RANGES)[number];
  startDate: string;
  endDate: string;
  action: (typeof ACTIONS)[number];
  newCaregiverUid: string;
  newCaregiverName: string;
  reason: string;
}

interface BulkChangeFieldsProps {
  form: UseFormReturn<BulkChangeValues>;
}

export function BulkChangeFields({ form }: BulkChangeFieldsProps) {
  const { t } = useTranslation('schedule');
  const [range, action, startDate] = useWatch({
    control: form.control,
    name: ['range', 'action', 'startDate'],
  });

  useEffect(() => {
    if (form.getValues('endDate') < startDate) {
      form.setValue('endDate', startDate);
    }
  }, [form, startDate]);

  return (
    <>
      <FormSection title={t('form.timeSection')}>
        <FormSelectField
          form={form}
          name="range"
          presentation="pills"
          label={t('bulk.range')}
          options={RANGES.map(value => ({
            value,
            label: t(`bulk.ranges.${value}`),
          }))}
        />
        <FormDateTimeField
          form={form}
          name="startDate"
          mode="date"
          label={t(range === 'singleDay' ? 'fields.date' : 'fields.firstDay')}
        />
        {range === 'dateRange' && (
          <FormDateTimeField
            form={form}
            name="endDate"
            mode="date"
            label={t('fields.lastDay')}
          />
        )}
      </FormSection>
      <FormSection title={t('bulk.changeSection')}>
        <FormSelectField
          form={form}
          name="action"
          presentation="pills"
          label={t('bulk.action')}
          options={ACTIONS.map(value => ({
            value,
            label: t(`bulk.${value}.option`),
          }))}
        />
        {action === 'cancel' ? (
          <CancelReasonField form={form} />
        ) : (
          <FormMemberField
            form={form}
            name="newCaregiverUid"
            displayNameField="newCaregiverName"
            label={t('bulk.newCaregiver')}
            placeholder={t('fields.chooseCaregiver')}
          />
        )}
      </FormSection>
    </>
  );
}
