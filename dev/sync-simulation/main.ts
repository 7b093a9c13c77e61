/** Drives the app's sync code against the real server through faults. See docs/offline-sync.md. */
import { parseArgs } from 'node:util';
import { checkPrerequisites } from '../stack/prerequisites';
import { startTestServer } from '../stack/testServer';
import { Counter } from './Counter';
import { simulateBatch, type VisitResult } from './simulateBatch';

/** A batch must finish within the 15 minutes that its managers' access tokens last. */
const VISITS_PER_BATCH = 200;
const MAX_PRINTED_FAILURE_COUNT = 10;

function parseOptions() {
  const { values } = parseArgs({
    options: {
      visits: { type: 'string', default: '50' },
      seed: { type: 'string', default: '1' },
      'strip-idempotency-key': { type: 'boolean', default: false },
    },
  });
  const visitCount = Number(values.visits);
  if (!Number.isInteger(visitCount) || visitCount < 1) {
    throw new Error(`--visits must be a positive integer: "${values.visits}"`);
  }
  return {
    visitCount,
    seed: values.seed,
    shouldStripIdempotencyKey: values['strip-idempotency-key'],
  };
}

async function runSimulation(): Promise<void> {
  const { visitCount, ...options } = parseOptions();
  await checkPrerequisites();
  const startedAtMs = Date.now();
  const { server, stopServer } = await startTestServer({ hasWorker: false });
  const faultCounter = new Counter();
  const totals = new Counter();
  const simulation = { ...options, server, faultCounter, totals };
  const failures: VisitResult[] = [];
  try {
    for (let index = 0; index < visitCount; index += VISITS_PER_BATCH) {
      const endIndex = Math.min(index + VISITS_PER_BATCH, visitCount);
      const results = await simulateBatch(simulation, index, endIndex);
      const batchFailures = results.filter(({ errors }) => errors.length > 0);
      failures.push(...batchFailures);
      for (const failure of batchFailures.slice(0, MAX_PRINTED_FAILURE_COUNT)) {
        console.error(`Visit ${failure.visitId}: ${failure.errors.join('; ')}`);
      }
      const elapsedSeconds = Math.round((Date.now() - startedAtMs) / 1000);
      console.log(`Checked ${endIndex} visits in ${elapsedSeconds} s`);
    }
  } finally {
    await stopServer();
  }

  console.log(
    `Faults with seed=${options.seed}: ${faultCounter.formatCounts()}`,
  );
  console.log(
    `${totals.getCount('saved')} writes saved, ${totals.getCount('refused')} in conflict notes, ` +
      `${totals.getCount('lost')} lost, ${totals.getCount('duplicated')} duplicated`,
  );
  console.log(
    `${visitCount - failures.length} passed, ${failures.length} failed`,
  );
  process.exitCode = failures.length > 0 ? 1 : 0;
}

runSimulation().catch(error => {
  console.error(error);
  process.exit(1);
});
