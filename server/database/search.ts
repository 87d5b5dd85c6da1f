/** Search conditions shared by the user and vehicle lists. Each one is served by a trigram index. */
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { parseNote, parsePhone, removeSeparators } from '../../contracts/fields';
import { requireValid } from '../errors';
import type { Executor } from './database';

const TRIGRAM_LENGTH = 3;

/** A term shorter than a trigram matches as a prefix, which the index can still serve. */
function buildPattern(term: string): string {
  const escapedTerm = term.replace(/[\\%_]/g, '\\$&');
  return term.length < TRIGRAM_LENGTH ? `${escapedTerm}%` : `%${escapedTerm}%`;
}

/** Matches the words of `text` in order. A short term matches the start of any word. */
function buildNameCondition(text: string): RawBuilder<boolean> {
  const pattern = buildPattern(text).replaceAll(' ', '% ');
  const patterns = text.length < TRIGRAM_LENGTH ? [pattern, `% ${pattern}`] : [pattern];
  return sql`(${sql.join(
    patterns.map((value) => sql`users.sort_name like lower(${value})`),
    sql` or `,
  )})`;
}

/** Returns alternative conditions on `users` and `vehicles` for `query`; none when it is blank. */
export function buildSearchConditions(
  query: string | undefined,
  { includeTracker = false } = {},
): RawBuilder<boolean>[] {
  const text = requireValid('query', parseNote(query ?? ''));
  if (!text) return [];
  const compactText = removeSeparators(text).toUpperCase();
  const phone = parsePhone(text);
  const phoneDigits = /^(?:\+91)?(\d+)$/.exec(compactText)?.[1];
  const conditions: RawBuilder<boolean>[] = [];

  if (phone) conditions.push(sql`users.phone = ${phone}`);
  else if (phoneDigits) conditions.push(sql`users.phone like ${buildPattern(phoneDigits)}`);
  else conditions.push(buildNameCondition(text));

  if (/^[A-Z0-9]+$/.test(compactText))
    conditions.push(sql`vehicles.registration_no like ${buildPattern(compactText)}`);
  if (includeTracker && /^[\w.:-]+$/.test(text))
    conditions.push(sql`vehicles.tracker_device_id ilike ${buildPattern(text)}`);
  return conditions;
}

/**
 * Returns the first `limit` rows of `query` that meet any of `conditions`. Each condition is a
 * limited branch of a union, because `or` across two tables cannot use their indexes.
 */
export async function fetchMatches<Schema, Table extends keyof Schema, Row>(
  executor: Executor,
  query: SelectQueryBuilder<Schema, Table, Row>,
  conditions: RawBuilder<boolean>[],
  sortColumns: (keyof Row & string)[],
  limit: number,
): Promise<Row[]> {
  const sortOrder = sql.join(sortColumns.map((column) => sql.ref(column)));
  const limitedQuery = query.orderBy(sortOrder).limit(limit);
  const branches =
    conditions.length > 0
      ? conditions.map((condition) => limitedQuery.where(condition))
      : [limitedQuery];
  const { rows } = await sql<Row>`
    select * from (${sql.join(branches, sql` union `)}) as matches order by ${sortOrder} limit ${limit}`.execute(
    executor,
  );
  return rows;
}
