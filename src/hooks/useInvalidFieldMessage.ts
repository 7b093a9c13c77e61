import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Returns a message for the action bar while a field is invalid. A picker takes no focus, so its own error can be out of view. */
export function useInvalidFieldMessage<Values extends FieldValues>({
  control,
}: UseFormReturn<Values>): string | undefined {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  return Object.keys(errors).length > 0 ? t('checkFields') : undefined;
}
