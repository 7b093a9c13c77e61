import { createMiddleware } from 'hono/factory';
import {
  type ApiEnvironment,
  throwApiError,
  throwForbiddenError,
} from './context';
import { findMembership } from './database';

export const requireUser = createMiddleware<ApiEnvironment>((context, next) => {
  const session = context.var.database.sessions.find(
    ({ accessToken }) =>
      context.req.header('Authorization') === `Bearer ${accessToken}`,
  );
  if (!session) {
    throwApiError(401, 'token_invalid', 'Missing or invalid access token');
  }
  context.set('user', session.user);
  return next();
});

export const requireMembership = createMiddleware<ApiEnvironment>(
  (context, next) => {
    const { database, user } = context.var;
    const orgId = context.req.header('X-Org-Id');
    const tenant = database.tenants.find(
      ({ organisation }) => organisation.id === orgId,
    );
    const membership = tenant && findMembership(tenant, user);
    if (!tenant || membership?.status !== 'active') {
      throwForbiddenError(orgId);
    }
    context.set('tenant', tenant);
    context.set('membership', membership);
    return next();
  },
);

/** Answers a repeated `Idempotency-Key` with the first successful response. */
export function createIdempotencyMiddleware() {
  const responsesByKey = new Map<string, Response>();
  return createMiddleware(async (context, next) => {
    const key = context.req.header('Idempotency-Key');
    const firstResponse = key && responsesByKey.get(key);
    if (firstResponse) {
      return firstResponse.clone();
    }
    await next();
    if (key && context.res.ok) {
      responsesByKey.set(key, context.res.clone());
    }
  });
}
