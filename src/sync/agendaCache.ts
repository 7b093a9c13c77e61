import { ignoreStorageFailure } from '../api/errors';
import type { ReadonlyObservable } from '../services/emitter';
import type { FileStore } from '../services/types';
import type { AgencyTask, Agenda, Patient, Schemas, Visit } from '../types/api';
import { createPersistentMap, type PersistentMap } from './persistentMap';

export interface AgendaUpdate {
  agenda: Agenda;
  fetchedAtMs: number;
  /** `getRevision()` before the request. Records that a reply stored since then are newer than `agenda`. */
  revision: number;
  /** Visits that stay cached even if `agenda` omits them. */
  hasUnsentWork(visitId: string): boolean;
}

/**
 * The server's last copy of one organisation's agenda. Writes for any other organisation are ignored.
 * With a full disk, an update succeeds in memory alone: the server has the data.
 */
export interface AgendaCache {
  visits: ReadonlyObservable<Record<string, Visit>>;
  patients: ReadonlyObservable<Record<string, Patient>>;
  tasks: ReadonlyObservable<Record<string, AgencyTask>>;
  /** Has the record `fetchedAtMs` once an agenda is stored. */
  metadata: ReadonlyObservable<Record<string, number>>;
  openCache(files: FileStore, path: string, orgId: string): Promise<void>;
  /** Empties the cache in memory. Resolves after the pending writes, when its files can be deleted. */
  closeCache(): Promise<void>;
  getRevision(): number;
  storeAgenda(update: AgendaUpdate): Promise<void>;
  storeVisitReply(reply: Schemas['OperationResponse']): Promise<void>;
  storeTaskReply(task: AgencyTask): Promise<void>;
  markPhotoUploaded(visitId: string, photoId: string): Promise<void>;
  /** Removes a visit that is no longer the caller's, and its patient unless another visit needs it. */
  removeVisit(orgId: string, visitId: string): Promise<void>;
}

/** Stores the `records` that differ from their cached copy, and deletes the ids that `shouldDelete` selects. */
function updateMap<Value extends { id: string }>(
  map: PersistentMap<Value>,
  records: Value[],
  shouldDelete: (id: string) => boolean = () => false,
): Promise<void> {
  const cachedRecords = map.getValue();
  const changes: Record<string, Value | undefined> = {};
  for (const id of Object.keys(cachedRecords).filter(shouldDelete)) {
    changes[id] = undefined;
  }
  for (const record of records.filter(({ id }) => !shouldDelete(id))) {
    if (JSON.stringify(cachedRecords[record.id]) !== JSON.stringify(record)) {
      changes[record.id] = record;
    }
  }
  return map.updateRecords(changes);
}

export function createAgendaCache(): AgendaCache {
  const maps = {
    visits: createPersistentMap<Visit>(),
    patients: createPersistentMap<Patient>(),
    tasks: createPersistentMap<AgencyTask>(),
    metadata: createPersistentMap<number>(),
  };
  const revisionsByRecordId = new Map<string, number>();
  let currentRevision = 0;
  let currentOrgId: string | null = null;

  /** `startWrites` changes the memory synchronously, so updates cannot interleave. */
  async function updateCache(
    orgId: string,
    startWrites: () => Promise<void>[],
  ): Promise<void> {
    if (orgId === currentOrgId) {
      await Promise.all(
        startWrites().map(write => write.catch(ignoreStorageFailure)),
      );
    }
  }

  function markChanged(recordId: string): void {
    currentRevision += 1;
    revisionsByRecordId.set(recordId, currentRevision);
  }

  function storeReplyRecords<Value extends { id: string }>(
    map: PersistentMap<Value>,
    records: Value[],
  ): Promise<void> {
    records.forEach(({ id }) => markChanged(id));
    return updateMap(map, records);
  }

  /** A photo's upload can finish after the server built `visit`. */
  function mergeUploadedPhotoIds(visit: Visit): Visit {
    const cachedIds = maps.visits.getValue()[visit.id]?.uploadedPhotoIds ?? [];
    return {
      ...visit,
      uploadedPhotoIds: [...new Set([...visit.uploadedPhotoIds, ...cachedIds])],
    };
  }

  function deleteUnusedPatients(): Promise<void> {
    const patientIds = new Set(
      Object.values(maps.visits.getValue()).map(visit => visit.patientId),
    );
    return updateMap(maps.patients, [], id => !patientIds.has(id));
  }

  function replaceRecords({
    agenda,
    fetchedAtMs,
    revision,
    hasUnsentWork,
  }: AgendaUpdate): Promise<void>[] {
    const isUpToDate = ({ id }: { id: string }) =>
      (revisionsByRecordId.get(id) ?? 0) <= revision;
    const agendaIds = new Set(
      [...agenda.visits, ...agenda.tasks].map(({ id }) => id),
    );
    const isObsolete = (id: string) => !agendaIds.has(id) && isUpToDate({ id });

    return [
      updateMap(maps.patients, agenda.patients.filter(isUpToDate)),
      updateMap(
        maps.visits,
        agenda.visits.filter(isUpToDate).map(mergeUploadedPhotoIds),
        id => isObsolete(id) && !hasUnsentWork(id),
      ),
      updateMap(maps.tasks, agenda.tasks.filter(isUpToDate), isObsolete),
      deleteUnusedPatients(),
      maps.metadata.setRecord('fetchedAtMs', fetchedAtMs),
    ];
  }

  return {
    ...maps,
    getRevision: () => currentRevision,
    storeAgenda: update =>
      updateCache(update.agenda.organisation.id, () => replaceRecords(update)),

    async openCache(files, path, orgId) {
      await Promise.all(
        Object.entries(maps).map(([name, map]) =>
          map.openDirectory(files, `${path}/${name}`),
        ),
      );
      currentOrgId = orgId;
    },

    async closeCache() {
      currentOrgId = null;
      revisionsByRecordId.clear();
      await Promise.all(Object.values(maps).map(map => map.closeDirectory()));
    },

    storeVisitReply: ({ patient, ...visit }) =>
      updateCache(visit.orgId, () => {
        // An agenda with a later manager edit can overtake this reply.
        const isStale =
          visit.version < (maps.visits.getValue()[visit.id]?.version ?? 0);
        return [
          storeReplyRecords(maps.patients, patient ? [patient] : []),
          storeReplyRecords(
            maps.visits,
            isStale ? [] : [mergeUploadedPhotoIds(visit)],
          ),
        ];
      }),

    storeTaskReply: task =>
      updateCache(task.orgId, () => [storeReplyRecords(maps.tasks, [task])]),

    async markPhotoUploaded(visitId, photoId) {
      const visit = maps.visits.getValue()[visitId];
      if (visit) {
        await updateCache(visit.orgId, () => [
          updateMap(maps.visits, [
            mergeUploadedPhotoIds({ ...visit, uploadedPhotoIds: [photoId] }),
          ]),
        ]);
      }
    },

    removeVisit: (orgId, visitId) =>
      updateCache(orgId, () => {
        markChanged(visitId);
        return [maps.visits.deleteRecord(visitId), deleteUnusedPatients()];
      }),
  };
}
