import { baseApi } from '../../src/store/api/baseApi';
import {
  sendOrQueueWrite,
  sendRequest,
} from '../../src/store/api/queryFunctions';
import { buildListTags } from '../../src/store/api/tags';
import { discardFailedEntry } from '../../src/store/sync/syncThunks';
import { buildClockInput, buildTaskInput } from './operationInputs';
import { dropReply, replyWithError } from './ScriptedServer';
import { createSyncFixture, flushPendingWork } from './SyncFixture';

const { readRecord, readList, editRecord } = baseApi.injectEndpoints({
  endpoints: build => ({
    readRecord: build.query({
      queryFn: sendRequest(client => client.GET('/visits/visit-a')),
      providesTags: ['Visit'],
    }),
    readList: build.query({
      queryFn: sendRequest(client => client.GET('/visits')),
      providesTags: buildListTags('Visit'),
    }),
    editRecord: build.mutation({
      queryFn: sendOrQueueWrite((client, { body }) =>
        client.PATCH('/patients/1', { body }),
      ),
    }),
  }),
}).endpoints;

let phone;

beforeEach(async () => {
  phone = await createSyncFixture();
});

describe('a read whose screen has closed', () => {
  beforeEach(async () => {
    const subscription = phone.store.dispatch(readRecord.initiate());
    await subscription;
    subscription.unsubscribe();
    await flushPendingWork();
  });

  function getLoadedData() {
    return readRecord.select()(phone.store.getState()).data;
  }

  test('falls back to its data offline, after its tag was invalidated', async () => {
    phone.store.dispatch(baseApi.util.invalidateTags(['Visit']));
    phone.setAirplaneMode(true);

    const result = await phone.store.dispatch(readRecord.initiate());

    expect(result).toMatchObject({
      data: { id: 'visit-a' },
      error: { code: 'network_error' },
    });
  });

  test('keeps its data when the app returns to the foreground', () => {
    phone.device.activityChanges.emit(true);

    expect(getLoadedData()).toBeDefined();
  });

  test('loses its data after twelve hours', async () => {
    phone.store.dispatch(baseApi.util.invalidateTags(['Visit']));

    await jest.advanceTimersByTimeAsync(12.1 * 60 * 60 * 1000);

    expect(getLoadedData()).toBeUndefined();
  });

  test('loses its data when the organisation changes', async () => {
    await phone.engine.switchOrganisation('org-2');

    expect(getLoadedData()).toBeUndefined();
  });
});

function submitForm(city) {
  return phone.store.dispatch(
    editRecord.initiate({ description: 'Edit', body: { city } }),
  );
}

describe('with a visit and a list of visits on screen', () => {
  beforeEach(async () => {
    await phone.store.dispatch(readRecord.initiate());
    await phone.store.dispatch(readList.initiate());
    phone.server.requests.length = 0;
  });

  function listRefetchedPaths() {
    return phone.server.requests
      .filter(({ method }) => method === 'GET')
      .map(({ path }) => path);
  }

  test('a task result refetches nothing', async () => {
    await phone.saveOperation(buildTaskInput('done'));

    expect(listRefetchedPaths()).toEqual([]);
  });

  test('a clock-in refetches the list', async () => {
    await phone.saveOperation(buildClockInput('clock_in'));

    expect(listRefetchedPaths()).toEqual(['/visits']);
  });

  test('a form that the queue has sent refetches both', async () => {
    phone.server.scriptNextReply('/patients', dropReply);

    await submitForm('Avon');
    await flushPendingWork();

    expect(listRefetchedPaths()).toEqual(['/visits/visit-a', '/visits']);
  });
});

describe('a form', () => {
  test('joins the queue under the same key when its reply is lost', async () => {
    phone.server.scriptNextReply('/patients', dropReply);

    const result = await submitForm('Avon');
    await phone.reconnectAndSync();

    const keys = phone.server
      .listRequests('/patients')
      .map(({ headers }) => headers.get('Idempotency-Key'));
    expect(result.data).toEqual({ isQueued: true });
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('is not queued when the server rejects it', async () => {
    phone.server.scriptNextReply(
      '/patients',
      replyWithError(422, 'validation_failed'),
    );

    const result = await submitForm('');

    expect(result.error.code).toBe('validation_failed');
    expect(phone.listUnsentEntries()).toEqual([]);
  });

  test('does not overtake a queued edit of the same record', async () => {
    phone.setAirplaneMode(true);
    await submitForm('Avon');
    await flushPendingWork();
    phone.setAirplaneMode(false);

    await submitForm('Bristol');
    await phone.reconnectAndSync();

    expect(
      phone.server
        .listRequests('/patients')
        .map(({ body }) => JSON.parse(body).city),
    ).toEqual(['Avon', 'Bristol']);
  });

  test('can be discarded after it failed in the queue', async () => {
    phone.server.scriptNextReply('/patients', dropReply);
    phone.server.scriptNextReply(
      '/patients',
      replyWithError(409, 'record_changed'),
    );
    await submitForm('Avon');
    await flushPendingWork();

    await phone.store.dispatch(
      discardFailedEntry(phone.listUnsentEntries()[0]),
    );

    expect(phone.listFileKeys('/operations/')).toEqual([]);
  });
});
