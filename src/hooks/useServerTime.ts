import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { SECOND_MS } from '../../contracts/calendar';
import { getServerTimeMs } from '../services/api/serverClock';

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the server's time, rounded down to `resolutionMs`, and renders again when that changes. */
export function useServerTime(resolutionMs = 5 * SECOND_MS): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(getServerTimeMs() / resolutionMs) * resolutionMs,
  );
}

export function useCountdownSeconds(endTime: string | undefined): number {
  const nowMs = useServerTime(SECOND_MS);
  return endTime ? Math.max(0, Math.floor((Date.parse(endTime) - nowMs) / SECOND_MS)) : 0;
}
