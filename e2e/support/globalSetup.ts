import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { preview } from 'vite';
import { checkPrerequisites } from '../../dev/stack/prerequisites';
import { runProcess, VITE_PATH } from '../../dev/stack/processes';
import { startTestServer } from '../../dev/stack/testServer';

const VITE_CONFIG_PATH = 'dev/vite.config.mts';

/** Starts the real server and a build of the preview, and returns the function that stops them. */
export default async function startTestStack() {
  await checkPrerequisites();
  const outputDirectory = mkdtempSync(join(tmpdir(), 'porchnote-preview-'));
  await runProcess(
    VITE_PATH,
    [
      'build',
      `--config=${VITE_CONFIG_PATH}`,
      `--outDir=${outputDirectory}`,
      '--logLevel=error',
    ],
    {},
  );
  const { server, stopServer } = await startTestServer({ hasWorker: true });

  process.env.PORCHNOTE_API_URL = server.apiUrl;
  const previewServer = await preview({
    configFile: VITE_CONFIG_PATH,
    build: { outDir: outputDirectory },
    preview: { port: 0 },
    // The proxy logs an error for each WebSocket that a test cuts.
    logLevel: 'silent',
  });
  const previewUrl = `${previewServer.resolvedUrls!.local[0]}phone.html`;
  process.env.E2E_STACK = JSON.stringify({ server, previewUrl });

  return async function stopTestStack() {
    await previewServer.close();
    await stopServer();
    rmSync(outputDirectory, { recursive: true });
  };
}
