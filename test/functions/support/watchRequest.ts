import type { DeviceCredentials } from '../../../functions/src/devices/authentication';

export function formatAuthorization({ imei, deviceSecret }: DeviceCredentials) {
  return `Basic ${Buffer.from(`${imei}:${deviceSecret}`).toString('base64')}`;
}

export function buildReportRequest(
  credentials: DeviceCredentials,
  body: string,
) {
  return {
    method: 'POST',
    authorization: formatAuthorization(credentials),
    query: {},
    rawBody: Buffer.from(body),
  };
}

export function buildPollRequest(
  credentials: DeviceCredentials,
  query: unknown,
) {
  return {
    method: 'GET',
    authorization: formatAuthorization(credentials),
    query,
  };
}
