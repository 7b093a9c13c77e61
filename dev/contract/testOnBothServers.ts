import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import type { Schemas } from '../../src/types/api';
import { startInMemoryServer } from '../in-memory-api/startInMemoryServer';
import { checkPrerequisites } from '../stack/prerequisites';
import { startTestServer } from '../stack/testServer';
import type { ApiServer } from '../testing/testAccounts';
import { TestAgency } from '../testing/TestAgency';

export type ContractAgency = TestAgency<ApiServer>;
export type ContractTest = (
  name: string,
  run: (agency: ContractAgency) => Promise<void>,
) => void;

async function startRealServer() {
  await checkPrerequisites();
  return startTestServer({ hasWorker: false });
}

const STARTERS_BY_NAME = {
  'in-memory API': startInMemoryServer,
  'real server': startRealServer,
};

/** Runs every test that `defineTests` defines on each server, with a new agency. */
export function testOnBothServers(
  defineTests: (test: ContractTest) => void,
): void {
  for (const [serverName, startServer] of Object.entries(STARTERS_BY_NAME)) {
    describe(serverName, () => {
      let started: Awaited<ReturnType<typeof startServer>>;
      before(async () => {
        started = await startServer();
      });
      after(() => started.stopServer());
      defineTests((name, run) =>
        test(name, async () => run(await TestAgency.create(started.server))),
      );
    });
  }
}

export function assertRefused(
  { response, error }: { response: Response; error?: Schemas['ErrorResponse'] },
  status: number,
  code: string,
): void {
  assert.deepEqual(
    { status: response.status, code: error?.code },
    { status, code },
  );
}
