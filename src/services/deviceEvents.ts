import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnection } from '../stores/connectionStore';

/** Feeds foreground and network changes to the queries, the outbox and the offline banner. */
export function subscribeToDeviceEvents(apiUrl: string): void {
  // The app's own requests show whether the server is reachable, so NetInfo's probe stays off.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  onlineManager.subscribe((hasNetwork) =>
    useConnection.setState({ hasNetwork, isServerReachable: true }),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
