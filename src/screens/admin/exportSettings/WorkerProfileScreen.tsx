import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormSection } from '../../../components/form/FormSection';
import { FormTextField } from '../../../components/form/FormTextField';
import { QueryScreen } from '../../../components/QueryScreen';
import { splitDisplayName } from '../../../domain/exportSettings';
import {
  useGetWorkerProfileQuery,
  useUpdateWorkerProfileMutation,
} from '../../../store/api/exportSettingsApi';
import type { ScreenProps } from '../../../types/routes';
import {
  IDENTIFIER_FIELD_PROPS,
  SettingsFormScreen,
} from './SettingsFormScreen';

const NAME_FIELD_PROPS = {
  ...IDENTIFIER_FIELD_PROPS,
  autoCapitalize: 'words',
} as const;

export function WorkerProfileScreen({ route }: ScreenProps<'WorkerProfile'>) {
  const { uid } = route.params;
  const { t } = useTranslation('exportSettings');
  const query = useGetWorkerProfileQuery(uid);
  const [updateProfile] = useUpdateWorkerProfileMutation();
  const title = t('workers.formTitle');

  return (
    <QueryScreen query={query} title={title}>
      {profile => (
        <SettingsFormScreen
          title={title}
          subtitle={profile.displayName}
          savedValues={{
            legalFirstName: profile.legalFirstName ?? '',
            legalLastName: profile.legalLastName ?? '',
            stateId: profile.stateId ?? '',
            payrollNumber: profile.payrollNumber ?? '',
          }}
          onSave={body =>
            updateProfile({
              uid,
              body,
              description: `${title}: ${profile.displayName}`,
            }).unwrap()
          }
        >
          {form => (
            <WorkerFields form={form} displayName={profile.displayName} />
          )}
        </SettingsFormScreen>
      )}
    </QueryScreen>
  );
}

interface WorkerFieldsProps {
  form: UseFormReturn<
    Record<
      'legalFirstName' | 'legalLastName' | 'stateId' | 'payrollNumber',
      string
    >
  >;
  displayName: string;
}

function WorkerFields({ form, displayName }: WorkerFieldsProps) {
  const { t } = useTranslation('exportSettings');
  const hasLegalName = form
    .watch(['legalFirstName', 'legalLastName'])
    .some(Boolean);

  function copyDisplayName(): void {
    const { firstName, lastName } = splitDisplayName(displayName);
    form.setValue('legalFirstName', firstName, { shouldDirty: true });
    form.setValue('legalLastName', lastName, { shouldDirty: true });
  }

  return (
    <>
      <FormSection title={t('sections.legalName')}>
        <FormTextField
          {...NAME_FIELD_PROPS}
          form={form}
          name="legalFirstName"
          nextField="legalLastName"
          label={t('fields.legalFirstName')}
        />
        <FormTextField
          {...NAME_FIELD_PROPS}
          form={form}
          name="legalLastName"
          nextField="stateId"
          label={t('fields.legalLastName')}
        />
        {!hasLegalName && (
          <Button
            variant="secondary"
            label={t('workers.copyName')}
            onPress={copyDisplayName}
          />
        )}
      </FormSection>
      <FormSection title={t('sections.identifiers')}>
        <FormTextField
          {...IDENTIFIER_FIELD_PROPS}
          form={form}
          name="stateId"
          nextField="payrollNumber"
          label={t('fields.stateId')}
          hint={t('hints.stateId')}
        />
        <FormTextField
          {...IDENTIFIER_FIELD_PROPS}
          form={form}
          name="payrollNumber"
          enterKeyHint="done"
          label={t('fields.payrollNumber')}
          hint={t('hints.payrollNumber')}
        />
      </FormSection>
    </>
  );
}
