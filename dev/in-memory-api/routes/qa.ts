import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import type { Schemas } from '../../../src/types/api';
import {
  type ApiEnvironment,
  getRecord,
  recordAuditEntry,
  throwApiError,
} from '../context';
import { formatCurrentTime } from '../database';
import { requireVisitStatus } from './visits';

export const qaRoutes = new Hono<ApiEnvironment>();

qaRoutes.post('/visits/:id/approve', context => {
  const visit = getRecord(context.var.tenant.visits, context.req.param('id'));
  requireVisitStatus(visit, ['submitted']);
  visit.status = 'approved';
  recordAuditEntry(context.var, 'chart_approved', 'Visit', visit.id);
  return context.json(visit);
});

qaRoutes.post('/visits/:id/return', async context => {
  const { tenant, user } = context.var;
  const { comment } = await context.req.json<Schemas['ReturnChartRequest']>();
  if (!comment.trim()) {
    throwApiError(422, 'validation_failed', 'comment is empty');
  }
  const visit = getRecord(tenant.visits, context.req.param('id'));
  requireVisitStatus(visit, ['submitted']);
  visit.status = 'returned';
  visit.qaComments.push({
    id: randomUUID(),
    visitId: visit.id,
    submissionNumber: visit.submissionCount,
    section: 'general',
    text: comment.trim(),
    authorUid: user.uid,
    authorName: user.displayName,
    createdAt: formatCurrentTime(),
  });
  recordAuditEntry(context.var, 'chart_returned', 'Visit', visit.id);
  return context.json(visit);
});
