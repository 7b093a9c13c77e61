/** Inserts users and memberships directly, because the routes that create them send mail. */
import { randomUUID } from 'node:crypto';
import type { Role, User } from '../../src/types/api';
import {
  activateMembership,
  addInvitation,
  addUser,
} from '../in-memory-api/database';
import type { InMemoryServer } from '../in-memory-api/startInMemoryServer';
import { runSql } from '../stack/database';
import type { TestServer } from '../stack/testServer';

export type ApiServer = TestServer | InMemoryServer;

export const TEST_PASSWORD = 'porchnote-demo';
/** `TEST_PASSWORD` with Argon2's lowest cost, so that sign-in is fast. */
const TEST_PASSWORD_HASH =
  '$argon2id$v=19$m=64,t=1,p=1$6V3rHSPEuHeO0XpvzXmvNQ$Z9FOcrxHPFrNh7qeL3gPQ0z/9FdmpHiCwtDQTrcVoLQ';

/** Inserts a user with `TEST_PASSWORD`, and returns the user's unique address. */
export async function insertUser(
  server: ApiServer,
  displayName: string,
): Promise<string> {
  const uid = randomUUID();
  const email = `user-${uid.slice(0, 13)}@example.com`;
  if ('database' in server) {
    addUser(server.database, { email, displayName }, TEST_PASSWORD);
  } else {
    await runSql(
      server.databaseUrl,
      `INSERT INTO users (uid, email, display_name, password_hash, language, is_alert_email_enabled, created_at)
       VALUES ($1, $2, $3, $4, 'en', true, now())`,
      [uid, email, displayName, TEST_PASSWORD_HASH],
    );
  }
  return email;
}

export async function insertMembership(
  server: ApiServer,
  orgId: string,
  user: Pick<User, 'uid' | 'email' | 'displayName'>,
  role: Role,
): Promise<void> {
  if ('database' in server) {
    const tenant = server.database.tenants.find(
      ({ organisation }) => organisation.id === orgId,
    )!;
    activateMembership(addInvitation(tenant, user.email, role), user);
  } else {
    await runSql(
      server.databaseUrl,
      `INSERT INTO memberships (id, org_id, uid, email, role, status, created_at)
       VALUES ($1, $2, $3, $4, $5, 'active', now())`,
      [randomUUID(), orgId, user.uid, user.email, role],
    );
  }
}
