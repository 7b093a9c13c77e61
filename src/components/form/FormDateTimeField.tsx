import type { FieldValues } from 'react-hook-form';
import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';
import { type FormFieldProps, useRequiredField } from './useRequiredField';

type FormDateTimeFieldProps<Values extends FieldValues> =
  FormFieldProps<Values> & Pick<DateTimeFieldProps, 'mode'>;

export function FormDateTimeField<Values extends FieldValues>({
  form,
  name,
  ...fieldProps
}: FormDateTimeFieldProps<Values>) {
  const field = useRequiredField({
    form,
    name,
    isOptional: fieldProps.isOptional,
  });
  return <DateTimeField {...fieldProps} {...field} />;
}
