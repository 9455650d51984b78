import type {
  Downlink,
  IngestResponse,
  WatchReport,
} from '@pipit/domain/types/watchApi';
import { getFunctionsUrl, type Environment } from '../environments';

/** Short, because the Functions emulator waits for open requests when it stops. */
const POLL_TIMEOUT_S = 3;

export interface WatchCredentials {
  imei: string;
  deviceSecret: string;
}

/** Each method rejects unless the response status is 200. */
export interface WatchApiClient {
  imei: string;
  sendReport(report: WatchReport): Promise<IngestResponse>;
  pollDownlink(
    configVersion: string | undefined,
    signal: AbortSignal,
  ): Promise<Downlink>;
}

export function createWatchApiClient(
  environment: Environment,
  { imei, deviceSecret }: WatchCredentials,
): WatchApiClient {
  async function sendRequest<Body>(
    path: string,
    options: RequestInit,
  ): Promise<Body> {
    const response = await fetch(`${getFunctionsUrl(environment)}/${path}`, {
      ...options,
      headers: {
        Authorization: `Basic ${btoa(`${imei}:${deviceSecret}`)}`,
        'Content-Type': 'application/json',
      },
    });
    if (!response.ok) {
      throw new Error(
        `${path} returned status ${response.status}: ${await response.text()}`,
      );
    }
    return response.json();
  }

  return {
    imei,
    sendReport: report =>
      sendRequest('ingestWatchReport', {
        method: 'POST',
        body: JSON.stringify(report),
      }),
    pollDownlink(configVersion, signal) {
      const query = new URLSearchParams({
        timeoutS: String(POLL_TIMEOUT_S),
        ...(configVersion && { configVersion }),
      });
      return sendRequest(`pollWatchDownlink?${query}`, { signal });
    },
  };
}
