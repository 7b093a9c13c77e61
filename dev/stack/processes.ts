import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as waitForMs } from 'node:timers/promises';

/** Paths are relative to the repository root, where npm runs every script. */
export const PYTHON_PATH = 'server/.venv/bin/python';
export const SERVER_CLI_PATH = 'server/.venv/bin/porchnote';
export const VITE_PATH = 'node_modules/.bin/vite';

const STARTUP_TIMEOUT_MS = 120_000;

export type Environment = Record<string, string>;

export function startProcess(
  command: string,
  commandArguments: string[],
  environment: Environment,
): ChildProcess {
  const child = spawn(command, commandArguments, {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const killChild = () => child.kill();
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));
  return child;
}

export async function runProcess(
  command: string,
  commandArguments: string[],
  environment: Environment,
): Promise<void> {
  const [exitCode] = await once(
    startProcess(command, commandArguments, environment),
    'exit',
  );
  if (exitCode !== 0) {
    throw new Error(
      `Command failed: command="${command} ${commandArguments.join(' ')}", exitCode=${exitCode}`,
    );
  }
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill()) {
    await once(child, 'exit');
  }
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export function isUrlAvailable(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

/** Waits until `child` answers 2xx at `url`. */
export async function waitForUrl(
  url: string,
  child: ChildProcess,
): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadlineMs && child.exitCode === null) {
    if (await isUrlAvailable(url)) {
      return;
    }
    await waitForMs(100);
  }
  throw new Error(
    `Server did not start: url="${url}", exitCode=${child.exitCode}`,
  );
}
