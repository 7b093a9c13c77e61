import { useSyncExternalStore } from 'react';
import type { DeviceSettings, FakeDevice } from '../services/FakeDevice';

const LOCATIONS: Record<string, DeviceSettings['location']> = {
  "At the first patient's home": { lat: 41.7637, lng: -72.6851 },
  '2 km away': { lat: 41.7817, lng: -72.6851 },
  'Permission denied': 'denied',
  'Permission denied permanently': 'blocked',
  'Location turned off': 'unavailable',
};

export function DeviceControls({ device }: { device: FakeDevice }) {
  const settings = useSyncExternalStore(
    device.settings.subscribe,
    device.settings.getValue,
  );
  const sharedFiles = useSyncExternalStore(
    device.sharedFiles.subscribe,
    device.sharedFiles.getValue,
  );
  return (
    <fieldset>
      <legend>Phone</legend>
      <label>
        <input
          type="checkbox"
          checked={settings.isAirplaneMode}
          onChange={event =>
            device.updateSettings({ isAirplaneMode: event.target.checked })
          }
        />{' '}
        Airplane mode
      </label>
      <label>
        <input
          type="checkbox"
          onChange={event => device.activityChanges.emit(!event.target.checked)}
        />{' '}
        App in the background
      </label>
      <label>
        Position{' '}
        <select
          value={JSON.stringify(settings.location)}
          onChange={event =>
            device.updateSettings({ location: JSON.parse(event.target.value) })
          }
        >
          {Object.entries(LOCATIONS).map(([label, location]) => (
            <option key={label} value={JSON.stringify(location)}>
              {label}
            </option>
          ))}
        </select>
      </label>
      {sharedFiles.map(({ fileName, mimeType, contentBase64 }, index) => (
        <a
          key={index}
          download={fileName}
          href={`data:${mimeType};base64,${contentBase64}`}
        >
          Shared: {fileName}
        </a>
      ))}
    </fieldset>
  );
}
