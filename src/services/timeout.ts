import { REQUEST_TIMEOUT_MS } from '@pipit/domain/limits';
import { RequestError } from './errors';

/** Rejects with a RequestError when request is not settled after timeoutMs. */
export function enforceTimeout<Result>(
  request: Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new RequestError('timeout', `No response within ${timeoutMs} ms`),
        ),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
