import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { Notice } from '../../../components/Notice';
import { OptionRow } from '../../../components/OptionRow';
import { parseModifiers } from '../../../domain/organisationSettings';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import {
  type ServiceType,
  useCreateServiceTypeMutation,
  useUpdateServiceTypeMutation,
} from '../../../store/api/serviceTypesApi';

const UNIT_ROUNDINGS: ServiceType['unitRounding'][] = [
  'eight_minute_rule',
  'whole_units',
];
const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;

type ServiceTypeValues = Omit<ServiceType, 'id' | 'modifiers'> & {
  modifiers: string;
};

interface ServiceTypeSheetProps {
  /** Undefined for a new service type. */
  serviceType: ServiceType | undefined;
  onClose(): void;
}

export function ServiceTypeSheet({
  serviceType,
  onClose,
}: ServiceTypeSheetProps) {
  const { t } = useTranslation('organisation');
  const showWriteResult = useWriteFeedback();
  const [createServiceType] = useCreateServiceTypeMutation();
  const [updateServiceType] = useUpdateServiceTypeMutation();
  const form = useForm<ServiceTypeValues>({
    defaultValues: {
      name: serviceType?.name ?? '',
      procedureCode: serviceType?.procedureCode ?? '',
      modifiers: serviceType?.modifiers.join(', ') ?? '',
      unitRounding: serviceType?.unitRounding ?? 'eight_minute_rule',
      isActive: serviceType?.isActive ?? true,
    },
  });
  const isActiveField = useController({
    control: form.control,
    name: 'isActive',
  }).field;
  const { dirtyFields } = form.formState;
  const isBillingChanged =
    dirtyFields.procedureCode ||
    dirtyFields.modifiers ||
    dirtyFields.unitRounding;

  async function saveServiceType({
    isActive,
    ...values
  }: ServiceTypeValues): Promise<void> {
    const body = { ...values, modifiers: parseModifiers(values.modifiers) };
    const description = t('serviceTypes.description', { name: values.name });
    const request = serviceType
      ? updateServiceType({
          serviceTypeId: serviceType.id,
          body: { ...body, isActive },
          description,
        })
      : createServiceType({ body, description });
    showWriteResult(await request.unwrap(), t('serviceTypes.saved'));
  }

  return (
    <FormSheet
      title={t(serviceType ? 'serviceTypes.edit' : 'serviceTypes.add')}
      form={form}
      onSubmit={saveServiceType}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        nextField="procedureCode"
        label={t('fields.serviceName')}
      />
      <FormTextField
        {...CODE_INPUT_PROPS}
        form={form}
        name="procedureCode"
        nextField="modifiers"
        label={t('fields.procedureCode')}
        hint={t('hints.procedureCode')}
      />
      <FormTextField
        {...CODE_INPUT_PROPS}
        form={form}
        name="modifiers"
        label={t('fields.modifiers')}
        hint={t('hints.modifiers')}
        isOptional
        enterKeyHint="done"
      />
      <FormSelectField
        form={form}
        name="unitRounding"
        presentation="pills"
        label={t('fields.unitRounding')}
        hint={t(`unitRounding.${form.watch('unitRounding')}.detail`)}
        options={UNIT_ROUNDINGS.map(value => ({
          value,
          label: t(`unitRounding.${value}.label`),
        }))}
      />
      {serviceType && isBillingChanged && (
        <Notice tone="warning" message={t('serviceTypes.billingWarning')} />
      )}
      {serviceType && (
        <OptionRow
          role="checkbox"
          label={t('serviceTypes.retire')}
          detail={t('serviceTypes.retireDetail')}
          isSelected={!isActiveField.value}
          onPress={() => isActiveField.onChange(!isActiveField.value)}
        />
      )}
    </FormSheet>
  );
}
