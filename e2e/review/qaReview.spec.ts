import { expect, test } from '../support/fixtures';
import { submitPastVisit } from '../support/reviewSetup';
import {
  addSectionComment,
  approveChart,
  attestAdjustment,
  openChartReview,
  returnChart,
} from '../support/reviewSteps';

test('approving a chart opens the next one', async ({ phone, agency }) => {
  const visit = await submitPastVisit(agency, 5);
  await submitPastVisit(agency, 3, { firstName: 'Walter', lastName: 'Okafor' });
  await phone.signIn(agency.manager, agency);
  await openChartReview(phone, visit.patientName);

  await approveChart(phone);

  await expect(phone.getText('Walter Okafor').first()).toBeVisible();
  await expect(phone.getButton('Approve')).toBeVisible();
  expect((await agency.getVisit(visit.id)).status).toBe('approved');
});

test('a section comment prefills the comment for the return', async ({
  phone,
  agency,
}) => {
  const visit = await submitPastVisit(agency, 3);
  await phone.signIn(agency.manager, agency);
  await openChartReview(phone, visit.patientName);
  await addSectionComment(phone, 'tasks', 'Was it a shower or a bed bath?');

  await phone.tapButton('Return');
  await phone.tapButton('Return to caregiver');

  await expect(phone.getText('No charts to review')).toBeVisible();
  expect((await agency.getVisit(visit.id)).qaComments).toMatchObject([
    { section: 'tasks', text: 'Was it a shower or a bed bath?' },
    { section: 'general', text: 'Please see my comments on: Tasks.' },
  ]);
});

test('a returned chart can be found in the queue and closed', async ({
  phone,
  agency,
}) => {
  const visit = await submitPastVisit(agency, 3);
  await phone.signIn(agency.manager, agency);
  await openChartReview(phone, visit.patientName);
  await returnChart(phone, 'Please chart the fall.');

  await phone.getByRole('radio', 'Returned').click();
  await phone.tapCard(visit.patientName);
  await phone.tapButton('Verification and adjustments');
  await phone.tapButton('Close the returned chart');
  await attestAdjustment(phone, 'other', 'Carla has left the agency.');

  expect((await agency.getVisit(visit.id)).status).toBe('submitted');
});
