import { isDeepStrictEqual } from 'node:util';
import { selectAgendaVisits } from '../../src/store/sync/agendaSelectors';
import { selectUnsentGroups } from '../../src/store/sync/queueSelectors';
import type { VisitOperationInput } from '../../src/store/sync/syncThunks';
import type { Agenda, Visit } from '../../src/types/api';
import { runSql } from '../stack/database';
import type { HeadlessPhone } from '../sync-testing/HeadlessPhone';
import { Counter } from './Counter';

export interface VisitLog {
  visit: Visit;
  /** One `getWriteKey` value for each write that the phone showed as saved. */
  savedKeys: string[];
  isEdited: boolean;
}

export interface StoredWrite {
  visitId: string | null;
  key: string;
  /** Null for a write that was applied. */
  refusalCode: string | null;
}

/** A task result is overwritten in its visit, so its audit entries count how often it was applied. */
const STORED_WRITES_SQL = `
  WITH writes(org_id, visit_id, key, refusal_code) AS (
    SELECT org_id, visit_id, 'clock_event/' || type, NULL FROM evv_events
    UNION ALL SELECT org_id, visit_id, 'note/' || id, NULL FROM notes WHERE NOT is_conflict
    UNION ALL SELECT org_id, visit_id, 'signature/' || signer, NULL FROM signatures
    UNION ALL SELECT org_id, visit_id, 'photo/' || id, NULL FROM photos
    UNION ALL SELECT org_id, NULL, 'medication/' || record_id, NULL FROM clinical_revisions
    UNION ALL SELECT org_id, entity_id, replace(changed_fields[1], 'tasks.', 'task_result/'), NULL
      FROM audit_entries WHERE action = 'task_result_recorded'
    UNION ALL SELECT notes.org_id, visit_id,
        kind || '/' || coalesce(target, body->>'id', body->>'signer', body->>'type'), error_code
      FROM refused_operations JOIN notes
        ON notes.org_id = refused_operations.org_id AND notes.id = note_id
  )
  SELECT visit_id AS "visitId", key, refusal_code AS "refusalCode" FROM writes WHERE org_id = ANY($1)`;

export function listStoredWrites(
  databaseUrl: string,
  orgIds: string[],
): Promise<StoredWrite[]> {
  return runSql<StoredWrite>(databaseUrl, STORED_WRITES_SQL, [orgIds]);
}

/** Returns the key that `listStoredWrites` gives the same write. */
export function getWriteKey(input: VisitOperationInput): string {
  switch (input.kind) {
    case 'clock_event':
      return `clock_event/${input.body.type}`;
    case 'task_result':
      return `task_result/${input.taskCode}`;
    case 'note':
      return `note/${input.body.id}`;
    case 'signature':
      return `signature/${input.body.signer}`;
    case 'medication':
      return `medication/${input.recordId}`;
    default:
      throw new Error(`The simulation has no key for kind="${input.kind}"`);
  }
}

/** Returns the differences between what the phone showed as saved and what the server has. */
export function checkStoredWrites(
  { visit, savedKeys, isEdited }: VisitLog,
  storedWrites: StoredWrite[],
  isCaregiverAlerted: boolean,
  totals: Counter,
): string[] {
  const writes = storedWrites.filter(({ visitId, key }) =>
    visitId ? visitId === visit.id : savedKeys.includes(key),
  );
  const refusalCodes = writes.flatMap(({ refusalCode }) => refusalCode ?? []);
  totals.incrementCount('saved', savedKeys.length);
  totals.incrementCount('refused', refusalCodes.length);

  const differences = new Counter();
  writes.forEach(({ key }) => differences.incrementCount(key));
  savedKeys.forEach(key => differences.incrementCount(key, -1));
  const errors: string[] = [];
  for (const [key, difference] of differences.counts) {
    if (difference !== 0) {
      const outcome = difference < 0 ? 'lost' : 'duplicated';
      totals.incrementCount(outcome, Math.abs(difference));
      errors.push(`Write was ${outcome}: key="${key}"`);
    }
  }

  // A wrong phone clock can put the clock-in outside its window. Otherwise only a wrong order is refused.
  const isRefusalExpected =
    isEdited || refusalCodes.some(code => code.startsWith('clock_in_too_'));
  if (refusalCodes.length > 0 && !isRefusalExpected) {
    errors.push(`Unedited visit has refusals: codes=${refusalCodes.join()}`);
  }
  if (refusalCodes.length > 0 !== isCaregiverAlerted) {
    errors.push(
      `Conflict alert is wrong: refusalCount=${refusalCodes.length}, isCaregiverAlerted=${isCaregiverAlerted}`,
    );
  }
  return errors;
}

/** Returns the differences between a phone whose queues have drained and the server's `agenda`. */
export function checkPhoneState(
  phone: HeadlessPhone,
  agenda: Agenda,
): string[] {
  const state = phone.store.getState();
  const errors = phone.device.reportedErrors.map(
    error => `Error was reported: ${error}`,
  );
  if (!isDeepStrictEqual(selectAgendaVisits(state), agenda.visits)) {
    errors.push("The phone's visits differ from the server's agenda");
  }
  for (const entry of Object.values(selectUnsentGroups(state)).flat()) {
    errors.push(
      `Entry is still queued: kind="${entry.operation.kind}", failure=${JSON.stringify(entry.failure)}`,
    );
  }
  if (phone.listFileKeys('/photos/').length > 0) {
    errors.push('A photo is still on the phone');
  }
  return errors;
}
