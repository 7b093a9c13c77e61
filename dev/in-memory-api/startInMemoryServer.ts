import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createInMemoryApi } from './createInMemoryApi';
import { createDatabase, type Database } from './database';

export interface InMemoryServer {
  apiUrl: string;
  database: Database;
}

interface InMemoryServerOptions {
  /** The default is a free port. */
  port?: number;
  onUnknownRoute?(message: string): void;
}

/** Serves an empty in-memory API on the loopback interface. */
export async function startInMemoryServer({
  port = 0,
  onUnknownRoute,
}: InMemoryServerOptions = {}) {
  const database = createDatabase();
  const api = createInMemoryApi(database, onUnknownRoute);
  const httpServer = createServer(
    getRequestListener(api.fetch, { overrideGlobalObjects: false }),
  );
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  const address = httpServer.address() as AddressInfo;
  const server: InMemoryServer = {
    apiUrl: `http://127.0.0.1:${address.port}`,
    database,
  };

  async function stopServer(): Promise<void> {
    httpServer.close();
    httpServer.closeAllConnections();
    await once(httpServer, 'close');
  }
  return { server, stopServer };
}
