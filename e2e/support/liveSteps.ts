import { runSql } from '../../dev/stack/database';
import {
  formatTimeFromNow,
  requireData,
  type TestAgency,
} from '../../dev/testing/TestAgency';
import type { Schemas } from '../../src/types/api';
import type { Phone } from './Phone';

export const POSITION_2_KM_FROM_HOME = { lat: 41.7817, lng: -72.6851 };
export const STAFF_PHONE_NUMBER = '(860) 555-0142';

export async function addPhoneNumber(
  agency: TestAgency,
  { uid }: { uid: string },
) {
  await runSql(
    agency.server.databaseUrl,
    'UPDATE users SET phone = $1 WHERE uid = $2',
    [STAFF_PHONE_NUMBER, uid],
  );
}

/** Creates a task for the caregiver that is due tomorrow, unless `fields` say otherwise. */
export function createAgencyTask(
  agency: TestAgency,
  fields: Partial<Schemas['CreateAgencyTaskRequest']> = {},
) {
  const body = {
    title: 'Renew CPR certificate',
    assigneeUid: agency.caregiver.uid,
    dueAt: formatTimeFromNow(24 * 60),
    ...fields,
  };
  return requireData(agency.manager.api.POST('/tasks', { body }));
}

export async function openAlerts(phone: Phone) {
  await phone.tapButton(new RegExp(`^${phone.t('alerts:title')}`));
}
