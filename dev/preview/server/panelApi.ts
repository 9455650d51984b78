import express, { type Express } from 'express';
import type { Auth } from 'firebase-admin/auth';
import { getUserId } from '../../../functions/src/account/userId';
import type { Environment } from '../../environments';
import { fetchCaughtMessages } from '../../mail/fetchCaughtMessages';
import type { CaughtMessage } from '../../mail/startMailServer';
import type { SimulatedWatch } from '../../simulator/simulatedWatch';
import type { WatchControls, WatchState } from '../../simulator/watchState';

const MAX_LISTED_MESSAGES = 30;

export interface TestLogin {
  email: string;
  displayName: string;
  description: string;
}

export interface PanelSources {
  environment: Environment;
  auth: Auth;
  logins: TestLogin[];
  /** Keyed by the name on the watch's tab. */
  watches: Record<string, SimulatedWatch>;
}

export interface PanelData {
  logins: TestLogin[];
  watches: Record<string, WatchState>;
  messages: CaughtMessage[];
}

/** Creates the middleware that the preview panel calls. Mount it at /api. */
export function createPanelApi({
  environment,
  auth,
  logins,
  watches,
}: PanelSources): Express {
  const api = express();

  api.get('/panel', async (_request, response) => {
    const messages = await fetchCaughtMessages(environment);
    const data: PanelData = {
      logins,
      watches: Object.fromEntries(
        Object.entries(watches).map(([name, watch]) => [
          name,
          watch.getState(),
        ]),
      ),
      messages: messages.slice(-MAX_LISTED_MESSAGES),
    };
    response.json(data);
  });

  api.post('/watch-controls', express.json(), ({ body }, response) => {
    const controlName: keyof WatchControls = body.controlName;
    watches[body.watchName][controlName](body.value as never);
    response.json({});
  });

  api.post('/custom-tokens', express.json(), async ({ body }, response) => {
    const customToken = await auth.createCustomToken(getUserId(body.email));
    response.json({ customToken });
  });

  return api;
}
