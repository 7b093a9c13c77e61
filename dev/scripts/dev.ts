/** `npm run dev`: prepares the development database and starts every process. */
import concurrently from 'concurrently';
import { ensureDatabase } from '../stack/database';
import { checkPrerequisites } from '../stack/prerequisites';
import { PYTHON_PATH, runProcess, SERVER_CLI_PATH } from '../stack/processes';
import { buildServerEnvironment } from '../stack/serverEnvironment';
import { startSmtpSink } from '../stack/smtpSink';
import { API_PORT, APP_COMMANDS } from './appCommands';

async function main(): Promise<void> {
  await checkPrerequisites();
  const databaseUrl = await ensureDatabase('porchnote_dev');
  const { smtpPort, stopSink } = await startSmtpSink(
    ({ recipient, subject, text }) =>
      console.log(`[mail] To ${recipient}: ${subject}\n${text}`),
  );
  const environment = buildServerEnvironment({
    databaseUrl,
    smtpPort,
    storageDirectory: '.dev-data/storage',
  });
  await runProcess(SERVER_CLI_PATH, ['migrate'], environment);
  await runProcess(PYTHON_PATH, ['-m', 'dev.seed'], environment);

  const { result } = concurrently(
    [
      {
        name: 'api',
        command: `${SERVER_CLI_PATH} serve --port ${API_PORT}`,
        env: environment,
      },
      {
        name: 'worker',
        command: `${SERVER_CLI_PATH} worker`,
        env: environment,
      },
      ...APP_COMMANDS,
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await result.finally(stopSink);
}

main().catch(error => {
  console.error(
    error instanceof Error
      ? error.message
      : 'A development process failed; see its output above.',
  );
  process.exit(1);
});
