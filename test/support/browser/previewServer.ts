import express from 'express';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '../../../dev/environments';
import { WORKER_ENVIRONMENT } from '../environments';
import {
  createPanelApi,
  type PanelSources,
} from '../../../dev/preview/server/panelApi';
import { auth } from '../fixtures/admin';

const BUILD_DIRECTORY = 'build/preview';

export type PanelContent = Partial<Pick<PanelSources, 'logins' | 'watches'>>;

/** Serves the built preview and the panel API on a free port. */
export async function servePreview({
  logins = [],
  watches = {},
}: PanelContent = {}) {
  const server: Server = express()
    .use(
      '/api',
      createPanelApi({
        environment: WORKER_ENVIRONMENT,
        auth,
        logins,
        watches,
      }),
    )
    .use(express.static(BUILD_DIRECTORY))
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { server, url: `http://${LOOPBACK_HOST}:${port}` };
}
