import { clockIn, writeNoteDraft } from '../support/chartingSteps';
import { expect, test } from '../support/fixtures';

const NOTE_TEXT = 'Ate a full lunch.';

test.beforeEach(async ({ phone, agency }) => {
  await agency.createVisit();
  await phone.signIn(agency.caregiver, agency);
  await clockIn(phone);
  await writeNoteDraft(phone, NOTE_TEXT);
});

test('the app switcher hides an open sheet', async ({ phone }) => {
  await phone.setAppActive(false);
  await expect(phone.page.getByRole('textbox')).toHaveCount(0);

  await phone.setAppActive(true);

  await expect(phone.page.getByRole('textbox')).toHaveValue(NOTE_TEXT);
});

test('a photo opened from a sheet is covered by the lock and closes first', async ({
  phone,
}) => {
  const photoTitle = phone.getByRole('heading', 'Photo 1 of 1');
  await phone.tapButton(phone.t('sync:photos.add'));
  await phone.tapButton(/^(Open p|P)hoto 1/);
  await expect(photoTitle).toBeVisible();

  await phone.updateDevice({ clockErrorMs: 16 * 60_000 });
  await expect(photoTitle).toBeHidden();
  await phone.unlockApp();
  await expect(photoTitle).toBeVisible();
  // The preview's equivalent of Android's back button.
  await phone.page.keyboard.press('Escape');

  await expect(phone.page.getByRole('textbox')).toHaveValue(NOTE_TEXT);
});
