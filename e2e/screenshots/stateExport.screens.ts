import {
  captureLoadFailures,
  captureScreen,
  LONG_PATIENT_NAME,
  LONG_STAFF_NAME,
} from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { startPastVisit, submitPastVisit } from '../support/reviewSetup';
import {
  createEasternAgency,
  enterExportSettings,
  exportStateFile,
  getSettingsField,
  openStateExportCheck,
  selectStateExportFormat,
} from '../support/stateExportSteps';

async function captureAtText(phone: Phone, text: string, name: string) {
  await phone
    .getText(text)
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(phone, name);
}

test('export settings', async ({ phone, agency }) => {
  const { t } = phone;
  await enterExportSettings(agency);
  await agency.addMember('caregiver', LONG_STAFF_NAME);
  await agency.createPatient({ medicaidId: '001234567' });
  await agency.createPatient(LONG_PATIENT_NAME);
  await phone.signIn(agency.admin, agency);
  await phone.openMenuEntry('ExportSettings');
  await captureScreen(phone, 'export-settings');

  for (const name of ['agency', 'patients', 'workers', 'reasons']) {
    await captureLoadFailures(phone, `export-settings-${name}`, () =>
      phone.tapCard(t(`exportSettings:${name}.title`)),
    );
    await captureScreen(phone, `export-settings-${name}`);
    await phone.goBack();
  }

  await phone.tapCard(t('exportSettings:tasks.title'));
  await captureScreen(phone, 'export-settings-tasks');
  await phone.goBack();

  await phone.tapCard(t('exportSettings:reasons.title'));
  await phone.tapCard(t('exceptions:reasons.entry_error'));
  await captureScreen(phone, 'export-settings-reason');
  await phone.goBack();
  await phone.goBack();

  await phone.tapCard(t('exportSettings:patients.title'));
  await phone.tapCard(LONG_PATIENT_NAME.lastName);
  await captureScreen(phone, 'export-settings-patient');
  await phone.goBack();
  await phone.getField(t('exportSettings:patients.search')).fill('zzz');
  await captureAtText(
    phone,
    t('exportSettings:patients.emptyTitle'),
    'export-settings-patients-empty',
  );
  await phone.goBack();

  await phone.tapCard(t('exportSettings:workers.title'));
  await phone.tapCard(LONG_STAFF_NAME);
  await getSettingsField(phone, 'stateId').fill('w-1001');
  await phone.tapButton(t('actions.save'));
  await captureAtText(
    phone,
    t('exportSettings:errors.worker_identifier_taken'),
    'export-settings-worker-error',
  );
});

test('state export with rejected records', async ({ phone, server }) => {
  const { t } = phone;
  const agency = await createEasternAgency(server);
  await enterExportSettings(agency);
  await submitPastVisit(agency, 9, { medicaidId: 'M1' }, { accuracyM: 900 });
  await submitPastVisit(agency, 6, {
    ...LONG_PATIENT_NAME,
    addressLine1: '1200 Martin Luther King Junior Boulevard',
  });
  await startPastVisit(agency, 3, { firstName: 'Walter', medicaidId: 'M2' });
  await phone.signIn(agency.manager, agency);
  await phone.openMenuEntry('StateExport');
  await selectStateExportFormat(phone, 'sandata');
  await captureScreen(phone, 'state-export-options');
  await captureLoadFailures(phone, 'state-export', () =>
    phone.tapButton(t('stateExport:options.submit')),
  );
  await captureAtText(
    phone,
    t('stateExport:summary.ready', { count: 1 }),
    'state-export-check',
  );
  await captureAtText(
    phone,
    t('stateExport:rejections.address_too_long.title'),
    'state-export-rejections',
  );
});

test('state export that is empty and passed', async ({ phone, agency }) => {
  const { t } = phone;
  await enterExportSettings(agency);
  await phone.signIn(agency.admin, agency);
  await openStateExportCheck(phone, 'csv');
  await captureAtText(
    phone,
    t('stateExport:check.emptyTitle'),
    'state-export-empty',
  );

  await phone.goBack();
  await submitPastVisit(agency, 3, { medicaidId: 'M1' });
  await phone.tapButton(t('stateExport:options.submit'));
  await exportStateFile(phone, 1);
  await expect(phone.getText(t('stateExport:summary.exported'))).toBeVisible();
  await captureScreen(phone, 'state-export-exported');
});
