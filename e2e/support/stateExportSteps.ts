import type { TestServer } from '../../dev/stack/testServer';
import { requireData, TestAgency } from '../../dev/testing/TestAgency';
import type { Schemas } from '../../src/types/api';
import { captureSharedFile } from './exportSteps';
import { expect } from './fixtures';
import type { Phone } from './Phone';

/** Sandata does not accept the fixed-offset zone of the `agency` fixture. */
export function createEasternAgency(server: TestServer) {
  return TestAgency.create(server, 'Maple Home Care', 'America/New_York');
}

/** Enters the identifiers of the agency and its caregiver through the API. */
export async function enterExportSettings({ admin, caregiver }: TestAgency) {
  await requireData(
    admin.api.PATCH('/export-settings', {
      body: {
        providerId: '008123456',
        defaultPayerId: 'CTDSS',
        defaultPayerProgram: 'CHC',
      },
    }),
  );
  await requireData(
    admin.api.PATCH('/worker-profiles/{uid}', {
      params: { path: { uid: caregiver.uid } },
      body: {
        legalFirstName: 'Carla',
        legalLastName: 'Jiménez',
        stateId: 'W1001',
        payrollNumber: '1001',
      },
    }),
  );
}

export function getSettingsField(phone: Phone, fieldName: string) {
  return phone.getField(phone.t(`exportSettings:fields.${fieldName}`));
}

/** Fills the open settings form, saves it and waits for it to close. */
export async function saveSettingsForm(
  phone: Phone,
  values: Record<string, string>,
) {
  for (const [fieldName, value] of Object.entries(values)) {
    await getSettingsField(phone, fieldName).fill(value);
  }
  await phone.tapButton(phone.t('actions.save'));
  await expect(phone.getButton(phone.t('actions.save'))).toBeHidden();
}

export async function selectStateExportFormat(
  phone: Phone,
  fileFormat: Schemas['StateExportFormat'],
) {
  await phone
    .getText(phone.t(`stateExport:formats.${fileFormat}.label`))
    .click();
}

/** Checks the last seven days. Starts from a screen with the tab bar. */
export async function openStateExportCheck(
  phone: Phone,
  fileFormat: Schemas['StateExportFormat'],
) {
  await phone.openMenuEntry('StateExport');
  await selectStateExportFormat(phone, fileFormat);
  await phone.tapButton(phone.t('stateExport:options.submit'));
}

export function exportStateFile(phone: Phone, visitCount: number) {
  return captureSharedFile(phone, () =>
    phone.tapButton(phone.t('stateExport:check.submit', { count: visitCount })),
  );
}
