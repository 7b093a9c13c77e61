/** Renders the whole app with React Native's renderer, stand-in services and the in-memory API. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import type { AppServices } from '../../src/services/types';
import { startApp } from '../../src/store/startApp';
import type { InMemoryServer } from '../in-memory-api/startInMemoryServer';
import { type DeviceSettings, FakeDevice } from '../services/FakeDevice';
import { FakePush } from '../services/FakePush';
import { TEST_PASSWORD, type TestAgency } from '../testing/TestAgency';

/** No native view reports the safe area under Jest, so the app's provider inherits this one. */
const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export function renderApp(
  { apiUrl }: InMemoryServer,
  settings: Partial<DeviceSettings> = {},
): FakeDevice {
  const device = new FakeDevice();
  device.updateSettings(settings);
  const config = {
    apiBaseUrl: apiUrl,
    deviceName: 'Jest',
    languageTag: 'en-US',
  };
  const services: AppServices = {
    ...device.createServices(config, (url, init) => fetch(url, init)),
    push: new FakePush(),
    camera: { takePhoto: async () => ({ status: 'unavailable' }) },
    dialogs: { requestConfirmation: async () => true },
    DatePicker: () => null,
    MapView: null,
  };
  render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <App services={services} store={startApp(services)} />
    </SafeAreaProvider>,
  );
  return device;
}

/** Waits until the button is enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitCredentials(
  email: string,
  password: string,
): Promise<void> {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function signInAsCaregiver(
  agency: TestAgency<InMemoryServer>,
  settings?: Partial<DeviceSettings>,
): Promise<FakeDevice> {
  const device = renderApp(agency.server, settings);
  await submitCredentials(agency.caregiver.email, TEST_PASSWORD);
  await pressButton(new RegExp(agency.name));
  return device;
}

/** Returns a responder event for one finger that has moved from x=0 to `x`. */
function buildTouchEvent(x: number) {
  const touch = {
    touchActive: true,
    currentTimeStamp: x + 1,
    currentPageX: x,
    currentPageY: 0,
    previousPageX: 0,
    previousPageY: 0,
  };
  return {
    nativeEvent: { locationX: 50, locationY: 150 },
    touchHistory: {
      touchBank: [touch],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: touch.currentTimeStamp,
    },
  };
}

export async function drawSignature(
  signer: 'patient' | 'staff',
): Promise<void> {
  const { props } = await screen.findByTestId(`signature-pad-${signer}`);
  await act(async () => {
    props.onResponderGrant(buildTouchEvent(0));
    props.onResponderMove(buildTouchEvent(300));
    props.onResponderRelease(buildTouchEvent(300));
  });
}
