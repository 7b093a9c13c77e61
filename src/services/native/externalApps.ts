import { Linking, Platform } from 'react-native';
import type { ExternalApps } from '../types';

const DIRECTIONS_URL = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';

export const nativeExternalApps: ExternalApps = {
  openDirections: address =>
    Linking.openURL(`${DIRECTIONS_URL}${encodeURIComponent(address)}`),
  // A comma makes the dialler pause before an extension.
  openDialer: phoneNumber =>
    Linking.openURL(
      `tel:${phoneNumber.replace('x', ',').replace(/[^\d+,]/g, '')}`,
    ),
  openSettings: () => Linking.openSettings(),
};
