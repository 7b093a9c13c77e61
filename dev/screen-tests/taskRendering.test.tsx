import { fireEvent, screen } from '@testing-library/react-native';
import { TaskResultSelector } from '../../src/screens/caregiver/visit/chart/TaskResultSelector';
import { startInMemoryServer } from '../in-memory-api/startInMemoryServer';
import { TestAgency } from '../testing/TestAgency';
import { configureScreenTests } from './configureScreenTests';
import { pressButton, signInAsCaregiver } from './renderApp';

configureScreenTests();

let api;

beforeEach(async () => {
  api = await startInMemoryServer();
});

afterEach(() => api.stopServer());

/** Each render of a row gives its selector a new props object. */
function listSelectorProps() {
  return screen
    .UNSAFE_getAllByType(TaskResultSelector)
    .map(({ props }) => props);
}

test('a tap on a task renders no other row', async () => {
  const agency = await TestAgency.create(api.server);
  const taskCodes = ['bathing', 'dressing', 'laundry'];
  await agency.sendClockEvent(
    await agency.createVisit({ taskCodes }),
    'clock_in',
  );
  await signInAsCaregiver(agency);
  await pressButton(/Eleanor Whitfield/);
  const option = await screen.findByRole('radio', { name: 'Bathing: Done' });
  const previousProps = listSelectorProps();

  fireEvent.press(option);

  await screen.findByRole('radio', { name: 'Bathing: Done', checked: true });
  const renderedTaskNames = listSelectorProps()
    .filter(props => !previousProps.includes(props))
    .map(props => props.taskName);
  expect(renderedTaskNames).toEqual(['Bathing']);
});
