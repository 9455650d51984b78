/**
 * Milliseconds since the Unix epoch. Document types take a `Time` parameter:
 * Firestore stores Timestamps, while the app and the domain rules use EpochMs.
 */
export type EpochMs = number;

/** A calendar date formatted as yyyy-MM-dd. */
export type IsoDate = string;

/** 0 is Sunday, as in Date.prototype.getDay. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export type WithId<Data> = Data & { id: string };

export interface Coordinate {
  lat: number;
  lng: number;
}

/** The result of parsing typed input. `message` is shown beside the field. */
export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; message: string };
