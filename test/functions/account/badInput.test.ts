import { DAY_MS } from '@pipit/domain/limits';
import fc from 'fast-check';
import { HttpsError } from 'firebase-functions/https';
import { ACCOUNT_CALLABLE_HANDLERS as handlers } from '../../../functions/src/accountFunctions';
import {
  buildRequests,
  type AccountCallableName,
} from '../support/accountRequests';
import { setUpDependencies } from '../support/dependencies';
import { createFamily } from '../support/family';
import { createDevice } from '../support/fixtures';
import { fieldValueArbitrary } from '../support/invalidInput';
import { buildInvocation } from '../support/invocation';
import { buildPairingRequest } from '../support/pairingRequest';
import { readDatabase } from '../support/readDatabase';

const dependencies = setUpDependencies();

const SEED = 20_270_108;
const RUN_COUNT = 25;

/** Generates any JSON value, or validRequest with one field replaced. */
function createRequestArbitrary(validRequest: object) {
  return fc.oneof(
    fc.jsonValue(),
    ...Object.keys(validRequest).map(field =>
      fieldValueArbitrary.map(value => ({ ...validRequest, [field]: value })),
    ),
  );
}

/** Omits the rate limiter's writes, which count refused requests by design. */
async function readDocuments() {
  const documents = Object.entries(await readDatabase(dependencies));
  return documents.filter(
    ([path]) => !/^(rateLimits|transactionReceipts)\//.test(path),
  );
}

it.each(Object.keys(handlers) as AccountCallableName[])(
  '%s refuses generated input only with an HttpsError and without a write',
  async name => {
    const family = await createFamily(dependencies);
    const { imei } = await createDevice(dependencies);
    const requests = {
      ...buildRequests(family),
      pairWatch: buildPairingRequest(imei),
    };
    let documents = await readDocuments();

    await fc.assert(
      fc.asyncProperty(
        createRequestArbitrary(requests[name]),
        async request => {
          // Keeps the rate limits from refusing the request.
          dependencies.advanceTime(DAY_MS);
          try {
            await handlers[name](dependencies, buildInvocation('sam', request));
            documents = await readDocuments();
          } catch (error) {
            expect(error).toBeInstanceOf(HttpsError);
            expect(await readDocuments()).toEqual(documents);
          }
        },
      ),
      { seed: SEED, numRuns: RUN_COUNT },
    );
  },
);
