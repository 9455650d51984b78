import { z } from 'zod';
import { WatchApiError } from '../devices/watchApiError';
import type { WatchEndpoint } from '../devices/watchEndpoint';
import { pollDownlink } from './pollDownlink';

export const MAX_POLL_TIMEOUT_S = 300;

const querySchema = z.object({
  timeoutS: z
    .string()
    .transform(Number)
    .pipe(z.number().min(0).max(MAX_POLL_TIMEOUT_S))
    .default(0),
  configVersion: z.string().optional(),
});

export const downlinkEndpoint: WatchEndpoint = {
  method: 'GET',
  async handleRequest(dependencies, credentials, { query, signal }) {
    const options = querySchema.safeParse(query).data;
    if (!options) {
      throw new WatchApiError(
        400,
        `timeoutS must be a number in [0, ${MAX_POLL_TIMEOUT_S}] and configVersion a single value`,
      );
    }
    return pollDownlink(dependencies, credentials, { ...options, signal });
  },
};
