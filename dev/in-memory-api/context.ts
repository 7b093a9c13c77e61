/** What every route of the in-memory API uses: the caller, errors, pages and audit entries. */
import { randomUUID } from 'node:crypto';
import { HTTPException } from 'hono/http-exception';
import type { Page, Schemas, User } from '../../src/types/api';
import {
  type Database,
  formatCurrentTime,
  type Membership,
  type Tenant,
} from './database';

/** `requireUser` sets `user`, and `requireMembership` sets `tenant` and `membership`. */
export interface RequestContext {
  database: Database;
  device: string;
  user: User;
  tenant: Tenant;
  membership: Membership;
}

export type ApiEnvironment = { Variables: RequestContext };

export function throwApiError(
  status: 401 | 403 | 404 | 422,
  code: string,
  message: string,
): never {
  const body: Schemas['ErrorResponse'] = { code, message };
  throw new HTTPException(status, { res: Response.json(body) });
}

export function throwForbiddenError(id: string | undefined): never {
  return throwApiError(403, 'forbidden', `No access: id=${id}`);
}

export function getRecord<Item extends { id: string }>(
  records: Item[],
  id: string,
): Item {
  return records.find(record => record.id === id) ?? throwForbiddenError(id);
}

export function getMemberName(tenant: Tenant, uid: string): string {
  return (
    tenant.memberships.find(member => member.uid === uid)?.displayName ??
    throwForbiddenError(uid)
  );
}

/** Every list is one page. */
export function buildPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** An absent `filter` matches every value. */
export function matchesFilter(
  value: string | null,
  filter: string | string[] | null | undefined,
): boolean {
  return !filter || [filter].flat().some(expected => expected === value);
}

export function matchesSearch(text: string, query?: string | null): boolean {
  return text.toLowerCase().includes(query?.trim().toLowerCase() ?? '');
}

export function recordAuditEntry(
  { tenant, user, device }: Pick<RequestContext, 'tenant' | 'user' | 'device'>,
  action: Schemas['AuditAction'],
  entity: string,
  entityId: string,
): void {
  tenant.auditEntries.unshift({
    id: randomUUID(),
    orgId: tenant.organisation.id,
    uid: user.uid,
    userName: user.displayName,
    action,
    entity,
    entityId,
    entityName: null,
    patientId: null,
    patientName: null,
    changedFields: [],
    at: formatCurrentTime(),
    device,
  });
}
