import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { pickChangedValues } from '../../../domain/changedValues';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';

/** An admin may not have every identifier yet, so each field can be saved empty. */
export const IDENTIFIER_FIELD_PROPS = {
  allowsBlank: true,
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;

interface SettingsFormScreenProps<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  /** A newer value replaces the one in a field that the user has not edited. */
  savedValues: Values;
  onSave(changes: Partial<Values>): Promise<{ isQueued: boolean }>;
  children(form: UseFormReturn<Values>): ReactNode;
}

/** A form that saves its edited fields and then goes back. */
export function SettingsFormScreen<Values extends FieldValues>({
  savedValues,
  onSave,
  children,
  ...headerProps
}: SettingsFormScreenProps<Values>) {
  const { t } = useTranslation(['exportSettings', 'common']);
  const navigation = useNavigation();
  const showWriteResult = useWriteFeedback();
  const form = useForm<Values>({
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const isEdited = Object.keys(form.formState.dirtyFields).length > 0;
  const disableGuard = useUnsavedChangesGuard(isEdited);
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async values => {
      showWriteResult(
        await onSave(pickChangedValues(savedValues, values)),
        t('saved'),
      );
      disableGuard();
      navigation.goBack();
    },
  );

  return (
    <Screen
      {...headerProps}
      errorMessage={errorMessage}
      actionBar={
        <Button
          label={t('common:actions.save')}
          isDisabled={!isEdited}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {children(form)}
    </Screen>
  );
}
