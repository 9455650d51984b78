// The Firestore emulator answers a commit with "2 UNKNOWN" when a listen stream
// closes at that moment. The error of a retried attempt is printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
