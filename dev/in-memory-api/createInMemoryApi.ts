/** A stand-in for the server. It has no conflicts, clock skew, role checks or field validation. */
import { Hono } from 'hono';
import { type ApiEnvironment, throwApiError } from './context';
import type { Database } from './database';
import {
  createIdempotencyMiddleware,
  requireMembership,
  requireUser,
} from './middleware';
import { agencyTaskRoutes } from './routes/agencyTasks';
import { auditRoutes } from './routes/audit';
import { authRoutes } from './routes/auth';
import { chartingRoutes } from './routes/charting';
import { dashboardRoutes } from './routes/dashboard';
import { notificationRoutes } from './routes/notifications';
import { organisationRoutes } from './routes/organisations';
import { patientRoutes } from './routes/patients';
import { photoRoutes } from './routes/photos';
import { qaRoutes } from './routes/qa';
import { referralRoutes } from './routes/referrals';
import { staffRoutes } from './routes/staff';
import { visitRoutes } from './routes/visits';

const TENANT_ROUTES = [
  agencyTaskRoutes,
  auditRoutes,
  chartingRoutes,
  dashboardRoutes,
  notificationRoutes,
  patientRoutes,
  photoRoutes,
  qaRoutes,
  referralRoutes,
  staffRoutes,
  visitRoutes,
].flatMap(group => group.routes);

/** `onUnknownRoute` gets the error message of each request that only the real server can answer. */
export function createInMemoryApi(
  database: Database,
  onUnknownRoute?: (message: string) => void,
) {
  const api = new Hono<ApiEnvironment>();
  api.use(async (context, next) => {
    context.set('database', database);
    context.set('device', context.req.header('X-Device') ?? '');
    await next();
    context.header('X-Server-Time', String(Date.now()));
  });
  api.get('/health', context => context.json({ status: 'ok' }));
  api.route('/', authRoutes);

  const replayResponse = createIdempotencyMiddleware();
  for (const { method, path, handler } of organisationRoutes.routes) {
    api.on(method, path, requireUser, replayResponse, handler);
  }
  for (const { method, path, handler } of TENANT_ROUTES) {
    api.on(
      method,
      path,
      requireUser,
      requireMembership,
      replayResponse,
      handler,
    );
  }

  api.all('*', ({ req }) => {
    const message = `The in-memory API does not implement ${req.method} ${req.path}. Use "npm run dev".`;
    onUnknownRoute?.(message);
    // The app would retry a 501 indefinitely.
    return throwApiError(404, 'route_not_implemented', message);
  });
  return api;
}
