import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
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

/** Returns a getter for the server time of the mount or of the last change of `value`. */
export function useLastChangeTime(value: unknown): () => number {
  // Stored as device time, because the clock's offset may be corrected afterwards.
  const changedAtRef = useRef(0);
  useEffect(() => {
    changedAtRef.current = Date.now();
  }, [value]);
  return useCallback(() => getServerTimeMs() - (Date.now() - changedAtRef.current), []);
}
