import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startInMemoryServer } from '../in-memory-api/startInMemoryServer';
import { TestAgency } from '../testing/TestAgency';
import { configureScreenTests } from './configureScreenTests';
import {
  drawSignature,
  fillField,
  pressButton,
  renderApp,
  signInAsCaregiver,
  submitCredentials,
} from './renderApp';

configureScreenTests();

let api;
let agency;

beforeEach(async () => {
  api = await startInMemoryServer();
  agency = await TestAgency.create(api.server);
});

afterEach(() => api.stopServer());

function waitForStoredVisit(visit, expectedFields) {
  return waitFor(async () =>
    expect(await agency.getVisit(visit.id)).toMatchObject(expectedFields),
  );
}

test('a wrong password shows an error', async () => {
  renderApp(api.server);

  await submitCredentials(agency.caregiver.email, 'not the password');

  expect(
    await screen.findByText("That e-mail and password don't match."),
  ).toBeOnTheScreen();
});

test('Today says when no visit is assigned', async () => {
  await signInAsCaregiver(agency);

  expect(
    await screen.findByText('No visits assigned today.'),
  ).toBeOnTheScreen();
});

test("Visit detail shows the patient's allergies", async () => {
  const patient = await agency.createPatient({ allergies: 'Penicillin' });
  await agency.createVisit({ patientId: patient.id });
  await signInAsCaregiver(agency);

  await pressButton(/Eleanor Whitfield/);

  expect(await screen.findByText('Allergies: Penicillin')).toBeOnTheScreen();
});

test('one tap on Today clocks in', async () => {
  const visit = await agency.createVisit();
  await signInAsCaregiver(agency);

  await pressButton('Clock in');

  await waitForStoredVisit(visit, {
    status: 'in_progress',
    evvEvents: [{ outsideGeofence: false }],
  });
});

test('a clock-in without location permission asks for a reason', async () => {
  const visit = await agency.createVisit();
  await signInAsCaregiver(agency, { location: 'denied' });

  await pressButton('Clock in');
  await fillField('Reason', 'No GPS signal');
  await pressButton('Save clock-in');

  await waitForStoredVisit(visit, {
    evvEvents: [{ lat: null, locationMissingReason: 'No GPS signal' }],
  });
});

test('a pending task blocks completion', async () => {
  await agency.createVisit({ taskCodes: ['bathing'] });
  await signInAsCaregiver(agency);
  await pressButton('Clock in');

  await pressButton('Complete');

  expect(
    await screen.findByText('Finish the highlighted task first.'),
  ).toBeOnTheScreen();
});

test('charting and two signatures submit the visit', async () => {
  const visit = await agency.createVisit({ taskCodes: ['bathing'] });
  await signInAsCaregiver(agency);
  await pressButton('Clock in');

  await pressButton('Mark remaining done');
  await waitForStoredVisit(visit, { tasks: [{ result: 'done' }] });
  await pressButton('Complete');
  await drawSignature('patient');
  await pressButton('Next');
  await drawSignature('staff');
  await pressButton('Clock out and submit');

  await waitForStoredVisit(visit, {
    status: 'submitted',
    signatures: [{ signer: 'patient' }, { signer: 'staff' }],
  });
});

test('an offline clock-in is sent after reconnecting', async () => {
  const visit = await agency.createVisit();
  const device = await signInAsCaregiver(agency);
  await screen.findByRole('button', { name: 'Clock in' });
  await act(async () => device.updateSettings({ isAirplaneMode: true }));
  await pressButton('Clock in');
  await screen.findByText('Offline – 1 item pending');

  await act(async () => device.updateSettings({ isAirplaneMode: false }));

  await waitForStoredVisit(visit, { status: 'in_progress' });
});

test('a clock-in is sent if Android destroys the activity while the position is read', async () => {
  const visit = await agency.createVisit();
  await signInAsCaregiver(agency);

  fireEvent.press(await screen.findByRole('button', { name: 'Clock in' }));
  screen.unmount();

  await waitForStoredVisit(visit, { status: 'in_progress' });
});
