import { useTranslation } from 'react-i18next';
import { FormSection } from '../../../components/form/FormSection';
import { FormTextField } from '../../../components/form/FormTextField';
import { QueryScreen } from '../../../components/QueryScreen';
import {
  useGetExportSettingsQuery,
  useUpdateExportSettingsMutation,
} from '../../../store/api/exportSettingsApi';
import {
  IDENTIFIER_FIELD_PROPS,
  SettingsFormScreen,
} from './SettingsFormScreen';

export function AgencyIdentifiersScreen() {
  const { t } = useTranslation('exportSettings');
  const query = useGetExportSettingsQuery();
  const [updateSettings] = useUpdateExportSettingsMutation();
  const title = t('agency.title');

  return (
    <QueryScreen query={query} title={title}>
      {settings => (
        <SettingsFormScreen
          title={title}
          savedValues={{
            providerId: settings.providerId ?? '',
            defaultPayerId: settings.defaultPayerId ?? '',
            defaultPayerProgram: settings.defaultPayerProgram ?? '',
            adpCompanyCode: settings.adpCompanyCode ?? '',
          }}
          onSave={body => updateSettings({ body, description: title }).unwrap()}
        >
          {form => (
            <>
              <FormSection title={t('sections.state')}>
                <FormTextField
                  {...IDENTIFIER_FIELD_PROPS}
                  form={form}
                  name="providerId"
                  nextField="defaultPayerId"
                  label={t('fields.providerId')}
                  hint={t('hints.providerId')}
                />
                <FormTextField
                  {...IDENTIFIER_FIELD_PROPS}
                  form={form}
                  name="defaultPayerId"
                  nextField="defaultPayerProgram"
                  label={t('fields.defaultPayerId')}
                  hint={t('hints.defaultPayerId')}
                />
                <FormTextField
                  {...IDENTIFIER_FIELD_PROPS}
                  form={form}
                  name="defaultPayerProgram"
                  nextField="adpCompanyCode"
                  label={t('fields.defaultPayerProgram')}
                  hint={t('hints.defaultPayerProgram')}
                />
              </FormSection>
              <FormSection title={t('sections.payroll')}>
                <FormTextField
                  {...IDENTIFIER_FIELD_PROPS}
                  form={form}
                  name="adpCompanyCode"
                  enterKeyHint="done"
                  label={t('fields.adpCompanyCode')}
                  hint={t('hints.adpCompanyCode')}
                />
              </FormSection>
            </>
          )}
        </SettingsFormScreen>
      )}
    </QueryScreen>
  );
}
