import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type DiagnosisCode,
  parseDiagnosisCode,
} from '../../domain/diagnosisCodes';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/limits';
import type { Diagnosis, Schemas } from '../../types/api';
import { FormTextField } from '../form/FormTextField';
import {
  ClinicalRecordSheet,
  type ClinicalSheetProps,
} from './ClinicalRecordSheet';
import { DiagnosisCodeSearch } from './DiagnosisCodeSearch';

type DiagnosisValues = Required<Schemas['DiagnosisRequest']>;

export function DiagnosisSheet({
  record,
  onSave,
  ...sheetProps
}: ClinicalSheetProps<Diagnosis, DiagnosisValues>) {
  const { t } = useTranslation('clinical');
  const form = useForm<DiagnosisValues>({
    defaultValues: {
      code: record?.code ?? '',
      description: record?.description ?? '',
      status: record?.status ?? 'active',
      isEnteredInError: record?.isEnteredInError ?? false,
      version: record?.version ?? 0,
    },
  });

  function applySearchResult({ code, description }: DiagnosisCode): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('code', code, options);
    form.setValue('description', description, options);
  }

  function saveDiagnosis(values: DiagnosisValues): Promise<unknown> {
    return onSave({
      ...values,
      code: parseDiagnosisCode(values.code) ?? values.code,
      description: values.description.trim(),
    });
  }

  return (
    <ClinicalRecordSheet
      kind="diagnosis"
      form={form}
      record={record}
      onSave={saveDiagnosis}
      {...sheetProps}
    >
      <DiagnosisCodeSearch onSelect={applySearchResult} />
      <FormTextField
        form={form}
        name="code"
        nextField="description"
        label={t('diagnosis.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        validate={text =>
          parseDiagnosisCode(text)
            ? undefined
            : t('errors.diagnosis_code_invalid')
        }
      />
      <FormTextField
        form={form}
        name="description"
        label={t('diagnosis.description')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        multiline
      />
    </ClinicalRecordSheet>
  );
}
