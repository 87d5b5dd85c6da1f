import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  /** False after a request got no answer, until the next one does. */
  isServerReachable: boolean;
}

export const useConnection = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function useIsOffline(): boolean {
  return useConnection((state) => !state.hasNetwork || !state.isServerReachable);
}
