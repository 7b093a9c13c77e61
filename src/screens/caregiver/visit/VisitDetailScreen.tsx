import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ConflictCards } from '../../../components/sync/ConflictCards';
import { isChartOpen } from '../../../domain/chartRules';
import { useAppSelector } from '../../../store/hooks';
import {
  selectAgendaPatient,
  selectAgendaVisit,
} from '../../../store/sync/agendaSelectors';
import { selectConflicts } from '../../../store/sync/queueSelectors';
import type { ScreenProps } from '../../../types/routes';
import { CallOfficeButton } from './CallOfficeButton';
import { ChartView } from './chart/ChartView';
import { MissingLocationPrompt } from './clock/MissingLocationPrompt';
import { AgendaVisitView, RemoteVisitView } from './ReadOnlyViews';

export function VisitDetailScreen({ route }: ScreenProps<'VisitDetail'>) {
  const { visitId } = route.params;
  return (
    <>
      <VisitContent key={visitId} visitId={visitId} />
      <MissingLocationPrompt />
    </>
  );
}

function VisitContent({ visitId }: { visitId: string }) {
  const visit = useAppSelector(state => selectAgendaVisit(state, visitId));
  const patient = useAppSelector(
    state => visit && selectAgendaPatient(state, visit.patientId),
  );
  const hasConflict = useAppSelector(selectConflicts).some(
    conflict => conflict.visitId === visitId,
  );
  const [wasInAgenda, setWasInAgenda] = useState(false);
  if (visit && !wasInAgenda) {
    setWasInAgenda(true);
  }

  if (visit) {
    return isChartOpen(visit) ? (
      <ChartView visit={visit} patient={patient} />
    ) : (
      <AgendaVisitView visit={visit} patient={patient} />
    );
  }
  // A request for a reassigned or cancelled visit can get 403, which clears the cache.
  return wasInAgenda || hasConflict ? (
    <RemovedVisitView visitId={visitId} hasConflict={hasConflict} />
  ) : (
    <RemoteVisitView visitId={visitId} />
  );
}

function RemovedVisitView({
  visitId,
  hasConflict,
}: {
  visitId: string;
  hasConflict: boolean;
}) {
  const { t } = useTranslation('charting');
  return (
    <Screen title={t('visit.title')}>
      <ConflictCards visitId={visitId} />
      {!hasConflict && (
        <EmptyState
          icon={CalendarX}
          tone="warning"
          title={t('visit.removedTitle')}
          message={t('visit.removedMessage')}
        />
      )}
      <CallOfficeButton />
    </Screen>
  );
}
