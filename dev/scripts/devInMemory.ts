/** `npm run dev:in-memory`: Metro and the preview on the in-memory API. */
import { loadDemoData } from '../in-memory-api/loadDemoData';
import { startInMemoryServer } from '../in-memory-api/startInMemoryServer';
import { API_PORT, checkPorts, runDevProcesses } from './devProcesses';

async function main(): Promise<void> {
  await checkPorts();
  const { server, stopServer } = await startInMemoryServer({
    port: API_PORT,
    onUnknownRoute: console.warn,
  });
  loadDemoData(server.database, process.env.DEMO_TIME_ZONE);
  console.log(
    `The in-memory API covers the caregiver's flow. Hours, scheduling, QA and exports need "npm run dev".`,
  );
  await runDevProcesses({}, { PREVIEW_WEBSOCKET: 'off' });
  await stopServer();
}

main();
