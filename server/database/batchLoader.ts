import { createBatchQueue } from './batchQueue';

const MAX_CONCURRENT_QUERIES = 2;

/**
 * Coalesces concurrent lookups into one query. Nothing is cached, so a revocation applies to the
 * next request. `fetchRows` returns each row with the 1-based `ordinality` of its key.
 */
export function createBatchLoader<Row>(
  fetchRows: (keys: string[]) => Promise<(Row & { ordinality: number })[]>,
): (key: string) => Promise<Row | undefined> {
  const queue = createBatchQueue(MAX_CONCURRENT_QUERIES, async (requestedKeys: string[]) => {
    const keys = [...new Set(requestedKeys)];
    return new Map((await fetchRows(keys)).map((row) => [keys[row.ordinality - 1], row]));
  });
  return async (key) => (await queue.submitItems([key])).get(key);
}
