import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkPrerequisites } from '../../dev/stack/prerequisites';
import {
  findFreePort,
  runProcess,
  startProcess,
  stopProcess,
  VITE_PATH,
  waitForUrl,
} from '../../dev/stack/processes';
import { startTestServer } from '../../dev/stack/testServer';

/** Starts the real server and a build of the preview, and returns the function that stops them. */
export default async function startTestStack() {
  await checkPrerequisites();
  const outputDirectory = mkdtempSync(join(tmpdir(), 'porchnote-preview-'));
  const viteOptions = [
    '--config',
    'dev/vite.config.mts',
    '--outDir',
    outputDirectory,
  ];
  await runProcess(
    VITE_PATH,
    ['build', ...viteOptions, '--logLevel', 'error'],
    {},
  );
  const { server, stopServer } = await startTestServer({ hasWorker: true });

  const port = await findFreePort();
  const previewUrl = `http://127.0.0.1:${port}/phone.html`;
  const preview = startProcess(
    VITE_PATH,
    ['preview', ...viteOptions, '--logLevel', 'silent', '--port', String(port)],
    { PORCHNOTE_API_URL: server.apiUrl },
  );
  await waitForUrl(previewUrl, preview);
  process.env.E2E_STACK = JSON.stringify({ server, previewUrl });

  return async function stopTestStack() {
    await stopProcess(preview);
    await stopServer();
    rmSync(outputDirectory, { recursive: true });
  };
}
