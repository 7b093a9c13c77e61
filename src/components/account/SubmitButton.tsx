import type { useFormSubmit } from '../../hooks/useFormSubmit';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface SubmitButtonProps {
  label: string;
  submission: ReturnType<typeof useFormSubmit>;
}

/** A form's main button, under the error of its last submission. */
export function SubmitButton({ label, submission }: SubmitButtonProps) {
  const { errorMessage, isSubmitting, submitForm } = submission;
  return (
    <>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button label={label} onPress={submitForm} isLoading={isSubmitting} />
    </>
  );
}
