import type { ZodError } from 'zod';

/** Formats the first issue as `path: message`, or as its message if it has no path. */
export function formatSchemaError({ issues }: ZodError): string {
  const [{ path, message }] = issues;
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}
