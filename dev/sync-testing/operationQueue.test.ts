import { REQUEST_TIMEOUT_MS } from '../../src/api/transport';
import { waitForMs } from '../../src/domain/async';
import { MINUTE_MS } from '../../src/domain/time';
import {
  selectAgendaPatient,
  selectPendingClinicalOperations,
} from '../../src/store/sync/agendaSelectors';
import { selectIsSendDelayed } from '../../src/store/sync/syncSlice';
import {
  discardFailedEntry,
  retryFailedGroup,
} from '../../src/store/sync/syncThunks';
import { startSyncTriggers } from '../../src/sync/syncTriggers';
import {
  buildClockInput,
  buildMedicationInput,
  buildNoteInput,
  buildTaskInput,
} from './operationInputs';
import { dropReply, replyWithError, withholdReply } from './ScriptedServer';
import { createSyncFixture, flushPendingWork } from './SyncFixture';

let phone, server;

beforeEach(async () => {
  phone = await createSyncFixture();
  server = phone.server;
});

function listSentWrites() {
  return server.listRequests('/visit-a/').map(({ path, headers, body }) => ({
    target: path.split('/').at(-1),
    key: headers.get('Idempotency-Key'),
    body: JSON.parse(body),
  }));
}

test('resends a clock-in unchanged after its reply is lost', async () => {
  server.scriptNextReply('/evv', dropReply);
  await phone.saveOperation(buildClockInput('clock_in'));

  await phone.reconnectAndSync();

  const [first, second] = listSentWrites();
  expect(second).toEqual({ ...first, key: expect.stringMatching(first.key) });
  expect(phone.getPendingCount()).toBe(0);
});

test('sends a changed task result under a new key, after the one that timed out', async () => {
  server.scriptNextReply('/tasks/', withholdReply);
  await phone.saveOperation(buildTaskInput('done'));
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  await phone.saveOperation(buildTaskInput('refused'));

  const [first, resent, change] = listSentWrites();
  expect(resent).toEqual(first);
  expect(change.body.result).toBe('refused');
  expect(change.key).not.toBe(first.key);
});

test.each([
  ['a 500', replyWithError(500, 'server_error')],
  ['a 429', replyWithError(429, 'rate_limited')],
  ["a Wi-Fi login page's 200", () => new Response('<html>Sign in</html>')],
  ["a proxy's 403", () => new Response('Blocked', { status: 403 })],
])('keeps the operation pending after %s', async (_name, script) => {
  server.scriptNextReply('/evv', script);

  await phone.saveOperation(buildClockInput('clock_in'));

  expect(phone.getPendingCount()).toBe(1);
  expect(phone.getVisit().status).toBe('in_progress');
});

test('retries by itself, and doubles the delay after each failure', async () => {
  server.scriptNextReply('/evv', dropReply);
  server.scriptNextReply('/evv', dropReply);
  await phone.saveOperation(buildClockInput('clock_in'));

  await jest.advanceTimersByTimeAsync(5_999);
  expect(listSentWrites()).toHaveLength(2);

  await jest.advanceTimersByTimeAsync(1);
  expect(phone.getPendingCount()).toBe(0);
});

test('keeps a malformed operation with its cause, and sends the visit behind it', async () => {
  phone.setAirplaneMode(true);
  await phone.saveOperation(buildClockInput('clock_in'), 'visit-a');
  await phone.saveOperation(buildClockInput('clock_in'), 'visit-b');
  server.scriptNextReply('/visit-a/', replyWithError(422, 'validation_failed'));

  await phone.reconnectAndSync();
  await phone.restartApp();

  expect(phone.listUnsentEntries()).toMatchObject([
    {
      operation: { visitId: 'visit-a' },
      failure: { code: 'validation_failed' },
    },
  ]);
});

test('a request that hangs for one visit does not delay another visit', async () => {
  server.scriptNextReply('/visit-a/', withholdReply);
  await phone.saveOperation(buildClockInput('clock_in'), 'visit-a');

  await phone.saveOperation(buildClockInput('clock_in'), 'visit-b');

  expect(phone.listUnsentEntries()).toMatchObject([
    { operation: { visitId: 'visit-a' } },
  ]);
});

describe('a failed operation', () => {
  beforeEach(async () => {
    server.scriptNextReply('/evv', replyWithError(422, 'validation_failed'));
    await phone.saveOperation(buildClockInput('clock_in'));
  });

  test('is not sent again by a sync', async () => {
    await phone.reconnectAndSync();

    expect(listSentWrites()).toHaveLength(1);
  });

  test('is sent by a manual retry', async () => {
    await phone.store.dispatch(retryFailedGroup('visit-a'));

    expect(phone.listUnsentEntries()).toEqual([]);
  });

  test('does not keep a visit that has left the agenda on the phone', async () => {
    server.visits = [];

    await phone.engine.refreshAgenda();

    expect(phone.getVisit()).toBeUndefined();
  });

  test('cannot be discarded', async () => {
    const [entry] = phone.listUnsentEntries();

    await expect(
      phone.store.dispatch(discardFailedEntry(entry)),
    ).rejects.toThrow('cannot be discarded');
  });
});

describe('a failed task result', () => {
  beforeEach(async () => {
    server.scriptNextReply('/bathing', replyWithError(403, 'forbidden'));
    await phone.saveOperation(buildTaskInput('done'));
  });

  test('is not retried over a later result of that task', async () => {
    await phone.saveOperation(buildTaskInput('refused'));

    await phone.store.dispatch(retryFailedGroup('visit-a'));

    expect(listSentWrites().at(-1).body.result).toBe('refused');
  });

  test('is kept after a result of another task', async () => {
    await phone.saveOperation({
      ...buildTaskInput('done'),
      taskCode: 'laundry',
    });

    expect(phone.listUnsentEntries()).toHaveLength(1);
  });
});

test('keeps the order across a clock change, a restart and a failed send', async () => {
  phone.setAirplaneMode(true);
  await phone.saveOperation(buildClockInput('clock_in'));
  phone.device.updateSettings({ clockErrorMs: -60 * MINUTE_MS });
  await phone.saveOperation(buildTaskInput('done'));
  await phone.restartApp();
  await phone.saveOperation(buildNoteInput());
  server.scriptNextReply('/evv', dropReply);

  await phone.reconnectAndSync();
  await phone.reconnectAndSync();

  expect(listSentWrites().map(({ target }) => target)).toEqual([
    'evv',
    'evv',
    'bathing',
    'notes',
  ]);
});

test('an offline operation carries the clock offset from before the restart', async () => {
  phone.device.updateSettings({ clockErrorMs: 10 * MINUTE_MS });
  await phone.reconnectAndSync();
  phone.setAirplaneMode(true);
  await phone.restartApp();

  await phone.saveOperation(buildClockInput('clock_in'));

  expect(phone.getVisit().actualStart).toBe(new Date().toISOString());
});

test('a refresh does not undo a medication change that is still pending', async () => {
  server.scriptNextReply('/medications/', withholdReply);
  await phone.saveOperation(
    buildMedicationInput('medication-1', 'discontinued'),
  );

  await phone.engine.refreshAgenda();

  const state = phone.store.getState();
  expect(
    selectAgendaPatient(state, 'patient-of-visit-a').medications,
  ).toMatchObject([{ status: 'discontinued' }]);
  expect(selectPendingClinicalOperations(state)).toHaveLength(1);
});

test('a slow agenda does not undo a clock-in that was accepted meanwhile', async () => {
  server.scriptNextReply('/agenda', async sendDefaultReply => {
    const staleAgenda = sendDefaultReply();
    await waitForMs(1_000);
    return staleAgenda;
  });
  phone.engine.refreshAgenda();
  await flushPendingWork();
  await phone.saveOperation(buildClockInput('clock_in'));

  await jest.advanceTimersByTimeAsync(1_000);

  expect(phone.getVisit().status).toBe('in_progress');
});

test('drains the queue while connectivity wrongly reports offline', async () => {
  const alwaysFalse = {
    subscribe: listener => {
      listener(false);
      return () => {};
    },
  };
  phone.setAirplaneMode(true);
  await phone.saveOperation(buildClockInput('clock_in'));
  startSyncTriggers(phone.engine, {
    connectivity: alwaysFalse,
    lifecycle: alwaysFalse,
  });
  await flushPendingWork();

  phone.setAirplaneMode(false);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listSentWrites()).toHaveLength(1);
});

test('reports a send as delayed only after five seconds', async () => {
  server.scriptNextReply('/evv', withholdReply);
  await phone.saveOperation(buildClockInput('clock_in'));
  expect(selectIsSendDelayed(phone.store.getState())).toBe(false);

  await jest.advanceTimersByTimeAsync(5_000);

  expect(selectIsSendDelayed(phone.store.getState())).toBe(true);
});
