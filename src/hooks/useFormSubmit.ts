import { useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { convertToFailure } from '../api/errors';
import { useAsyncAction } from './useAsyncAction';
import { useErrorMessage } from './useErrorMessage';

/**
 * Validates `form` and runs `onSubmit` once per tap. A server error about a field appears under the form
 * field of the same name; any other failure is returned as `errorMessage`. The form keeps its values.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
) {
  const { getCodeMessage, getErrorMessage } = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string>();

  /** `path` can name a nested text field. An array's item, such as `taskCodes.0`, has no field of its own. */
  function hasField(path: string): boolean {
    const isText = typeof form.getValues(path as Path<Values>) === 'string';
    return path in form.getValues() || (isText && !/\.\d/.test(path));
  }

  function showError(error: unknown): void {
    const fieldErrors = (convertToFailure(error).details?.fields ?? []).filter(
      ({ field }) => hasField(field),
    );
    fieldErrors.forEach(({ field, code, limit }, index) =>
      form.setError(
        field as Path<Values>,
        { message: getCodeMessage(code, limit) },
        { shouldFocus: index === 0 },
      ),
    );
    if (fieldErrors.length === 0) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  const [submitForm, isSubmitting] = useAsyncAction(() => {
    setErrorMessage(undefined);
    return form.handleSubmit(onSubmit)();
  }, showError);

  return { submitForm, isSubmitting, errorMessage };
}
