/** Conversions between the settings forms and their requests. The server checks ranges and codes. */
import type { Organisation, Schemas } from '../types/api';

export interface SettingsValues {
  name: string;
  timeZone: string;
  officePhone: string;
  geofenceMeters: string;
  workweekStartWeekday: number;
  overtimeThresholdHours: string;
}

/** Returns NaN unless `text` is a whole number. It accepts thousands commas and a fraction of zero. */
export function parseWholeNumber(text: string): number {
  return /^(\d+|\d{1,3}(,\d{3})+)(\.0{0,2})?$/.test(text.trim())
    ? Number(text.replace(/,/g, ''))
    : NaN;
}

/** Splits text such as `U1, tt` or `U1:TT`. */
export function parseModifiers(text: string): string[] {
  return text
    .toUpperCase()
    .split(/[\s,;:./-]+/)
    .filter(Boolean);
}

export function buildSettingsValues(
  organisation: Organisation,
): SettingsValues {
  return {
    name: organisation.name,
    timeZone: organisation.timeZone,
    officePhone: organisation.officePhone ?? '',
    geofenceMeters: String(organisation.geofenceMeters),
    workweekStartWeekday: organisation.workweekStartWeekday,
    overtimeThresholdHours: String(organisation.overtimeThresholdHours),
  };
}

/** Returns the edited fields only, so that a save does not undo another admin's change to the others. */
export function buildSettingsRequest(
  initialValues: SettingsValues,
  values: SettingsValues,
): Schemas['UpdateOrganisationRequest'] {
  const request = {
    ...values,
    geofenceMeters: parseWholeNumber(values.geofenceMeters),
    overtimeThresholdHours: parseWholeNumber(values.overtimeThresholdHours),
  };
  const fieldNames = Object.keys(values) as (keyof SettingsValues)[];
  return Object.fromEntries(
    fieldNames
      .filter(name => values[name] !== initialValues[name])
      .map(name => [name, request[name]]),
  );
}
