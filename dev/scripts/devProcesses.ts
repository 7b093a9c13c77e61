/** What `npm run dev` and `npm run dev:in-memory` share. */
import type { ChildProcess } from 'node:child_process';
import { setTimeout as waitForMs } from 'node:timers/promises';
import { DEMO_PASSWORD, TEST_LOGINS } from '../demo/demoData';
import { checkPortIsFree } from '../stack/prerequisites';
import {
  type Environment,
  isUrlAvailable,
  startProcess,
  stopProcess,
  VITE_PATH,
} from '../stack/processes';

const REACT_NATIVE_CLI_PATH = 'node_modules/.bin/react-native';
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

export const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;

const API_URL = `http://127.0.0.1:${API_PORT}`;
const METRO_URL = `http://localhost:${METRO_PORT}`;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export async function checkPorts(): Promise<void> {
  await checkPortIsFree(API_PORT, 'the API');
  await checkPortIsFree(METRO_PORT, 'Metro');
  await checkPortIsFree(PREVIEW_PORT, 'the preview');
}

async function printAddressesWhenReady(): Promise<void> {
  for (const url of [`${API_URL}/health`, `${METRO_URL}/status`, PREVIEW_URL]) {
    while (!(await isUrlAvailable(url))) {
      await waitForMs(200, undefined, { ref: false });
    }
  }
  const loginLines = TEST_LOGINS.map(
    ({ email, loginLabel }) => `    ${email.padEnd(22)}${loginLabel}`,
  );
  console.log(`
  Porchnote is running. Open ${PREVIEW_URL}

  Test logins, all with the password ${DEMO_PASSWORD}
${loginLines.join('\n')}

  The API is at ${API_URL} and Metro at ${METRO_URL}. Ctrl-C stops everything.
`);
}

function startAppProcesses(
  previewEnvironment: Environment,
): Record<string, ChildProcess> {
  return {
    Metro: startProcess(
      REACT_NATIVE_CLI_PATH,
      ['start', '--no-interactive', `--port=${METRO_PORT}`],
      {},
    ),
    preview: startProcess(
      VITE_PATH,
      [
        '--config=dev/vite.config.mts',
        '--logLevel=warn',
        `--port=${PREVIEW_PORT}`,
      ],
      { PORCHNOTE_API_URL: API_URL, ...previewEnvironment },
    ),
  };
}

/** Starts Metro and the preview. Stops them and `serverProcesses` on a signal, or when one of them exits. */
export async function runDevProcesses(
  serverProcesses: Record<string, ChildProcess>,
  previewEnvironment: Environment = {},
): Promise<void> {
  const processesByName = {
    ...serverProcesses,
    ...startAppProcesses(previewEnvironment),
  };
  printAddressesWhenReady();
  const exitedProcessName = await new Promise<string | null>(resolve => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(null));
    }
    for (const [name, child] of Object.entries(processesByName)) {
      child.once('exit', () => resolve(name));
    }
  });
  await Promise.all(Object.values(processesByName).map(stopProcess));
  if (exitedProcessName) {
    console.error(
      `The ${exitedProcessName} process exited; see its output above.`,
    );
    process.exitCode = 1;
  }
}
