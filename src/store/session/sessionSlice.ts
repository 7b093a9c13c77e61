import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Organisation, User } from '../../types/api';

/** The part of the session that screens read. Tokens stay out of the store. */
export interface SessionState {
  user: User | null;
  organisation: Organisation | null;
  clockOffsetMs: number;
}

export const SIGNED_OUT_STATE: SessionState = {
  user: null,
  organisation: null,
  clockOffsetMs: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT_STATE,
  reducers: {
    setSessionState: (_state, { payload }: PayloadAction<SessionState>) =>
      payload,
  },
  selectors: {
    selectUser: state => state.user,
    selectOrganisation: state => state.organisation,
    selectRole: state => state.organisation?.role,
    selectIsManager: ({ organisation }) =>
      organisation !== null && organisation.role !== 'caregiver',
    /** `system` is luxon's name for the phone's own zone. */
    selectTimeZone: state => state.organisation?.timeZone ?? 'system',
    selectClockOffsetMs: state => state.clockOffsetMs,
  },
});

export const { setSessionState } = sessionSlice.actions;
export const {
  selectUser,
  selectOrganisation,
  selectRole,
  selectIsManager,
  selectTimeZone,
  selectClockOffsetMs,
} = sessionSlice.selectors;
