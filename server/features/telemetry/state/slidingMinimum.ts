/** The minimum of a sliding time window, as a monotonic queue of bounded length. */

/** Times and values both ascend, so the first entry holds the minimum. */
export type MinimumQueue = readonly (readonly [atMs: number, value: number])[];

const MAX_ENTRIES = 12;

/** Joins the two neighbours nearest in value, so that the minimum errs low by at most their gap. */
function mergeNearestEntries(queue: MinimumQueue): MinimumQueue {
  const gaps = queue.map(([, value], index) => (queue[index + 1]?.[1] ?? Infinity) - value);
  const mergeIndex = gaps.lastIndexOf(Math.min(...gaps));
  return queue.flatMap((entry, index) => {
    if (index === mergeIndex + 1) return [];
    return [index === mergeIndex ? [queue[index + 1]?.[0] ?? entry[0], entry[1]] : entry];
  });
}

/** Adds the newest value, and drops those from before `windowStartMs`. */
export function appendValue(
  queue: MinimumQueue,
  atMs: number,
  value: number,
  windowStartMs: number,
): MinimumQueue {
  const entries = queue.filter((entry) => entry[0] >= windowStartMs && entry[1] < value);
  entries.push([atMs, value]);
  return entries.length > MAX_ENTRIES ? mergeNearestEntries(entries) : entries;
}
