import {
  appendFileSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase } from './database';
import {
  findFreePort,
  runProcess,
  SERVER_CLI_PATH,
  startProcess,
  stopProcess,
  waitForUrl,
} from './processes';
import { buildServerEnvironment } from './serverEnvironment';
import { type ReceivedMail, startSmtpSink } from './smtpSink';

export interface TestServer {
  apiUrl: string;
  databaseUrl: string;
  /** A file with one received message per line, as JSON. */
  mailboxPath: string;
}

/** Starts the real API, and optionally the worker, on a temporary database. `stopServer` removes all of it. */
export async function startTestServer({ hasWorker }: { hasWorker: boolean }) {
  const directory = mkdtempSync(join(tmpdir(), 'porchnote-'));
  const mailboxPath = join(directory, 'mailbox.jsonl');
  writeFileSync(mailboxPath, '');
  const { smtpPort, stopSink } = await startSmtpSink(mail =>
    appendFileSync(mailboxPath, `${JSON.stringify(mail)}\n`),
  );
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const environment = buildServerEnvironment({
    databaseUrl,
    smtpPort,
    storageDirectory: join(directory, 'storage'),
  });
  await runProcess(SERVER_CLI_PATH, ['migrate'], environment);

  const port = await findFreePort();
  const server: TestServer = {
    apiUrl: `http://127.0.0.1:${port}`,
    databaseUrl,
    mailboxPath,
  };
  const apiProcess = startProcess(
    SERVER_CLI_PATH,
    ['serve', '--port', String(port)],
    environment,
  );
  const workerProcesses = hasWorker
    ? [startProcess(SERVER_CLI_PATH, ['worker'], environment)]
    : [];
  await waitForUrl(`${server.apiUrl}/health`, apiProcess);

  async function stopServer(): Promise<void> {
    await Promise.all([apiProcess, ...workerProcesses].map(stopProcess));
    stopSink();
    await dropDatabase();
    rmSync(directory, { recursive: true });
  }
  return { server, stopServer };
}

export function listReceivedMail(
  { mailboxPath }: TestServer,
  recipient: string,
): ReceivedMail[] {
  const lines = readFileSync(mailboxPath, 'utf8').split('\n').filter(Boolean);
  return lines
    .map((line): ReceivedMail => JSON.parse(line))
    .filter(mail => mail.recipient === recipient);
}
