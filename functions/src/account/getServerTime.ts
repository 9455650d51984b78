import { z } from 'zod';
import { createAuthenticatedHandler } from '../runtime/callable';

/** The app corrects the phone's clock with this value before it computes the age of a fix. */
export const getServerTime = createAuthenticatedHandler<'getServerTime'>(
  z.object({}),
  async ({ getCurrentTime }) => ({ serverTime: getCurrentTime() }),
);
