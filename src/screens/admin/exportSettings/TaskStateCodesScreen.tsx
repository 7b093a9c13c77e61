import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormSection } from '../../../components/form/FormSection';
import { FormTextField } from '../../../components/form/FormTextField';
import { Notice } from '../../../components/Notice';
import { QueryScreen } from '../../../components/QueryScreen';
import { pickChangedValues } from '../../../domain/changedValues';
import { TASK_CATEGORIES, TASK_CODES } from '../../../domain/taskCodes';
import {
  type ExportSettings,
  useGetExportSettingsQuery,
  useUpdateExportSettingsMutation,
} from '../../../store/api/exportSettingsApi';
import { spacing } from '../../../theme/tokens';
import type { TaskCode } from '../../../types/api';
import {
  IDENTIFIER_FIELD_PROPS,
  SettingsFormScreen,
} from './SettingsFormScreen';

const CATEGORIES = ['ADL', 'IADL'] as const;

export function TaskStateCodesScreen() {
  const { t } = useTranslation('exportSettings');
  const query = useGetExportSettingsQuery();
  return (
    <QueryScreen query={query} title={t('tasks.title')}>
      {settings => <TaskStateCodesForm settings={settings} />}
    </QueryScreen>
  );
}

function getNextFieldName(
  code: TaskCode,
): `taskStateCodes.${string}` | undefined {
  const nextCode = TASK_CODES[TASK_CODES.indexOf(code) + 1];
  return nextCode && `taskStateCodes.${nextCode}`;
}

function TaskStateCodesForm({ settings }: { settings: ExportSettings }) {
  const { t } = useTranslation(['exportSettings', 'common']);
  const [updateSettings] = useUpdateExportSettingsMutation();
  const savedCodes = Object.fromEntries(
    TASK_CODES.map(code => [code, settings.taskStateCodes[code] ?? '']),
  );

  return (
    <SettingsFormScreen
      title={t('tasks.title')}
      savedValues={{ taskStateCodes: savedCodes }}
      onSave={({ taskStateCodes = savedCodes }) =>
        updateSettings({
          body: {
            taskStateCodes: pickChangedValues(
              savedCodes,
              taskStateCodes,
            ) as Record<string, string>,
          },
          description: t('tasks.title'),
        }).unwrap()
      }
    >
      {form => (
        <>
          <Notice message={t('tasks.explanation')} />
          {CATEGORIES.map(category => (
            <FormSection
              key={category}
              title={t(`common:taskCategories.${category}`)}
            >
              <View style={styles.grid}>
                {TASK_CODES.filter(
                  code => TASK_CATEGORIES[code] === category,
                ).map(code => (
                  <View key={code} style={styles.cell}>
                    <FormTextField
                      {...IDENTIFIER_FIELD_PROPS}
                      form={form}
                      name={`taskStateCodes.${code}`}
                      nextField={getNextFieldName(code)}
                      label={t(`common:taskCodes.${code}`)}
                    />
                  </View>
                ))}
              </View>
            </FormSection>
          ))}
        </>
      )}
    </SettingsFormScreen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    rowGap: spacing.card,
  },
  cell: { width: '48%' },
});
