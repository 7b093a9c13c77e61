import { replyWithError } from '../../dev/sync-testing/ScriptedServer';
import {
  createSyncFixture,
  type SyncFixture,
} from '../../dev/sync-testing/SyncFixture';
import { REQUEST_TIMEOUT_MS } from '../api/transport';
import { downloadAndShareFile } from './exportThunks';
import { startIdleMonitor, unlockApp } from './lock/idleThunks';

const EXPORT_PATH = '/audit/export';

let phone: SyncFixture;

beforeEach(async () => {
  phone = await createSyncFixture();
  phone.store.dispatch(unlockApp());
});

function buildFileReply(fileName = 'audit-log.csv'): Response {
  return new Response('a,b', {
    headers: {
      'Content-Disposition': `attachment; filename="${fileName}"`,
      'Content-Type': 'text/csv; charset=utf-8',
      'X-Server-Time': String(Date.now()),
    },
  });
}

function exportFile(): Promise<void> {
  return phone.store.dispatch(
    downloadAndShareFile(client => client.GET(EXPORT_PATH)),
  );
}

test('shares the file under the name that the server gave it', async () => {
  phone.server.scriptNextReply(EXPORT_PATH, () => buildFileReply());

  await exportFile();

  expect(phone.device.sharedFiles.getValue()).toEqual([
    {
      fileName: 'audit-log.csv',
      mimeType: 'text/csv',
      contentBase64: btoa('a,b'),
    },
  ]);
});

test('refreshes an expired token and downloads again', async () => {
  phone.server.scriptNextReply(
    EXPORT_PATH,
    replyWithError(401, 'token_expired'),
  );
  phone.server.scriptNextReply(EXPORT_PATH, () => buildFileReply());

  await exportFile();

  expect(phone.device.sharedFiles.getValue()).toHaveLength(1);
});

test('waits longer than an ordinary request', async () => {
  phone.server.scriptNextReply(EXPORT_PATH, async () => {
    await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);
    return buildFileReply();
  });

  await exportFile();

  expect(phone.device.sharedFiles.getValue()).toHaveLength(1);
});

test('rejects a file name that contains a path', async () => {
  phone.server.scriptNextReply(EXPORT_PATH, () => buildFileReply('../a.csv'));

  await expect(exportFile()).rejects.toMatchObject({
    failure: { code: 'unexpected_response' },
  });
});

test('does not open the share sheet while the app is hidden', async () => {
  phone.store.dispatch(startIdleMonitor());
  phone.server.scriptNextReply(EXPORT_PATH, () => {
    phone.device.activityChanges.emit(false);
    return buildFileReply();
  });

  await expect(exportFile()).rejects.toMatchObject({
    failure: { code: 'export_interrupted' },
  });
  expect(phone.device.sharedFiles.getValue()).toEqual([]);
});
