import type { PlatformOSType } from 'react-native';

/** The contents of `assets/map-tiles/tileset.json`. */
export interface Tileset {
  zoomLevels: number[];
  attribution: string;
}

export interface MapSettings {
  tileset: Tileset;
  /** Relative to the APK's assets on Android, and absolute on iOS. */
  tileDirectory: string;
  hasGoogleMapsKey: boolean;
}

/**
 * The map needs bundled tiles, because the platform's own would tell Apple or Google where patients
 * live. On Android it also needs a Maps key, without which the view crashes.
 */
export function isMapAvailable(
  { tileset, hasGoogleMapsKey }: MapSettings,
  platform: PlatformOSType,
): boolean {
  return (
    tileset.zoomLevels.length > 0 &&
    (platform !== 'android' || hasGoogleMapsKey)
  );
}
