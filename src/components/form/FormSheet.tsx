import type { ReactNode } from 'react';
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values>;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onSubmit(values: Values): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
  submitLabel?: string;
  isDestructive?: boolean;
}

/** A form in a sheet. It asks before closing with unsaved input. */
export function FormSheet<Values extends FieldValues>({
  title,
  subtitle,
  form,
  onSubmit,
  onClose,
  children,
  submitLabel,
  isDestructive,
}: FormSheetProps<Values>) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty } = useFormState({ control: form.control });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async values => {
      await onSubmit(values);
      onClose();
    },
  );

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      onClose={requestClose}
      actionBar={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          <Button
            label={submitLabel ?? t('actions.save')}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
    </BottomSheet>
  );
}
