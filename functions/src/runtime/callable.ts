import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '@pipit/domain/types/callables';
import {
  HttpsError,
  onCall,
  type CallableFunction,
} from 'firebase-functions/https';
import type { z } from 'zod';
import type { Dependencies, DependencyProvider } from './dependencies';
import { formatSchemaError } from './formatSchemaError';

/** The part of a callable's invocation that handlers read. */
export interface Invocation {
  data: unknown;
  auth?: { uid: string; token: { firebase: { sign_in_provider: string } } };
}

type CallableHandler<Name extends CallableName> = (
  dependencies: Dependencies,
  invocation: Invocation,
) => Promise<CallableResponse<Name>>;

function parseRequest<Request>(
  schema: z.ZodType<Request>,
  data: unknown,
): Request {
  const result = schema.safeParse(data ?? {});
  if (!result.success) {
    throw new HttpsError('invalid-argument', formatSchemaError(result.error));
  }
  return result.data;
}

/** Creates a handler that validates the request and needs no session. */
export function createPublicHandler<Name extends CallableName>(
  schema: z.ZodType<CallableRequest<Name>>,
  handleRequest: (
    dependencies: Dependencies,
    request: CallableRequest<Name>,
  ) => Promise<CallableResponse<Name>>,
): CallableHandler<Name> {
  return async (dependencies, { data }) =>
    handleRequest(dependencies, parseRequest(schema, data));
}

/** Creates a handler that requires a custom-token session and validates the request. */
export function createAuthenticatedHandler<Name extends CallableName>(
  schema: z.ZodType<CallableRequest<Name>>,
  handleRequest: (
    dependencies: Dependencies,
    callerId: string,
    request: CallableRequest<Name>,
  ) => Promise<CallableResponse<Name>>,
): CallableHandler<Name> {
  return async (dependencies, { auth, data }) => {
    if (auth?.token.firebase.sign_in_provider !== 'custom') {
      throw new HttpsError(
        'unauthenticated',
        'A custom-token session is required',
      );
    }
    return handleRequest(dependencies, auth.uid, parseRequest(schema, data));
  };
}

export function createCallableFunction<Response>(
  getDependencies: DependencyProvider,
  handler: (
    dependencies: Dependencies,
    invocation: Invocation,
  ) => Promise<Response>,
): CallableFunction<unknown, Promise<Response>> {
  return onCall(invocation => handler(getDependencies(), invocation));
}
