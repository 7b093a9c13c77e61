import { Hono } from 'hono';
import type { Schemas } from '../../../src/types/api';
import {
  type ApiEnvironment,
  buildPage,
  getRecord,
  matchesFilter,
  matchesSearch,
  recordAuditEntry,
} from '../context';
import { addInvitation } from '../database';

export const staffRoutes = new Hono<ApiEnvironment>();

staffRoutes.get('/staff', context =>
  context.json(buildPage(context.var.tenant.memberships)),
);

staffRoutes.post('/staff/search', async context => {
  const { query, status, role } =
    await context.req.json<Schemas['SearchStaffRequest']>();
  const memberships = context.var.tenant.memberships.filter(
    member =>
      matchesSearch(member.displayName ?? member.email, query) &&
      matchesFilter(member.status, status) &&
      matchesFilter(member.role, role),
  );
  return context.json(buildPage(memberships));
});

staffRoutes.post('/staff', async context => {
  const { email, role } =
    await context.req.json<Schemas['InviteStaffRequest']>();
  const membership = addInvitation(context.var.tenant, email, role);
  recordAuditEntry(context.var, 'staff_invited', 'Membership', membership.id);
  return context.json(membership, 201);
});

staffRoutes.patch('/staff/:id', async context => {
  const membership = getRecord(
    context.var.tenant.memberships,
    context.req.param('id'),
  );
  Object.assign(
    membership,
    await context.req.json<Schemas['UpdateMembershipRequest']>(),
  );
  recordAuditEntry(context.var, 'staff_updated', 'Membership', membership.id);
  return context.json(membership);
});
