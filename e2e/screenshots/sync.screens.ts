import { runSql } from '../../dev/stack/database';
import { MAX_NOTE_LENGTH } from '../../src/domain/limits';
import type { Visit } from '../../src/types/api';
import {
  captureScreen,
  captureSection,
  captureWithText,
  LONG_PATIENT_NAME,
} from '../support/captureScreen';
import {
  addNote,
  addPhoto,
  clockIn,
  finishVisit,
  openChartTab,
  saveNoteDraft,
  writeNoteDraft,
} from '../support/chartingSteps';
import { corruptRequests } from '../support/failRequests';
import { expect, test as baseTest } from '../support/fixtures';

const NOTE_TEXT = 'Bruise on the left forearm, about 3 cm across.';
const FILE_KEY_NAME = 'secure:file-key.v1';

const test = baseTest.extend<{ visit: Visit }>({
  visit: async ({ agency }, provide) => {
    const patient = await agency.createPatient(LONG_PATIENT_NAME);
    await provide(await agency.createVisit({ patientId: patient.id }));
  },
});

test.beforeEach(async ({ phone, agency, visit }) => {
  await phone.signIn(agency.caregiver, agency);
  await expect(phone.getText(visit.patientName)).toBeVisible();
});

test('sync screen', async ({ phone }) => {
  await phone.updateDevice({ isAirplaneMode: true });
  await clockIn(phone);
  await addNote(phone, NOTE_TEXT);
  await openChartTab(phone, 'Tasks');
  await finishVisit(phone);
  await phone.tapCard(phone.t('sync:banner.pending', { count: 8 }));
  await captureScreen(phone, 'sync-pending');

  await corruptRequests(phone, '**/notes', {
    text: 'x'.repeat(MAX_NOTE_LENGTH + 1),
  });
  await phone.updateDevice({ isAirplaneMode: false });
  await expect(phone.getText(phone.t('sync:items.clock_out'))).toBeHidden();
  await captureScreen(phone, 'sync-failed');
  await phone.goBack();
  await captureScreen(phone, 'sync-failed-visit');

  await phone.tapCard(phone.t('sync:banner.failed', { count: 1 }));
  await phone.page.unrouteAll();
  await phone.tapButton(phone.t('actions.retry'));
  await phone.tapButton(phone.t('sync:conflict.dismiss.action'));
  await captureWithText(phone, 'sync:status.allSent', 'sync-empty');
});

test('conflict', async ({ phone, agency, visit }) => {
  await phone.updateDevice({ isAirplaneMode: true });
  await clockIn(phone);
  await writeNoteDraft(phone, NOTE_TEXT);
  await agency.updateVisit(visit, { caregiverUid: agency.manager.uid });
  await phone.updateDevice({ isAirplaneMode: false });
  await captureWithText(phone, 'sync:noteDraft.label', 'conflict-visit');
  await captureSection(phone, 'sync:noteDraft.label', 'conflict-note-draft');

  await phone.tapButton(phone.t('sync:noteDraft.send'));
  phone.acceptNextDialog();
  await phone.tapButton(phone.t('sync:conflict.endTime.action'));
  await phone.goBack();
  await captureWithText(phone, 'sync:conflict.ended', 'conflict-today');
});

test('photos', async ({ phone, visit }) => {
  await clockIn(phone);
  await writeNoteDraft(phone, NOTE_TEXT, 'observation');
  for (const photoNumber of [1, 2, 3]) {
    await addPhoto(phone, photoNumber);
  }
  await captureSection(phone, 'sync:photos.add', 'photos-attached');
  await phone.tapButton(
    phone.t('sync:photos.position', { number: 1, total: 3 }),
  );
  await captureScreen(phone, 'photos-viewer');
  await phone.tapButton(phone.t('sync:photos.zoomIn'));
  await captureScreen(phone, 'photos-viewer-zoomed');
  await phone.tapButton(phone.t('actions.close'));
  await phone.tapButton(phone.t('actions.close'));
  await captureScreen(phone, 'chart-note-draft');

  await phone.tapButton(phone.t('charting:notes.continue'));
  await saveNoteDraft(phone);
  await openChartTab(phone, 'Overview');
  await expect(phone.getText(phone.t('sync:chip.received'))).toBeVisible();
  await openChartTab(phone, 'Notes');
  await captureScreen(phone, 'photos-saved');

  await phone.updateDevice({ isAirplaneMode: true });
  await phone.restartApp();
  await phone.unlockApp();
  await phone.tapCard(visit.patientName);
  await openChartTab(phone, 'Notes');
  await captureWithText(phone, 'sync:photos.reload', 'photos-offline');
});

test('no access', async ({ phone, agency, server }) => {
  await phone.updateDevice({ isAirplaneMode: true });
  await clockIn(phone);
  await runSql(
    server.databaseUrl,
    "UPDATE memberships SET status = 'deactivated' WHERE uid = $1",
    [agency.caregiver.uid],
  );
  await phone.updateDevice({ isAirplaneMode: false });
  await captureWithText(phone, 'sync:accessDenied.title', 'startup-no-access');

  await phone.tapButton(phone.t('sync:accessDenied.action'));
  await phone.tapCard(phone.t('sync:banner.failed', { count: 1 }));
  await captureScreen(phone, 'sync-no-access');
});

test('unreadable and lost key', async ({ phone }) => {
  await phone.page.evaluate(
    name => localStorage.setItem(name, 'invalid JSON'),
    FILE_KEY_NAME,
  );
  await phone.restartApp();
  await captureWithText(phone, 'sync:startupFailed.title', 'startup-failed');

  await phone.page.evaluate(
    name => localStorage.removeItem(name),
    FILE_KEY_NAME,
  );
  await phone.restartApp();
  await captureWithText(phone, 'sync:keyLost.title', 'startup-key-lost');
});
