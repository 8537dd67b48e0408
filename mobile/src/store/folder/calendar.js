// A destination is 'device' or 'google'. Each thunk here tells the user how it went, and none rejects.
import { eventFields, hasEvent, planExport, planSync } from '@congress/core/calendar/plan.js';
import { i18n } from '../../locales/i18n.js';
import { loadCalendar, loadGoogle, openAppSettings } from '../../platform/calendars/calendars.js';
import { selectProgram } from '../program/slice.js';
import { changeSetting, selectSetting } from '../settings.js';
import { showToast } from '../toasts.js';
import { selectFolder } from './folderSlice.js';
import { loadWholeFolder, updateFolder } from './folderThunks.js';
import { createTurns } from '../../utils/inTurn.js';

const STEPS_PER_WRITE = 20;

// Each run plans from what the one before it did, so a double tap adds nothing twice.
const inTurn = createTurns();

export const selectGoogleConnected = (state) => selectSetting(state, 'googleConnected') === true;

const destinationsOf = (state) => (selectGoogleConnected(state) ? ['device', 'google'] : ['device']);

const text = (key, values) => i18n.t(`calendar.${key}`, values);

const say = (key, tone, values) => showToast({ text: text(key, values), tone });

const complain = (key, actionKey, run) =>
  showToast({ text: text(key), tone: 'danger', action: { label: text(actionKey), run } });

const reportFailure = (error, destination, retry) => (dispatch) => {
  const again = () => dispatch(retry());
  const reconnect = async () => (await dispatch(connectGoogle())) && again();
  const byReason = {
    denied: complain('denied', 'openSettings', openAppSettings),
    noCalendar: complain('noCalendar', 'retry', again),
    signIn: complain('signInAgain', 'connect', reconnect),
  };
  dispatch(byReason[error.reason] ?? complain(`${destination}Failed`, 'retry', again));
};

const remember = (congressId, done) =>
  updateFolder(congressId, ({ favorites }) => ({
    favorites: done.flatMap(({ id, fields }) => (favorites[id] ? { ...favorites[id], ...fields } : [])),
  }));

/** Carries out a plan for one favorite, or for all. What was done before a failure is remembered. */
const runPlan = (destination, plan, favoriteId) => (dispatch, getState) =>
  inTurn(async () => {
    await dispatch(loadWholeFolder());
    const program = selectProgram(getState());
    const favorites = Object.values(selectFolder(getState()).favorites);
    const chosen = favorites.filter(({ id }) => !favoriteId || id === favoriteId);
    const steps = plan(chosen, { program, language: i18n.language, destination });
    if (steps.length === 0) return { count: 0 };

    const calendar = await loadCalendar(destination);
    const writer = await calendar.open(program);
    const done = [];
    const flush = () => dispatch(remember(program.congress.id, done.splice(0)));
    try {
      for (const step of steps) {
        const eventId = await writer[step.action](step);
        done.push({ id: step.favoriteId, fields: eventFields(destination, step, eventId) });
        if (done.length === STEPS_PER_WRITE) await flush();
      }
      await writer.close();
    } finally {
      await flush();
    }
    return { count: steps.length, isFile: calendar.isFile };
  });

/** Gives one favorite an event, or every favorite. */
export const exportToCalendar = (destination, favoriteId) => async (dispatch) => {
  try {
    const { count, isFile } = await dispatch(runPlan(destination, planExport, favoriteId));
    if (count === 0) dispatch(say('nothingToExport', 'info'));
    else dispatch(say(isFile ? 'downloaded' : favoriteId ? 'added' : 'exported', 'success', { number: count }));
  } catch (error) {
    dispatch(reportFailure(error, destination, () => exportToCalendar(destination, favoriteId)));
  }
};

/** One calendar's failure does not keep the other from its turn. Gives the runs, or null after a failure. */
const syncEach = (destinations, favoriteId, retry) => async (dispatch) => {
  const runs = [];
  for (const destination of destinations) {
    try {
      runs.push(await dispatch(runPlan(destination, planSync, favoriteId)));
    } catch (error) {
      dispatch(reportFailure(error, destination, retry));
    }
  }
  return runs.length === destinations.length ? runs : null;
};

export const syncCalendars = () => async (dispatch, getState) => {
  const destinations = destinationsOf(getState());
  const runs = await dispatch(syncEach(destinations, undefined, syncCalendars));
  if (!runs) return;
  const favorites = Object.values(selectFolder(getState()).favorites);
  const inUse = favorites.some((favorite) => destinations.some((destination) => hasEvent(favorite, destination)));
  if (runs.some((run) => run.isFile)) dispatch(say('downloaded', 'success'));
  else if (runs.some((run) => run.count > 0)) dispatch(say('synced', 'success'));
  else dispatch(say(inUse ? 'upToDate' : 'nothingToSync', 'info'));
};

/** After un-starring. A browser downloads no file unasked: its event is cancelled by the next sync. */
export const removeEventsOf = (favoriteId) => async (dispatch, getState) => {
  const { isFile } = await loadCalendar('device');
  const destinations = destinationsOf(getState()).filter((destination) => destination === 'google' || !isFile);
  const favorite = selectFolder(getState()).favorites[favoriteId];
  if (isFile && favorite && hasEvent(favorite, 'device')) dispatch(say('syncToRemove', 'info'));
  await dispatch(syncEach(destinations, favoriteId, () => removeEventsOf(favoriteId)));
};

export const connectGoogle = () => async (dispatch) => {
  try {
    const connected = await (await loadGoogle()).account.connect();
    if (connected) await dispatch(changeSetting('googleConnected', true));
    return connected;
  } catch {
    dispatch(complain('connectFailed', 'retry', () => dispatch(connectGoogle())));
    return false;
  }
};

/** The events stay in the calendar. */
export const disconnectGoogle = () => async (dispatch) => {
  try {
    await (await loadGoogle()).account.disconnect();
    await dispatch(changeSetting('googleConnected', false));
  } catch (error) {
    dispatch(reportFailure(error, 'google', disconnectGoogle));
  }
};
