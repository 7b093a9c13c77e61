import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FilterChips } from '../../../components/FilterChips';
import { ListScreen } from '../../../components/ListScreen';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { isVisitUnstarted } from '../../../domain/chartRules';
import { getDisplayStatus } from '../../../domain/clockRules';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useGetVisitSeriesQuery } from '../../../store/api/scheduleApi';
import { useGetVisitQuery } from '../../../store/api/visitsApi';
import type { Visit } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';
import type { SeriesScope } from '../../../types/routes/schedule';
import { CaregiverStep } from './form/CaregiverFields';
import { useVisitEditor } from './form/useVisitEditor';
import { useSeriesScopeOptions } from './useSeriesScopeOptions';

export function ReassignVisitScreen({ route }: ScreenProps<'ReassignVisit'>) {
  const { t } = useTranslation(['schedule', 'common']);
  const query = useGetVisitQuery(route.params.visitId);
  if (query.currentData && isVisitUnstarted(query.currentData)) {
    return <ReassignForm visit={query.currentData} />;
  }
  return (
    <Screen
      title={t('reassign.title')}
      subtitle={query.currentData?.patientName}
    >
      <QueryView query={query}>
        {visit => (
          <Notice
            title={t('reassign.unavailable')}
            message={t(`common:errors.visit_${visit.status}`)}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function ReassignForm({ visit }: { visit: Visit }) {
  const { t } = useTranslation('schedule');
  const navigation =
    useNavigation<ScreenProps<'ReassignVisit'>['navigation']>();
  const scopeOptions = useSeriesScopeOptions();
  const [scope, setScope] = useState<SeriesScope>('single');
  const series = useGetVisitSeriesQuery(
    visit.seriesId ?? skipToken,
  ).currentData;
  const { form, hasEdits, submitForm, isSubmitting, errorMessage } =
    useVisitEditor(visit, scope === 'following' ? series : undefined);
  const isMissed = getDisplayStatus(visit, useCurrentTime()) === 'missed';

  return (
    <ListScreen
      title={t('reassign.title')}
      subtitle={visit.patientName}
      errorMessage={form.formState.errors.caregiverUid?.message ?? errorMessage}
      actionBar={
        <Button
          label={t('reassign.action')}
          isDisabled={!hasEdits}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <CaregiverStep
        form={form}
        visitId={visit.id}
        header={
          <>
            {isMissed && (
              <Notice
                tone="warning"
                message={t('reassign.missedNotice')}
                action={{
                  label: t('overview.reschedule'),
                  onPress: () =>
                    navigation.replace('VisitForm', { visitId: visit.id }),
                }}
              />
            )}
            {series && (
              <FilterChips
                options={scopeOptions}
                value={scope}
                onChange={setScope}
              />
            )}
          </>
        }
      />
    </ListScreen>
  );
}
