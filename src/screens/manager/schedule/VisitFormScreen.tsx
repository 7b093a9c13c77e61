import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { QueryStatus } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useGetVisitSeriesQuery } from '../../../store/api/scheduleApi';
import { useGetVisitQuery } from '../../../store/api/visitsApi';
import type { ScreenProps } from '../../../types/routes';
import type { SeriesScope } from '../../../types/routes/schedule';
import { EditVisitForm } from './form/EditVisitForm';
import { NewVisitSteps } from './form/NewVisitSteps';

export function VisitFormScreen({
  route: { params = {} },
}: ScreenProps<'VisitForm'>) {
  return 'visitId' in params ? (
    <EditVisitLoader {...params} />
  ) : (
    <NewVisitSteps {...params} />
  );
}

function EditVisitLoader({
  visitId,
  scope,
}: {
  visitId: string;
  scope?: SeriesScope;
}) {
  const { t } = useTranslation('schedule');
  const visitQuery = useGetVisitQuery(visitId);
  const visit = visitQuery.currentData;
  const seriesId = scope === 'following' ? visit?.seriesId : null;
  const seriesQuery = useGetVisitSeriesQuery(seriesId ?? skipToken);

  if (!visit || (seriesId && !seriesQuery.currentData)) {
    return (
      <Screen title={t('form.editTitle')}>
        <QueryStatus query={visit ? seriesQuery : visitQuery} />
      </Screen>
    );
  }
  return <EditVisitForm visit={visit} series={seriesQuery.currentData} />;
}
