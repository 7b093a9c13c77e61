import { useSyncExternalStore } from 'react';
import type { FakeDevice } from '../services/FakeDevice';
import { PositionSelect } from './PositionSelect';

interface DeviceControlsProps {
  device: FakeDevice;
  onErase(): void;
}

export function DeviceControls({ device, onErase }: DeviceControlsProps) {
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
      <PositionSelect
        value={settings.location}
        onChange={location => device.updateSettings({ location })}
      />
      <div className="columns">
        <label>
          <input
            type="checkbox"
            checked={settings.isAirplaneMode}
            onChange={event =>
              device.updateSettings({ isAirplaneMode: event.target.checked })
            }
          />
          Airplane mode
        </label>
        <label>
          <input
            type="checkbox"
            onChange={event =>
              device.activityChanges.emit(!event.target.checked)
            }
          />
          In background
        </label>
      </div>
      <button type="button" onClick={onErase}>
        Erase this phone
      </button>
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
