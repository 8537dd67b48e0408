import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { watchPage } from './pageClose.js';

/** Calls `listener(isConnected)`. A connection is only a prompt to try: it may lead nowhere. */
export function watchNetwork(listener) {
  // By default NetInfo probes a host of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stops = [
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    // In Chromium, NetInfo hears only of a change of connection type, and misses going offline and back.
    watchPage('online', () => listener(true)),
    watchPage('offline', () => listener(false)),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Calls `listener(isInForeground)` at each change. */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
