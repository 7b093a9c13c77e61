import { requireData } from '../../dev/testing/TestAgency';
import { expect, test } from '../support/fixtures';
import {
  getSettingsField,
  saveSettingsForm,
} from '../support/stateExportSteps';

test.beforeEach(async ({ phone, agency }) => {
  await phone.signIn(agency.admin, agency);
  await phone.openMenuEntry('ExportSettings');
});

test('an identifier typed with separators is saved without them', async ({
  phone,
}) => {
  await phone.tapCard('Agency IDs');

  await saveSettingsForm(phone, { providerId: ' 008-123 456' });

  await phone.tapCard('Agency IDs');
  await expect(getSettingsField(phone, 'providerId')).toHaveValue('008123456');
});

test('a task code that is too long gets a message under its field', async ({
  phone,
}) => {
  await phone.tapCard('Task codes');
  await phone.getField('Bathing').fill('0010');
  await phone.getField('Oral care').fill('12345');

  await phone.tapButton('Save');

  await expect(phone.getText('Use 4 characters or fewer.')).toBeVisible();
  await expect(phone.getField('Oral care')).toBeFocused();
  await expect(phone.getField('Bathing')).toHaveValue('0010');
});

test("another admin's change arrives without replacing typed text", async ({
  phone,
  agency,
}) => {
  await phone.tapCard('Agency IDs');
  await getSettingsField(phone, 'providerId').fill('111');
  await requireData(
    agency.admin.api.PATCH('/export-settings', {
      body: { adpCompanyCode: 'X7Z' },
    }),
  );
  await expect(getSettingsField(phone, 'adpCompanyCode')).toHaveValue('X7Z');

  await saveSettingsForm(phone, {});

  expect(
    await requireData(agency.admin.api.GET('/export-settings')),
  ).toMatchObject({
    providerId: '111',
    adpCompanyCode: 'X7Z',
  });
});

test("the audit log names a worker's changed details", async ({ phone }) => {
  await phone.tapCard('Worker IDs');
  await phone.tapCard('Carla Jiménez');
  await phone.tapButton('Copy from profile name');
  await saveSettingsForm(phone, { stateId: 'w-1001' });
  await expect(phone.getText(/^State ID W1001/)).toBeVisible();

  await phone.goBack();
  await phone.goBack();
  await phone.openMenuEntry('AuditLog');

  await expect(
    phone.getText('Changed: legal name, state worker ID'),
  ).toBeVisible();
});

test('an admin adds a reason with its state code', async ({ phone }) => {
  await phone.tapCard('Reason codes');
  await phone.tapButton('Add reason: Edited visits');

  await saveSettingsForm(phone, { reasonName: 'Power cut', stateCode: 'a12' });

  await expect(phone.getButton(/^Power cut\s*A12$/)).toBeVisible();
});

test('an admin retires a reason', async ({ phone }) => {
  await phone.tapCard('Reason codes');
  await phone.tapCard('Entry error');
  await phone.getText('Retire this reason').click();

  await saveSettingsForm(phone, {});

  await expect(phone.getButton(/^Entry error\s*Retired$/)).toBeVisible();
});
