import {
  combineSlices,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { baseApi } from './api/baseApi';
import { clockAttemptSlice } from './charting/clockAttemptSlice';
import { lockSlice } from './lock/lockSlice';
import { sessionSlice } from './session/sessionSlice';
import { syncSlice } from './sync/syncSlice';
import { toastSlice } from './toastSlice';
import type { StoreDependencies } from './types';

export const rootReducer = combineSlices(
  baseApi,
  sessionSlice,
  syncSlice,
  lockSlice,
  clockAttemptSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
