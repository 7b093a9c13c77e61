import { randomUUID } from 'node:crypto';
import { type Context, Hono } from 'hono';
import type { TaskCode } from '../../../src/types/api';
import { type ApiEnvironment, getRecord } from '../context';
import { runOperation } from '../operations';

/** The part of an operation that its route determines. */
type OperationTarget =
  | { kind: 'clock_event' | 'note' | 'signature' | 'resubmission' }
  | { kind: 'task_result'; taskCode: TaskCode }
  | { kind: 'note_retraction'; noteId: string }
  | { kind: 'diagnosis' | 'medication'; recordId: string };

async function handleOperation(
  context: Context<ApiEnvironment, '/visits/:visitId'>,
  status: 200 | 201,
  target: OperationTarget,
): Promise<Response> {
  const visit = getRecord(
    context.var.tenant.visits,
    context.req.param('visitId'),
  );
  const reply = runOperation(context.var, {
    ...target,
    id: randomUUID(),
    orgId: visit.orgId,
    visitId: visit.id,
    patientId: visit.patientId,
    subject: visit.patientName,
    sequence: 0,
    createdAtMs: Date.now(),
    body: await context.req.raw.json(),
  });
  return context.json(reply, status);
}

export const chartingRoutes = new Hono<ApiEnvironment>().basePath(
  '/visits/:visitId',
);

chartingRoutes.post('/evv', context =>
  handleOperation(context, 201, { kind: 'clock_event' }),
);

chartingRoutes.put('/tasks/:code', context =>
  handleOperation(context, 200, {
    kind: 'task_result',
    taskCode: context.req.param('code') as TaskCode,
  }),
);

chartingRoutes.post('/notes', context =>
  handleOperation(context, 201, { kind: 'note' }),
);

chartingRoutes.post('/notes/:id/entered-in-error', context =>
  handleOperation(context, 200, {
    kind: 'note_retraction',
    noteId: context.req.param('id'),
  }),
);

chartingRoutes.put('/diagnoses/:id', context =>
  handleOperation(context, 200, {
    kind: 'diagnosis',
    recordId: context.req.param('id'),
  }),
);

chartingRoutes.put('/medications/:id', context =>
  handleOperation(context, 200, {
    kind: 'medication',
    recordId: context.req.param('id'),
  }),
);

chartingRoutes.post('/signatures', context =>
  handleOperation(context, 201, { kind: 'signature' }),
);

chartingRoutes.post('/resubmit', context =>
  handleOperation(context, 200, { kind: 'resubmission' }),
);
