/** Conversions between the settings forms and their requests. The server checks ranges and codes. */
import type { Organisation, Schemas } from '../types/api';
import { pickChangedValues } from './changedValues';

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

function parseSettingsValues(
  values: SettingsValues,
): Schemas['UpdateOrganisationRequest'] {
  return {
    ...values,
    geofenceMeters: parseWholeNumber(values.geofenceMeters),
    overtimeThresholdHours: parseWholeNumber(values.overtimeThresholdHours),
  };
}

export function buildSettingsRequest(
  initialValues: SettingsValues,
  values: SettingsValues,
): Schemas['UpdateOrganisationRequest'] {
  return pickChangedValues(
    parseSettingsValues(initialValues),
    parseSettingsValues(values),
  );
}
