import { createSerialExecutor } from '../domain/async';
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
  hasQueuedOperations(visitId: string): boolean;
}

/** The server's last copy of one organisation's agenda. Writes for any other organisation are ignored. */
export interface AgendaCache {
  visits: ReadonlyObservable<Record<string, Visit>>;
  patients: ReadonlyObservable<Record<string, Patient>>;
  tasks: ReadonlyObservable<Record<string, AgencyTask>>;
  /** Has the record `fetchedAtMs` once an agenda is stored. */
  metadata: ReadonlyObservable<Record<string, number>>;
  openCache(files: FileStore, path: string, orgId: string): Promise<void>;
  deleteCache(): Promise<void>;
  getRevision(): number;
  storeAgenda(update: AgendaUpdate): Promise<void>;
  storeVisitReply(reply: Schemas['OperationResponse']): Promise<void>;
  storeTaskReply(task: AgencyTask): Promise<void>;
  /** Removes a visit that is no longer the caller's, and its patient unless another visit needs it. */
  removeVisit(orgId: string, visitId: string): Promise<void>;
}

async function storeChangedRecord<Value extends { id: string }>(
  map: PersistentMap<Value>,
  record: Value,
): Promise<void> {
  if (JSON.stringify(map.getValue()[record.id]) !== JSON.stringify(record)) {
    await map.setRecord(record.id, record);
  }
}

async function deleteRecords<Value>(
  map: PersistentMap<Value>,
  shouldDelete: (id: string) => boolean,
): Promise<void> {
  for (const id of Object.keys(map.getValue()).filter(shouldDelete)) {
    await map.deleteRecord(id);
  }
}

export function createAgendaCache(): AgendaCache {
  const maps = {
    visits: createPersistentMap<Visit>(),
    patients: createPersistentMap<Patient>(),
    tasks: createPersistentMap<AgencyTask>(),
    metadata: createPersistentMap<number>(),
  };
  const runSerially = createSerialExecutor();
  const revisionsByRecordId = new Map<string, number>();
  let currentRevision = 0;
  let currentOrgId: string | null = null;

  function updateCache(
    orgId: string,
    update: () => Promise<void>,
  ): Promise<void> {
    return runSerially(async () =>
      orgId === currentOrgId ? update() : undefined,
    );
  }

  function markChanged(recordId: string): void {
    currentRevision += 1;
    revisionsByRecordId.set(recordId, currentRevision);
  }

  function deleteUnusedPatients(): Promise<void> {
    const patientIds = new Set(
      Object.values(maps.visits.getValue()).map(visit => visit.patientId),
    );
    return deleteRecords(maps.patients, id => !patientIds.has(id));
  }

  async function replaceRecords({
    agenda,
    fetchedAtMs,
    revision,
    hasQueuedOperations,
  }: AgendaUpdate): Promise<void> {
    const isNewerThanAgenda = (id: string) =>
      (revisionsByRecordId.get(id) ?? 0) > revision;
    const agendaIds = new Set(
      [...agenda.visits, ...agenda.tasks].map(({ id }) => id),
    );
    const isObsolete = (id: string) =>
      !agendaIds.has(id) && !isNewerThanAgenda(id);

    async function storeRecords<Value extends { id: string }>(
      map: PersistentMap<Value>,
      records: Value[],
    ): Promise<void> {
      for (const record of records.filter(({ id }) => !isNewerThanAgenda(id))) {
        await storeChangedRecord(map, record);
      }
    }

    await storeRecords(maps.patients, agenda.patients);
    await storeRecords(maps.visits, agenda.visits);
    await storeRecords(maps.tasks, agenda.tasks);
    await deleteRecords(
      maps.visits,
      id => isObsolete(id) && !hasQueuedOperations(id),
    );
    await deleteRecords(maps.tasks, isObsolete);
    await deleteUnusedPatients();
    await maps.metadata.setRecord('fetchedAtMs', fetchedAtMs);
  }

  return {
    ...maps,
    getRevision: () => currentRevision,
    storeAgenda: update =>
      updateCache(update.agenda.organisation.id, () => replaceRecords(update)),

    openCache: (files, path, orgId) =>
      runSerially(async () => {
        await Promise.all(
          Object.entries(maps).map(([name, map]) =>
            map.openDirectory(files, `${path}/${name}`),
          ),
        );
        currentOrgId = orgId;
      }),

    deleteCache: () =>
      runSerially(async () => {
        currentOrgId = null;
        revisionsByRecordId.clear();
        await Promise.all(
          Object.values(maps).map(map => map.deleteDirectory()),
        );
      }),

    storeVisitReply: ({ patient, ...visit }) =>
      updateCache(visit.orgId, async () => {
        if (patient) {
          markChanged(patient.id);
          await storeChangedRecord(maps.patients, patient);
        }
        // An agenda with a later manager edit can overtake this reply.
        if (visit.version >= (maps.visits.getValue()[visit.id]?.version ?? 0)) {
          markChanged(visit.id);
          await storeChangedRecord(maps.visits, visit);
        }
      }),

    storeTaskReply: task =>
      updateCache(task.orgId, () => {
        markChanged(task.id);
        return storeChangedRecord(maps.tasks, task);
      }),

    removeVisit: (orgId, visitId) =>
      updateCache(orgId, async () => {
        markChanged(visitId);
        await maps.visits.deleteRecord(visitId);
        await deleteUnusedPatients();
      }),
  };
}
