// The Firestore emulator answers a commit with "2 UNKNOWN" when another test closes a
// listen stream at that moment. The error of a retried attempt is printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
