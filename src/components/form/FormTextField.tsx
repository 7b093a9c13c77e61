import {
  type FieldValues,
  type Path,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { findTextErrorCode } from '../../domain/text';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText'
> {
  form: UseFormReturn<Values>;
  name: Path<Values>;
  /** The field that the return key moves to. */
  nextField?: Path<Values>;
  /** Accepts an empty value, without labelling the field as optional. */
  allowsBlank?: boolean;
  /** Returns an error message for a non-blank value that is not acceptable. */
  validate?(value: string): string | undefined;
}

/** A required field unless `isOptional`. Text past `maxLength` gets an error instead of being cut off. */
export function FormTextField<Values extends FieldValues>({
  form,
  name,
  nextField,
  allowsBlank,
  validate,
  maxLength = MAX_NAME_LENGTH,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const { getCodeMessage } = useErrorMessage();

  function validateText(value: string): string | undefined {
    if (!value.trim()) {
      return fieldProps.isOptional || allowsBlank
        ? undefined
        : getCodeMessage('required');
    }
    const errorCode = findTextErrorCode(value, maxLength);
    return errorCode ? getCodeMessage(errorCode, maxLength) : validate?.(value);
  }

  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { validate: validateText },
  });
  return (
    <TextField
      {...(nextField && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextField),
      })}
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
