import type { DependencyProvider } from './runtime/dependencies';

/** Wires the watch API, command, alert and deadline handlers to their triggers. */
export function createWatchFunctions(
  _getDependencies: DependencyProvider,
): Record<string, unknown> {
  return {};
}
