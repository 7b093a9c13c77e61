import type { FakeDevice } from '../services/FakeDevice';
import type { FakePush } from '../services/FakePush';

/** What the preview's controls and the Playwright tests use to drive the simulated phone. */
export interface PreviewHandle {
  device: FakeDevice;
  push: FakePush;
}

declare global {
  interface Window {
    porchnotePreview?: PreviewHandle;
  }
}
