import { parseCoordinates } from './coordinates';

test.each([
  '41.7637, -72.6851',
  '41.7637,-72.6851',
  ' (41.7637  −72.6851)\n',
  '41,7637, -72,6851',
  '41.7637° N, 72.6851° W',
  '41.7637n 72.6851w',
  'N 41.7637 W 72.6851',
  '41.76370° N, 72.68510° O',
  'Latitude: 41.7637, Longitude: -72.6851',
  `41°45'49.32"N 72°41'06.36"W`,
  '41° 45′ 49.32″ N, 72° 41′ 6.36″ W',
  "41°45.822'N 72°41.106'W",
  'geo:41.7637,-72.6851',
  'geo:0,0?q=41.7637,-72.6851(Home)',
  'https://maps.apple.com/?ll=41.7637,-72.6851&q=Dropped%20Pin',
  'https://maps.apple.com/place?coordinate=41.7637%2C-72.6851&name=Home',
  'https://www.google.com/maps/search/41.7637,+-72.6851?entry=tts',
  'https://www.google.com/maps/@41.7637,-72.6851,19z',
  'https://www.google.com/maps/place/Home/@41.77,-72.69,15z/data=!8m2!3d41.7637!4d-72.6851',
  'https://www.openstreetmap.org/?mlat=41.7637&mlon=-72.6851#map=12/41.7/-72.6',
])('parses %s', text => {
  expect(parseCoordinates(text)).toEqual({
    coordinates: { lat: 41.7637, lng: -72.6851 },
  });
});

test.each([
  ['Guam', '13.4757 N 144.7489 E', { lat: 13.4757, lng: 144.7489 }],
  ['American Samoa', '14.2756 S 170.7021 W', { lat: -14.2756, lng: -170.7021 }],
])('accepts a position in %s', (_territory, text, coordinates) => {
  expect(parseCoordinates(text)).toEqual({ coordinates });
});

test.each([
  ['12 Maple Street', 'coordinates_invalid'],
  ['41.7637', 'coordinates_invalid'],
  [`41°75'49"N 72°41'06"W`, 'coordinates_invalid'],
  ['41.7637, 72.6851', 'coordinates_outside_us'],
  ['-72.6851, 41.7637', 'coordinates_outside_us'],
  ['0, 0', 'coordinates_outside_us'],
  ['41.76, -72.69', 'coordinates_imprecise'],
  ['https://maps.app.goo.gl/AbC123', 'coordinates_missing_in_link'],
  [
    'https://www.google.com/maps/@41.7637,-72.6851,11z',
    'coordinates_missing_in_link',
  ],
])('rejects %s with %s', (text, errorCode) => {
  expect(parseCoordinates(text)).toEqual({ errorCode });
});
