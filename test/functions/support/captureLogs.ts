/** Returns the array that receives the structured log entries of the current test, in place of the console. */
export function captureLogs() {
  const entries: object[] = [];
  jest
    .spyOn(require('firebase-functions/logger'), 'write')
    .mockImplementation(entry => entries.push(entry as object));
  return entries;
}

afterEach(() => jest.restoreAllMocks());
