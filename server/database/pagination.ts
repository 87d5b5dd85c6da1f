/** Keyset pagination. A cursor is the sort key of the previous page's last row. */
import { sql, type SelectQueryBuilder } from 'kysely';
import Type, { type Static, type TSchema } from 'typebox';
import Value from 'typebox/value';
import { DEFAULT_PAGE_SIZE } from '../../contracts/limits';
import type { Page, PageQuery } from '../../contracts/schemas/common';
import { createValidationError } from '../utils/errors';

export const CursorInteger = Type.Integer({
  minimum: Number.MIN_SAFE_INTEGER,
  maximum: Number.MAX_SAFE_INTEGER,
});
export const CursorText = Type.String({ pattern: '^[^\\u0000]*$' });

export function decodeCursor<Schema extends TSchema>(
  schema: Schema,
  cursor: string | undefined,
): Static<Schema> | undefined {
  if (!cursor) return undefined;
  try {
    const sortKey: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    Value.Assert(schema, sortKey);
    return sortKey;
  } catch {
    throw createValidationError('cursor');
  }
}

/** Builds a page from up to `limit + 1` rows; the extra row shows that another page exists. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}

/** Pages `query` in the insertion order of `table`. */
export async function fetchSequencePage<
  Schema,
  Table extends keyof Schema & string,
  Row extends { sequenceNo: number },
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  table: NoInfer<Table>,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  direction: 'asc' | 'desc' = 'desc',
): Promise<Page<Row>> {
  const column = sql.ref(`${table}.sequenceNo`);
  const boundary = decodeCursor(CursorInteger, cursor);
  const remaining =
    boundary === undefined ? query : query.where(column, direction === 'asc' ? '>' : '<', boundary);
  const rows = (await remaining
    .orderBy(column, direction)
    .limit(limit + 1)
    .execute()) as Row[];
  return buildPage(rows, limit, (row) => row.sequenceNo);
}
