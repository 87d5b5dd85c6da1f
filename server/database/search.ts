/** Search conditions shared by the user and vehicle lists. Each one is served by a trigram index. */
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { parseNote, parsePhone, removeSeparators } from '../../contracts/fields';
import { DEFAULT_PAGE_SIZE } from '../../contracts/limits';
import { Id, type Page, type PageQuery } from '../../contracts/schemas/common';
import { requireValid } from '../utils/errors';
import type { Executor } from './database';
import { buildPage, decodeCursor } from './pagination';

type SearchTable = 'users' | 'vehicles';
type SearchCondition = [source: SearchTable, condition: RawBuilder<boolean>];

const TRIGRAM_LENGTH = 3;
/** The characters that `users.sort_name` omits. */
const IGNORED_IN_NAMES = /[\u093c'’.]/g;
const MAX_CANDIDATES = 3000;
const LINK_COLUMNS: Record<SearchTable, string> = {
  users: 'vehicleId',
  vehicles: 'assignedUserId',
};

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

/** Returns the alternative conditions under which a row matches `query`; none when it is blank. */
export function buildSearchConditions(
  query: string | undefined,
  { includeTracker = false } = {},
): SearchCondition[] {
  const text = requireValid('query', parseNote(query ?? ''));
  if (!text) return [];
  const compactText = removeSeparators(text).toUpperCase();
  const phone = parsePhone(text);
  const phoneDigits = /^(?:\+91)?(\d+)$/.exec(compactText)?.[1];
  const conditions: SearchCondition[] = [];

  if (phone) conditions.push(['users', sql`users.phone = ${phone}`]);
  else if (phoneDigits)
    conditions.push(['users', sql`users.phone like ${buildPattern(phoneDigits)}`]);
  else conditions.push(['users', buildNameCondition(text.replace(IGNORED_IN_NAMES, '') || text)]);

  if (/^[A-Z0-9]+$/.test(compactText))
    conditions.push(['vehicles', sql`registration_no like ${buildPattern(compactText)}`]);
  if (includeTracker && /^[\w.:-]+$/.test(text))
    conditions.push(['vehicles', sql`tracker_device_id ilike ${buildPattern(text)}`]);
  return conditions;
}

/** The query must join `users` and `vehicles`. */
export function matchAnyCondition(conditions: SearchCondition[]): RawBuilder<boolean> {
  return sql`(${sql.join(
    conditions.map(([, condition]) => condition),
    sql` or `,
  )})`;
}

/** Returns the ids in `table` of all matches as an array literal, or null when there are too many. */
async function findCandidateIds(
  executor: Executor,
  table: SearchTable,
  conditions: SearchCondition[],
): Promise<string | null> {
  // One branch per condition, because `or` across tables cannot use their indexes.
  const branches = conditions.map(
    ([source, condition]) =>
      sql`select ${sql.ref(source === table ? 'id' : LINK_COLUMNS[source])} as id from ${sql.table(source)} where ${condition}`,
  );
  const { rows } = await sql<{ ids: string }>`
    select coalesce(array_agg(id), '{}')::text as ids
    from (${sql.join(branches, sql` union all `)} limit ${MAX_CANDIDATES}) as candidates
    having count(*) < ${MAX_CANDIDATES}`.execute(executor);
  return rows[0]?.ids ?? null;
}

interface SearchRequest<Row> extends PageQuery {
  table: SearchTable;
  conditions: SearchCondition[];
  getSortText(row: Row): string;
}

/**
 * Returns a page of the rows of `query` that meet any of `conditions`, sorted within the page.
 * A rare term is read from its index. A common one fills a page early in a scan by id, which is
 * random, whereas matches cluster in name order. The planner cannot tell the two cases apart.
 */
export async function fetchSearchPage<
  Schema,
  Table extends keyof Schema,
  Row extends { id: string },
>(
  executor: Executor,
  query: SelectQueryBuilder<Schema, Table, Row>,
  { table, conditions, getSortText, cursor, limit = DEFAULT_PAGE_SIZE }: SearchRequest<Row>,
): Promise<Page<Row>> {
  const idColumn = sql.ref(`${table}.id`);
  const lastId = decodeCursor(Id, cursor);
  const candidateIds = await findCandidateIds(executor, table, conditions);
  const isMatch = candidateIds
    ? sql<boolean>`${idColumn} = any((select ${candidateIds}::uuid[])::uuid[])`
    : matchAnyCondition(conditions);
  const rows = await (lastId ? query.where(idColumn, '>', lastId) : query)
    .where(isMatch)
    .orderBy(idColumn)
    .limit(limit + 1)
    .execute();
  const page = buildPage(rows as Row[], limit, (row) => row.id);
  page.items.sort((first, second) => getSortText(first).localeCompare(getSortText(second)));
  return page;
}
