import { strainAfter, waitMs } from '@congress/core/polling/pace.js';
import { cameToForeground, offlineChanged, reconnected, wentToBackground } from './connection.js';
import { listen } from './listen.js';
import { refreshNotices } from './notices/thunks.js';
import { programOpened, selectProgram } from './program/slice.js';
import { checkForUpdate } from './program/update.js';

/** Asks for a new version and for notices now, on coming back, and for as long as the app is in the foreground. */
export const startPolling = () => (dispatch, getState) => {
  let timer;
  let strain = 0;
  let isActive = true;
  let latest = null;

  function plan(isCutOff) {
    clearTimeout(timer);
    const wait = waitMs({ program: selectProgram(getState()), now: Date.now(), strain, isCutOff });
    if (isActive) timer = setTimeout(poll, latest.startedAt + wait - performance.now());
  }
  async function poll() {
    clearTimeout(timer);
    const mine = (latest = { startedAt: performance.now(), isDone: false });
    const [outcome] = await Promise.all([dispatch(checkForUpdate()), dispatch(refreshNotices())]);
    if (mine !== latest) return;
    mine.isDone = true;
    strain = strainAfter(strain, { outcome, tookMs: performance.now() - mine.startedAt });
    plan(outcome === 'offline' || outcome === 'server');
  }
  function resume() {
    isActive = true;
    poll();
  }
  function pause() {
    isActive = false;
    clearTimeout(timer);
  }

  const stops = [
    pause,
    dispatch(listen([cameToForeground], resume)),
    dispatch(listen([wentToBackground], pause)),
    dispatch(listen([reconnected], poll)),
    // Walking back into Wi-Fi range, or passing a captive portal, often raises no network event.
    dispatch(listen([offlineChanged], ({ payload: isOffline }) => isOffline && latest.isDone && plan(true))),
    // Another congress has other notices.
    dispatch(listen([programOpened], () => dispatch(refreshNotices()))),
  ];
  poll();
  return () => stops.forEach((stop) => stop());
};
