import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls `listener(isConnected)`. A connection is only a prompt to try: it may lead nowhere. */
export function watchNetwork(listener) {
  // By default NetInfo probes a host of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stop = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  // In Chromium, NetInfo hears only of a change of connection type, and misses going offline and back.
  const onChange = () => listener(navigator.onLine);
  for (const event of ['online', 'offline']) globalThis.addEventListener?.(event, onChange);
  return () => {
    stop();
    for (const event of ['online', 'offline']) globalThis.removeEventListener?.(event, onChange);
  };
}

/** Calls `listener(isInForeground)` at each change. */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
