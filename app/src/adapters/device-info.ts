export interface DeviceInfo {
  deviceName: string;
  appVersion: string;
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLanguageTags: () => string[];
}
