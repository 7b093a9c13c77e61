import { fireEvent, screen } from '@testing-library/react-native';
import { VisitCard } from '../../src/components/VisitCard';
import { TaskResultSelector } from '../../src/screens/caregiver/visit/chart/TaskResultSelector';
import { startInMemoryServer } from '../in-memory-api/startInMemoryServer';
import { TestAgency } from '../testing/TestAgency';
import { configureScreenTests } from './configureScreenTests';
import { pressButton, signInAsCaregiver } from './renderApp';

configureScreenTests();

let api;

beforeEach(async () => {
  api = await startInMemoryServer();
  const agency = await TestAgency.create(api.server);
  const visit = await agency.createVisit({
    taskCodes: ['bathing', 'dressing', 'laundry'],
  });
  await agency.sendClockEvent(visit, 'clock_in');
  const otherPatient = await agency.createPatient({ firstName: 'Walter' });
  await agency.sendClockEvent(
    await agency.createVisit({ patientId: otherPatient.id }),
    'clock_in',
  );
  await signInAsCaregiver(agency);
  await pressButton(/Eleanor Whitfield/);
});

afterEach(() => api.stopServer());

/** Taps a task, and returns the props of each `component` that its parent rendered again. */
async function listPropsRenderedByTap(component) {
  const listProps = () =>
    screen.UNSAFE_getAllByType(component).map(({ props }) => props);
  const option = await screen.findByRole('radio', { name: 'Bathing: Done' });
  const previousProps = listProps();
  fireEvent.press(option);
  await screen.findByRole('radio', { name: 'Bathing: Done', checked: true });
  return listProps().filter(props => !previousProps.includes(props));
}

test('a tap on a task renders no other row', async () => {
  expect(await listPropsRenderedByTap(TaskResultSelector)).toMatchObject([
    { taskName: 'Bathing' },
  ]);
});

test("a tap on a task renders no other visit's card on Today", async () => {
  expect(await listPropsRenderedByTap(VisitCard)).toMatchObject([
    { visit: { patientName: 'Eleanor Whitfield' } },
  ]);
});
