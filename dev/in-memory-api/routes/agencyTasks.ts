import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { getEffectiveTime } from '../../../src/domain/operations';
import type { AgencyTask, Schemas } from '../../../src/types/api';
import {
  type ApiEnvironment,
  buildPage,
  getMemberName,
  getRecord,
  matchesFilter,
  recordAuditEntry,
} from '../context';
import type { Tenant } from '../database';

export function addAgencyTask(
  tenant: Tenant,
  body: Schemas['CreateAgencyTaskRequest'],
): AgencyTask {
  const task: AgencyTask = {
    visitId: null,
    ...body,
    id: randomUUID(),
    orgId: tenant.organisation.id,
    assigneeName: getMemberName(tenant, body.assigneeUid),
    status: 'open',
    completedAt: null,
  };
  tenant.tasks.push(task);
  return task;
}

export function isTaskOverdue({ status, dueAt }: AgencyTask): boolean {
  return status === 'open' && Date.parse(dueAt) < Date.now();
}

export const agencyTaskRoutes = new Hono<ApiEnvironment>();

agencyTaskRoutes.get('/tasks', context => {
  const { tenant, membership, user } = context.var;
  const { status, isOverdue } = context.req.query();
  const tasks = tenant.tasks.filter(
    task =>
      (membership.role !== 'caregiver' || task.assigneeUid === user.uid) &&
      matchesFilter(task.status, status) &&
      (isOverdue !== 'true' || isTaskOverdue(task)),
  );
  return context.json(buildPage(tasks));
});

agencyTaskRoutes.post('/tasks', async context => {
  const task = addAgencyTask(context.var.tenant, await context.req.json());
  recordAuditEntry(context.var, 'agency_task_created', 'AgencyTask', task.id);
  return context.json(task, 201);
});

agencyTaskRoutes.get('/tasks/:id', context =>
  context.json(getRecord(context.var.tenant.tasks, context.req.param('id'))),
);

agencyTaskRoutes.post('/tasks/:id/complete', async context => {
  const task = getRecord(context.var.tenant.tasks, context.req.param('id'));
  task.completedAt = getEffectiveTime(await context.req.json());
  task.status = 'done';
  recordAuditEntry(context.var, 'agency_task_completed', 'AgencyTask', task.id);
  return context.json(task);
});
