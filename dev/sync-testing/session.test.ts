import { readJson } from '../../src/api/transport';
import { waitForMs } from '../../src/domain/async';
import { selectUser } from '../../src/store/session/sessionSlice';
import { readDraft, saveDraft } from '../../src/store/sync/draftThunks';
import { buildClockInput, buildNoteInput } from './operationInputs';
import { dropReply, replyWithError, withholdReply } from './ScriptedServer';
import { createSyncFixture, flushPendingWork } from './SyncFixture';

let phone, server;

beforeEach(async () => {
  phone = await createSyncFixture();
  server = phone.server;
});

function fetchPatients() {
  const { api } = phone.engine;
  return api.sendRequest(
    api.getCurrentScope(),
    { method: 'GET', path: '/patients' },
    readJson,
  );
}

function getSignedInUid() {
  return selectUser(phone.store.getState())?.uid;
}

function listCachedPatientFiles() {
  return phone.listFileKeys('patient-of-visit-a');
}

test('five requests that get 401 at once share one refresh', async () => {
  server.expireAccessTokens();

  await Promise.all(Array.from({ length: 5 }, fetchPatients));

  expect(server.listRequests('/auth/refresh')).toHaveLength(1);
  expect(getSignedInUid()).toBe('user-1');
});

test('a lost refresh reply signs nobody out', async () => {
  server.expireAccessTokens();
  server.scriptNextReply('/auth/refresh', dropReply);

  await phone.saveOperation(buildClockInput('clock_in'));

  expect(getSignedInUid()).toBe('user-1');
  expect(phone.getPendingCount()).toBe(1);
});

test('a rejected refresh signs out, and the next sign-in sends the queue', async () => {
  server.expireAccessTokens();
  server.scriptNextReply('/auth/refresh', replyWithError(401, 'session_ended'));
  await phone.saveOperation(buildClockInput('clock_in'));
  expect(getSignedInUid()).toBeUndefined();

  await phone.signIn();

  expect(server.visits[0].status).toBe('in_progress');
});

test('a switch without a connection keeps the current organisation', async () => {
  phone.setAirplaneMode(true);

  await expect(phone.engine.switchOrganisation('org-2')).rejects.toThrow(
    'Request failed',
  );

  expect(phone.getVisit()).toBeDefined();
});

describe('during a switch whose reply is slow', () => {
  let switchResult;

  beforeEach(async () => {
    server.scriptNextReply('/agenda', sendDefaultReply =>
      waitForMs(10_000).then(sendDefaultReply),
    );
    switchResult = phone.engine
      .switchOrganisation('org-2')
      .catch(error => error.failure);
    await flushPendingWork();
  });

  test('signing out does not wait', async () => {
    phone.engine.signOut();
    await flushPendingWork();

    expect(getSignedInUid()).toBeUndefined();
  });

  test("another user's sign-in cancels the switch", async () => {
    phone.signIn('user-2');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await switchResult).toMatchObject({ code: 'session_ended' });
    expect(phone.getVisit('visit-c')).toBeUndefined();
  });
});

describe('with six operations and a draft unsent', () => {
  beforeEach(async () => {
    phone.setAirplaneMode(true);
    for (let count = 0; count < 6; count++) {
      await phone.saveOperation(buildNoteInput());
    }
    await phone.store.dispatch(saveDraft('note', 'Half a sentence'));
    phone.setAirplaneMode(false);
  });

  async function receiveAccessDenial() {
    server.scriptNextReply('/patients', replyWithError(403, 'forbidden'));
    server.scriptNextReply('/agenda', withholdReply);
    await fetchPatients().catch(flushPendingWork);
  }

  test.each([
    ['signing out', () => phone.engine.signOut()],
    ['switching organisation', () => phone.engine.switchOrganisation('org-2')],
    ['a 403', receiveAccessDenial],
  ])('%s clears the cache and keeps the work', async (_name, runAction) => {
    await runAction();

    expect(phone.getVisit()).toBeUndefined();
    expect(listCachedPatientFiles()).toEqual([]);
    expect(phone.listFileKeys('/operations/')).toHaveLength(6);
    expect(phone.listFileKeys('/drafts/')).toHaveLength(1);
  });

  test('a 403 tells the user', async () => {
    await receiveAccessDenial();

    expect(phone.engine.status.getValue().isAccessDenied).toBe(true);
  });

  test('after a switch, they are sent to their own organisation and the replies are not cached', async () => {
    await phone.engine.switchOrganisation('org-2');

    await phone.reconnectAndSync();

    expect(
      server
        .listRequests('/notes')
        .map(({ headers }) => headers.get('X-Org-Id')),
    ).toEqual(Array(6).fill('org-1'));
    expect(phone.getVisit()).toBeUndefined();
  });

  test('another user neither sees nor sends them', async () => {
    await phone.engine.signOut();

    await phone.signIn('user-2');
    await phone.reconnectAndSync();
    await jest.runOnlyPendingTimersAsync();

    expect(phone.listUnsentEntries()).toEqual([]);
    expect(phone.store.dispatch(readDraft('note'))).toBeUndefined();
    expect(server.listRequests('/notes')).toEqual([]);
  });
});

test("a sign-in over another user's session removes that user's cache", async () => {
  await phone.engine.startSession(server.issueTokens('user-2'));

  expect(phone.getVisit()).toBeUndefined();
  expect(listCachedPatientFiles()).toEqual([]);
});

test('the next start removes the cache that an interrupted sign-out left', async () => {
  const kill = phone.scheduleKill(1);
  phone.engine.signOut();
  await kill;
  expect(listCachedPatientFiles()).toHaveLength(1);

  await phone.restartApp();

  expect(listCachedPatientFiles()).toEqual([]);
});

test("the next start removes a cache that is not the selected organisation's", async () => {
  await phone.engine.session.updateSession('user-1', {
    organisation: { id: 'org-2' },
  });

  await phone.restartApp();

  expect(listCachedPatientFiles()).toEqual([]);
});
