import { afterEach, expect, it, vi } from 'vitest';

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

function simulateAppStart(randomValue) {
  vi.resetModules();
  vi.spyOn(Math, 'random').mockReturnValue(randomValue);
}

it.each([
  [0, [1000, 2000, 32_000, 60_000, 60_000]],
  [0.5, [750, 1500, 24_000, 45_000, 45_000]],
  [0.999999, [500, 1000, 16_000, 30_000, 30_000]],
])(
  'scales the capped exponential delay by the draw %d at app start',
  async (randomValue, expected) => {
    simulateAppStart(randomValue);
    const { getRetryDelayMs } = await import('./backoff');
    vi.restoreAllMocks();
    expect([0, 1, 5, 6, 5000].map(getRetryDelayMs)).toEqual(expected);
  },
);

it('resumes requests after a jittered delay, unless the network is lost again', async () => {
  simulateAppStart(0.5);
  const { setNetworkState } = await import('./networkState');
  const { onlineManager } = await import('@tanstack/react-query');
  vi.useFakeTimers();
  for (const hasNetwork of [false, true, false]) setNetworkState(hasNetwork);
  vi.runAllTimers();
  expect(onlineManager.isOnline()).toBe(false);

  setNetworkState(true);
  vi.advanceTimersByTime(2249);
  setNetworkState(true);
  expect(onlineManager.isOnline()).toBe(false);
  vi.advanceTimersByTime(1);
  expect(onlineManager.isOnline()).toBe(true);
});
