import type { Locator } from '@playwright/test';
import {
  addPhoto,
  finishVisit,
  openChartTab,
  saveNoteDraft,
  writeNoteDraft,
} from '../support/chartingSteps';
import type { Phone } from '../support/Phone';
import { openChartReview } from '../support/reviewSteps';
import { expect, test, waitForStatus } from './fixtures';

const CAMERA_WIDTH_PX = 640;

function getDecodedWidth(container: Locator) {
  return container
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.naturalWidth);
}

async function expectThumbnailAndViewer(phone: Phone) {
  const thumbnail = phone.getButton('Photo 1 of 1');
  await expect.poll(() => getDecodedWidth(thumbnail)).toBeGreaterThan(0);
  await thumbnail.click();
  await expect
    .poll(() => getDecodedWidth(phone.page.getByRole('dialog')))
    .toBe(CAMERA_WIDTH_PX);
}

async function addNoteWithPhoto(phone: Phone) {
  await writeNoteDraft(phone, 'Bruise on the left arm.');
  await addPhoto(phone, 1);
  await saveNoteDraft(phone);
}

test('an uploaded photo opens from its thumbnail in the chart', async ({
  phone,
  agency,
  openVisit,
}) => {
  const download = phone.page.waitForResponse(
    response =>
      response.request().method() === 'GET' &&
      response.url().includes('/photos/'),
  );

  await addNoteWithPhoto(phone);
  await download;

  const { notes, uploadedPhotoIds } = await agency.getVisit(openVisit.id);
  expect(uploadedPhotoIds).toHaveLength(1);
  expect(notes).toMatchObject([{ photoIds: uploadedPhotoIds }]);
  await expectThumbnailAndViewer(phone);
});

test('a photo taken offline opens from the phone after a restart', async ({
  phone,
  openVisit,
}) => {
  await phone.updateDevice({ isAirplaneMode: true });
  await addNoteWithPhoto(phone);

  await phone.restartApp();
  await phone.unlockApp();

  await phone.tapCard(openVisit.patientName);
  await openChartTab(phone, 'Notes');
  await expectThumbnailAndViewer(phone);
});

test('QA shows a photo as uploading until it arrives after the submission', async ({
  phone,
  openPhone,
  agency,
  openVisit,
}) => {
  await phone.page.route('**/photos/*', route => route.abort());
  await addNoteWithPhoto(phone);
  await openChartTab(phone, 'Tasks');
  await finishVisit(phone);
  await waitForStatus(agency, openVisit, 'submitted');
  const managerPhone = await openPhone();
  await managerPhone.signIn(agency.manager, agency);
  await openChartReview(managerPhone, openVisit.patientName);
  await expect(managerPhone.getText('Uploading')).toBeVisible();

  await phone.tapCard(/1 item/);
  await phone.page.unrouteAll();
  await phone.tapButton('Sync now');

  await expectThumbnailAndViewer(managerPhone);
});

test('a note takes no more than five photos', async ({
  phone,
  agency,
  openVisit,
}) => {
  await writeNoteDraft(phone, 'The rash has spread.');

  for (const photoNumber of [1, 2, 3, 4, 5]) {
    await addPhoto(phone, photoNumber);
  }

  await expect(phone.getButton('Add photo')).toBeHidden();
  await saveNoteDraft(phone);
  await expect
    .poll(async () => (await agency.getVisit(openVisit.id)).uploadedPhotoIds)
    .toHaveLength(5);
});
