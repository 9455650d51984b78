import { computeSha256 } from './sha256';

const DOCUMENT_ID_LENGTH = 32;

/** Returns a valid document id that is equal for equal parts. */
export function deriveDocumentId(...parts: (string | number | null)[]): string {
  return computeSha256(JSON.stringify(parts)).slice(0, DOCUMENT_ID_LENGTH);
}
