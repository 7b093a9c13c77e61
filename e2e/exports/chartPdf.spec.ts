import {
  captureSharedFile,
  exportChartPdf,
  openPatientChartExport,
  openVisitChartExport,
} from '../support/exportSteps';
import { expect, test } from '../support/fixtures';
import { submitPastVisit } from '../support/reviewSetup';
import { openChartReview } from '../support/reviewSteps';

test.describe('one visit', () => {
  test.beforeEach(async ({ phone, agency }) => {
    const visit = await submitPastVisit(agency, 3);
    await phone.signIn(agency.manager, agency);
    await openChartReview(phone, visit.patientName);
    await openVisitChartExport(phone);
  });

  test('the share sheet receives a complete PDF', async ({ phone }) => {
    const { fileName, mimeType, content } = await exportChartPdf(phone);

    expect(fileName).toMatch(/^chart-\d{4}-\d\d-\d\d\.pdf$/);
    expect(mimeType).toBe('application/pdf');
    expect(content.toString('latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
  });

  test('a double tap exports once', async ({ phone }) => {
    const requestUrls: string[] = [];
    phone.page.on('request', request => requestUrls.push(request.url()));

    await captureSharedFile(phone, () =>
      phone.getButton('Export PDF').evaluate((button: HTMLElement) => {
        button.click();
        button.click();
      }),
    );

    expect(requestUrls.filter(url => url.includes('/chart-pdf'))).toHaveLength(
      1,
    );
  });

  test('an export that failed offline works after reconnecting', async ({
    phone,
  }) => {
    const errorMessage = phone.getText(phone.t('errors.network_error'));
    await expect(phone.getButton('Export PDF')).toBeVisible();
    await phone.updateDevice({ isAirplaneMode: true });
    await phone.tapButton('Export PDF');
    await expect(errorMessage).toBeVisible();

    await phone.updateDevice({ isAirplaneMode: false });
    await exportChartPdf(phone);

    await expect(errorMessage).toBeHidden();
  });

  test('photos are requested when the box is ticked', async ({ phone }) => {
    await phone.getByRole('checkbox', /^Include photos/).click();
    const request = phone.page.waitForRequest(/chart-pdf/);

    await exportChartPdf(phone);

    expect((await request).url()).toContain('includesPhotos=true');
  });
});

test.describe('a patient and a period', () => {
  test.beforeEach(async ({ phone, agency }) => {
    const visit = await submitPastVisit(agency, 3);
    await phone.signIn(agency.manager, agency);
    await openPatientChartExport(phone, visit.patientName);
  });

  test('the charts are counted and exported', async ({ phone }) => {
    await expect(phone.getText('1 chart in this period')).toBeVisible();

    const { fileName } = await exportChartPdf(phone);

    expect(fileName).toMatch(/^charts-[\d-]+-to-[\d-]+\.pdf$/);
  });

  test('a period without visits cannot be exported', async ({ phone }) => {
    await phone.pickDateTime('From', '2020-01-01');
    await phone.pickDateTime('To', '2020-01-31');

    await expect(phone.getText(/had no visits in this period/)).toBeVisible();
    await expect(phone.getButton('Export PDF')).toBeDisabled();
  });
});
