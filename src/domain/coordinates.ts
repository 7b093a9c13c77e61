import type { Coordinates } from '../services/types';
import type { PatientSummary } from '../types/api';

type CoordinatesErrorCode =
  | 'coordinates_invalid'
  | 'coordinates_missing_in_link'
  | 'coordinates_outside_us'
  | 'coordinates_imprecise';

export type CoordinatesResult =
  | { coordinates: Coordinates; errorCode?: undefined }
  | { coordinates?: undefined; errorCode: CoordinatesErrorCode };

/** Loose bounds, which catch a dropped minus sign and swapped values. */
const US_BOUNDS = {
  statesAndCaribbean: { south: 17, north: 72, west: -180, east: -64 },
  westernAleutians: { south: 51, north: 54, west: 172, east: 180 },
  marianas: { south: 13, north: 21, west: 144, east: 147 },
  americanSamoa: { south: -15, north: -11, west: -172, east: -168 },
};

/** In order of preference: a pin comes before the centre of the map. */
const LINK_PATTERNS = [
  /.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?(-?[\d.]+)[,+ ]+(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /(?:geo:|\/place\/|\/search\/|[?&]ll=)(-?[\d.]+),[+ ]*(-?[\d.]+)/,
  // The centre of a map without a pin identifies a home only at zoom level 17 or more.
  /\/maps\/@(-?[\d.]+),(-?[\d.]+),(?:1[7-9]|2\d)[\d.]*z/,
];

const NUMBER = '(\\d{1,3}(?:[.,]\\d+)?)';

/** Captures the sign or hemisphere prefix, degrees, minutes, seconds and the hemisphere suffix. */
function buildAnglePattern(hemispheres: string): string {
  return `([${hemispheres}+-]?) ?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)? ?([${hemispheres}]?)`;
}

// "O" is the Spanish abbreviation for west.
const PAIR_PATTERN = new RegExp(
  `^${buildAnglePattern('NS')}[ ,;/]+${buildAnglePattern('EWO')}$`,
);

function convertToDegrees([
  prefix = '',
  degrees,
  minutes,
  seconds,
  suffix = '',
]: (string | undefined)[]): number {
  const parseNumber = (text = '0') => Number(text.replace(',', '.'));
  if (parseNumber(minutes) >= 60 || parseNumber(seconds) > 60) {
    return NaN;
  }
  const angle =
    parseNumber(degrees) +
    parseNumber(minutes) / 60 +
    parseNumber(seconds) / 3600;
  return Number((/[SWO-]/.test(prefix + suffix) ? -angle : angle).toFixed(6));
}

function parsePair(text: string): Coordinates | null {
  const match = text
    .toUpperCase()
    .replace(
      /\b(LAT|LON|LNG)[A-Z]*[.:=]*|[()[\]\u200e\u200f\u202a-\u202e]/g,
      ' ',
    )
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .match(PAIR_PATTERN);
  if (!match) {
    return null;
  }
  const lat = convertToDegrees(match.slice(1, 6));
  const lng = convertToDegrees(match.slice(6));
  return Number.isNaN(lat + lng) ? null : { lat, lng };
}

function parseLink(link: string): Coordinates | null {
  const decodedLink = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const match = LINK_PATTERNS.map(pattern => decodedLink.match(pattern)).find(
    Boolean,
  );
  return match ? parsePair(`${match[1]}, ${match[2]}`) : null;
}

function isInUnitedStates({ lat, lng }: Coordinates): boolean {
  return Object.values(US_BOUNDS).some(
    ({ south, north, west, east }) =>
      lat >= south && lat <= north && lng >= west && lng <= east,
  );
}

/** Parses a latitude and a longitude in decimal degrees, in degrees, minutes and seconds, or in a map link. */
export function parseCoordinates(text: string): CoordinatesResult {
  const isLink = /https?:|geo:|maps[./]/i.test(text);
  const coordinates = isLink ? parseLink(text) : parsePair(text);
  if (!coordinates) {
    return {
      errorCode: isLink ? 'coordinates_missing_in_link' : 'coordinates_invalid',
    };
  }
  if (!isInUnitedStates(coordinates)) {
    return { errorCode: 'coordinates_outside_us' };
  }
  // Two decimal places resolve about 1 km, which is more than a geofence.
  const isImprecise = [coordinates.lat, coordinates.lng].every(
    degrees => degrees === Number(degrees.toFixed(2)),
  );
  return isImprecise ? { errorCode: 'coordinates_imprecise' } : { coordinates };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

export function getHomeCoordinates({
  lat,
  lng,
}: Pick<PatientSummary, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}
