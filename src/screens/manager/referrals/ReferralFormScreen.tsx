import {
  FormProvider,
  useController,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { FormSection } from '../../../components/form/FormSection';
import { FormSuggestions } from '../../../components/form/FormSuggestions';
import { FormTextField } from '../../../components/form/FormTextField';
import { DemographicFields } from '../../../components/patients/DemographicFields';
import { useBirthDateFormat } from '../../../components/patients/useBirthDateFormat';
import { Pill, PillGroup } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { toggleItem } from '../../../domain/arrays';
import {
  buildDemographicsBody,
  type DemographicValues,
  EMPTY_DEMOGRAPHICS,
  formatFullName,
} from '../../../domain/patientForm';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useInvalidFieldMessage } from '../../../hooks/useInvalidFieldMessage';
import { useServiceName } from '../../../hooks/useServiceName';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import { useCreateReferralMutation } from '../../../store/api/referralsApi';
import { useListServiceTypesQuery } from '../../../store/api/serviceTypesApi';
import type { ScreenProps } from '../../../types/routes';

interface ReferralFormValues extends DemographicValues {
  source: string;
  serviceNames: string[];
  otherService: string;
}

export function ReferralFormScreen({
  navigation,
}: ScreenProps<'ReferralForm'>) {
  const { t } = useTranslation('referrals');
  const { today } = useBirthDateFormat();
  const form = useForm<ReferralFormValues>({
    defaultValues: {
      ...EMPTY_DEMOGRAPHICS,
      source: '',
      serviceNames: [],
      otherService: '',
    },
  });
  const invalidFieldMessage = useInvalidFieldMessage(form);
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const showWriteResult = useWriteFeedback();
  const [createReferral] = useCreateReferralMutation();

  async function saveReferral({
    serviceNames,
    otherService,
    ...values
  }: ReferralFormValues): Promise<void> {
    const servicesRequested = [...serviceNames, otherService.trim()].filter(
      Boolean,
    );
    const result = await createReferral({
      body: { ...buildDemographicsBody(values, today), servicesRequested },
      description: t('form.description', { name: formatFullName(values) }),
    }).unwrap();
    showWriteResult(result, t('form.saved'));
    disableGuard();
    if (result.isQueued) {
      navigation.goBack();
    } else {
      navigation.replace('ReferralDetail', { referralId: result.record.id });
    }
  }

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    saveReferral,
  );
  return (
    <Screen
      title={t('form.title')}
      errorMessage={errorMessage ?? invalidFieldMessage}
      actionBar={
        <Button
          label={t('form.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        <DemographicFields />
      </FormProvider>
      <FormSection title={t('form.section')}>
        <FormTextField
          form={form}
          name="source"
          label={t('fields.source')}
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <FormSuggestions
          form={form}
          name="source"
          suggestions={Object.values(t('sources', { returnObjects: true }))}
        />
        <RequestedServiceFields form={form} />
      </FormSection>
    </Screen>
  );
}

/** The organisation's services as pills, and a text field that also works when they have not loaded. */
function RequestedServiceFields({
  form,
}: {
  form: UseFormReturn<ReferralFormValues>;
}) {
  const { t } = useTranslation('referrals');
  const getServiceName = useServiceName();
  const { field } = useController({
    control: form.control,
    name: 'serviceNames',
  });
  const serviceTypes =
    useListServiceTypesQuery().data?.items.filter(({ isActive }) => isActive) ??
    [];

  return (
    <>
      {serviceTypes.length > 0 && (
        <FieldFrame label={t('fields.services')} isOptional>
          <PillGroup>
            {serviceTypes.map(({ id, name }) => (
              <Pill
                key={id}
                role="checkbox"
                label={getServiceName(name)}
                isSelected={field.value.includes(name)}
                onPress={() => field.onChange(toggleItem(field.value, name))}
              />
            ))}
          </PillGroup>
        </FieldFrame>
      )}
      <FormTextField
        form={form}
        name="otherService"
        label={t(
          serviceTypes.length > 0 ? 'fields.otherService' : 'fields.services',
        )}
        enterKeyHint="done"
        isOptional
      />
    </>
  );
}
