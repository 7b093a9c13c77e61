import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OperationTime } from '../../domain/operations';
import type { LocationFailure } from '../../services/types';
import type { Schemas } from '../../types/api';
import { setSessionState } from '../session/sessionSlice';
import type { VisitReference } from '../sync/syncThunks';

export interface SignatureEntry {
  body: Pick<
    Schemas['SignatureRequest'],
    'signer' | 'svgPath' | 'unableReason'
  >;
  time: OperationTime;
}

/** A tap on Clock in or Clock out that is not queued yet, because it has neither a position nor a reason. */
export interface ClockAttempt {
  visit: VisitReference;
  type: Schemas['EvvEventType'];
  locationType: Schemas['LocationType'];
  time: OperationTime;
  /** Queued before a clock-out. */
  signatures: SignatureEntry[];
  /** Why a reason is required. It is null while the position is read. */
  failure: LocationFailure | 'interrupted' | null;
}

/** At most one attempt for each visit id, shared by every screen. */
const initialState: Record<string, ClockAttempt> = {};

export const clockAttemptSlice = createSlice({
  name: 'clockAttempts',
  initialState,
  reducers: {
    setClockAttempt(state, { payload }: PayloadAction<ClockAttempt>) {
      state[payload.visit.id] = payload;
    },
    removeClockAttempt(state, { payload: visitId }: PayloadAction<string>) {
      delete state[visitId];
    },
  },
  extraReducers: builder =>
    builder.addCase(setSessionState, (state, { payload }) => {
      for (const { visit } of Object.values(state)) {
        if (visit.orgId !== payload.organisation?.id) {
          delete state[visit.id];
        }
      }
    }),
  selectors: {
    selectClockAttempt: (state, visitId: string) => state[visitId],
    selectIsLocating: (state, visitId: string) =>
      state[visitId]?.failure === null,
    selectFailedClockAttempt: state =>
      Object.values(state).find(attempt => attempt.failure !== null),
  },
});

export const { setClockAttempt, removeClockAttempt } =
  clockAttemptSlice.actions;
export const {
  selectClockAttempt,
  selectIsLocating,
  selectFailedClockAttempt,
} = clockAttemptSlice.selectors;
