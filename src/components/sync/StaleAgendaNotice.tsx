import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectAgendaFetchedAtMs,
  selectSyncStatus,
} from '../../store/sync/syncSlice';
import { synchroniseNow } from '../../store/sync/syncThunks';
import { StaleDataNotice } from '../LoadStates';

/** Says how old the cached agenda is. Renders nothing unless its last refresh failed. */
export function StaleAgendaNotice() {
  const dispatch = useAppDispatch();
  const fetchedAtMs = useAppSelector(selectAgendaFetchedAtMs);
  const { agendaFailure } = useAppSelector(selectSyncStatus);
  const [refreshAgenda] = useAsyncAction(() => dispatch(synchroniseNow()));
  return agendaFailure && fetchedAtMs !== null ? (
    <StaleDataNotice loadedAtMs={fetchedAtMs} onRetry={refreshAgenda} />
  ) : null;
}
