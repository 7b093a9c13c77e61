import {
  type FieldValues,
  type Path,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './FieldFrame';

export interface FormFieldProps<Values extends FieldValues> extends Omit<
  FieldProps,
  'errorMessage'
> {
  form: UseFormReturn<Values>;
  name: Path<Values>;
}

/** Connects a picker to `form`. Unless `isOptional`, an empty value is an error. */
export function useRequiredField<Values extends FieldValues>({
  form,
  name,
  isOptional,
}: Omit<FormFieldProps<Values>, 'label'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { required: !isOptional && t('errors.required') },
  });
  return {
    value: field.value,
    onChange: field.onChange,
    errorMessage: fieldState.error?.message,
  };
}
