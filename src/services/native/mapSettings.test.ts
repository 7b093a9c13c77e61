import { isMapAvailable } from './mapSettings';

function buildSettings({ zoomLevels = [16, 17], hasGoogleMapsKey = true }) {
  const tileset = { zoomLevels, attribution: '© County GIS' };
  return { tileset, tileDirectory: 'map-tiles', hasGoogleMapsKey };
}

test('Android has a map with tiles and a Maps key', () => {
  expect(isMapAvailable(buildSettings({}), 'android')).toBe(true);
});

test('only iOS has a map without a Maps key', () => {
  const settings = buildSettings({ hasGoogleMapsKey: false });

  expect(isMapAvailable(settings, 'ios')).toBe(true);
  expect(isMapAvailable(settings, 'android')).toBe(false);
});

test.each(['android', 'ios'] as const)(
  '%s has no map without tiles',
  platform => {
    expect(isMapAvailable(buildSettings({ zoomLevels: [] }), platform)).toBe(
      false,
    );
  },
);
