import type {z} from 'zod';
import {Refusal} from '../../models/api/refusal';

export const toCursor = (position: unknown) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

/** Makes a page of rows that were fetched with `limit(size + 1)`. */
export function toPage<Row>(
  rows: Row[],
  size: number,
  positionOf: (row: Row) => unknown,
) {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return {
    items,
    next: last ? toCursor(positionOf(last)) : null,
  };
}

/** The position that `toPage` put in a cursor. */
export function readCursor<Position extends z.ZodType>(
  cursor: string | undefined,
  position: Position,
) {
  try {
    return cursor
      ? position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
      : undefined;
  } catch {
    throw new Refusal(400, 'badRequest', 'The cursor is not from this list.');
  }
}
