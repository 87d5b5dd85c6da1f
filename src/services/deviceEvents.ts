import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { setNetworkState } from './networkState';

/** Feeds foreground and network changes to the queries, the outbox and the offline banner. */
export function subscribeToDeviceEvents(apiUrl: string): void {
  // The app's own requests show whether the server is reachable, so NetInfo's probe stays off.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => setNetworkState(isConnected !== false));
  // React Query's default listener for these browser events would bypass the reconnect delay.
  onlineManager.setEventListener(() => undefined);
  globalThis.addEventListener?.('online', () => setNetworkState(true));
  globalThis.addEventListener?.('offline', () => setNetworkState(false));
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
