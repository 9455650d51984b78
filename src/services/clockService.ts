import type { Backend } from './backend';
import { callFunction } from './callFunction';

/**
 * Returns the server's time minus the phone's. The server reads its clock just
 * before it responds, so a cold start does not distort the result.
 */
export async function measureClockOffsetMs(backend: Backend): Promise<number> {
  const { serverTime } = await callFunction(backend, 'getServerTime', {});
  return serverTime - Date.now();
}
