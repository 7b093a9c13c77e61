import { Hono } from 'hono';
import type { Organisation } from '../../../src/types/api';
import {
  type ApiEnvironment,
  buildPage,
  recordAuditEntry,
  throwForbiddenError,
} from '../context';
import {
  activateMembership,
  addInvitation,
  addTenant,
  findMembership,
  type Membership,
  type Tenant,
} from '../database';

export function buildOrganisation(
  tenant: Tenant,
  { role, status }: Membership,
): Organisation {
  return { ...tenant.organisation, role, status };
}

/** The routes that need a user and no selected organisation. */
export const organisationRoutes = new Hono<ApiEnvironment>();

organisationRoutes.get('/me', context => context.json(context.var.user));

organisationRoutes.get('/orgs', context => {
  const organisations = context.var.database.tenants.flatMap(tenant => {
    const membership = findMembership(tenant, context.var.user);
    return membership && membership.status !== 'deactivated'
      ? [buildOrganisation(tenant, membership)]
      : [];
  });
  return context.json(buildPage(organisations));
});

organisationRoutes.post('/orgs', async context => {
  const { database, user, device } = context.var;
  const tenant = addTenant(database, await context.req.json());
  const membership = addInvitation(tenant, user.email, 'admin');
  activateMembership(membership, user);
  recordAuditEntry(
    { tenant, user, device },
    'organisation_created',
    'Organisation',
    tenant.organisation.id,
  );
  return context.json(buildOrganisation(tenant, membership), 201);
});

organisationRoutes.post('/orgs/:id/accept-invitation', context => {
  const { database, user, device } = context.var;
  const orgId = context.req.param('id');
  const tenant = database.tenants.find(
    ({ organisation }) => organisation.id === orgId,
  );
  const membership = tenant && findMembership(tenant, user);
  if (!tenant || membership?.status !== 'invited') {
    throwForbiddenError(orgId);
  }
  activateMembership(membership, user);
  recordAuditEntry(
    { tenant, user, device },
    'invitation_accepted',
    'Membership',
    membership.id,
  );
  return context.json(buildOrganisation(tenant, membership));
});
