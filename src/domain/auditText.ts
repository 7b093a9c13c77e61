/** Puts an audit entry into the user's words. */
import type { TFunction } from 'i18next';
import type { Schemas } from '../types/api';

type AuditEntry = Schemas['AuditEntryResponse'];
type Translate = TFunction<['audit', 'common']>;

export function describeAuditEntry(
  entry: Pick<AuditEntry, 'action' | 'userName' | 'patientName' | 'entityName'>,
  t: Translate,
): string {
  // The second key is for an action that a newer server has added.
  return t([`actions.${entry.action}.sentence`, 'unknown.action'], {
    user: entry.userName ?? t('unknown.user'),
    patient: entry.patientName ?? t('unknown.patient'),
    name: entry.entityName ?? t('unknown.name'),
  });
}

/** `field` is a request field, or `tasks.<code>` for the result of a care task. */
function getFieldName(field: string, t: Translate): string {
  const taskCode = field.replace('tasks.', '');
  return t([`fields.${field}`, `common:taskCodes.${taskCode}`], {
    defaultValue: t('unknown.field'),
  });
}

/** Fields that share a name, such as the parts of an address, are listed once. */
export function describeChangedFields(
  changedFields: string[],
  t: Translate,
): string {
  const names = new Set(changedFields.map(field => getFieldName(field, t)));
  return t('changedFields', { fields: [...names].join(', ') });
}

export function describeDevice(
  { uid, device }: Pick<AuditEntry, 'uid' | 'device'>,
  t: Translate,
): string {
  return uid === null ? t('serverDevice') : device || t('unknown.device');
}
