import type { DeviceInfo } from '../../adapters/device-info';
import type { ClientIdentity } from '../../media-server/server-endpoint';

export function getClientIdentity({ deviceName, appVersion }: DeviceInfo, deviceId: string): ClientIdentity {
  return { deviceId, deviceName, appVersion };
}
