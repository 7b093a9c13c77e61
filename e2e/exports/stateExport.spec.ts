import { expect, test } from '../support/fixtures';
import { startPastVisit, submitPastVisit } from '../support/reviewSetup';
import {
  createEasternAgency,
  enterExportSettings,
  exportStateFile,
  openStateExportCheck,
  saveSettingsForm,
} from '../support/stateExportSteps';

test('an admin fixes each rejected record from the check, then exports', async ({
  phone,
  server,
}) => {
  const agency = await createEasternAgency(server);
  await submitPastVisit(agency, 3);
  await phone.signIn(agency.admin, agency);
  await openStateExportCheck(phone, 'sandata');
  await expect(phone.getText('3 records to fix')).toBeVisible();

  await phone.tapCard('No Medicaid provider ID');
  await saveSettingsForm(phone, {
    providerId: '008123456',
    defaultPayerId: 'CTDSS',
    defaultPayerProgram: 'CHC',
  });
  await phone.tapCard('No legal name');
  await phone.tapButton('Copy from profile name');
  await saveSettingsForm(phone, { stateId: 'W1001' });
  await phone.tapCard('No Medicaid ID');
  await saveSettingsForm(phone, { medicaidId: '001234567' });
  const file = await exportStateFile(phone, 1);

  expect(file.fileName).toMatch(/^sandata-.+\.zip$/);
  expect(file.content.includes('visits-001.json')).toBe(true);
  await expect(
    phone.getText(/^Last export: .+ by Alice Moreau$/),
  ).toBeVisible();
});

test('a manager is told which admin can fix a record', async ({
  phone,
  agency,
}) => {
  await enterExportSettings(agency);
  await submitPastVisit(agency, 3);
  await phone.signIn(agency.manager, agency);

  await openStateExportCheck(phone, 'csv');

  await expect(phone.getText('Ask an admin: Alice Moreau.')).toBeVisible();
});

test('a rejected visit is left out only after a confirmation', async ({
  phone,
  agency,
}) => {
  await enterExportSettings(agency);
  await submitPastVisit(agency, 6, { medicaidId: 'M1' });
  await startPastVisit(agency, 3, { firstName: 'Walter', medicaidId: 'M2' });
  await phone.signIn(agency.manager, agency);
  await openStateExportCheck(phone, 'csv');
  const dialogEvent = phone.page.waitForEvent('dialog');

  phone.acceptNextDialog();
  const file = await exportStateFile(phone, 1);

  expect((await dialogEvent).message()).toContain('Leave out 1 visit?');
  expect(file.content.toString()).toContain('Eleanor');
  expect(file.content.toString()).not.toContain('Walter');
});

test('the check counts the visits of a patient who is not billed to Medicaid', async ({
  phone,
  agency,
}) => {
  await enterExportSettings(agency);
  await submitPastVisit(agency, 3);
  await phone.signIn(agency.admin, agency);
  await openStateExportCheck(phone, 'csv');

  await phone.tapCard('No Medicaid ID');
  await phone.getText('Not billed to Medicaid').click();
  await saveSettingsForm(phone, {});

  await expect(phone.getText('Left out: not billed to Medicaid')).toBeVisible();
  await expect(phone.getText('No visits to export')).toBeVisible();
});
