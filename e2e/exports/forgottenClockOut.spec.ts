import { execFileSync } from 'node:child_process';
import { PYTHON_PATH } from '../../dev/stack/processes';
import { TestAgency } from '../../dev/testing/TestAgency';
import { combineDateAndTime, getLocalDate } from '../../src/domain/time';
import { exportChartPdf, openVisitChartExport } from '../support/exportSteps';
import { expect, getNoonTimeZone, test } from '../support/fixtures';
import {
  closeForgottenClockOut,
  openChartReview,
} from '../support/reviewSteps';
import {
  enterExportSettings,
  exportStateFile,
  openStateExportCheck,
} from '../support/stateExportSteps';
import { getTimesheetTotal, openTimesheet } from '../support/timesheetSteps';

const PDF_TEXT_SCRIPT = `
import io, sys, pypdf
for page in pypdf.PdfReader(io.BytesIO(sys.stdin.buffer.read())).pages:
    print(*page.extract_text().split())
`;

function extractPdfText(content: Buffer): string {
  return execFileSync(PYTHON_PATH, ['-c', PDF_TEXT_SCRIPT], {
    input: content,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

test('a forgotten clock-out reaches the timesheet, the PDF and the state export', async ({
  phone,
  server,
}) => {
  test.slow();
  const timeZone = getNoonTimeZone();
  const date = getLocalDate(Date.now(), timeZone);
  const agency = await TestAgency.create(server, 'Maple Home Care', timeZone);
  await enterExportSettings(agency);
  const visit = await agency.createVisit({
    patientId: (await agency.createPatient({ medicaidId: '001234567' })).id,
    scheduledStart: combineDateAndTime(date, '06:00', timeZone),
    scheduledEnd: combineDateAndTime(date, '08:00', timeZone),
  });
  await agency.sendClockEvent(visit, 'clock_in', {
    deviceTime: visit.scheduledStart,
  });
  await phone.signIn(agency.manager, agency);

  await test.step('the check rejects the visit, and the manager closes it', async () => {
    await openStateExportCheck(phone, 'csv');
    await phone.tapCard('No clock-out');
    await closeForgottenClockOut(phone, { date, time: '07:53' });
    await phone.goBack();
    await expect(phone.getText('Nothing to fix')).toBeVisible();
    await phone.goBack();
    await phone.goBack();
  });

  await test.step('the timesheet pays the exact time', async () => {
    await openTimesheet(phone, agency.caregiver.displayName);
    await expect(getTimesheetTotal(phone, 'regularMinutes')).toHaveText(
      '1 h 53 min',
    );
    await phone.goBack();
    await phone.goBack();
  });

  await test.step('the PDF shows the adjustment', async () => {
    await openChartReview(phone, visit.patientName);
    await openVisitChartExport(phone);
    const text = extractPdfText((await exportChartPdf(phone)).content);
    expect(text).toContain('Clock-out entered by the office');
    expect(text).toContain('7:53');
    await phone.goBack();
    await phone.goBack();
    await phone.goBack();
  });

  await test.step('the state export bills 113 minutes as 8 units', async () => {
    await openStateExportCheck(phone, 'csv');
    const csv = (await exportStateFile(phone, 1)).content.toString();
    expect(csv).toMatch(/T06:00:00[^,]+,[^,]+T07:53:00[^,]+,113,8,/);
    expect(csv).toContain(',yes,No clock-out,');
  });
});
