import { randomUUID } from 'node:crypto';
import { listReceivedMail, type TestServer } from '../../dev/stack/testServer';
import { TEST_PASSWORD } from '../../dev/testing/TestAgency';
import { expect } from './fixtures';
import type { Phone } from './Phone';

const MAIL_TIMEOUT_MS = 30_000;

export function createUniqueEmail(): string {
  return `new-${randomUUID().slice(0, 13)}@example.com`;
}

/** Submits the e-mail step of registration or password reset, and returns the code that arrives by SMTP. */
export async function requestMailedCode(
  phone: Phone,
  server: TestServer,
  email: string,
): Promise<string> {
  const listCodes = () =>
    listReceivedMail(server, email).flatMap(
      mail => mail.text.match(/^\d{8}$/m) ?? [],
    );
  const previousCount = listCodes().length;
  await phone.getField(phone.t('account:fields.email')).fill(email);
  await phone.tapButton(phone.t('account:code.send'));
  await expect
    .poll(listCodes, { timeout: MAIL_TIMEOUT_MS })
    .toHaveLength(previousCount + 1);
  return listCodes().at(-1)!;
}

/** Goes from the sign-in screen to the organisation picker with `TEST_PASSWORD`, and returns the address. */
export async function registerAccount(
  phone: Phone,
  server: TestServer,
  { email = createUniqueEmail(), displayName = 'Nia Okafor' } = {},
): Promise<string> {
  await phone.tapButton(phone.t('account:signIn.register'));
  const code = await requestMailedCode(phone, server, email);
  await fillAccountFields(phone, {
    code,
    displayName,
    password: TEST_PASSWORD,
  });
  await phone.tapButton(phone.t('account:registration.submit'));
  await phone.tapButton(phone.t('actions.continue'));
  return email;
}

/** The keys of `values` are those under `account:fields`. */
export async function fillAccountFields(
  phone: Phone,
  values: Record<string, string>,
) {
  for (const [name, value] of Object.entries(values)) {
    await phone.getField(phone.t(`account:fields.${name}`)).fill(value);
  }
}

/** Opens the row of a caregiver's Profile tab whose title is the `account` key `titleKey`. */
export async function openProfileRow(phone: Phone, titleKey: string) {
  await phone.openTab('Profile');
  await phone.tapCard(phone.t(`account:${titleKey}`));
}

export async function submitUnlockPassword(
  phone: Phone,
  password = TEST_PASSWORD,
) {
  await fillAccountFields(phone, { password });
  await phone.tapButton(phone.t('account:unlock.submit'));
}

export async function submitNewPin(phone: Phone, pin: string) {
  await fillAccountFields(phone, { newPin: pin, repeatedPin: pin });
  await phone.tapButton(phone.t('account:pin.submit'));
  await expect(phone.getButton(phone.t('account:pin.submit'))).toBeHidden();
}
