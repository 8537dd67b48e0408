import { watchReachability } from '../api/client.js';
import { watchForeground, watchNetwork } from '../platform/lifecycle.js';
import { cameToForeground, offlineChanged, reconnected, selectIsOffline, wentToBackground } from './connection.js';
import { applyLanguage } from './settings.js';

const PROMPTS_APART_MS = 15_000;

export const watchConnection = () => (dispatch, getState) => {
  let connected = true;
  let inForeground = true;
  let serverFails = false;
  const isCutOff = () => serverFails || selectIsOffline(getState());
  let lastPrompt = -Infinity;
  const prompt = () => {
    lastPrompt = performance.now();
    dispatch(reconnected());
  };

  const stops = [
    watchReachability((outcome) => {
      const wasCutOff = isCutOff();
      serverFails = outcome === 'failing';
      dispatch(offlineChanged(outcome === 'offline'));
      // Spaced out, since one call that always fails beside one that succeeds would prompt each other for ever.
      if (outcome === 'reached' && wasCutOff && performance.now() - lastPrompt > PROMPTS_APART_MS) prompt();
    }),
    watchNetwork((isConnected) => {
      if (!isConnected) dispatch(offlineChanged(true));
      else if (!connected) prompt();
      connected = isConnected;
    }),
    watchForeground((isInForeground) => {
      if (isInForeground === inForeground) return;
      inForeground = isInForeground;
      if (inForeground) dispatch(applyLanguage());
      dispatch(inForeground ? cameToForeground() : wentToBackground());
    }),
  ];
  return () => stops.forEach((stop) => stop());
};
