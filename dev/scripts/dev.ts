/** `npm run dev`: prepares the development database and starts every process. */
import { ensureDatabase } from '../stack/database';
import { checkPrerequisites, exitWithMessage } from '../stack/prerequisites';
import {
  PYTHON_PATH,
  runProcess,
  SERVER_CLI_PATH,
  startProcess,
} from '../stack/processes';
import { buildServerEnvironment } from '../stack/serverEnvironment';
import { startSmtpSink } from '../stack/smtpSink';
import { API_PORT, checkPorts, runDevProcesses } from './devProcesses';

const DATABASE_NAME = 'porchnote_dev';

async function main(): Promise<void> {
  await checkPrerequisites();
  await checkPorts();
  const databaseUrl = await ensureDatabase(DATABASE_NAME);
  const { smtpPort, stopSink } = await startSmtpSink(
    ({ recipient, subject, text }) =>
      console.log(`[mail] To ${recipient}: ${subject}\n${text}`),
  );
  const environment = buildServerEnvironment({
    databaseUrl,
    smtpPort,
    storageDirectory: '.dev-data/storage',
  });
  console.log(`Migrating and seeding the database ${DATABASE_NAME}…`);
  await runProcess(SERVER_CLI_PATH, ['migrate'], environment);
  await runProcess(PYTHON_PATH, ['-m', 'dev.seed'], environment);

  await runDevProcesses({
    API: startProcess(
      SERVER_CLI_PATH,
      ['serve', `--port=${API_PORT}`],
      environment,
    ),
    worker: startProcess(SERVER_CLI_PATH, ['worker'], environment),
  });
  stopSink();
}

main().catch((error: Error) => exitWithMessage(error.message));
