import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Medication, Schemas } from '../../types/api';
import { FormSuggestions } from '../form/FormSuggestions';
import { FormTextField } from '../form/FormTextField';
import {
  ClinicalRecordSheet,
  type ClinicalSheetProps,
} from './ClinicalRecordSheet';

type MedicationValues = Required<Schemas['MedicationRequest']>;

const COMMON_ROUTES = ['oral', 'injection', 'topical', 'inhaled'] as const;
const COMMON_FREQUENCIES = [
  'daily',
  'twiceDaily',
  'bedtime',
  'asNeeded',
] as const;

export function MedicationSheet({
  record,
  onSave,
  ...sheetProps
}: ClinicalSheetProps<Medication, MedicationValues>) {
  const { t } = useTranslation('clinical');
  const form = useForm<MedicationValues>({
    defaultValues: {
      name: record?.name ?? '',
      dose: record?.dose ?? '',
      route: record?.route ?? '',
      frequency: record?.frequency ?? '',
      status: record?.status ?? 'active',
      isEnteredInError: record?.isEnteredInError ?? false,
      version: record?.version ?? 0,
    },
  });

  function saveMedication(values: MedicationValues): Promise<unknown> {
    return onSave({
      ...values,
      name: values.name.trim(),
      dose: values.dose.trim(),
      route: values.route.trim(),
      frequency: values.frequency.trim(),
    });
  }

  // Autocorrect is off because it replaces drug names, units and abbreviations with other words.
  const fieldProps = { form, autoCorrect: false };
  return (
    <ClinicalRecordSheet
      kind="medication"
      form={form}
      record={record}
      onSave={saveMedication}
      {...sheetProps}
    >
      <FormTextField
        {...fieldProps}
        name="name"
        nextField="dose"
        label={t('medication.name')}
      />
      <FormTextField
        {...fieldProps}
        name="dose"
        nextField="route"
        label={t('medication.dose')}
        placeholder={t('medication.dosePlaceholder')}
        autoCapitalize="none"
      />
      <FormTextField
        {...fieldProps}
        name="route"
        nextField="frequency"
        label={t('medication.route')}
      />
      <FormSuggestions
        form={form}
        name="route"
        suggestions={COMMON_ROUTES.map(key => t(`medication.routes.${key}`))}
      />
      <FormTextField
        {...fieldProps}
        name="frequency"
        label={t('medication.frequency')}
        enterKeyHint="done"
      />
      <FormSuggestions
        form={form}
        name="frequency"
        suggestions={COMMON_FREQUENCIES.map(key =>
          t(`medication.frequencies.${key}`),
        )}
      />
    </ClinicalRecordSheet>
  );
}
