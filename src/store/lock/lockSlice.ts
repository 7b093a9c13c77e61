import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ClockReading } from '../../domain/idleTimeout';
import { selectUser, type SessionState } from '../session/sessionSlice';
import type { PinStatus } from './unlockRecord';

export interface LockState {
  status: 'locked' | 'offeringPin' | 'unlocked';
  isAppActive: boolean;
  /** Null until the first sign-in or unlock of this process. */
  lastActivity: ClockReading | null;
  /** Null until the unlock record has been read. */
  pinStatus: PinStatus | null;
}

const initialState: LockState = {
  status: 'locked',
  isAppActive: true,
  lastActivity: null,
  pinStatus: null,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    updateLockState(state, { payload }: PayloadAction<Partial<LockState>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectLockStatus: state => state.status,
    selectLastActivity: state => state.lastActivity,
    selectWasEverUnlocked: state => state.lastActivity !== null,
    selectIsAppActive: state => state.isAppActive,
    selectPinStatus: state => state.pinStatus,
    selectHasPin: ({ pinStatus }) =>
      pinStatus === 'enabled' || pinStatus === 'blocked',
  },
});

export const { updateLockState } = lockSlice.actions;
export const {
  selectLockStatus,
  selectLastActivity,
  selectWasEverUnlocked,
  selectIsAppActive,
  selectPinStatus,
  selectHasPin,
} = lockSlice.selectors;

/** True while the unlock screen or the privacy screen covers the app. */
export function selectIsContentHidden(state: {
  lock: LockState;
  session: SessionState;
}): boolean {
  return (
    selectUser(state) !== null &&
    (selectLockStatus(state) !== 'unlocked' || !selectIsAppActive(state))
  );
}
