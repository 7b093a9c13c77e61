/** What `npm run dev` and `npm run dev:in-memory` share. */
import { setTimeout as waitForMs } from 'node:timers/promises';
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { DEMO_PASSWORD, TEST_LOGINS } from '../demo/demoData';
import { checkPortIsFree, exitWithMessage } from '../stack/prerequisites';
import { isUrlAvailable } from '../stack/processes';

export const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;

const API_URL = `http://127.0.0.1:${API_PORT}`;
const METRO_URL = `http://localhost:${METRO_PORT}`;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const APP_COMMANDS = [
  {
    name: 'metro',
    command: `react-native start --no-interactive --port ${METRO_PORT}`,
  },
  {
    name: 'preview',
    command: `vite --config dev/vite.config.mts --logLevel warn --port ${PREVIEW_PORT}`,
    env: { PORCHNOTE_API_URL: API_URL },
  },
];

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

/** Runs Metro, the preview and `serverCommands` until Ctrl-C, or until one of them exits. */
export async function runDevProcesses(
  serverCommands: ConcurrentlyCommandInput[],
): Promise<void> {
  const { result } = concurrently([...serverCommands, ...APP_COMMANDS], {
    killOthersOn: ['failure', 'success'],
  });
  printAddressesWhenReady();
  await result.catch(() =>
    exitWithMessage('A development process exited; see its output above.'),
  );
}
