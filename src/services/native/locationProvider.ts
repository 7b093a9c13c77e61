import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  type PositionSource,
  SEARCH_TIMEOUT_MS,
  selectPosition,
} from '../positionSelection';
import type { LocationFailure, LocationProvider, Position } from '../types';
import { requestPermission } from './permissions';

const MAX_CACHED_FIX_AGE_MS = 10_000;

function convertToPosition(fix: GeolocationResponse): Position {
  return {
    lat: fix.coords.latitude,
    lng: fix.coords.longitude,
    accuracyM: fix.coords.accuracy,
    isMocked: 'mocked' in fix && fix.mocked === true,
    timeMs: fix.timestamp,
  };
}

function convertToLocationFailure(error: GeolocationError): LocationFailure {
  if (error.code === error.PERMISSION_DENIED) {
    return 'blocked';
  }
  return error.code === error.TIMEOUT ? 'timeout' : 'unavailable';
}

/** On iOS, `getCurrentPosition` returns Core Location's first fix, which can be a cached one of any age. */
const watchIosPosition: PositionSource = ({ onPosition, onFailure }) => {
  const earliestTimeMs = Date.now() - MAX_CACHED_FIX_AGE_MS;
  const watchId = Geolocation.watchPosition(
    fix => {
      // A negative accuracy marks invalid coordinates.
      if (fix.timestamp >= earliestTimeMs && fix.coords.accuracy >= 0) {
        onPosition(convertToPosition(fix));
      }
    },
    error => {
      // Core Location keeps searching after any other error.
      if (convertToLocationFailure(error) === 'blocked') {
        onFailure('blocked');
      }
    },
    { enableHighAccuracy: true, distanceFilter: 0 },
  );
  return () => Geolocation.clearWatch(watchId);
};

/** On Android, high accuracy means satellites alone, which often fails indoors, and low means Wi-Fi and cell towers. */
function createAndroidSource(enableHighAccuracy: boolean): PositionSource {
  return ({ onPosition, onFailure }) => {
    Geolocation.getCurrentPosition(
      fix => onPosition(convertToPosition(fix)),
      error => onFailure(convertToLocationFailure(error)),
      { enableHighAccuracy, maximumAge: 0, timeout: SEARCH_TIMEOUT_MS },
    );
  };
}

export function createNativeLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    // The Play services provider ignores `timeout`.
    locationProvider: 'android',
  });
  const sources =
    Platform.OS === 'ios'
      ? [watchIosPosition]
      : [createAndroidSource(true), createAndroidSource(false)];

  return {
    requestPermission: () => requestPermission('location'),
    getCurrentPosition: () => selectPosition(sources),
  };
}
