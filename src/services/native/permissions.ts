import { Platform } from 'react-native';
import { PERMISSIONS, requestMultiple } from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

/** Any one permission of a feature suffices. Android grants only the coarse one for "Approximate". */
const PERMISSIONS_BY_FEATURE =
  Platform.OS === 'ios'
    ? { camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE] }
    : {
        camera: [ANDROID.CAMERA],
        location: [
          ANDROID.ACCESS_FINE_LOCATION,
          ANDROID.ACCESS_COARSE_LOCATION,
        ],
      };

/** Shows the system prompt if the platform still allows it, and waits for the answer. */
export async function requestPermission(
  feature: keyof typeof PERMISSIONS_BY_FEATURE,
): Promise<'granted' | 'denied' | 'blocked'> {
  const statuses = Object.values(
    await requestMultiple(PERMISSIONS_BY_FEATURE[feature]),
  );
  if (statuses.includes('granted')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}
