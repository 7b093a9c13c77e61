import { captureScreen, LONG_PATIENT_NAME } from '../support/captureScreen';
import {
  openPatientChartExport,
  openVisitChartExport,
} from '../support/exportSteps';
import { expect, test } from '../support/fixtures';
import { submitPastVisit } from '../support/reviewSetup';
import { openChartReview } from '../support/reviewSteps';

test('chart PDF of a visit', async ({ phone, agency }) => {
  const visit = await submitPastVisit(agency, 3, LONG_PATIENT_NAME);
  await phone.signIn(agency.manager, agency);
  await openChartReview(phone, visit.patientName);
  await openVisitChartExport(phone);
  await captureScreen(phone, 'chart-pdf-visit');

  await phone.updateDevice({ isAirplaneMode: true });
  await phone.tapButton(phone.t('chartPdf:export'));
  await expect(phone.getText(phone.t('errors.network_error'))).toBeVisible();
  await captureScreen(phone, 'chart-pdf-offline');

  await phone.updateDevice({ isAirplaneMode: false });
  await phone.page.route(/chart-pdf/, () => undefined);
  await phone.tapButton(phone.t('chartPdf:export'));
  await captureScreen(phone, 'chart-pdf-preparing');
});

test('chart PDF of a patient', async ({ phone, agency }) => {
  const visit = await submitPastVisit(agency, 3, LONG_PATIENT_NAME);
  await phone.signIn(agency.manager, agency);
  await openPatientChartExport(phone, visit.patientName);
  await expect(
    phone.getText(phone.t('chartPdf:chartCount', { count: 1 })),
  ).toBeVisible();
  await captureScreen(phone, 'chart-pdf-patient');

  await phone.pickDateTime(phone.t('dateRange.to'), '2020-01-31');
  await captureScreen(phone, 'chart-pdf-reversed');

  await phone.pickDateTime(phone.t('dateRange.from'), '2020-01-01');
  await expect(
    phone.getText(phone.t('chartPdf:errors.chart_pdf_empty')),
  ).toBeVisible();
  await captureScreen(phone, 'chart-pdf-empty');
});
