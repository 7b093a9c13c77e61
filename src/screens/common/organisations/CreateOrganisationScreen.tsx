import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { convertToFailure } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { FormSection } from '../../../components/form/FormSection';
import { FormTextField } from '../../../components/form/FormTextField';
import { Notice } from '../../../components/Notice';
import { FormTimeZoneField } from '../../../components/organisations/FormTimeZoneField';
import { Screen } from '../../../components/Screen';
import { getDeviceTimeZone } from '../../../domain/timeZones';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useAppDispatch } from '../../../store/hooks';
import { createOrganisation } from '../../../store/session/organisationThunks';
import { showToast } from '../../../store/toastSlice';
import type { ScreenProps } from '../../../types/routes';

export function CreateOrganisationScreen({
  navigation,
}: ScreenProps<'CreateOrganisation'>) {
  const { t } = useTranslation('organisation');
  const dispatch = useAppDispatch();
  const [idempotencyKey] = useState(() => createUuid());
  const form = useForm({
    defaultValues: { name: '', timeZone: getDeviceTimeZone() },
  });
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async values => {
      try {
        await dispatch(createOrganisation(values, idempotencyKey));
      } catch (error) {
        if (convertToFailure(error).code !== 'idempotency_key_reused') {
          throw error;
        }
        // An earlier attempt with other values succeeded, and its reply was lost.
        dispatch(showToast({ text: t('create.alreadyCreated') }));
        disableGuard();
        navigation.goBack();
      }
    },
  );

  return (
    <Screen
      title={t('create.title')}
      errorMessage={errorMessage}
      actionBar={
        <Button
          label={t('create.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormSection title={t('sections.agency')}>
        <FormTextField
          form={form}
          name="name"
          label={t('fields.name')}
          autoCapitalize="words"
          autoComplete="organization"
          enterKeyHint="done"
        />
        <FormTimeZoneField
          form={form}
          name="timeZone"
          hint={t('hints.timeZone')}
        />
      </FormSection>
      <Notice message={t('create.notice')} />
    </Screen>
  );
}
