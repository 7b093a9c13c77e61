import FilePen from 'lucide-react-native/icons/file-pen';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import {
  selectAgendaVisits,
  selectIsChartOpen,
} from '../../store/sync/agendaSelectors';
import {
  selectConflicts,
  selectHasNoteDraft,
} from '../../store/sync/queueSelectors';
import type { Visit } from '../../types/api';
import { Card } from '../Card';
import { ConflictCard } from './ConflictCard';
import { SyncCardHeader } from './SyncCardHeader';
import { UnsentNoteDraft } from './UnsentNoteDraft';

/** The office can close a visit while a note is being written, without any refusal. */
function selectClosedVisitsWithNoteDraft(state: RootState): Visit[] {
  return selectAgendaVisits(state).filter(
    ({ id }) =>
      selectHasNoteDraft(state, id) &&
      !selectIsChartOpen(state, id) &&
      !selectConflicts(state).some(({ visitId }) => visitId === id),
  );
}

/** Tells the caregiver about work that did not go into its chart: for every visit, or only for `visitId`. */
export function ConflictCards({ visitId }: { visitId?: string }) {
  const { t } = useTranslation('sync');
  const conflicts = useAppSelector(selectConflicts);
  const closedVisits = useAppSelector(
    selectClosedVisitsWithNoteDraft,
    shallowEqual,
  );
  const isShown = (id: string) => visitId === undefined || id === visitId;

  return (
    <>
      {conflicts
        .filter(conflict => isShown(conflict.visitId))
        .map(conflict => (
          <ConflictCard key={conflict.visitId} conflict={conflict} />
        ))}
      {closedVisits
        .filter(visit => isShown(visit.id))
        .map(visit => (
          <Card key={visit.id}>
            <SyncCardHeader
              icon={FilePen}
              tone="warning"
              title={t('noteDraft.title')}
              detail={t('conflict.subject', { name: visit.patientName })}
            />
            <UnsentNoteDraft visit={visit} />
          </Card>
        ))}
    </>
  );
}
