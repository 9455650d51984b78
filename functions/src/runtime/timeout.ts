/** Settles like operation, or rejects with code ETIMEDOUT after timeoutMs. */
export function runWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      const error = new Error(`The operation exceeded ${timeoutMs} ms`);
      reject(Object.assign(error, { code: 'ETIMEDOUT' }));
    }, timeoutMs);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
