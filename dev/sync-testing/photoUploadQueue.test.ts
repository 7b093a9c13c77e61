import { waitForMs } from '../../src/domain/async';
import { MINUTE_MS } from '../../src/domain/time';
import { deleteDraft, saveDraft } from '../../src/store/sync/draftThunks';
import { discardFailedEntry } from '../../src/store/sync/syncThunks';
import {
  buildClockInput,
  buildNoteInput,
  SAMPLE_JPEG_BASE64,
} from './operationInputs';
import { replyWithError } from './ScriptedServer';
import { createSyncFixture } from './SyncFixture';

let phone, photoId;

beforeEach(async () => {
  phone = await createSyncFixture();
  photoId = await phone.takePhoto();
  await phone.store.dispatch(saveDraft('note', { photoIds: [photoId] }));
});

function listPhotoFiles() {
  return phone.listFileKeys('/photos/');
}

test('a photo is not uploaded while its note is a draft', async () => {
  await phone.reconnectAndSync();

  expect(phone.server.listRequests('/photos/')).toEqual([]);
});

test('saving the note uploads the photo as multipart bytes', async () => {
  await phone.saveOperation(buildNoteInput([photoId]));

  const [{ body, headers }] = phone.server.listRequests(`/photos/${photoId}`);
  const file = (await new Response(body, { headers }).formData()).get('file');
  expect(ArrayBuffer.isView(body)).toBe(true);
  expect(Buffer.from(await file.arrayBuffer()).toString('base64')).toBe(
    SAMPLE_JPEG_BASE64,
  );
});

test('an uploaded photo leaves the phone, and the visit lists it as uploaded', async () => {
  await phone.saveOperation(buildNoteInput([photoId]));

  expect(listPhotoFiles()).toEqual([]);
  expect(phone.getVisit().uploadedPhotoIds).toEqual([photoId]);
});

test('the clock-out arrives before a photo that needs 60 seconds', async () => {
  phone.server.scriptNextReply('/photos/', sendDefaultReply =>
    waitForMs(MINUTE_MS).then(sendDefaultReply),
  );
  await phone.saveOperation(buildNoteInput([photoId]));

  await phone.saveOperation(buildClockInput('clock_out'));
  expect(phone.listUnsentEntries()).toMatchObject([
    { operation: { kind: 'photo_upload' } },
  ]);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(phone.listUnsentEntries()).toEqual([]);
  expect(phone.server.listRequests('/photos/')).toHaveLength(1);
});

test('a queued photo survives the deletion of its draft and a restart', async () => {
  phone.setAirplaneMode(true);
  await phone.saveOperation(buildNoteInput([photoId]));

  await phone.store.dispatch(deleteDraft('note'));
  await phone.restartApp();

  expect(phone.getPendingCount()).toBe(2);
  expect(listPhotoFiles()).toHaveLength(1);
});

test("a photo stays pending while the server's volume is full", async () => {
  phone.server.scriptNextReply(
    '/photos/',
    replyWithError(503, 'storage_unavailable'),
  );

  await phone.saveOperation(buildNoteInput([photoId]));

  expect(phone.getPendingCount()).toBe(1);
  expect(listPhotoFiles()).toHaveLength(1);
});

test("discarding a draft deletes its photo and not another draft's", async () => {
  const otherPhotoId = await phone.takePhoto();

  await phone.store.dispatch(deleteDraft('note'));

  expect(listPhotoFiles()).toEqual([expect.stringContaining(otherPhotoId)]);
});

test('the next start deletes a photo that no draft refers to', async () => {
  await phone.takePhoto();

  await phone.restartApp();

  expect(listPhotoFiles()).toEqual([expect.stringContaining(photoId)]);
});

test('a corrupt photo file fails with its cause and can be discarded', async () => {
  phone.device.storage.setItem(listPhotoFiles()[0], 'v1:AAAA');
  await phone.saveOperation(buildNoteInput([photoId]));
  const [entry] = phone.listUnsentEntries();
  expect(entry.failure.code).toBe('photo_unreadable');

  await phone.store.dispatch(discardFailedEntry(entry));

  expect(phone.listFileKeys('/photo')).toEqual([]);
});
