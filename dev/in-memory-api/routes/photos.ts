import { Hono } from 'hono';
import type { Schemas } from '../../../src/types/api';
import { type ApiEnvironment, getRecord, recordAuditEntry } from '../context';
import { formatCurrentTime } from '../database';

export const photoRoutes = new Hono<ApiEnvironment>();

photoRoutes.put('/visits/:visitId/photos/:id', async context => {
  const { tenant } = context.var;
  const { visitId, id } = context.req.param();
  const visit = getRecord(tenant.visits, visitId);
  const { file } = await context.req.parseBody<{ file: File }>();
  if (!visit.uploadedPhotoIds.includes(id)) {
    tenant.photos.push({ id, content: await file.arrayBuffer() });
    visit.uploadedPhotoIds.push(id);
    recordAuditEntry(context.var, 'photo_uploaded', 'Photo', id);
  }
  const photo: Schemas['PhotoResponse'] = {
    id,
    visitId,
    uploadedAt: formatCurrentTime(),
  };
  return context.json(photo);
});

photoRoutes.get('/visits/:visitId/photos/:id', context => {
  const photo = getRecord(context.var.tenant.photos, context.req.param('id'));
  return context.body(photo.content, 200, { 'Content-Type': 'image/jpeg' });
});
