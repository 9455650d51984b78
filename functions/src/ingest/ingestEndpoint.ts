import { WatchApiError } from '../devices/watchApiError';
import type { WatchEndpoint } from '../devices/watchEndpoint';
import { ingestReport } from './ingestReport';

const MAX_BODY_BYTES = 1_000_000;

/** Parses the raw bytes, so that a wrong Content-Type cannot turn an SOS into a heartbeat. */
function parseJsonBody(rawBody: Buffer = Buffer.alloc(0)): unknown {
  if (rawBody.length > MAX_BODY_BYTES) {
    throw new WatchApiError(
      413,
      `The body must have at most ${MAX_BODY_BYTES} bytes, received ${rawBody.length}`,
    );
  }
  try {
    return JSON.parse(rawBody.toString());
  } catch {
    throw new WatchApiError(400, 'The body is not valid JSON');
  }
}

export const ingestEndpoint: WatchEndpoint = {
  method: 'POST',
  handleRequest: (dependencies, credentials, { rawBody }) =>
    ingestReport(dependencies, credentials, parseJsonBody(rawBody)),
};
