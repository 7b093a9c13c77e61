import { isEndTimeMissing } from '../../src/domain/conflicts';
import { EMPTY_NOTE_DRAFT, getNoteDraftName } from '../../src/domain/drafts';
import { saveDraft } from '../../src/store/sync/draftThunks';
import {
  selectConflicts,
  selectHasNoteDraft,
} from '../../src/store/sync/queueSelectors';
import { dismissConflict } from '../../src/store/sync/syncThunks';
import { buildClockInput, buildTaskInput } from './operationInputs';
import { buildVisit, replyWithError } from './ScriptedServer';
import { createSyncFixture } from './SyncFixture';

let phone;

beforeEach(async () => {
  phone = await createSyncFixture();
});

function listConflicts() {
  return selectConflicts(phone.store.getState());
}

async function saveRefusedOperation(input, code = 'visit_reassigned', visit) {
  phone.server.scriptNextReply(
    '/visit-a/',
    replyWithError(409, code, { isStored: true, visit }),
  );
  await phone.saveOperation(input);
}

test('a refusal replaces the operation with an alert that survives a restart', async () => {
  await saveRefusedOperation(buildClockInput('clock_in'));

  await phone.restartApp();

  expect(phone.listUnsentEntries()).toEqual([]);
  expect(listConflicts()).toMatchObject([
    { visitId: 'visit-a', errorCode: 'visit_reassigned' },
  ]);
});

test('a reassigned visit and its patient leave the phone', async () => {
  await saveRefusedOperation(buildClockInput('clock_in'));

  expect(phone.getVisit()).toBeUndefined();
  expect(phone.listFileKeys('patient-of-visit-a')).toEqual([]);
});

test("a refusal for a visit that is still the caller's stores the server's version", async () => {
  const editedVisit = { ...buildVisit('visit-a'), version: 2 };

  await saveRefusedOperation(
    buildTaskInput('done'),
    'task_removed',
    editedVisit,
  );

  expect(phone.getVisit().version).toBe(2);
});

test('a refused clock-in lacks an end time until the clock-out is stored', async () => {
  await saveRefusedOperation(buildClockInput('clock_in'));
  expect(listConflicts().map(isEndTimeMissing)).toEqual([true]);

  await saveRefusedOperation(buildClockInput('clock_out'));

  expect(listConflicts().map(isEndTimeMissing)).toEqual([false]);
});

test('the note draft outlives a visit that a refusal removes', async () => {
  const draft = { ...EMPTY_NOTE_DRAFT, text: 'Bruise on the left arm' };
  await phone.store.dispatch(saveDraft(getNoteDraftName('visit-a'), draft));

  await saveRefusedOperation(buildClockInput('clock_in'));
  await phone.restartApp();

  expect(selectHasNoteDraft(phone.store.getState(), 'visit-a')).toBe(true);
});

test('a visit that has left the agenda stays on the phone while it has a note draft', async () => {
  const draft = { ...EMPTY_NOTE_DRAFT, text: 'Bruise on the left arm' };
  await phone.store.dispatch(saveDraft(getNoteDraftName('visit-a'), draft));
  phone.server.visits = [];

  await phone.engine.refreshAgenda();

  expect(Object.keys(phone.engine.cache.visits.getValue())).toEqual([
    'visit-a',
  ]);
});

test('a dismissed conflict stays dismissed after a restart', async () => {
  await saveRefusedOperation(buildClockInput('clock_in'));

  await phone.store.dispatch(dismissConflict('visit-a'));
  await phone.restartApp();

  expect(listConflicts()).toEqual([]);
});

test('a conflict is hidden while another organisation is selected', async () => {
  await saveRefusedOperation(buildClockInput('clock_in'));

  await phone.engine.switchOrganisation('org-2');

  expect(listConflicts()).toEqual([]);
});
