/** Puts an audit entry into the user's words. */
import type { TFunction } from 'i18next';
import type { Schemas } from '../types/api';

type AuditEntry = Schemas['AuditEntryResponse'];
type Translate = TFunction<'audit'>;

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

/** Fields that share a name, such as the parts of an address, are listed once. */
export function describeChangedFields(
  changedFields: string[],
  t: Translate,
): string {
  const namesByField: Partial<Record<string, string>> = t('fields', {
    returnObjects: true,
  });
  const names = changedFields.map(
    field => namesByField[field] ?? t('unknown.field'),
  );
  return t('changedFields', { fields: [...new Set(names)].join(', ') });
}

export function describeDevice(
  { uid, device }: Pick<AuditEntry, 'uid' | 'device'>,
  t: Translate,
): string {
  return uid === null ? t('serverDevice') : device || t('unknown.device');
}
