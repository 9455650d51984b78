import { z } from 'zod';

const MAX_DOCUMENT_ID_BYTES = 1500;
/** Firestore refuses `.`, `..`, `__name__`, a slash and an unpaired surrogate. */
const INVALID_ID_PATTERN = /^\.\.?$|^__.*__$|[/\p{Cs}]/su;

/** An id that the server generated. Joining two of them gives a valid id too. */
export const documentIdSchema = z.string().regex(/^(?!__)[\w-]{1,200}$/);

/** The id of a message, command or geofence: the client may choose any that Firestore accepts. */
export const clientDocumentIdSchema = z
  .string()
  .min(1)
  .refine(
    id =>
      Buffer.byteLength(id) <= MAX_DOCUMENT_ID_BYTES &&
      !INVALID_ID_PATTERN.test(id),
    'Expected a Firestore document id',
  );
