/** A refusal that the watch receives as an HTTP status. */
export class WatchApiError extends Error {
  readonly status: number;

  constructor(status: 400 | 401 | 405 | 413 | 429, message: string) {
    super(message);
    this.name = 'WatchApiError';
    this.status = status;
  }
}
