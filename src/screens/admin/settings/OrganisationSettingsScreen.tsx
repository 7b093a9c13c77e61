import { useNavigation } from '@react-navigation/native';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { FormSection } from '../../../components/form/FormSection';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { FormTimeZoneField } from '../../../components/organisations/FormTimeZoneField';
import { Screen } from '../../../components/Screen';
import {
  buildSettingsRequest,
  buildSettingsValues,
  parseWholeNumber,
} from '../../../domain/organisationSettings';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useInvalidFieldMessage } from '../../../hooks/useInvalidFieldMessage';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import { useUpdateOrganisationMutation } from '../../../store/api/organisationsApi';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectOrganisation } from '../../../store/session/sessionSlice';
import { synchroniseNow } from '../../../store/sync/syncThunks';
import type { Organisation } from '../../../types/api';

/** ISO weekday numbers, in the order of a US calendar. */
const WEEKDAYS = [7, 1, 2, 3, 4, 5, 6] as const;

export function OrganisationSettingsScreen() {
  const organisation = useAppSelector(selectOrganisation);
  return organisation && <SettingsForm organisation={organisation} />;
}

function SettingsForm({ organisation }: { organisation: Organisation }) {
  const { t } = useTranslation(['organisation', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showWriteResult = useWriteFeedback();
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const [initialValues] = useState(() => buildSettingsValues(organisation));
  const form = useForm({ defaultValues: initialValues });
  const { isDirty, dirtyFields } = form.formState;
  const invalidFieldMessage = useInvalidFieldMessage(form);
  const disableGuard = useUnsavedChangesGuard(isDirty);
  const title = t('common:menu.OrganisationSettings');

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async values => {
      const result = await updateOrganisation({
        orgId: organisation.id,
        body: buildSettingsRequest(initialValues, values),
        description: title,
      }).unwrap();
      // The session gets its copy of the organisation with the agenda.
      dispatch(synchroniseNow());
      showWriteResult(result, t('settings.saved'));
      disableGuard();
      navigation.goBack();
    },
  );

  const numberFieldProps = {
    form,
    inputMode: 'numeric',
    enterKeyHint: 'done',
    validate: (text: string) =>
      Number.isNaN(parseWholeNumber(text))
        ? t('settings.notWholeNumber')
        : undefined,
  } as const;

  return (
    <Screen
      title={title}
      errorMessage={errorMessage ?? invalidFieldMessage}
      actionBar={
        <Button
          label={t('common:actions.save')}
          isDisabled={!isDirty}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormSection title={t('sections.agency')}>
        <FormTextField
          form={form}
          name="name"
          nextField="officePhone"
          label={t('fields.name')}
          autoCapitalize="words"
        />
        <FormTextField
          form={form}
          name="officePhone"
          label={t('fields.officePhone')}
          hint={t('hints.officePhone')}
          isOptional
          inputMode="tel"
          enterKeyHint="done"
        />
        <FormTimeZoneField
          form={form}
          name="timeZone"
          hint={t('hints.timeZone')}
        />
        {dirtyFields.timeZone && (
          <Notice tone="warning" message={t('settings.timeZoneWarning')} />
        )}
      </FormSection>
      <FormSection title={t('sections.visits')}>
        <FormTextField
          {...numberFieldProps}
          name="geofenceMeters"
          label={t('fields.geofenceMeters')}
          hint={t('hints.geofenceMeters')}
        />
        <Divider />
        <ListRow
          icon={Tags}
          title={t('serviceTypes.title')}
          detail={t('serviceTypes.subtitle')}
          onPress={() => navigation.navigate('ServiceTypeList')}
        />
      </FormSection>
      <FormSection title={t('sections.pay')}>
        <FormSelectField
          form={form}
          name="workweekStartWeekday"
          label={t('fields.workweekStartWeekday')}
          options={WEEKDAYS.map(value => ({
            value,
            label: t(`weekdays.${value}`),
          }))}
        />
        <FormTextField
          {...numberFieldProps}
          name="overtimeThresholdHours"
          label={t('fields.overtimeThresholdHours')}
          hint={t('hints.overtimeThresholdHours')}
        />
        {(dirtyFields.workweekStartWeekday ||
          dirtyFields.overtimeThresholdHours) && (
          <Notice tone="warning" message={t('settings.payWarning')} />
        )}
      </FormSection>
    </Screen>
  );
}
