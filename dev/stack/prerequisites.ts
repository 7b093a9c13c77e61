import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { buildDatabaseUrl, runSql } from './database';
import { SERVER_CLI_PATH } from './processes';
import { REDIS_URL } from './serverEnvironment';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Exits with one line that names the first missing prerequisite. */
export async function checkPrerequisites(): Promise<void> {
  if (!existsSync(SERVER_CLI_PATH)) {
    exitWithMessage(
      "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock -e server",
    );
  }
  await runSql(buildDatabaseUrl('postgres'), 'SELECT 1').catch(
    (error: NodeJS.ErrnoException) =>
      exitWithMessage(
        `PostgreSQL is not available (${error.message || error.code}). Start it, or set DATABASE_URL.`,
      ),
  );
  const { hostname, port } = new URL(REDIS_URL);
  const redisPort = Number(port || 6379);
  const socket = connect(redisPort, hostname);
  await once(socket, 'connect').catch(() =>
    exitWithMessage(
      `Redis is not available at ${hostname}:${redisPort}. Start it, or set REDIS_URL.`,
    ),
  );
  socket.destroy();
}

export async function checkPortIsFree(
  port: number,
  serviceName: string,
): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(() =>
    exitWithMessage(
      `Port ${port}, which ${serviceName} needs, is in use. Stop the process that listens on it.`,
    ),
  );
  await once(server.close(), 'close');
}

export function findChromiumPath(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => CHROMIUM_COMMANDS.map(name => join(directory, name)));
  return (
    process.env.CHROMIUM_PATH ??
    candidates.find(existsSync) ??
    exitWithMessage(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    )
  );
}
