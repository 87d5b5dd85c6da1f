import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useRef } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import type { Coordinates } from '../platform/types';
import { POLL_INTERVAL_MS } from './useApi';

/** Reads the phone's position while `isNeeded`. The result is neither stored nor uploaded. */
export function usePhonePosition(isNeeded: boolean): UseQueryResult<Coordinates | 'denied'> {
  const { getPhonePosition } = useDevice();
  // Closing Android's permission dialog refetches the query, which must not prompt again.
  const hasPromptedRef = useRef(false);
  return useQuery({
    queryKey: ['phonePosition'],
    queryFn() {
      const mayPrompt = !hasPromptedRef.current;
      hasPromptedRef.current = true;
      return getPhonePosition(mayPrompt);
    },
    enabled: useIsFocused() && isNeeded,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
}
