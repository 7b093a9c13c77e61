import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { isVisitUnstarted } from '../../../domain/chartRules';
import { useGetPatientQuery } from '../../../store/api/patientsApi';
import { useGetVisitQuery } from '../../../store/api/visitsApi';
import { useAppDispatch } from '../../../store/hooks';
import { synchroniseNow } from '../../../store/sync/syncThunks';
import { ClockInBar } from './clock/ClockInBar';
import type { VisitProps } from './types';
import { VisitRecord } from './VisitRecord';

/** A cached visit before its clock-in or after its submission. */
export function AgendaVisitView({ visit, patient }: VisitProps) {
  const { t } = useTranslation(['charting', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('visit.title')}
      onRefresh={() => dispatch(synchroniseNow())}
      actionBar={
        isVisitUnstarted(visit) ? (
          <ClockInBar visit={visit} />
        ) : (
          <Button
            variant="secondary"
            label={t('common:actions.close')}
            onPress={navigation.goBack}
          />
        )
      }
    >
      <VisitRecord visit={visit} patient={patient} />
    </Screen>
  );
}

/** A past or future visit, or another caregiver's. Whoever may read a visit may read its patient. */
export function RemoteVisitView({ visitId }: { visitId: string }) {
  const { t } = useTranslation('charting');
  const visitQuery = useGetVisitQuery(visitId);
  const patientQuery = useGetPatientQuery(
    visitQuery.currentData?.patientId ?? skipToken,
  );
  return (
    <Screen title={t('visit.title')} onRefresh={visitQuery.refetch}>
      <QueryView query={visitQuery}>
        {visit => (
          <VisitRecord visit={visit} patient={patientQuery.currentData} />
        )}
      </QueryView>
    </Screen>
  );
}
