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
  const results = await Promise.allSettled(Array.from({ length: 2100 }, () => submitItems([1])));
  expect(results.filter((result) => result.reason?.code === 'SERVICE_UNAVAILABLE')).toHaveLength(
    100,
  );
  expect(await submitItems([1])).toBe('committed');
});
