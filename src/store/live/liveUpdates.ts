import { createKeyedThrottle } from '../../domain/throttle';
import type { PushMessage, RecordChange } from '../../services/push';
import type { Unsubscribe } from '../../services/types';
import { baseApi, TAG_TYPES } from '../api/baseApi';
import { buildDashboardTags, type Tag, type TagType } from '../api/tags';
import type { AppThunk, RootState } from '../rootReducer';
import { selectIsManager, selectRole } from '../session/sessionSlice';
import {
  buildCollectionTags,
  buildRecordTags,
  listChangedTypes,
} from './changeTags';
import { startPushRegistration } from './pushRegistration';

/** Lists can hold many pages. The dashboard follows every message, which the server limits to two a second. */
export const LIST_REFETCH_INTERVAL_MS = 3_000;

function affectsAgenda(
  { sync }: RootState,
  { entity, entityId, isRecipient }: RecordChange,
): boolean {
  if (entity === 'Notification' || entity === 'AuthSession') {
    return false;
  }
  return isRecipient || entity === 'Organisation' || entityId in sync.patients;
}

/** Keeps the query cache and the agenda current until the returned function is called. */
export function startLiveUpdates(): AppThunk<Unsubscribe> {
  return (dispatch, getState, dependencies) => {
    const { engine, services } = dependencies;
    const role = selectRole(getState());
    const isManager = selectIsManager(getState());
    const listThrottle = createKeyedThrottle(
      (type: TagType) => invalidateTags(buildCollectionTags(type)),
      LIST_REFETCH_INTERVAL_MS,
    );
    let isStopped = false;

    function invalidateTags(tags: Tag[]): void {
      // After a role change, the queries of the previous role's screens would get 403.
      if (!isStopped && selectRole(getState()) === role) {
        dispatch(baseApi.util.invalidateTags(tags));
      }
    }

    function invalidateAllTags(): void {
      invalidateTags(
        TAG_TYPES.flatMap(type =>
          isManager ? [{ type }] : buildCollectionTags(type),
        ),
      );
    }

    async function applyChanges(changes: RecordChange[]): Promise<void> {
      const types = listChangedTypes(changes);
      if (types.includes('Membership')) {
        // The agenda carries the user's current role.
        await engine.refreshAgenda();
      } else if (changes.some(change => affectsAgenda(getState(), change))) {
        engine.refreshAgenda();
      }
      // A change can end a caregiver's access to a record, so their records come from the agenda only.
      if (isManager) {
        invalidateTags([
          ...buildDashboardTags(...types),
          ...buildRecordTags(changes),
        ]);
      }
      types.forEach(listThrottle.requestCall);
    }

    async function handleMessage(message: PushMessage): Promise<void> {
      if (message.kind === 'changes') {
        await applyChanges(message.changes);
      } else if (message.kind === 'resync') {
        await engine.refreshAgenda();
        invalidateAllTags();
      }
    }

    const unsubscribeFromMessages = services.push.onMessage(handleMessage);
    const registration = startPushRegistration(dependencies);
    // Without a registration, each agenda refresh (pull, foreground or timer) polls everything else too.
    const unsubscribeFromRefreshes = engine.cache.metadata.subscribe(
      ({ fetchedAtMs }) =>
        fetchedAtMs && !registration.isRegistered() && invalidateAllTags(),
    );

    return () => {
      isStopped = true;
      unsubscribeFromMessages();
      unsubscribeFromRefreshes();
      registration.stopRegistration();
      listThrottle.cancelCalls();
    };
  };
}
