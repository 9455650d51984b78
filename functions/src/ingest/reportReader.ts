import type { RejectedItem, WatchReport } from '@pipit/domain/types/watchApi';
import { z } from 'zod';
import { WatchApiError } from '../devices/watchApiError';
import { formatSchemaError } from '../runtime/formatSchemaError';

const MAX_LIST_LENGTH = 500;
const listSchema = z.array(z.unknown());

/** Returns the reason for rejecting an item that matches its schema, or null. */
type ErrorFinder<Item> = (item: Item) => string | null;

interface ReportReader {
  /** Returns undefined for a missing, null or invalid value. */
  readValue<Item>(
    key: keyof WatchReport,
    schema: z.ZodType<Item>,
  ): Item | undefined;
  /** Returns the valid items. Throws status 413 for more than MAX_LIST_LENGTH items. */
  readList<Item>(
    key: keyof WatchReport,
    schema: z.ZodType<Item>,
    findError?: ErrorFinder<Item>,
  ): Item[];
  /** The invalid values and items read so far. */
  rejectedItems: RejectedItem[];
}

/** Throws status 400 unless body is an object. */
export function createReportReader(body: unknown): ReportReader {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    throw new WatchApiError(400, 'The body must be a JSON object');
  }
  const fields = body as Record<string, unknown>;
  const rejectedItems: RejectedItem[] = [];

  function parseItem<Item>(
    path: string,
    value: unknown,
    schema: z.ZodType<Item>,
    findError?: ErrorFinder<Item>,
  ): Item | undefined {
    const result = schema.safeParse(value);
    const reason = result.success
      ? findError?.(result.data)
      : formatSchemaError(result.error);
    if (reason) {
      rejectedItems.push({ path, reason });
      return undefined;
    }
    return result.data;
  }

  const reader: ReportReader = {
    rejectedItems,
    readValue(key, schema) {
      const value = fields[key] ?? null;
      return value === null ? undefined : parseItem(key, value, schema);
    },
    readList(key, schema, findError) {
      const values = reader.readValue(key, listSchema) ?? [];
      if (values.length > MAX_LIST_LENGTH) {
        throw new WatchApiError(
          413,
          `${key} must have at most ${MAX_LIST_LENGTH} items, received ${values.length}`,
        );
      }
      return values
        .map((value, index) =>
          parseItem(`${key}[${index}]`, value, schema, findError),
        )
        .filter(item => item !== undefined);
    },
  };
  return reader;
}
