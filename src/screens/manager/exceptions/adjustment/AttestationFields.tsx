import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReasonName } from '../../../../components/evv/useReasonName';
import { FieldFrame } from '../../../../components/form/FieldFrame';
import { FormSection } from '../../../../components/form/FormSection';
import { FormSelectField } from '../../../../components/form/FormSelectField';
import { FormTextField } from '../../../../components/form/FormTextField';
import { OptionRow } from '../../../../components/OptionRow';
import { QueryStatus } from '../../../../components/QueryView';
import {
  type AdjustmentValues,
  MAX_MEMO_LENGTH,
} from '../../../../domain/adjustmentForm';
import { useListReasonCodesQuery } from '../../../../store/api/reasonCodesApi';
import type { Schemas } from '../../../../types/api';

interface AttestationFieldsProps {
  form: UseFormReturn<AdjustmentValues>;
  category: Schemas['ReasonCategory'];
}

export function AttestationFields({ form, category }: AttestationFieldsProps) {
  const { t } = useTranslation('exceptions');
  const getReasonName = useReasonName();
  const query = useListReasonCodesQuery();
  const attestation = useController({
    control: form.control,
    name: 'isAttested',
    rules: { required: t('form.attestationRequired') },
  });
  const options = (query.currentData?.items ?? [])
    .filter(reason => reason.isActive && reason.category === category)
    .sort(
      (first, second) =>
        Number(first.defaultKey === 'other') -
        Number(second.defaultKey === 'other'),
    )
    .map(reason => ({ value: reason.id, label: getReasonName(reason) }));

  return (
    <FormSection title={t('form.reasonSection')}>
      {!query.currentData && <QueryStatus query={query} />}
      <FormSelectField
        form={form}
        name="reasonCodeId"
        label={t('form.reason')}
        placeholder={t('form.choose')}
        options={options}
      />
      <FormTextField
        form={form}
        name="memo"
        label={t('form.memo')}
        hint={t('form.memoHint')}
        maxLength={MAX_MEMO_LENGTH}
        multiline
      />
      <FieldFrame
        label={t('form.attestationLabel')}
        hint={t('form.attestationHint')}
        errorMessage={attestation.fieldState.error?.message}
      >
        <OptionRow
          role="checkbox"
          label={t('form.attestation')}
          isSelected={attestation.field.value}
          onPress={() => attestation.field.onChange(!attestation.field.value)}
        />
      </FieldFrame>
    </FormSection>
  );
}
