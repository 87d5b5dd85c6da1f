import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 500;

/**
 * Coalesces the lookups of one event-loop turn into a single query. Nothing is cached, so a
 * revocation applies to the next request. `fetchRows` returns each row with the 1-based
 * `ordinality` of its key.
 */
export function createBatchLoader<Key, Row>(
  fetchRows: (keys: readonly Key[]) => Promise<(Row & { ordinality: number })[]>,
): (key: Key) => Promise<Row | undefined> {
  const loader = new DataLoader<Key, Row | undefined>(
    async (keys) => {
      const results = new Array<Row | undefined>(keys.length).fill(undefined);
      for (const row of await fetchRows(keys)) results[row.ordinality - 1] = row;
      return results;
    },
    { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate },
  );
  return (key) => loader.load(key);
}
