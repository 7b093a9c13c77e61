import { Platform } from 'react-native';
import type { AppConfig } from '../types';

/** `npm run dev`, as the simulator and the emulator reach it. Metro refuses a release without an address. */
const DEBUG_API_URL =
  Platform.OS === 'ios' ? 'http://localhost:8000' : 'http://10.0.2.2:8000';

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    const { Manufacturer, Model, Release } = Platform.constants;
    return `${Manufacturer} ${Model}, Android ${Release}`;
  }
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  return `${isPad ? 'iPad' : 'iPhone'}, iOS ${Platform.Version}`;
}

export function readAppConfig(): AppConfig {
  const apiUrl = process.env.PORCHNOTE_API_URL || DEBUG_API_URL;
  return {
    apiBaseUrl: apiUrl.replace(/\/+$/, ''),
    deviceName: getDeviceName().replace(/[^ -~]/g, ''),
    languageTag: Intl.DateTimeFormat().resolvedOptions().locale,
  };
}
