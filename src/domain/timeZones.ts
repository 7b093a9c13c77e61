/** The time zones on offer. They are listed here because Hermes lacks `Intl.supportedValuesOf`. */
import { SystemZone } from 'luxon';

/** Each has a translated name. */
const US_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
  'America/Adak',
  'America/Puerto_Rico',
  'Pacific/Guam',
  'Pacific/Pago_Pago',
] as const;

/** From west to east. */
const OTHER_TIME_ZONES = [
  'America/Vancouver',
  'America/Edmonton',
  'America/Regina',
  'America/Winnipeg',
  'America/Mexico_City',
  'America/Toronto',
  'America/Bogota',
  'America/Halifax',
  'America/Santo_Domingo',
  'America/St_Johns',
  'America/Santiago',
  'America/Argentina/Buenos_Aires',
  'America/Sao_Paulo',
  'Europe/London',
  'Europe/Madrid',
  'Africa/Lagos',
  'Europe/Athens',
  'Africa/Johannesburg',
  'Africa/Nairobi',
  'Asia/Dubai',
  'Asia/Kolkata',
  'Asia/Bangkok',
  'Asia/Manila',
  'Australia/Perth',
  'Asia/Tokyo',
  'Australia/Brisbane',
  'Australia/Sydney',
  'Pacific/Auckland',
];

export function isUsTimeZone(
  timeZone: string,
): timeZone is (typeof US_TIME_ZONES)[number] {
  return US_TIME_ZONES.some(usTimeZone => usTimeZone === timeZone);
}

export function getDeviceTimeZone(): string {
  return SystemZone.instance.name;
}

/** Returns the US zones, then `additionalZones`, then other common zones, each once. */
export function listTimeZones(additionalZones: string[]): string[] {
  return [
    ...new Set([...US_TIME_ZONES, ...additionalZones, ...OTHER_TIME_ZONES]),
  ];
}

/** Returns the city of an IANA name, or the offset of a fixed zone. IANA's `Etc/GMT+5` is UTC−5. */
export function formatTimeZoneName(timeZone: string): string {
  return timeZone
    .replace('Etc/GMT+', 'UTC−')
    .replace('Etc/GMT-', 'UTC+')
    .replace(/^.*\//, '')
    .replace(/_/g, ' ');
}
