import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** A stored cache of another version is discarded. Increase it when a screen cannot render old data. */
export const CACHE_VERSION = '1';
/** Release 1.0.0 wrote this version without naming it. */
const DEFAULT_CACHE_VERSION = '1';
const MAX_PERSISTED_PAGES = 2;

/** Stores each query's data without its last error, and only the first pages of a list. */
export function serializeCache(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map((query) => {
    const { pages, pageParams } = query.state.data as Partial<InfiniteData<unknown>>;
    const data = pages
      ? {
          pages: pages.slice(0, MAX_PERSISTED_PAGES),
          pageParams: pageParams?.slice(0, MAX_PERSISTED_PAGES),
        }
      : query.state.data;
    return {
      ...query,
      state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
    };
  });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

function isApiData(data: unknown): boolean {
  if (typeof data !== 'object' || data === null) return false;
  const { pages = [] } = data as Partial<InfiniteData<{ items?: unknown } | null>>;
  return pages.every((page) => Array.isArray(page?.items));
}

/** Drops the queries in which release 1.0.0 stored a captive portal's page. */
export function deserializeCache(text: string): PersistedClient {
  const cache = JSON.parse(text) as PersistedClient;
  const queries = cache.clientState.queries.filter(({ state }) => isApiData(state.data));
  return {
    ...cache,
    buster: cache.buster || DEFAULT_CACHE_VERSION,
    clientState: { mutations: [], queries },
  };
}
