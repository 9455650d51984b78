import { getFunctionsUrl } from '../../../dev/environments';
import { WORKER_ENVIRONMENT } from '../../support/environments';
import { fixtureDependencies } from '../../support/fixtures/admin';
import { createBoundWatch } from '../support/fixtures';
import { formatAuthorization } from '../support/formatAuthorization';

it.each([{}, { 'Content-Type': 'text/plain' }])(
  'stores a report that is posted with the headers %j',
  async headers => {
    const watch = await createBoundWatch(fixtureDependencies);

    // Unlike a string body, a Buffer gets no default Content-Type.
    await fetch(`${getFunctionsUrl(WORKER_ENVIRONMENT)}/ingestWatchReport`, {
      method: 'POST',
      headers: { ...headers, Authorization: formatAuthorization(watch) },
      body: Buffer.from('{"batteryPct":41}'),
    });

    expect((await watch.watchRef.get()).get('batteryPct')).toBe(41);
  },
);
