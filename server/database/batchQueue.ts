import { AppError } from '../../errors';

const MAX_BATCHES_IN_FLIGHT = 2;
const MAX_BATCH_ITEMS = 4000;
const MAX_QUEUED_ITEMS = 100_000;
const MAX_QUEUED_REQUESTS = 2000;

interface QueuedRequest<Item, Result> {
  items: Item[];
  resolve(result: Promise<Result>): void;
}

/**
 * Returns a function that queues items and resolves with the result of the batch that committed
 * them. Requests that arrive while earlier batches are in flight share one commit.
 */
export function createGroupCommit<Item, Result>(
  commitBatch: (items: Item[]) => Promise<Result>,
): (items: Item[]) => Promise<Result> {
  const queue: QueuedRequest<Item, Result>[] = [];
  let queuedItemCount = 0;
  let inFlightCount = 0;

  function finishBatch(): void {
    inFlightCount -= 1;
    startBatches();
  }

  function startBatches(): void {
    while (queue.length > 0 && inFlightCount < MAX_BATCHES_IN_FLIGHT) {
      const items: Item[] = [];
      let requestCount = 0;
      for (const request of queue) {
        if (items.length >= MAX_BATCH_ITEMS) break;
        items.push(...request.items);
        requestCount += 1;
      }
      queuedItemCount -= items.length;
      inFlightCount += 1;
      const result = commitBatch(items);
      result.then(finishBatch, finishBatch);
      for (const request of queue.splice(0, requestCount)) request.resolve(result);
    }
  }

  return (items) =>
    new Promise((resolve) => {
      if (queuedItemCount >= MAX_QUEUED_ITEMS || queue.length >= MAX_QUEUED_REQUESTS)
        throw new AppError('SERVICE_UNAVAILABLE');
      queuedItemCount += items.length;
      if (queue.push({ items, resolve }) === 1) setImmediate(startBatches);
    });
}
