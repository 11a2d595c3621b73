import Constants from 'expo-constants';
import { deviceName, modelName } from 'expo-device';
import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { DeviceInfo } from '../device-info';

export function createDeviceInfo(): DeviceInfo {
  const appVersion = Constants.expoConfig?.version;
  if (appVersion === undefined) {
    throw new Error('The Expo config has no version');
  }
  return {
    // Since iOS 16, deviceName is only "iPhone" or "iPad".
    deviceName: (Platform.OS === 'android' ? deviceName : null) ?? modelName ?? Platform.OS,
    appVersion,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  };
}
