import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServiceName } from '../../hooks/useServiceName';
import { useListServiceTypesQuery } from '../../store/api/serviceTypesApi';
import { FormSelectField } from '../form/FormSelectField';
import { QueryStatus } from '../QueryView';

interface FormServiceTypeFieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The edited visit's service type, which stays selectable after it is retired. */
  currentId?: string;
}

export function FormServiceTypeField<Values extends { serviceTypeId: string }>({
  form,
  currentId,
}: FormServiceTypeFieldProps<Values>) {
  const { t } = useTranslation(['schedule', 'common']);
  const getServiceName = useServiceName();
  const query = useListServiceTypesQuery();
  const options = (query.currentData?.items ?? [])
    .filter(({ id, isActive }) => isActive || id === currentId)
    .map(({ id, name, procedureCode }) => ({
      value: id,
      label: getServiceName(name),
      detail: procedureCode,
    }));
  return (
    <>
      <FormSelectField
        form={form}
        name={'serviceTypeId' as Path<Values>}
        label={t('fields.service')}
        placeholder={t(
          query.isLoading ? 'common:loading' : 'fields.chooseService',
        )}
        options={options}
      />
      {query.isError && !query.currentData && <QueryStatus query={query} />}
    </>
  );
}
