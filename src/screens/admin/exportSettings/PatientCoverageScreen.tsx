import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSection } from '../../../components/form/FormSection';
import { FormTextField } from '../../../components/form/FormTextField';
import { OptionRow } from '../../../components/OptionRow';
import { QueryScreen } from '../../../components/QueryScreen';
import {
  useGetExportSettingsQuery,
  useGetPatientCoverageQuery,
  useUpdatePatientCoverageMutation,
} from '../../../store/api/exportSettingsApi';
import type { ScreenProps } from '../../../types/routes';
import {
  IDENTIFIER_FIELD_PROPS,
  SettingsFormScreen,
} from './SettingsFormScreen';

export function PatientCoverageScreen({
  route,
}: ScreenProps<'PatientCoverage'>) {
  const { patientId } = route.params;
  const { t } = useTranslation('exportSettings');
  const query = useGetPatientCoverageQuery(patientId);
  const [updateCoverage] = useUpdatePatientCoverageMutation();
  const title = t('patients.formTitle');

  return (
    <QueryScreen query={query} title={title}>
      {coverage => (
        <SettingsFormScreen
          title={title}
          subtitle={coverage.name}
          savedValues={{
            medicaidId: coverage.medicaidId ?? '',
            payerId: coverage.payerId ?? '',
            payerProgram: coverage.payerProgram ?? '',
            isPrivatePay: coverage.isPrivatePay,
          }}
          onSave={body =>
            updateCoverage({
              patientId,
              body,
              description: `${title}: ${coverage.name}`,
            }).unwrap()
          }
        >
          {form => <CoverageFields form={form} />}
        </SettingsFormScreen>
      )}
    </QueryScreen>
  );
}

interface CoverageValues {
  medicaidId: string;
  payerId: string;
  payerProgram: string;
  isPrivatePay: boolean;
}

function CoverageFields({ form }: { form: UseFormReturn<CoverageValues> }) {
  const { t } = useTranslation('exportSettings');
  const settings = useGetExportSettingsQuery().currentData;
  const isPrivatePayField = useController({
    control: form.control,
    name: 'isPrivatePay',
  }).field;

  function getDefaultHint(
    value: string | null | undefined,
  ): string | undefined {
    return value ? t('hints.agencyDefault', { value }) : undefined;
  }

  return (
    <>
      <FormSection title={t('sections.medicaid')}>
        <FormTextField
          {...IDENTIFIER_FIELD_PROPS}
          form={form}
          name="medicaidId"
          nextField="payerId"
          label={t('fields.medicaidId')}
        />
        <FormTextField
          {...IDENTIFIER_FIELD_PROPS}
          form={form}
          name="payerId"
          nextField="payerProgram"
          label={t('fields.payerId')}
          hint={getDefaultHint(settings?.defaultPayerId)}
        />
        <FormTextField
          {...IDENTIFIER_FIELD_PROPS}
          form={form}
          name="payerProgram"
          enterKeyHint="done"
          label={t('fields.payerProgram')}
          hint={getDefaultHint(settings?.defaultPayerProgram)}
        />
      </FormSection>
      <OptionRow
        role="checkbox"
        label={t('patients.privatePay')}
        detail={t('hints.isPrivatePay')}
        isSelected={isPrivatePayField.value}
        onPress={() => isPrivatePayField.onChange(!isPrivatePayField.value)}
      />
    </>
  );
}
