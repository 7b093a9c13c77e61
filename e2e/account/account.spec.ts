import { TEST_PASSWORD } from '../../dev/testing/TestAgency';
import {
  fillAccountFields,
  openProfileRow,
  requestMailedCode,
} from '../support/accountSteps';
import { expect, test } from '../support/fixtures';

const NEW_PASSWORD = 'a brand new password';

test('a code pasted with spaces resets the password', async ({
  phone,
  agency,
  server,
}) => {
  await phone.tapButton('Forgot your password?');
  const code = await requestMailedCode(phone, server, agency.caregiver.email);

  await fillAccountFields(phone, {
    code: ` ${code.slice(0, 4)} ${code.slice(4)} `,
    newPassword: NEW_PASSWORD,
  });
  await phone.tapButton('Reset password');
  await phone.tapButton('Continue');

  await expect(phone.getText(agency.name)).toBeVisible();
});

test('a changed password unlocks offline', async ({ phone, agency }) => {
  await phone.signIn(agency.caregiver, agency);
  await openProfileRow(phone, 'passwordChange.title');
  await fillAccountFields(phone, {
    currentPassword: TEST_PASSWORD,
    newPassword: NEW_PASSWORD,
  });
  await phone.tapButton('Save');
  await expect(phone.getText('Password changed')).toBeVisible();

  await phone.updateDevice({ isAirplaneMode: true });
  await phone.restartApp();
  await phone.unlockApp(NEW_PASSWORD);

  await expect(phone.getByRole('tab', 'Today')).toBeVisible();
});

test('a device that is signed out remotely returns to sign-in and keeps no hash', async ({
  phone,
  openPhone,
  agency,
}) => {
  const lostPhone = await openPhone();
  await lostPhone.signIn(agency.caregiver, agency);
  await phone.signIn(agency.caregiver, agency);
  await openProfileRow(phone, 'devices.title');

  phone.acceptNextDialog();
  await phone.tapButton('Sign out Browser preview');

  await expect(lostPhone.getButton('Sign in')).toBeVisible();
  await expect
    .poll(() => lostPhone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('passwordHash');
});

test('a language chosen offline survives a restart and reaches the server', async ({
  phone,
  agency,
}) => {
  await phone.signIn(agency.caregiver, agency);
  await phone.updateDevice({ isAirplaneMode: true });
  await openProfileRow(phone, 'language.title');
  await phone.getByRole('radio', 'Español').click();
  await expect(phone.getByRole('tab', 'Hoy')).toBeVisible();

  await phone.restartApp();
  await expect(phone.getButton('Desbloquear')).toBeVisible();
  await phone.updateDevice({ isAirplaneMode: false });

  await expect
    .poll(async () => (await agency.caregiver.api.GET('/me')).data?.language)
    .toBe('es');
});
