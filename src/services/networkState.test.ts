import { afterEach, expect, it, vi } from 'vitest';

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

it('resumes requests after a jittered delay, unless the network is lost again', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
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
