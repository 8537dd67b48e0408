import { planUnstarred } from '@congress/core/calendar/plan.js';
import { loadCalendar } from '../../platform/calendars/calendars.js';
import { signedOut } from '../account/slice.js';
import { cameToForeground, reconnected } from '../connection.js';
import { recordsStored } from '../folder/folderSlice.js';
import { listen } from '../listen.js';
import { disconnectGoogle, selectGoogleConnected, selectGoogleExpired } from './google.js';
import { eraseLedgers } from './ledgers.js';
import { runPlan } from './run.js';

const AFTER_CHANGE_MS = 3000;

// A device calendar may be shared with a tablet that has other stars, so unasked only this device's events go.
const planOwnUnstarred = (favorites, context) => planUnstarred(favorites, context).filter((step) => step.eventId);

/** Removes the events of items that were un-starred on another device, or whose removal failed. It says nothing. */
export const catchUpRemovals = () => async (dispatch, getState) => {
  if (!(await loadCalendar('device')).isFile) await dispatch(runPlan('device', planOwnUnstarred, { unattended: true }));
  if (selectGoogleConnected(getState()) && !selectGoogleExpired(getState())) {
    await dispatch(runPlan('google', planUnstarred, { unattended: true }));
  }
};

/** The next person may connect another Google account, of which this one's ledger says nothing. */
const leaveGoogle = () => (dispatch) => Promise.allSettled([dispatch(disconnectGoogle()), eraseLedgers('google')]);

export const startCalendars = () => (dispatch) => {
  let timer;
  function catchUpSoon() {
    clearTimeout(timer);
    timer = setTimeout(() => dispatch(catchUpRemovals()), AFTER_CHANGE_MS);
  }
  const hasUnstarring = ({ payload }) =>
    payload.entries.some(({ kind, record }) => kind === 'favorites' && record?.deleted);

  const stops = [
    dispatch(listen([signedOut], () => dispatch(leaveGoogle()))),
    dispatch(listen([reconnected, cameToForeground], catchUpSoon)),
    dispatch(listen([recordsStored], (action) => hasUnstarring(action) && catchUpSoon())),
  ];
  catchUpSoon();
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
};
