import {
  openProfileRow,
  submitNewPin,
  submitUnlockPassword,
} from '../support/accountSteps';
import {
  clockIn,
  finishVisit,
  openChartTab,
  saveNoteDraft,
  writeNoteDraft,
} from '../support/chartingSteps';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

/** Sends the app to the background until `minuteCount` minutes after the start of the test. */
async function resumeAppAt(phone: Phone, minuteCount: number) {
  await phone.setAppActive(false);
  await phone.updateDevice({ clockErrorMs: minuteCount * 60_000 });
  await phone.setAppActive(true);
}

test('the PIN returns to the same screen and unsaved input', async ({
  phone,
  agency,
}) => {
  await phone.signIn(agency.caregiver, agency);
  await openProfileRow(phone, 'profile.edit');
  await phone.getField('Full name').fill('Carla J');
  await resumeAppAt(phone, 16);
  await submitUnlockPassword(phone);
  await submitNewPin(phone, '271828');

  await resumeAppAt(phone, 32);
  await expect(phone.getByRole('textbox', 'Full name')).toBeHidden();
  await phone.getField('PIN').fill('271828');

  await expect(phone.getByRole('textbox', 'Full name')).toHaveValue('Carla J');
});

test('typing and a touch inside a sheet count as activity', async ({
  phone,
  agency,
}) => {
  await phone.signIn(agency.caregiver, agency);
  await openProfileRow(phone, 'language.title');

  await resumeAppAt(phone, 10);
  await phone.tapButton('Close');
  await resumeAppAt(phone, 20);
  await openProfileRow(phone, 'profile.edit');
  await resumeAppAt(phone, 30);
  await phone.getField('Full name').fill('Carla J');
  await resumeAppAt(phone, 40);
  await phone.tapButton('Save');

  await expect(phone.getText('Profile saved')).toBeVisible();
});

/** The server's clock cannot be advanced here, so the phone's current access token is withheld from it. */
async function expireAccessToken({ page }: Phone) {
  const { accessToken } = await page.evaluate(() =>
    JSON.parse(localStorage.getItem('secure:session.v1')!),
  );
  await page.route('**/api/**', route => {
    const headers = route.request().headers();
    if (headers.authorization === `Bearer ${accessToken}`) {
      headers.authorization = 'Bearer expired';
    }
    return route.continue({ headers });
  });
}

test('after two hours offline the caregiver unlocks and finishes the visit', async ({
  phone,
  agency,
}) => {
  const visit = await agency.createVisit();
  await phone.signIn(agency.caregiver, agency);
  await phone.updateDevice({ isAirplaneMode: true });
  await clockIn(phone);
  await writeNoteDraft(phone, 'Ate a full lunch.');
  await expireAccessToken(phone);
  await resumeAppAt(phone, 120);

  await phone.unlockApp();
  await saveNoteDraft(phone);
  await openChartTab(phone, 'Tasks');
  await finishVisit(phone);
  await phone.updateDevice({ isAirplaneMode: false });

  await expect
    .poll(() => agency.getVisit(visit.id))
    .toMatchObject({
      status: 'submitted',
      notes: [{ text: 'Ate a full lunch.' }],
    });
});

test('the queue is sent while the app is locked', async ({ phone, agency }) => {
  const visit = await agency.createVisit();
  await phone.signIn(agency.caregiver, agency);
  await phone.updateDevice({ isAirplaneMode: true });
  await clockIn(phone);
  await phone.restartApp();
  await expect(phone.getButton('Unlock')).toBeVisible();

  await phone.updateDevice({ isAirplaneMode: false });

  await expect
    .poll(() => agency.getVisit(visit.id))
    .toMatchObject({ status: 'in_progress' });
});
