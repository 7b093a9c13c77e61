/**
 * `storage-v1.json` is the storage of a phone with unsent work, as version 1 of the format wrote it.
 * Never edit or regenerate it: every later release must load it. A new format adds its own fixture.
 */
import {
  selectOrganisation,
  selectUser,
} from '../../src/store/session/sessionSlice';
import { readDraft } from '../../src/store/sync/draftThunks';
import { selectConflicts } from '../../src/store/sync/queueSelectors';
import { getNoteDraftName } from '../../src/domain/drafts';
import storedItems from './fixtures/storage-v1.json';
import { SAMPLE_JPEG_BASE64 } from './operationInputs';
import { SyncFixture } from './SyncFixture';

let phone;

beforeEach(async () => {
  phone = new SyncFixture();
  for (const [key, value] of Object.entries(storedItems)) {
    phone.device.storage.setItem(key, value);
  }
  await phone.restartApp();
});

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

test('loads a v1 draft with its photo', async () => {
  const draft = phone.store.dispatch(readDraft(getNoteDraftName('visit-a')));

  expect(draft.text).toBe('Moretón en el brazo');
  expect(
    await phone.engine.photoFiles.readPhoto('org-1', draft.photoIds[0]),
  ).toBe(SAMPLE_JPEG_BASE64);
});
