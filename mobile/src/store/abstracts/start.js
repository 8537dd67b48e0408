import { watchValues } from '../../platform/keyValue.js';
import { cameToForeground, reconnected } from '../connection.js';
import { listen } from '../listen.js';
import { programOpened } from '../program/slice.js';
import { lockAbstracts, refreshAbstracts } from './refresh.js';
import { UNLOCK_FLAG } from './restore.js';
import { downloadEnded } from './slice.js';
import { finishUnlock } from './unlock.js';
import { startWait } from './wait.js';

const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 300_000;

/** Keeps the abstracts loaded and as new as the program, and follows other browser tabs in locking and unlocking. */
export const startAbstracts = () => (dispatch) => {
  const refresh = () => dispatch(refreshAbstracts());
  let timer;
  let delay = FIRST_RETRY_MS;
  const planRetry = ({ payload: problem }) => {
    clearTimeout(timer);
    if (!problem || problem === 'revoked') {
      delay = FIRST_RETRY_MS;
    } else {
      timer = setTimeout(refresh, delay * (1 + Math.random() / 2));
      delay = Math.min(delay * 2, LAST_RETRY_MS);
    }
  };

  const stops = [
    () => clearTimeout(timer),
    dispatch(startWait()),
    dispatch(listen([programOpened, cameToForeground, reconnected], refresh)),
    dispatch(listen([downloadEnded], planRetry)),
    dispatch(listen([downloadEnded], ({ payload: problem }) => problem || dispatch(finishUnlock()))),
    watchValues((key, flag) => {
      if (key !== UNLOCK_FLAG) return;
      if (flag) refresh();
      else dispatch(lockAbstracts()).catch(() => {}); // The next launch erases again.
    }),
  ];
  refresh();
  return () => stops.forEach((stop) => stop());
};
