import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationFailure, LocationProvider } from '../types';

const FAILURES_BY_ERROR_CODE: Record<number, LocationFailure> = {
  1: 'blocked',
  3: 'timeout',
};

export const nativeLocationProvider: LocationProvider = {
  async requestPermission() {
    if (Platform.OS === 'ios') {
      // On iOS, `getCurrentPosition` shows the prompt and reports a denial.
      return 'granted';
    }
    const results = Object.values(
      await PermissionsAndroid.requestMultiple([
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
      ]),
    );
    if (results.includes('granted')) {
      return 'granted';
    }
    return results.includes('never_ask_again') ? 'blocked' : 'denied';
  },

  getCurrentPosition: () =>
    new Promise(resolve =>
      Geolocation.getCurrentPosition(
        fix =>
          resolve({
            status: 'found',
            position: {
              lat: fix.coords.latitude,
              lng: fix.coords.longitude,
              accuracyM: fix.coords.accuracy,
              isMocked: 'mocked' in fix && fix.mocked === true,
              timeMs: fix.timestamp,
            },
          }),
        error =>
          resolve({
            status: FAILURES_BY_ERROR_CODE[error.code] ?? 'unavailable',
          }),
        { enableHighAccuracy: true, maximumAge: 0, timeout: 15_000 },
      ),
    ),
};
