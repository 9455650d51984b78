import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
} from 'firebase-functions/https';
import { buffer } from 'node:stream/consumers';
import type { Dependencies, DependencyProvider } from '../runtime/dependencies';
import { logFailure } from '../runtime/logFailure';
import {
  parseAuthorizationHeader,
  type DeviceCredentials,
} from './authentication';
import { WatchApiError } from './watchApiError';

export interface WatchRequest {
  method: string;
  authorization?: string;
  query: unknown;
  rawBody?: Buffer;
  /** Aborted when the platform closes the connection, which may be long after the watch has. */
  signal?: AbortSignal;
}

export interface WatchEndpoint {
  method: 'GET' | 'POST';
  handleRequest(
    dependencies: Dependencies,
    credentials: DeviceCredentials,
    request: WatchRequest,
  ): Promise<object>;
}

/** Never rejects: an unexpected failure becomes status 503, which makes the watch resend. */
export async function respondToWatch(
  dependencies: Dependencies,
  endpoint: WatchEndpoint,
  request: WatchRequest,
): Promise<{ status: number; body: object }> {
  try {
    if (request.method !== endpoint.method) {
      throw new WatchApiError(
        405,
        `The method must be ${endpoint.method}, received ${request.method}`,
      );
    }
    const credentials = parseAuthorizationHeader(request.authorization);
    const body = await endpoint.handleRequest(
      dependencies,
      credentials,
      request,
    );
    return { status: 200, body };
  } catch (error) {
    if (error instanceof WatchApiError) {
      return { status: error.status, body: { error: error.message } };
    }
    logFailure('A watch request failed', error);
    return { status: 503, body: { error: 'The request failed; resend it' } };
  }
}

export function createWatchEndpointFunction(
  getDependencies: DependencyProvider,
  endpoint: WatchEndpoint,
  options: HttpsOptions,
): HttpsFunction {
  return onRequest(options, async (request, response) => {
    const connection = new AbortController();
    response.once('close', () => connection.abort());
    const { status, body } = await respondToWatch(getDependencies(), endpoint, {
      method: request.method,
      authorization: request.headers.authorization,
      query: request.query,
      // The framework reads the body only if the request has a Content-Type.
      rawBody: request.rawBody ?? (await buffer(request)),
      signal: connection.signal,
    });
    if (status === 401) {
      response.set('WWW-Authenticate', 'Basic realm="Pipit"');
    }
    response
      .status(status)
      .set({ Allow: endpoint.method, 'Cache-Control': 'no-store' })
      .json(body);
  });
}
