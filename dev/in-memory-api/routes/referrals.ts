import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import type { Schemas } from '../../../src/types/api';
import {
  type ApiEnvironment,
  buildPage,
  getRecord,
  matchesFilter,
  matchesSearch,
  recordAuditEntry,
  type RequestContext,
  throwApiError,
} from '../context';
import { formatCurrentTime, type Tenant } from '../database';
import { addPatient, formatAddress } from './patients';

type Referral = Tenant['referrals'][number];

export function addReferral(
  tenant: Tenant,
  body: Schemas['CreateReferralRequest'],
): Referral {
  const referral: Referral = {
    phone: null,
    servicesRequested: [],
    ...body,
    id: randomUUID(),
    orgId: tenant.organisation.id,
    patientName: `${body.firstName} ${body.lastName}`,
    address: formatAddress(body),
    status: 'new',
    declineReason: null,
    patientId: null,
    receivedAt: formatCurrentTime(),
    decidedByName: null,
    decidedAt: null,
    matchingPatients: [],
  };
  tenant.referrals.unshift(referral);
  return referral;
}

function decideReferral(
  context: RequestContext,
  referralId: string,
  status: 'accepted' | 'declined',
): Referral {
  const referral = getRecord(context.tenant.referrals, referralId);
  if (referral.status !== 'new') {
    throwApiError(
      422,
      `referral_${referral.status}`,
      `Referral is not new: status="${referral.status}"`,
    );
  }
  referral.status = status;
  referral.decidedByName = context.user.displayName;
  referral.decidedAt = formatCurrentTime();
  recordAuditEntry(context, `referral_${status}`, 'Referral', referral.id);
  return referral;
}

export const referralRoutes = new Hono<ApiEnvironment>();

referralRoutes.get('/referrals', context =>
  context.json(
    buildPage(
      context.var.tenant.referrals.filter(({ status }) =>
        matchesFilter(status, context.req.query('status')),
      ),
    ),
  ),
);

referralRoutes.post('/referrals/search', async context => {
  const { query, status } =
    await context.req.json<Schemas['SearchReferralsRequest']>();
  const referrals = context.var.tenant.referrals.filter(
    referral =>
      matchesSearch(referral.patientName, query) &&
      matchesFilter(referral.status, status),
  );
  return context.json(buildPage(referrals));
});

referralRoutes.post('/referrals', async context => {
  const referral = addReferral(context.var.tenant, await context.req.json());
  recordAuditEntry(context.var, 'referral_created', 'Referral', referral.id);
  return context.json(referral, 201);
});

referralRoutes.get('/referrals/:id', context =>
  context.json(
    getRecord(context.var.tenant.referrals, context.req.param('id')),
  ),
);

referralRoutes.post('/referrals/:id/accept', context => {
  const referral = decideReferral(
    context.var,
    context.req.param('id'),
    'accepted',
  );
  referral.patientId = addPatient(context.var.tenant, referral).id;
  return context.json(referral);
});

referralRoutes.post('/referrals/:id/decline', async context => {
  const body = await context.req.json<Schemas['DeclineReferralRequest']>();
  const referral = decideReferral(
    context.var,
    context.req.param('id'),
    'declined',
  );
  referral.declineReason = body.declineReason;
  return context.json(referral);
});
