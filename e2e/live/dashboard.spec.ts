import { formatTimeFromNow } from '../../dev/testing/TestAgency';
import { clockIn } from '../support/chartingSteps';
import { expect, test } from '../support/fixtures';
import {
  addPhoneNumber,
  POSITION_2_KM_FROM_HOME,
  STAFF_PHONE_NUMBER,
} from '../support/liveSteps';

test('acceptance check 2: a clock-in far from the address is flagged on the open dashboard', async ({
  agency,
  openPhone,
}) => {
  const visit = await agency.createVisit();
  const managerPhone = await openPhone();
  await managerPhone.signIn(agency.manager, agency);
  await expect(managerPhone.getText('Nobody is clocked in')).toBeVisible();
  const caregiverPhone = await openPhone();
  await caregiverPhone.signIn(agency.caregiver, agency);
  await caregiverPhone.updateDevice({ location: POSITION_2_KM_FROM_HOME });

  await clockIn(caregiverPhone);

  const visitCard = managerPhone.getButton(/Eleanor Whitfield/);
  await expect(visitCard).toContainText('Away from home');
  await expect(visitCard).toContainText('2 km away');
  expect((await agency.getVisit(visit.id)).evvEvents).toMatchObject([
    { type: 'clock_in', outsideGeofence: true },
  ]);
});

test('the dashboard catches up after its socket was cut', async ({
  agency,
  phone,
}) => {
  const visit = await agency.createVisit();
  let isSocketAllowed = false;
  await phone.page.routeWebSocket('**/events', socket =>
    isSocketAllowed ? socket.connectToServer() : socket.close(),
  );
  await phone.restartApp();
  await phone.signIn(agency.manager, agency);
  await expect(phone.getText('Nobody is clocked in')).toBeVisible();
  await agency.sendClockEvent(visit, 'clock_in');

  isSocketAllowed = true;

  await expect(phone.getText('Visits in progress (1)')).toBeVisible();
});

test('a manager calls the caregiver of a late visit', async ({
  agency,
  phone,
}) => {
  await addPhoneNumber(agency, agency.caregiver);
  await agency.createVisit({ scheduledStart: formatTimeFromNow(-20) });
  await phone.signIn(agency.manager, agency);

  await phone.tapButton('Call caregiver Carla Jiménez');

  expect(await phone.listOpenedUrls()).toEqual([`tel:${STAFF_PHONE_NUMBER}`]);
});
