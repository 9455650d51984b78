import type { Invocation } from '../../../functions/src/runtime/callable';

/** Builds a callable's invocation by a custom-token session, or a signed-out one when userId is null. */
export function buildInvocation(
  userId: string | null,
  data: unknown = {},
): Invocation {
  if (userId === null) {
    return { data };
  }
  return {
    data,
    auth: { uid: userId, token: { firebase: { sign_in_provider: 'custom' } } },
  };
}
