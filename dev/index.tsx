/** The browser preview's entry point: passes stand-ins for the device services to `App`. */
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { AppServices } from '../src/services/types';
import { createWebSocketPushGateway } from '../src/services/webSocketPushGateway';
import { startApp } from '../src/store/startApp';
import { canvasCamera } from './preview/canvasCamera';
import { FakeDatePicker } from './services/FakeDatePicker';
import { FakeDevice } from './services/FakeDevice';
import { FakeMapView } from './services/FakeMapView';
import { FakePush } from './services/FakePush';
import { createBrowserStorage } from './services/keyValueStorage';

/** Defined in vite.config.mts. The in-memory API has no WebSocket. */
declare const __HAS_WEBSOCKET__: boolean;

const config = {
  apiBaseUrl: `${window.location.origin}/api`,
  deviceName: 'Browser preview',
  languageTag: navigator.language,
};
const storagePrefix =
  new URLSearchParams(window.location.search).get('storagePrefix') ?? '';
const device = new FakeDevice(createBrowserStorage(storagePrefix));
const push = new FakePush(
  __HAS_WEBSOCKET__ ? createWebSocketPushGateway(config.apiBaseUrl) : undefined,
);

const services: AppServices = {
  ...device.createServices(config, (url, init) => fetch(url, init)),
  push,
  camera: canvasCamera,

  dialogs: {
    requestConfirmation: async ({ title, message }) =>
      // eslint-disable-next-line no-alert
      window.confirm(`${title}\n\n${message}`),
  },
  DatePicker: FakeDatePicker,
  MapView: FakeMapView,
};

services.connectivity.subscribe(isConnected => push.setConnected(isConnected));

window.porchnotePreview = { device, push };
// An error that the app's boundary catches must still fail a browser test.
createRoot(document.getElementById('root')!, {
  onCaughtError: error => reportError(error),
}).render(<App services={services} store={startApp(services)} />);
