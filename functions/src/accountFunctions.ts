import { getServerTime } from './account/getServerTime';
import { createCallableFunction } from './runtime/callable';
import type { DependencyProvider } from './runtime/dependencies';

/** Wires the sign-in, pairing, family, media and retention handlers to their triggers. */
export function createAccountFunctions(
  getDependencies: DependencyProvider,
): Record<string, unknown> {
  return {
    getServerTime: createCallableFunction(getDependencies, getServerTime),
  };
}
