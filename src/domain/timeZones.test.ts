import { IANAZone } from 'luxon';
import { formatTimeZoneName, isUsTimeZone, listTimeZones } from './timeZones';

test('every listed zone is valid', () => {
  expect(listTimeZones([]).filter(zone => !IANAZone.isValidZone(zone))).toEqual(
    [],
  );
});

test('an additional zone comes directly after the US zones', () => {
  const timeZones = listTimeZones(['Asia/Kathmandu']);

  expect(timeZones.indexOf('Asia/Kathmandu')).toBe(
    timeZones.filter(isUsTimeZone).length,
  );
});

test('an additional zone that is already listed is not repeated', () => {
  expect(listTimeZones(['America/Chicago'])).toEqual(listTimeZones([]));
});

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['Etc/GMT+5', 'UTC−5'],
  ['Etc/GMT-10', 'UTC+10'],
  ['UTC', 'UTC'],
])('%s is named %s', (timeZone, expectedName) => {
  expect(formatTimeZoneName(timeZone)).toBe(expectedName);
});
