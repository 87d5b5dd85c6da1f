import { expect, it } from 'vitest';
import { createBatchQueue } from './batchQueue';

it('commits concurrent requests together and continues after a failed batch', async () => {
  const { submitItems } = createBatchQueue(2, async (items) => {
    if (items.includes('invalid')) throw new Error('rejected');
    return items.length;
  });
  expect(await Promise.all([submitItems([1]), submitItems([2, 3])])).toEqual([3, 3]);
  await expect(submitItems(['invalid'])).rejects.toThrow('rejected');
  expect(await submitItems([4])).toBe(1);
});

it('refuses requests beyond the queue limit and recovers', async () => {
  const { submitItems } = createBatchQueue(2, async () => 'committed');
  // Two batches of 24 start at once, and 2,000 requests may wait.
  const results = await Promise.allSettled(Array.from({ length: 2148 }, () => submitItems([1])));
  expect(results.filter((result) => result.reason?.code === 'SERVICE_UNAVAILABLE')).toHaveLength(
    100,
  );
  expect(await submitItems([1])).toBe('committed');
});

it('defers large producers behind small requests, and refuses those beyond the limit', async () => {
  const order = [];
  const { submitItems, deferProducer } = createBatchQueue(1, async (items) => order.push(items[0]));
  const accepted = Array.from({ length: 203 }, (_item, index) =>
    deferProducer(() => submitItems(Array(500).fill(index))),
  );
  await submitItems(['small']);
  expect(accepted.indexOf(false)).toBe(202);
  expect(order.slice(0, 3)).toEqual([0, 1, 'small']);
  await expect.poll(() => order.at(-1)).toBe(201);
});
