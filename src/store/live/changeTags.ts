/** Maps the server's change events to the cache tags that they invalidate. */
import type { RecordChange } from '../../services/push';
import { TAG_TYPES } from '../api/baseApi';
import { buildListTags, type Tag, type TagType } from '../api/tags';

/** The server audits each read of one of these records, so only a record that changed is read again. */
const AUDITED_TYPES: TagType[] = ['Patient', 'Referral', 'Visit'];

export function listChangedTypes(changes: RecordChange[]): TagType[] {
  return TAG_TYPES.filter(type =>
    changes.some(({ entity }) => entity === type),
  );
}

export function buildCollectionTags(type: TagType): Tag[] {
  return AUDITED_TYPES.includes(type) ? buildListTags(type) : [{ type }];
}

export function buildRecordTags(changes: RecordChange[]): Tag[] {
  return AUDITED_TYPES.flatMap(type =>
    changes
      .filter(({ entity }) => entity === type)
      .map(({ entityId }) => ({ type, id: entityId })),
  );
}
