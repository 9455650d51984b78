import { createServer } from 'vite';
import type { RunningServer } from '../../startProcess';
import { LOOPBACK_HOST, PREVIEW_PORT } from '../../environments';
import { createPanelApi, type PanelSources } from './panelApi';

export async function startPreviewServer(
  sources: PanelSources,
): Promise<RunningServer> {
  const server = await createServer({
    configFile: 'dev/preview/vite.config.mts',
    server: { host: LOOPBACK_HOST, port: PREVIEW_PORT, strictPort: true },
    plugins: [
      {
        name: 'panel-api',
        configureServer({ middlewares }) {
          middlewares.use('/api', createPanelApi(sources));
        },
      },
    ],
  });
  return server.listen();
}
