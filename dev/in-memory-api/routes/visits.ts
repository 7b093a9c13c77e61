import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { TASK_CATEGORIES } from '../../../src/domain/taskCodes';
import type {
  Agenda,
  Schemas,
  Visit,
  VisitStatus,
} from '../../../src/types/api';
import {
  type ApiEnvironment,
  buildPage,
  getMemberName,
  getRecord,
  matchesFilter,
  recordAuditEntry,
  throwApiError,
} from '../context';
import type { Tenant } from '../database';
import { buildOrganisation } from './organisations';

export function requireVisitStatus(
  { status }: Visit,
  expectedStatuses: VisitStatus[],
): void {
  if (!expectedStatuses.includes(status)) {
    throwApiError(
      422,
      `visit_${status}`,
      `Invalid visit status: status="${status}", expected="${expectedStatuses.join('|')}"`,
    );
  }
}

/** Keeps `tenant.visits` in start-time order. */
export function addVisit(
  tenant: Tenant,
  { taskCodes, ...body }: Schemas['CreateVisitRequest'],
): Visit {
  const visit: Visit = {
    ...body,
    id: randomUUID(),
    orgId: tenant.organisation.id,
    patientName: getRecord(tenant.patients, body.patientId).name,
    caregiverName: getMemberName(tenant, body.caregiverUid),
    serviceTypeName: getRecord(tenant.serviceTypes, body.serviceTypeId).name,
    status: 'scheduled',
    version: 1,
    actualStart: null,
    actualEnd: null,
    seriesId: null,
    cancelReason: null,
    submissionCount: 0,
    submittedAt: null,
    tasks: taskCodes.map(code => ({
      code,
      category: TASK_CATEGORIES[code],
      result: 'pending',
      note: null,
      addedInVersion: 1,
    })),
    evvExceptions: [],
    evvEvents: [],
    notes: [],
    uploadedPhotoIds: [],
    signatures: [],
    qaComments: [],
    adjustments: [],
  };
  tenant.visits.push(visit);
  tenant.visits.sort(
    (first, second) =>
      Date.parse(first.scheduledStart) - Date.parse(second.scheduledStart),
  );
  return visit;
}

export const visitRoutes = new Hono<ApiEnvironment>();

visitRoutes.get('/service-types', context =>
  context.json(buildPage(context.var.tenant.serviceTypes)),
);

visitRoutes.get('/visits', context => {
  const { from, to, caregiverUid, patientId, order } = context.req.query();
  const visits = context.var.tenant.visits.filter(
    visit =>
      (!from || Date.parse(visit.scheduledEnd) > Date.parse(from)) &&
      (!to || Date.parse(visit.scheduledStart) < Date.parse(to)) &&
      matchesFilter(visit.caregiverUid, caregiverUid) &&
      matchesFilter(visit.patientId, patientId) &&
      matchesFilter(visit.status, context.req.queries('status')),
  );
  return context.json(
    buildPage(order === 'newest_first' ? visits.reverse() : visits),
  );
});

visitRoutes.post('/visits', async context => {
  const visit = addVisit(context.var.tenant, await context.req.json());
  recordAuditEntry(context.var, 'visit_created', 'Visit', visit.id);
  return context.json(visit, 201);
});

/** Has all of the caller's visits, whatever their date. */
visitRoutes.get('/visits/agenda', context => {
  const { tenant, membership, user } = context.var;
  const visits = tenant.visits.filter(visit => visit.caregiverUid === user.uid);
  const agenda: Agenda = {
    organisation: buildOrganisation(tenant, membership),
    visits,
    patients: tenant.patients.filter(({ id }) =>
      visits.some(visit => visit.patientId === id),
    ),
    tasks: tenant.tasks.filter(
      task => task.assigneeUid === user.uid && task.status === 'open',
    ),
  };
  return context.json(agenda);
});

visitRoutes.get('/visits/:id', context =>
  context.json(getRecord(context.var.tenant.visits, context.req.param('id'))),
);
