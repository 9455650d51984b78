import { z } from 'zod';
import { deriveDocumentId } from '../runtime/deriveDocumentId';

const uuidSchema = z.guid();
/** The nil and max UUIDs, which identify no item. */
const CONSTANT_UUID_PATTERN = /^([0-]+|[f-]+)$/i;

/** True for a UUID of any version. */
export function isUniqueId(id: string): boolean {
  return uuidSchema.safeParse(id).success && !CONSTANT_UUID_PATTERN.test(id);
}

/** An id that is not a UUID may repeat after a reboot, so it is combined with the item's content. */
export function normalizeItemId(
  id: string,
  ...content: (string | number)[]
): string {
  return isUniqueId(id) ? id : deriveDocumentId(id, ...content);
}
