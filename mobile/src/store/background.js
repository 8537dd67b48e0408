import { startAbstracts } from './abstracts/start.js';
import { startAccount } from './account/start.js';
import { startCalendars } from './calendar/start.js';
import { startFolder } from './folder/start.js';
import { startOfflineCopy } from './offlineCopy/start.js';
import { startPolling } from './polling.js';
import { startStarredChanges } from './program/starredChanges.js';
import { loadTimeZone } from './program/timeZone.js';
import { startReminders } from './reminders/reminders.js';
import { startSearch } from './search/start.js';
import { watchConnection } from './watchConnection.js';

/** Runs once the first screen is drawn. Each part is a thunk that returns a function to stop it, as this one does. */
export const startBackgroundWork = () => (dispatch) => {
  const parts = [
    watchConnection,
    startFolder,
    startAbstracts,
    startStarredChanges,
    startPolling,
    startAccount,
    startCalendars,
    startReminders,
    startSearch,
    startOfflineCopy,
    loadTimeZone,
  ];
  const stops = parts.map((start) => dispatch(start()));
  return () => stops.forEach((stop) => stop());
};
