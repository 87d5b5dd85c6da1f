import { expect, it, vi } from 'vitest';

it.each([
  [0, [1000, 2000, 32_000, 60_000, 60_000]],
  [0.5, [750, 1500, 24_000, 45_000, 45_000]],
  [0.999999, [500, 1000, 16_000, 30_000, 30_000]],
])(
  'scales the capped exponential delay by the draw %d at app start',
  async (randomValue, expected) => {
    vi.resetModules();
    vi.spyOn(Math, 'random').mockReturnValue(randomValue);
    const { getRetryDelayMs } = await import('./backoff');
    vi.restoreAllMocks();
    expect([0, 1, 5, 6, 5000].map(getRetryDelayMs)).toEqual(expected);
  },
);
