import type { DeviceCredentials } from '../../../functions/src/devices/authentication';

export function formatAuthorization({ imei, deviceSecret }: DeviceCredentials) {
  return `Basic ${Buffer.from(`${imei}:${deviceSecret}`).toString('base64')}`;
}
