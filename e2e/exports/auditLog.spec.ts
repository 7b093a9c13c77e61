import { captureSharedFile } from '../support/exportSteps';
import { expect, test } from '../support/fixtures';

test('the audit log exports with its current filters', async ({
  phone,
  agency,
}) => {
  await agency.createPatient({ firstName: 'José', lastName: 'Muñoz' });
  await agency.createPatient({ firstName: 'Walter', lastName: 'Okafor' });
  await phone.signIn(agency.admin, agency);
  await phone.openMenuEntry('AuditLog');
  await phone.tapButton('Patient');
  await phone.getText('José Muñoz').click();

  const { content } = await captureSharedFile(phone, () =>
    phone.tapButton('Export as CSV'),
  );

  expect(content.toString()).toContain('José Muñoz');
  expect(content.toString()).not.toContain('Walter Okafor');
});
