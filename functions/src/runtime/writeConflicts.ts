import { GrpcStatus } from 'firebase-admin/firestore';

export function hasGrpcStatus(
  error: unknown,
  ...statuses: GrpcStatus[]
): boolean {
  return statuses.includes((error as { code: GrpcStatus }).code);
}

/**
 * Resolves to false when write was refused because its document had been
 * deleted or no longer matched the write's precondition.
 */
export async function attemptWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (
      hasGrpcStatus(error, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND)
    ) {
      return false;
    }
    throw error;
  }
}
