import { configureStore } from '@reduxjs/toolkit';
import { baseApi } from './api/baseApi';
import { startQueryTriggers } from './api/queryTriggers';
import { retainLoadedQueries } from './api/retainLoadedQueries';
import { rootReducer } from './rootReducer';
import { subscribeToEngine } from './sync/subscribeToEngine';
import type { StoreDependencies } from './types';

export function createStore(dependencies: StoreDependencies) {
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk the whole cached agenda on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(retainLoadedQueries, baseApi.middleware),
  });
  subscribeToEngine(dependencies.engine, store.dispatch);
  startQueryTriggers(dependencies, store.dispatch);
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
