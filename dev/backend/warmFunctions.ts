import type { CallableName } from '@pipit/domain/types/callables';
import { getFunctionsUrl, type Environment } from '../environments';

/** The functions on the path of an SOS. Each one costs a process of about 135 MB. */
const FUNCTION_NAMES: (CallableName | 'ingestWatchReport')[] = [
  'ingestWatchReport',
  'getServerTime',
  'confirmPushReceipt',
  'acknowledgeAlert',
];

/** Sends each function an unauthenticated request, which makes the emulator start its process. */
export async function warmFunctions(environment: Environment): Promise<void> {
  await Promise.all(
    FUNCTION_NAMES.map(name =>
      fetch(`${getFunctionsUrl(environment)}/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: {} }),
      }),
    ),
  );
}
