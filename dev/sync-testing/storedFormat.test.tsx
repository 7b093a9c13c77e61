/**
 * `storage-v1.json` is the storage of a phone with every kind of record, as version 1 of the format wrote it.
 * `requests-v1.json` has the requests of its pending operations. Never edit or regenerate either: every later
 * release must load the first and send the second. A new format or kind of record adds its own fixture.
 */
import { renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { LanguageProvider } from '../../src/components/account/LanguageProvider';
import { getNoteDraftName } from '../../src/domain/drafts';
import { useLanguage } from '../../src/hooks/useLanguage';
import { useSignatureDraft } from '../../src/screens/caregiver/signOff/useSignatureDraft';
import { ServicesContext } from '../../src/services/ServicesContext';
import { selectFailedClockAttempt } from '../../src/store/charting/clockAttemptSlice';
import {
  finishClockAttempt,
  restoreClockAttempts,
} from '../../src/store/charting/clockThunks';
import { selectLockStatus } from '../../src/store/lock/lockSlice';
import {
  unlockWithPassword,
  unlockWithPin,
} from '../../src/store/lock/unlockThunks';
import {
  selectOrganisation,
  selectUser,
} from '../../src/store/session/sessionSlice';
import { selectAgendaTasks } from '../../src/store/sync/agendaSelectors';
import { readDraft } from '../../src/store/sync/draftThunks';
import { selectConflicts } from '../../src/store/sync/queueSelectors';
import expectedRequests from './fixtures/requests-v1.json';
import storedItems from './fixtures/storage-v1.json';
import { SAMPLE_JPEG_BASE64 } from './operationInputs';
import { buildVisit } from './ScriptedServer';
import { SyncFixture } from './SyncFixture';

let phone;

beforeEach(async () => {
  phone = new SyncFixture();
  for (const [key, value] of Object.entries(storedItems)) {
    phone.device.storage.setItem(key, value);
  }
  phone.server.visits.push(buildVisit('visit-d'));
  phone.setAirplaneMode(true);
  await phone.restartApp();
});

async function readHookResult(useValue) {
  const { result } = renderHook(useValue, {
    wrapper: ({ children }) => (
      <ServicesContext value={phone.services}>
        <Provider store={phone.store}>
          <LanguageProvider>{children}</LanguageProvider>
        </Provider>
      </ServicesContext>
    ),
  });
  await waitFor(() => expect(result.current).not.toBeNull());
  return result.current;
}

test('loads a v1 session', () => {
  const state = phone.store.getState();

  expect([selectUser(state).uid, selectOrganisation(state).id]).toEqual([
    'user-1',
    'org-1',
  ]);
});

test('shows v1 operations on top of a v1 cache', () => {
  expect(phone.getVisit()).toMatchObject({
    status: 'in_progress',
    actualStart: '2027-01-12T14:00:00.000Z',
    notes: [{ text: 'Ate well.' }],
    signatures: [{ signer: 'patient' }],
  });
});

test('sends a v1 queue in sequence, then its photo', async () => {
  await phone.reconnectAndSync();

  expect(
    phone.server
      .listRequests('/visit-a/')
      .map(({ path }) => path.split('/')[3]),
  ).toEqual(['evv', 'tasks', 'medications', 'notes', 'signatures', 'photos']);
});

test('sends every kind of v1 operation with its key and body unchanged', async () => {
  await phone.reconnectAndSync();

  const requests = phone.server.requests
    .filter(({ body }) => typeof body === 'string')
    .map(({ method, path, headers, body }) => ({
      method,
      path,
      orgId: headers.get('X-Org-Id'),
      idempotencyKey: headers.get('Idempotency-Key'),
      body: JSON.parse(body),
    }));
  expect(new Set(requests)).toEqual(new Set(expectedRequests));
});

test('shows a v1 task completion on top of a v1 task', () => {
  expect(selectAgendaTasks(phone.store.getState())).toMatchObject([
    { title: 'Renew CPR certificate', status: 'done' },
  ]);
});

test('loads a v1 failed operation', () => {
  expect(
    phone.listUnsentEntries().filter(entry => entry.failure),
  ).toMatchObject([
    { operation: { kind: 'note' }, failure: { code: 'validation_failed' } },
  ]);
});

test('loads a v1 conflict', () => {
  expect(selectConflicts(phone.store.getState())).toMatchObject([
    { visitId: 'visit-b', errorCode: 'visit_reassigned' },
  ]);
});

test('loads a v1 note draft with its photo', async () => {
  const draft = phone.store.dispatch(readDraft(getNoteDraftName('visit-a')));

  expect(draft.text).toBe('Moretón en el brazo');
  expect(
    await phone.engine.photoFiles.readPhoto('org-1', draft.photoIds[0]),
  ).toBe(SAMPLE_JPEG_BASE64);
});

test('accepts a v1 signature draft for its unchanged chart', async () => {
  const { entry } = await readHookResult(function useStaffSignature() {
    return useSignatureDraft(phone.getVisit(), 'staff');
  });

  expect(entry.body).toEqual({
    signer: 'staff',
    svgPath: 'M40 200 Q90 40 140 180 L220 120',
  });
});

test('finishes a v1 clock attempt with its time and signature', async () => {
  phone.store.dispatch(restoreClockAttempts());
  const attempt = selectFailedClockAttempt(phone.store.getState());

  await phone.store.dispatch(
    finishClockAttempt(attempt, { locationMissingReason: 'No GPS signal' }),
  );

  expect(phone.getVisit()).toMatchObject({
    actualEnd: '2027-01-12T15:00:00.000Z',
    signatures: [{ signer: 'patient' }, { signer: 'staff' }],
  });
});

test.each([
  ['password', unlockWithPassword('correct horse battery')],
  ['PIN', unlockWithPin('271828')],
])('unlocks offline with a v1 %s hash', async (_name, unlockAction) => {
  await phone.store.dispatch(unlockAction);

  expect(selectLockStatus(phone.store.getState())).toBe('unlocked');
});

test('loads a v1 language preference', async () => {
  expect(await readHookResult(useLanguage)).toMatchObject({ preference: 'es' });
});
