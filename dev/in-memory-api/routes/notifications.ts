import { Hono } from 'hono';
import type { Schemas } from '../../../src/types/api';
import { type ApiEnvironment, buildPage } from '../context';

/** The in-memory API creates no notifications. Today and Alerts read these routes. */
export const notificationRoutes = new Hono<ApiEnvironment>();

notificationRoutes.get('/notifications', context =>
  context.json(buildPage([])),
);

notificationRoutes.get('/notifications/unread-count', context =>
  context.json({ unreadCount: 0 } satisfies Schemas['UnreadCountResponse']),
);
