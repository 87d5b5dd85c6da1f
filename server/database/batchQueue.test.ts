import { expect, it } from 'vitest';
import { createGroupCommit } from './groupCommit';

it('commits concurrent requests together and continues after a failed batch', async () => {
  const commitItems = createGroupCommit(async (items) => {
    if (items.includes('invalid')) throw new Error('rejected');
    return items.length;
  });
  expect(await Promise.all([commitItems([1]), commitItems([2, 3])])).toEqual([3, 3]);
  await expect(commitItems(['invalid'])).rejects.toThrow('rejected');
  expect(await commitItems([4])).toBe(1);
});

it('refuses requests beyond the queue limit and recovers', async () => {
  const commitItems = createGroupCommit(async () => 'committed');
  const results = await Promise.allSettled(Array.from({ length: 2100 }, () => commitItems([1])));
  expect(results.filter((result) => result.reason?.code === 'SERVICE_UNAVAILABLE')).toHaveLength(
    100,
  );
  expect(await commitItems([1])).toBe('committed');
});
