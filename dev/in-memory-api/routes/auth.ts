import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import type { Schemas, User } from '../../../src/types/api';
import {
  type ApiEnvironment,
  recordAuditEntry,
  type RequestContext,
  throwApiError,
} from '../context';
import { findMembership, normaliseEmail } from '../database';

function recordAccountEvent(
  { database, device }: RequestContext,
  user: User,
  action: Schemas['AuditAction'],
): void {
  database.tenants
    .filter(tenant => findMembership(tenant, user)?.status === 'active')
    .forEach(tenant =>
      recordAuditEntry({ tenant, user, device }, action, 'User', user.uid),
    );
}

export const authRoutes = new Hono<ApiEnvironment>();

authRoutes.post('/auth/login', async context => {
  const { accounts, sessions } = context.var.database;
  const { email, password } =
    await context.req.json<Schemas['SignInRequest']>();
  const account = accounts.find(
    ({ user }) => user.email === normaliseEmail(email),
  );
  if (!account || account.password !== password) {
    if (account) {
      recordAccountEvent(context.var, account.user, 'sign_in_failed');
    }
    throwApiError(401, 'credentials_invalid', 'Wrong email or password');
  }
  const session = {
    accessToken: randomUUID(),
    refreshToken: randomUUID(),
    user: account.user,
  };
  sessions.push(session);
  recordAccountEvent(context.var, account.user, 'signed_in');
  return context.json(session);
});

authRoutes.post('/auth/refresh', async context => {
  const body = await context.req.json<Schemas['RefreshTokenRequest']>();
  return context.json(
    context.var.database.sessions.find(
      ({ refreshToken }) => refreshToken === body.refreshToken,
    ) ?? throwApiError(401, 'session_ended', 'Unknown refresh token'),
  );
});

authRoutes.post('/auth/logout', async context => {
  const { database } = context.var;
  const body = await context.req.json<Schemas['RefreshTokenRequest']>();
  const session = database.sessions.find(
    ({ refreshToken }) => refreshToken === body.refreshToken,
  );
  if (session) {
    database.sessions = database.sessions.filter(other => other !== session);
    recordAccountEvent(context.var, session.user, 'signed_out');
  }
  return context.body(null, 204);
});
