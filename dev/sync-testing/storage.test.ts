import { readDraft, saveDraft } from '../../src/store/sync/draftThunks';
import { enqueueVisitOperation } from '../../src/store/sync/syncThunks';
import {
  buildClockInput,
  buildNoteInput,
  SAMPLE_JPEG_BASE64,
} from './operationInputs';
import { buildVisit, replyWithError } from './ScriptedServer';
import { createSyncFixture } from './SyncFixture';

const FILE_KEY_ITEM = 'secure:file-key.v1';

let phone, storage;

beforeEach(async () => {
  phone = await createSyncFixture();
  storage = phone.device.storage;
});

function getStatus() {
  return phone.engine.status.getValue();
}

describe('with a clock-in and a note saved offline', () => {
  beforeEach(async () => {
    phone.setAirplaneMode(true);
    await phone.saveOperation(buildClockInput('clock_in'));
    await phone.saveOperation(buildNoteInput());
  });

  async function restartWithReadFailures(failureCount) {
    phone.secureReadFailureCount = failureCount;
    await Promise.all([
      phone.restartApp(),
      jest.advanceTimersByTimeAsync(2_000),
    ]);
  }

  test('a cold start shows them without a network', async () => {
    await phone.restartApp();

    expect(phone.getVisit()).toMatchObject({
      status: 'in_progress',
      notes: [{ text: 'Ate well.' }],
    });
  });

  test('no file holds readable patient data', async () => {
    await phone.store.dispatch(saveDraft('note', 'Eleanor fell'));
    await phone.takePhoto();

    const contents = phone.listFileKeys().flatMap(key => {
      const content = storage.getItem(key);
      return [content, atob(content.replace('v1:', ''))];
    });

    expect(contents.join()).not.toMatch(/Eleanor|Ate well/);
    expect(contents.join()).not.toContain(SAMPLE_JPEG_BASE64);
  });

  test('a rejected read of secure storage is retried', async () => {
    await restartWithReadFailures(1);

    expect(phone.getPendingCount()).toBe(2);
  });

  test('unreadable secure storage fails the start, and replaces and deletes nothing', async () => {
    const listItems = () => storage.listKeys().map(storage.getItem);
    const itemsBefore = listItems();

    await restartWithReadFailures(Infinity);

    expect(getStatus().startup).toBe('failed');
    expect(listItems()).toEqual(itemsBefore);
  });

  test('a lost key is reported at one start only', async () => {
    storage.removeItem(FILE_KEY_ITEM);

    await phone.restartApp();
    expect(getStatus()).toMatchObject({ startup: 'ready', isKeyLost: true });

    await phone.restartApp();
    expect(getStatus()).toMatchObject({ startup: 'ready', isKeyLost: false });
  });

  test('sign-in works after secure storage is lost', async () => {
    storage.removeItem(FILE_KEY_ITEM);
    storage.removeItem('secure:session.v1');
    await phone.restartApp();
    phone.setAirplaneMode(false);

    await phone.signIn();

    expect(phone.getVisit().status).toBe('scheduled');
  });

  test('one corrupt file is counted and spares the rest', async () => {
    storage.setItem(phone.listFileKeys('/operations/')[1], 'v1:AAAA');

    await phone.restartApp();

    expect(getStatus().unreadableOperationCount).toBe(1);
    expect(phone.getVisit().status).toBe('in_progress');
  });

  test.each([
    ['an acceptance', sendDefaultReply => sendDefaultReply()],
    ['a refusal', replyWithError(409, 'visit_cancelled', { isStored: true })],
    ['a failure', replyWithError(422, 'validation_failed')],
  ])('the queue drains past %s with a full disk', async (_name, script) => {
    phone.isDiskFull = true;
    phone.server.scriptNextReply('/evv', script);

    await phone.reconnectAndSync();

    expect(phone.getPendingCount()).toBe(0);
  });

  test('the queue drains past a token refresh with a full disk', async () => {
    phone.isDiskFull = true;
    phone.server.expireAccessTokens();

    await phone.reconnectAndSync();

    expect(phone.getPendingCount()).toBe(0);
  });

  test('the cache reaches the disk once there is space again', async () => {
    phone.isDiskFull = true;
    await phone.reconnectAndSync();
    phone.isDiskFull = false;

    await phone.engine.refreshAgenda();
    await phone.restartApp();

    expect(phone.getVisit().status).toBe('in_progress');
  });
});

test('a save on a full disk says so, and leaves nothing behind', async () => {
  phone.isDiskFull = true;

  await expect(
    phone.saveOperation(buildClockInput('clock_in')),
  ).rejects.toMatchObject({ failure: { code: 'storage_failed' } });

  expect(phone.getVisit().status).toBe('scheduled');
  expect(phone.listFileKeys('/operations/')).toEqual([]);
});

async function killDuringAction(stepCount, action) {
  const kill = phone.scheduleKill(stepCount);
  phone.store.dispatch(action);
  await kill;
  await phone.restartApp();
}

test('a clock-in whose file is incomplete is neither shown nor sent', async () => {
  await killDuringAction(
    1,
    enqueueVisitOperation(buildVisit('visit-a'), buildClockInput('clock_in')),
  );

  await phone.reconnectAndSync();

  expect(phone.getVisit().status).toBe('scheduled');
});

test.each([
  ['its file is written', 2],
  ['half of the reply is cached', 3],
  ['the reply is cached', 4],
  ['the earlier cached visit is deleted', 5],
  ['its file is deleted', 6],
])('a clock-in survives a kill after %s', async (_name, stepCount) => {
  await killDuringAction(
    stepCount,
    enqueueVisitOperation(buildVisit('visit-a'), buildClockInput('clock_in')),
  );

  expect(phone.getVisit().status).toBe('in_progress');
});

test.each([
  [1, 'First'],
  [2, 'Second'],
  [3, 'Second'],
])(
  'a kill at step %i of a draft write leaves "%s"',
  async (stepCount, expected) => {
    await phone.store.dispatch(saveDraft('note', 'First'));

    await killDuringAction(stepCount, saveDraft('note', 'Second'));

    expect(phone.store.dispatch(readDraft('note'))).toBe(expected);
  },
);

test('the last of many quick draft changes is the one on disk', async () => {
  await Promise.all(
    ['A', 'At', 'Ate'].map(text =>
      phone.store.dispatch(saveDraft('note', text)),
    ),
  );

  await phone.restartApp();

  expect(phone.store.dispatch(readDraft('note'))).toBe('Ate');
});
