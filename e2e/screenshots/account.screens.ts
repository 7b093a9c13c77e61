import { TEST_PASSWORD } from '../../dev/testing/TestAgency';
import {
  createUniqueEmail,
  fillAccountFields,
  openProfileRow,
  requestMailedCode,
  submitNewPin,
  submitUnlockPassword,
} from '../support/accountSteps';
import { captureScreen, LONG_STAFF_NAME } from '../support/captureScreen';
import { failRequests } from '../support/failRequests';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function captureError(phone: Phone, name: string) {
  await expect(phone.page.getByRole('alert').first()).toBeVisible();
  await captureScreen(phone, name);
}

test('sign-in and password reset', async ({ phone }) => {
  await expect(phone.getButton(phone.t('account:signIn.submit'))).toBeVisible();
  await captureScreen(phone, 'account-sign-in');
  await phone.submitCredentials(createUniqueEmail());
  await captureError(phone, 'account-sign-in-error');

  await phone.tapButton(phone.t('account:signIn.forgotPassword'));
  await phone.updateDevice({ isAirplaneMode: true });
  await phone.tapButton(phone.t('account:code.send'));
  await captureError(phone, 'account-reset-offline');

  await phone.updateDevice({ isAirplaneMode: false });
  await phone.tapButton(phone.t('account:code.skipRequest'));
  await fillAccountFields(phone, {
    code: '1234 5678',
    newPassword: TEST_PASSWORD,
  });
  await phone.tapButton(phone.t('account:passwordReset.submit'));
  await captureError(phone, 'account-reset-code-error');
});

test('registration', async ({ phone, server }) => {
  await phone.tapButton(phone.t('account:signIn.register'));
  await captureScreen(phone, 'account-register');
  const code = await requestMailedCode(phone, server, createUniqueEmail());
  await captureScreen(phone, 'account-register-code');

  await fillAccountFields(phone, {
    code,
    displayName: LONG_STAFF_NAME,
    password: TEST_PASSWORD,
  });
  await phone.tapButton(phone.t('account:registration.submit'));
  await expect(phone.getButton(phone.t('actions.continue'))).toBeVisible();
  await captureScreen(phone, 'account-register-success');
});

test.describe('signed in', () => {
  test.beforeEach(async ({ phone, agency }) =>
    phone.signIn(await agency.addMember('caregiver', LONG_STAFF_NAME), agency),
  );

  test('lock', async ({ phone }) => {
    await phone.setAppActive(false);
    await captureScreen(phone, 'account-privacy');

    await phone.updateDevice({ isAirplaneMode: true });
    await phone.restartApp();
    await submitUnlockPassword(phone, 'an incorrect password');
    await captureError(phone, 'account-unlock-offline');

    await submitUnlockPassword(phone);
    await expect(
      phone.getText(phone.t('account:pinOffer.title')),
    ).toBeVisible();
    await captureScreen(phone, 'account-pin-offer');

    await submitNewPin(phone, '271828');
    await phone.restartApp();
    await fillAccountFields(phone, { pin: '000000' });
    await captureError(phone, 'account-unlock-pin');
  });

  test('profile', async ({ phone }) => {
    await phone.openTab('Profile');
    await captureScreen(phone, 'account-profile');
    for (const [titleKey, name, closeKey] of [
      ['profile.edit', 'profile-form', 'back'],
      ['language.title', 'language', 'close'],
      ['alertEmail.title', 'alert-email', 'close'],
      ['pin.title', 'pin-form', 'back'],
      ['passwordChange.title', 'password-form', 'back'],
    ] as const) {
      await openProfileRow(phone, titleKey);
      await captureScreen(phone, `account-${name}`);
      await phone.tapButton(phone.t(`actions.${closeKey}`));
    }
  });

  test('devices', async ({ phone }) => {
    await failRequests(phone, '**/me/sessions*');
    await openProfileRow(phone, 'devices.title');
    await captureScreen(phone, 'account-devices-error');

    await phone.page.unrouteAll();
    await phone.updateDevice({ isAirplaneMode: true });
    await phone.tapButton(phone.t('actions.retry'));
    await captureScreen(phone, 'account-devices-offline');

    await phone.updateDevice({ isAirplaneMode: false });
    await expect(
      phone.getText(phone.t('account:devices.current')),
    ).toBeVisible();
    await captureScreen(phone, 'account-devices');
  });
});
