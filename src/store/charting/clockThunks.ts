/**
 * A clock event starts as a `ClockAttempt`, which is saved as a draft before the position is read. If the
 * app is killed while it waits, the time of the tap is still there at the next start.
 */
import { readFreshPosition } from '../../domain/position';
import type { Schemas } from '../../types/api';
import type { AppThunk, RootState } from '../rootReducer';
import { selectAgendaVisit } from '../sync/agendaSelectors';
import { deleteDraft, saveDraft } from '../sync/draftThunks';
import {
  captureOperationTime,
  enqueueVisitOperation,
  type VisitReference,
} from '../sync/syncThunks';
import { deleteSignatureDrafts, enqueueSignatures } from './chartThunks';
import {
  type ClockAttempt,
  removeClockAttempt,
  selectClockAttempt,
  setClockAttempt,
} from './clockAttemptSlice';

const DRAFT_NAME_PREFIX = 'clock-';

type LocationFields = Pick<
  Schemas['EvvEventRequest'],
  'lat' | 'lng' | 'accuracyM' | 'isMocked' | 'locationMissingReason'
>;

function hasClockEvent(
  state: RootState,
  { visit, type }: ClockAttempt,
): boolean {
  const events = selectAgendaVisit(state, visit.id)?.evvEvents ?? [];
  return events.some(event => event.type === type);
}

/**
 * Resolves to true once the event is queued. It resolves to false for a repeated tap, and when there is no
 * position: the attempt then waits for `finishClockAttempt` or `discardClockAttempt`.
 */
export function startClockAttempt(
  { id, orgId, patientId, patientName, version }: VisitReference,
  event: Pick<ClockAttempt, 'type' | 'locationType' | 'signatures'>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const attempt: ClockAttempt = {
      ...event,
      visit: { id, orgId, patientId, patientName, version },
      time: dispatch(captureOperationTime()),
      failure: null,
    };
    if (
      selectClockAttempt(getState(), id) ||
      hasClockEvent(getState(), attempt)
    ) {
      return false;
    }
    dispatch(setClockAttempt(attempt));
    try {
      await dispatch(saveDraft(DRAFT_NAME_PREFIX + id, attempt));
      return await dispatch(locateClockAttempt(attempt));
    } catch (error) {
      dispatch(removeClockAttempt(id));
      throw error;
    }
  };
}

function locateClockAttempt(attempt: ClockAttempt): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const result = await readFreshPosition(services.location, attempt.time);
    if (!selectClockAttempt(getState(), attempt.visit.id)) {
      // The user signed out or switched organisation. The draft stays for their return.
      return false;
    }
    if (result.status !== 'found') {
      dispatch(setClockAttempt({ ...attempt, failure: result.status }));
      return false;
    }
    const { lat, lng, accuracyM, isMocked } = result.position;
    await dispatch(
      finishClockAttempt(attempt, { lat, lng, accuracyM, isMocked }),
    );
    return true;
  };
}

/** Queues the event with the time of the tap. */
export function finishClockAttempt(
  { visit, type, locationType, time, signatures }: ClockAttempt,
  locationFields: LocationFields,
): AppThunk {
  return async dispatch => {
    const body = { type, locationType, ...locationFields };
    await dispatch(enqueueSignatures(visit, signatures));
    await dispatch(
      enqueueVisitOperation(visit, { kind: 'clock_event', body }, time),
    );
    await dispatch(discardClockAttempt(visit.id));
    await dispatch(deleteSignatureDrafts(visit.id));
  };
}

export function discardClockAttempt(visitId: string): AppThunk {
  return async dispatch => {
    dispatch(removeClockAttempt(visitId));
    await dispatch(deleteDraft(DRAFT_NAME_PREFIX + visitId));
  };
}

/** A retry is a new tap: a position that is read now does not verify an earlier time. */
export function retryClockAttempt(
  attempt: ClockAttempt,
): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(removeClockAttempt(attempt.visit.id));
    return dispatch(startClockAttempt(attempt.visit, attempt));
  };
}

/** Brings back the attempts that an earlier run of the app left unfinished. Each then needs a reason. */
export function restoreClockAttempts(): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const attempts = Object.entries(state.sync.drafts)
      .filter(([name]) => name.startsWith(DRAFT_NAME_PREFIX))
      .map(([, draft]) => draft as ClockAttempt)
      .filter(({ visit }) => !selectClockAttempt(state, visit.id));
    for (const attempt of attempts) {
      if (hasClockEvent(state, attempt)) {
        dispatch(discardClockAttempt(attempt.visit.id)).catch(
          services.crashReporter.reportError,
        );
      } else {
        dispatch(setClockAttempt({ ...attempt, failure: 'interrupted' }));
      }
    }
  };
}
