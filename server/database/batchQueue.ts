import { AppError } from '../utils/errors';

/** A batch of this size repays its fixed cost, so the database starts on it while more requests are read. */
const MIN_OVERLAPPING_BATCH_ITEMS = 24;
const MAX_BATCH_ITEMS = 500;
const MAX_QUEUED_ITEMS = 100_000;
const MAX_QUEUED_REQUESTS = 2000;
const MAX_DEFERRED_PRODUCERS = 200;

interface QueuedRequest<Item, Result> {
  items: Item[];
  resolve(result: Promise<Result>): void;
}

interface BatchQueue<Item, Result> {
  /** Resolves with the result of the batch that held `items`. */
  submitItems(items: Item[]): Promise<Result>;
  /**
   * Calls `produceItems` once less than a batch is waiting, so that a large producer's items neither
   * age in the heap nor delay small requests. Returns false when too many producers wait already.
   */
  deferProducer(produceItems: () => void): boolean;
}

/** Requests that arrive while earlier batches are in flight share one query or commit. */
export function createBatchQueue<Item, Result>(
  maxConcurrency: number,
  runBatch: (items: Item[]) => Promise<Result>,
): BatchQueue<Item, Result> {
  const queue: QueuedRequest<Item, Result>[] = [];
  const deferredProducers: (() => void)[] = [];
  let queuedItemCount = 0;
  let inFlightCount = 0;

  function finishBatch(): void {
    inFlightCount -= 1;
    startBatches();
    runDeferredProducers();
  }

  function runDeferredProducers(): void {
    while (deferredProducers.length > 0 && queuedItemCount < MAX_BATCH_ITEMS)
      deferredProducers.shift()?.();
  }

  function deferProducer(produceItems: () => void): boolean {
    if (deferredProducers.length >= MAX_DEFERRED_PRODUCERS) return false;
    deferredProducers.push(produceItems);
    runDeferredProducers();
    return true;
  }

  function canStartBatch(): boolean {
    return inFlightCount < (queuedItemCount >= MIN_OVERLAPPING_BATCH_ITEMS ? maxConcurrency : 1);
  }

  function startBatches(): void {
    while (queue.length > 0 && canStartBatch()) {
      const items: Item[] = [];
      let requestCount = 0;
      for (const request of queue) {
        if (items.length >= MAX_BATCH_ITEMS) break;
        items.push(...request.items);
        requestCount += 1;
      }
      queuedItemCount -= items.length;
      inFlightCount += 1;
      const result = runBatch(items);
      result.then(finishBatch, finishBatch);
      for (const request of queue.splice(0, requestCount)) request.resolve(result);
    }
  }

  function assertCapacity(): void {
    if (queuedItemCount >= MAX_QUEUED_ITEMS || queue.length >= MAX_QUEUED_REQUESTS)
      throw new AppError('SERVICE_UNAVAILABLE');
  }

  function submitItems(items: Item[]): Promise<Result> {
    return new Promise((resolve) => {
      assertCapacity();
      queuedItemCount += items.length;
      queue.push({ items, resolve });
      if (queuedItemCount >= MIN_OVERLAPPING_BATCH_ITEMS) startBatches();
      else if (queue.length === 1) setImmediate(startBatches);
    });
  }

  return { submitItems, deferProducer };
}
