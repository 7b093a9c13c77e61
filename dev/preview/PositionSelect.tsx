import { DEMO_AGENCIES } from '../demo/demoData';
import type { DeviceSettings } from '../services/FakeDevice';

type DeviceLocation = DeviceSettings['location'];

const LATITUDE_DEGREES_PER_KM = 0.009;

function listPatientOptions(
  prefix: string,
  distanceKm: number,
): [string, DeviceLocation][] {
  return DEMO_AGENCIES.flatMap(({ patients }) =>
    patients.map(({ record }) => record),
  ).map(({ firstName, lastName, lat, lng }) => [
    `${prefix} ${firstName} ${lastName}'s home`,
    { lat: lat + distanceKm * LATITUDE_DEGREES_PER_KM, lng },
  ]);
}

const OPTIONS_BY_GROUP: Record<string, [string, DeviceLocation][]> = {
  'At a home': listPatientOptions('At', 0),
  'Away from a home': listPatientOptions('2 km from', 2),
  'No position': [
    ['Permission denied', 'denied'],
    ['Permission denied permanently', 'blocked'],
    ['Location turned off', 'unavailable'],
  ],
};

interface PositionSelectProps {
  value: DeviceLocation;
  onChange(location: DeviceLocation): void;
}

export function PositionSelect({ value, onChange }: PositionSelectProps) {
  return (
    <label>
      Position
      <select
        value={JSON.stringify(value)}
        onChange={event => onChange(JSON.parse(event.target.value))}
      >
        {Object.entries(OPTIONS_BY_GROUP).map(([groupLabel, options]) => (
          <optgroup key={groupLabel} label={groupLabel}>
            {options.map(([label, location]) => (
              <option key={label} value={JSON.stringify(location)}>
                {label}
              </option>
            ))}
          </optgroup>
        ))}
      </select>
    </label>
  );
}
