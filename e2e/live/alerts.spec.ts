import { formatTimeFromNow, requireData } from '../../dev/testing/TestAgency';
import { expect, test } from '../support/fixtures';
import { openAlerts } from '../support/liveSteps';
import { openChartReview } from '../support/reviewSteps';

const WEEK_MINUTES = 7 * 24 * 60;

test('acceptance check 7: returning a chart needs a comment and sends the caregiver a push', async ({
  agency,
  openPhone,
}) => {
  const comment = 'Please say what she ate for lunch.';
  const visit = await agency.createVisit();
  await agency.sendClockEvent(visit, 'clock_in');
  await agency.submitVisit(visit);
  const caregiverPhone = await openPhone();
  await caregiverPhone.signIn(agency.caregiver, agency);
  const managerPhone = await openPhone();
  const { t } = managerPhone;
  await managerPhone.signIn(agency.manager, agency);
  await openChartReview(managerPhone, visit.patientName);

  await managerPhone.tapButton(t('qa:review.return'));
  await managerPhone.tapButton(t('qa:return.submit'));

  await expect(managerPhone.getText(t('errors.required'))).toBeVisible();
  expect((await agency.getVisit(visit.id)).status).toBe('submitted');

  await managerPhone.getField(t('qa:return.label')).fill(comment);
  await managerPhone.tapButton(t('qa:return.submit'));

  await caregiverPhone.tapCard(t('alerts:types.chart_returned.message'));
  await expect(caregiverPhone.getButton(t('actions.back'))).toBeVisible();
  await expect(caregiverPhone.getText(comment)).toBeVisible();
  expect((await agency.getVisit(visit.id)).status).toBe('returned');
});

test('marking all alerts read clears the count on the bell', async ({
  agency,
  phone,
}) => {
  await agency.createVisit();
  await agency.createVisit();
  await phone.signIn(agency.caregiver, agency);
  await phone.tapButton('Alerts, 2 unread');

  await phone.tapButton('Mark all read');
  await phone.goBack();

  await expect(phone.getButton('Alerts')).toBeVisible();
});

test('an alert about a visit that was reassigned unnoticed does not end in "no access"', async ({
  agency,
  phone,
}) => {
  const visit = await agency.createVisit({
    scheduledStart: formatTimeFromNow(WEEK_MINUTES),
    scheduledEnd: formatTimeFromNow(WEEK_MINUTES + 60),
  });
  await phone.page.routeWebSocket('**/events', socket => socket.close());
  await phone.restartApp();
  await phone.signIn(agency.caregiver, agency);
  await openAlerts(phone);
  await expect(phone.getText('New visit')).toBeVisible();
  await requireData(
    agency.manager.api.PATCH('/visits/{visit_id}', {
      params: { path: { visit_id: visit.id } },
      body: { version: visit.version, caregiverUid: agency.admin.uid },
    }),
  );

  await phone.tapCard('New visit');

  await expect(
    phone.getText('This visit is no longer on your schedule.'),
  ).toBeVisible();
});
