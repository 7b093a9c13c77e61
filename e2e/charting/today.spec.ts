import { formatTimeFromNow } from '../../dev/testing/TestAgency';
import { clockIn } from '../support/chartingSteps';
import { expect, test, waitForStatus } from './fixtures';

test("Today lists only today's visits, in start-time order", async ({
  phone,
  agency,
}) => {
  const startMinutesByName = { Later: 180, Tomorrow: 24 * 60, Sooner: 20 };
  for (const [firstName, startMinutes] of Object.entries(startMinutesByName)) {
    await agency.createVisit({
      patientId: (await agency.createPatient({ firstName })).id,
      scheduledStart: formatTimeFromNow(startMinutes),
      scheduledEnd: formatTimeFromNow(startMinutes + 60),
    });
  }

  await phone.signIn(agency.caregiver, agency);

  await expect(phone.getText(/Whitfield$/)).toHaveText([
    'Sooner Whitfield',
    'Later Whitfield',
  ]);
});

test('Directions opens the map app with the address', async ({
  phone,
  scheduledVisit,
}) => {
  await phone.tapCard(scheduledVisit.patientName);

  await phone.tapButton('Directions');

  expect(await phone.listOpenedUrls()).toEqual([
    'directions:12 Maple Street, Hartford, CT 06106',
  ]);
});

test('a manager clocks in to their own visit from My visits', async ({
  phone,
  agency,
}) => {
  const visit = await agency.createVisit({ caregiverUid: agency.manager.uid });
  await phone.signIn(agency.manager, agency);

  await phone.openMenuEntry('MyVisits');
  await clockIn(phone);

  const { evvEvents } = await waitForStatus(agency, visit, 'in_progress');
  expect(evvEvents).toMatchObject([{ uid: agency.manager.uid }]);
});
